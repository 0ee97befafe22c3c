import { expo } from './tools.js';

// The Hermes compiler has no build for Linux on Arm.
const hasHermes = !(process.platform === 'linux' && process.arch === 'arm64');

expo(
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--output-dir',
  'dist/phones',
  ...(hasHermes ? [] : ['--no-bytecode']),
);
