import type { NotificationClickEvent } from 'react-native-onesignal';
import { logError } from '../errors/logError';
import { usePushPermission } from './pushState';

type Sdk = typeof import('react-native-onesignal');

let sdk: Sdk['OneSignal'] | undefined;

async function readPermission({ Notifications }: Sdk['OneSignal']) {
  const [isGranted, canAsk] = await Promise.all([
    Notifications.getPermissionAsync(),
    Notifications.canRequestPermission(),
  ]);
  usePushPermission.setState({ permission: isGranted ? 'granted' : canAsk ? 'askable' : 'refused' });
}

/** Until this has run, nothing here touches the SDK. It starts once for each run of the app. */
export function startPush(appId: string, onTap: (data: unknown) => void) {
  if (sdk) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it wakes its native module.
  const { OneSignal } = require('react-native-onesignal') as Sdk;
  OneSignal.initialize(appId);
  OneSignal.Location.setShared(false);
  sdk = OneSignal;

  const notePermission = () => void readPermission(OneSignal).catch(logError);
  OneSignal.Notifications.addEventListener('permissionChange', notePermission);
  OneSignal.Notifications.addEventListener('click', ({ notification }: NotificationClickEvent) =>
    onTap(notification.additionalData),
  );
  notePermission();
}

export function logInToPush(pushId: string) {
  sdk?.login(pushId);
}

/** Also takes the last user's pushes off the lock screen. */
export function logOutOfPush() {
  sdk?.logout();
  sdk?.Notifications.clearAll();
}

export async function askForPush() {
  if (!sdk) return;
  await sdk.Notifications.requestPermission(false);
  await readPermission(sdk);
}
