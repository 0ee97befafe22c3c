import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from '../types/app/routes';
import { addresses, stateOfAddress } from './addresses';

/** Gives each screen an address, so that the browser's Back and Reload work. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: [],
  config: addresses,
  getStateFromPath: stateOfAddress,
};
