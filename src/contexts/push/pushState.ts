import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `refused` means that only the phone's settings can change it. */
type PushPermission = 'granted' | 'askable' | 'refused';

/** Null while there is no push: in a browser, or with a server that has no OneSignal app. */
export const usePushPermission = create(() => ({ permission: null as PushPermission | null }));

/** It belongs to the phone, and outlives every account on it. */
interface PushMemory {
  /** Kept so that a start with no network can still take a tap, or finish a logout. */
  appId: string | null;
  hasOffered: boolean;
}

export const usePushMemory = create<PushMemory>()(
  persist((): PushMemory => ({ appId: null, hasOffered: false }), {
    name: 'push',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
