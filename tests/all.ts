// Runs every test file in one go, so that React Native is loaded and warmed up once for each platform.
// A file's `jest.mock` therefore holds for the others too.
import { readdirSync } from 'node:fs';
// Its hooks serve every file.
import './support/app';

for (const file of readdirSync('tests').filter((name) => name.endsWith('.test.tsx')))
  describe(file, () => {
    jest.requireActual(`./${file}`);
  });
