// `npm test` runs the usual checks, and `npm test -- lint typecheck` the scripts that it names.
import { installIfNeeded, runSideBySide } from './tools.js';

// The longest start first.
const USUAL = ['test:server', 'test:app', 'lint', 'typecheck'];
const named = process.argv.slice(2);

installIfNeeded();
await runSideBySide(named.length > 0 ? named : USUAL);
