import type { PermissionResponse } from 'expo';

export const copyText = async (text: string) => navigator.clipboard.writeText(text);

/** A page cannot open the browser's settings. */
export const openAppSettings = undefined;

/** A browser never asks twice, though Expo reports `canAskAgain` there. */
export const isRefusedForGood = ({ status }: PermissionResponse) => status === 'denied';
