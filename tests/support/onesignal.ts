// Stands in for OneSignal's native module. The SDK's JavaScript is real.
import { device } from './device';

/** What the native SDK keeps on the phone, and what the phone's user does. */
export const oneSignal = (globalThis.testOneSignal ??= {});

export const resetOneSignal = () =>
  Object.assign(oneSignal, {
    isLoaded: false,
    appId: null,
    externalId: null,
    sharesLocation: true,
    permission: 'unasked',
    answer: 'granted',
    prompts: 0,
    shown: [],
    /** Taps wait until the app listens, as after a cold start. */
    taps: [],
    deliverTaps() {},
    setPermission() {},
  });

export function tapPush(additionalData) {
  oneSignal.taps.push({ notification: { additionalData }, result: {} });
  oneSignal.deliverTaps();
}

function nativeModule() {
  const { kills } = device;
  const listeners = {};
  let isStarted = false;
  let takesTaps = false;
  oneSignal.isLoaded = true;
  oneSignal.deliverTaps = () =>
    setTimeout(() => {
      if (takesTaps && kills === device.kills)
        oneSignal.taps.splice(0).forEach(listeners.onNotificationClicked);
    });
  oneSignal.setPermission = (permission) => {
    oneSignal.permission = permission;
    listeners.onPermissionChanged({ permission: permission === 'granted' });
  };
  const methods = {
    login: (id) => (oneSignal.externalId = id),
    logout: () => (oneSignal.externalId = null),
    setLocationShared: (isShared) => (oneSignal.sharesLocation = isShared),
    clearAllNotifications: () => (oneSignal.shown = []),
    addNotificationClickListener() {
      takesTaps = true;
      oneSignal.deliverTaps();
    },
    hasNotificationPermission: async () => oneSignal.permission === 'granted',
    canRequestNotificationPermission: async () => oneSignal.permission === 'unasked',
    async requestNotificationPermission() {
      oneSignal.prompts++;
      oneSignal.permission = oneSignal.answer;
      return oneSignal.permission === 'granted';
    },
  };
  return new Proxy(
    {},
    {
      get: (_module, name) => (argument) => {
        if (name.startsWith('on')) {
          listeners[name] = argument;
          return { remove() {} };
        }
        if (name === 'initialize') {
          isStarted = true;
          oneSignal.appId = argument;
        }
        // As the Android SDK does.
        if (!isStarted) throw new Error(`Must call initialize before ${name}`);
        return methods[name]?.(argument);
      },
    },
  );
}

export function loadSdk() {
  const registry = jest.requireActual('react-native').TurboModuleRegistry;
  const lookUp = jest.spyOn(registry, 'getEnforcing').mockReturnValueOnce(nativeModule());
  const sdk = jest.requireActual('react-native-onesignal');
  lookUp.mockRestore();
  return sdk;
}
