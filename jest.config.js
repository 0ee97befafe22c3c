const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'firebase',
  '@firebase',
];

// Files that are named run each on its own. Otherwise `tests/all.ts` runs them all.
const namesFile = process.argv.some((argument) => argument.endsWith('.test.tsx'));

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  testMatch: [namesFile ? '<rootDir>/tests/*.test.tsx' : '<rootDir>/tests/all.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    '^react-native-keyboard-controller$': '<rootDir>/node_modules/react-native-keyboard-controller/jest',
    // The real one connects to Tencent as soon as it is created.
    '^@tencentcloud/chat$': '<rootDir>/tests/support/tencent-sdk.ts',
  },
  transform: { '\\.m?[jt]sx?$': ['<rootDir>/tests/support/transformer.cjs', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

export default { projects: [project('ios'), project('android')], testTimeout: 180_000 };
