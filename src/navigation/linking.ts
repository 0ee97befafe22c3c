import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from '../types/app/routes';

/** A phone has no address bar, and `destination` handles its links. */
export const linking: LinkingOptions<RootParams> | undefined = undefined;
