import { Platform } from 'react-native';
import type { MapProps } from './pins';
import { PlatformMap } from './PlatformMap';
import { StillMap } from './StillMap';
import { useHasScreenReader } from './useHasScreenReader';

/**
 * The phone's own map crashes on Android without a Google key, fetches Apple's ground if given no other,
 * and tells a screen reader nothing of its pins.
 */
export function MapGround({ tileUrl, ...props }: MapProps) {
  const hasPlatformMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);
  const hasScreenReader = useHasScreenReader();
  return hasPlatformMap && !hasScreenReader && tileUrl !== undefined ? (
    <PlatformMap {...props} tileUrl={tileUrl} />
  ) : (
    <StillMap {...props} tileUrl={tileUrl} />
  );
}
