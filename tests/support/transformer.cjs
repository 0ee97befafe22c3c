// Babel takes minutes over all that the app loads, so it gets only what needs it, and once for both platforms.
const { hash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

/** Flow's types, Expo's constants, a native view's spec, or calls of `jest.mock` to hoist. */
const NEEDS_BABEL = /@flow|EXPO_|codegenNative|jest\.mock\(/;
const TOOLS = hash('sha1', readFileSync(module.filename) + readFileSync('package-lock.json'));

const withEsbuild = (source, path) =>
  esbuild.transformSync(source, {
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    sourcemap: !path.includes('node_modules'),
    // By this ending esbuild would import defaults as Node does, and not as Metro.
    sourcefile: path.replace(/\.mjs$/, '.js'),
  });

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    presets: [['babel-preset-expo', { reanimated: false }]],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const getCacheKey = (source, path) =>
    hash('sha1', [TOOLS, path, source, source.includes('EXPO_OS') && platform].join());

  return {
    getCacheKey,
    process(source, path, options) {
      const { rootDir, cacheDirectory } = options.config;
      if (path.startsWith(join(rootDir, 'src')) || !NEEDS_BABEL.test(source))
        return withEsbuild(source, path);
      // Jest's own cache is apart for each platform.
      const file = join(cacheDirectory, 'babel', getCacheKey(source, path));
      if (!existsSync(file)) {
        mkdirSync(join(file, '..'), { recursive: true });
        writeFileSync(`${file}.${process.pid}`, JSON.stringify(babel.process(source, path, options)));
        renameSync(`${file}.${process.pid}`, file);
      }
      return JSON.parse(readFileSync(file, 'utf8'));
    },
  };
};
