// `npm test` runs the usual checks, and `npm test -- lint typecheck` the scripts that it names.
import { installIfNeeded, runSideBySide } from './tools.js';

// The longest starts first, and beside it the quick ones, which find the most mistakes.
const USUAL = ['test:server', 'typecheck', 'lint', 'test:app'];
const named = process.argv.slice(2);

installIfNeeded();
await runSideBySide(named.length > 0 ? named : USUAL);
