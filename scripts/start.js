import { build } from './build.js';

await build();
await import(new URL('../dist/server/main.js', import.meta.url));
