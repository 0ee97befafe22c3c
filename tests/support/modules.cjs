/* global jest */

/** Libraries that hold nothing of a session. Loading them for each launch would cost more than the test. */
const STATELESS = [
  'react',
  'react-native',
  'react-native-element-dropdown',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  '@react-native-community/datetimepicker',
  '@react-navigation',
  '@testing-library',
  'expo',
  'expo-modules-core',
  'lucide-react-native',
  'axios',
  'formik',
  'linkifyjs',
  'yup',
  'zod',
];
const isStateless = (path) => STATELESS.some((name) => path.includes(`/node_modules/${name}/`));

/** Forgets every other module: the app's own, the stand-ins, Firebase, React Query and so on. */
exports.forgetApp = () => {
  // File by file, since React Native requires its parts only when they are used.
  for (const path of Object.keys(require.cache).filter(isStateless)) {
    const loaded = require(path);
    jest.doMock(path, () => loaded);
  }
  jest.resetModules();
  jest.clearAllMocks();
};
