import { create } from 'zustand';

/** package.json's version, which a test holds it to. Importing that file would bundle all of it. */
export const APP_VERSION = '0.4.0';

/** True once the server has said that it no longer serves this version. */
export const useIsTooOld = create(() => false);
