import { build } from './build.js';

await build();
await import('../dist/server/main.js');
