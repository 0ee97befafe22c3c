import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Centre } from '../../types/api/centres';
import { useRead } from '../api/useServer';
import { isRefusedForGood } from '../device/device';
import { useCentres } from './useCentres';

const EARTH_RADIUS_KM = 6371;
const POSITION_MAX_AGE_MS = 5 * 60_000;

export type Point = Pick<Centre, 'lat' | 'lng'>;
type Whereabouts = { state: 'unasked' | 'denied' | 'unknown' } | ({ state: 'found' } & Point);

export interface NearbyCentre {
  id: string;
  centre: Centre;
  kilometres: number | undefined;
}

export function kilometresBetween(a: Point, b: Point) {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const arc =
    haversine(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, arc)));
}

async function locate(): Promise<Whereabouts> {
  try {
    const permission = await getForegroundPermissionsAsync();
    if (!permission.granted) return { state: isRefusedForGood(permission) ? 'denied' : 'unasked' };
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
    return { state: 'found', lat: coords.latitude, lng: coords.longitude };
  } catch {
    return { state: 'unknown' };
  }
}

/** Centres by distance when the position is known, else by name. The position is never sent or stored. */
export function useNearbyCentres() {
  const centres = useCentres();
  const { data: here, refetch } = useRead({ queryKey: ['position'], queryFn: locate, networkMode: 'always' });
  const data: NearbyCentre[] | undefined = centres.data
    ?.filter(({ isListed }) => isListed)
    .map((centre) => ({
      id: centre.id,
      centre,
      kilometres: here?.state === 'found' ? kilometresBetween(here, centre) : undefined,
    }))
    .sort((a, b) => (a.kilometres ?? 0) - (b.kilometres ?? 0));

  async function askForLocation() {
    await requestForegroundPermissionsAsync().catch(() => undefined);
    await refetch();
  }

  return {
    centres: { data, error: centres.error, refetch: centres.refetch },
    location: here?.state,
    here: here?.state === 'found' ? here : undefined,
    askForLocation,
  };
}
