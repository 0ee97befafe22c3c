import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from '../types/routes';

/** A phone has no address bar, and its only links are share links, which `shareLinks` handles. */
export const linking: LinkingOptions<RootParams> | undefined = undefined;
