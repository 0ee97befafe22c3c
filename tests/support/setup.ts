// Stands in for the phone's native modules. The app, the Firebase SDK and the server are real.
import { runInThisContext } from 'node:vm';
import { device as mockDevice } from './device';

// React takes a stack trace for each element, and Jest would make each 100 frames deep.
Error.stackTraceLimit = 10;

// Expo's fetch needs a phone, so the app's requests go through Node's.
const node = runInThisContext('globalThis');
for (const name of ['Request', 'Response', 'Headers', 'ReadableStream', 'URL', 'URLSearchParams'])
  globalThis[name] = node[name];
const isCutOff = (url) => !mockDevice.hasNetwork || mockDevice.unreachable?.test(url);
const phoneFetch = async (input, init) => {
  if (isCutOff(input.url ?? input)) throw new TypeError('Network request failed');
  const request = new node.Request(input, init);
  const response = await (mockDevice.intercept
    ? mockDevice.intercept(request, node.fetch)
    : node.fetch(request));
  // On a busy machine a reply could come before React has drawn the wait for it, as on no phone.
  await new Promise((resolve) => setImmediate(resolve));
  return response;
};

// By its path, as the package's name leads to a stub under the phone's export conditions.
const NodeWebSocket = jest.requireActual('../../node_modules/ws/index.js');
class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    mockDevice.sockets.add(this);
    this.on('close', () => mockDevice.sockets.delete(this));
    // A phone reports an error by closing, where ws would throw.
    this.on('error', () => undefined);
    if (isCutOff(url)) this.terminate();
  }
}

// The phone's files by their address, which outlive a launch.
const mockFiles = (mockDevice.files ??= new Map());

beforeEach(() => {
  globalThis.fetch = phoneFetch;
  globalThis.WebSocket = PhoneWebSocket;
  mockDevice.storage.clear();
  mockFiles.clear();
  Object.assign(mockDevice, {
    hasNetwork: true,
    unreachable: undefined,
    intercept: undefined,
    launchUrl: null,
    position: null,
  });
});

jest.mock('@react-native-async-storage/async-storage', () => {
  const { storage, kills } = mockDevice;
  // A killed app's timers still run here, and must write nothing.
  const isAlive = () => kills === mockDevice.kills;
  return {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => void (isAlive() && storage.set(key, value)),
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

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener(_type, listener) {
      mockDevice.appStateListeners.add(listener);
      return { remove: () => mockDevice.appStateListeners.delete(listener) };
    },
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

jest.mock('expo-file-system', () => {
  const files = mockFiles;
  const pathOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
  class Directory {
    constructor(...parts) {
      this.uri = pathOf(parts);
    }
    get exists() {
      return files.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error('It exists');
      files.set(this.uri, undefined);
    }
    delete() {
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
  }
  class File {
    constructor(...parts) {
      this.uri = pathOf(parts);
    }
    static async downloadFileAsync(url, file, { headers }) {
      const response = await globalThis.fetch(url, { headers });
      if (!response.ok || files.has(file.uri)) throw new Error('Unable to download');
      files.set(file.uri, await response.text());
      return file;
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

// Android's dialogs are native modules, which the library demands as soon as it is imported.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  const open = jest.fn();
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({ open }));
}
