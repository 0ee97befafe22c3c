// Stands in for the phone's native modules. The app, the Firebase SDK and the server are real.
import { runInThisContext } from 'node:vm';
import { device as mockDevice } from './device';

// Expo's fetch needs a phone, so the app's requests go through Node's.
const node = runInThisContext('globalThis');
for (const name of ['Request', 'Response', 'Headers', 'ReadableStream', 'URL', 'URLSearchParams'])
  globalThis[name] = node[name];
const phoneFetch = async (input, init) => {
  if (!mockDevice.hasNetwork || mockDevice.unreachable?.test(input.url ?? input))
    throw new TypeError('Network request failed');
  return node.fetch(input, init);
};

beforeEach(() => {
  globalThis.fetch = phoneFetch;
  mockDevice.storage.clear();
  Object.assign(mockDevice, { hasNetwork: true, unreachable: undefined, launchUrl: null, position: null });
});

jest.mock('@react-native-async-storage/async-storage', () => {
  const { storage } = mockDevice;
  return {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => void storage.set(key, value),
    removeItem: async (key) => void storage.delete(key),
    getAllKeys: async () => [...storage.keys()],
    multiRemove: async (keys) => keys.forEach((key) => storage.delete(key)),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener) {
    mockDevice.networkListeners.add(listener);
    listener({ isConnected: mockDevice.hasNetwork });
    return () => mockDevice.networkListeners.delete(listener);
  },
}));

jest.mock('expo-linking', () => ({
  getInitialURL: async () => mockDevice.launchUrl,
  addEventListener(_type, listener) {
    mockDevice.linkListeners.add(listener);
    return { remove: () => mockDevice.linkListeners.delete(listener) };
  },
}));

jest.mock('expo-location', () => {
  let status = 'undetermined';
  const permission = async () => ({ status, granted: status === 'granted' });
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: async () => (status = mockDevice.position ? 'granted' : 'denied'),
    getLastKnownPositionAsync: async () => ({ coords: mockDevice.position }),
  };
});

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
