import { Platform } from 'react-native';
import type { MapProps } from './pins';
import { PlatformMap } from './PlatformMap';
import { StillMap } from './StillMap';

/** The phone's own map crashes on Android without a Google key, and fetches Apple's ground if given no other. */
export function MapGround({ tileUrl, ...props }: MapProps) {
  const hasPlatformMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);
  return hasPlatformMap && tileUrl !== undefined ? (
    <PlatformMap {...props} tileUrl={tileUrl} />
  ) : (
    <StillMap {...props} tileUrl={tileUrl} />
  );
}
