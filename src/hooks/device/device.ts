import Clipboard from '@react-native-clipboard/clipboard';
import type { PermissionResponse } from 'expo';
import { Linking } from 'react-native';

export const copyText = async (text: string) => Clipboard.setString(text);

export const openAppSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

/** Android asks again after a first refusal. Once it will not, only the settings can help. */
export const isRefusedForGood = ({ status, canAskAgain }: PermissionResponse) =>
  status === 'denied' && !canAskAgain;
