import { Linking, Platform } from 'react-native';
import { showToast } from '../../contexts/display/toast';
import type { Centre } from '../../types/api/centres';

const DIRECTIONS_TO = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

export function callCentre(phone: string) {
  // In "+33 (0)1 23…" the zero is only for callers who leave the country's code out.
  const digits = phone.replace(/(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return Linking.openURL(`tel:${digits}`).catch(() => showToast(`This device cannot call. Dial ${phone}.`));
}

export const openDirections = ({ lat, lng }: Centre) =>
  Linking.openURL(`${DIRECTIONS_TO}${lat},${lng}`).catch(() => showToast('Could not open a map.'));
