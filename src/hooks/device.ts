import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';

export const copyText = async (text: string) => Clipboard.setString(text);

export const openAppSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();
