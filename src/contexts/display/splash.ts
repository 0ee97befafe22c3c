import { hideAsync } from 'expo-splash-screen';
import type { PaintedLink } from '../../types/api/preview';

export const hideSplash = () => void hideAsync();

/** Only a browser has a page that the server has painted. */
export const paintedLink: PaintedLink | undefined = undefined;
