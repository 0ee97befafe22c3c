import { installIfNeeded, npm } from './tools.js';

installIfNeeded();
for (const script of ['lint', 'typecheck', 'test:server', 'test:app']) npm('run', script);
