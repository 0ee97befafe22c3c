import { Linking } from 'react-native';
import { showToast } from '../../contexts/display/toast';

export const openLink = (url: string) =>
  Linking.openURL(url).catch(() => showToast(`This device could not open ${url}.`));
