import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SignInConfig } from '../../types/api/sign-in';

interface Session {
  /** Stored beside Firebase's own record, so that the app opens without waiting for the network. */
  authId: string | null;
  signInConfig: SignInConfig | null;
  /** These two outlive the app, which may be killed while its user fetches the code. */
  codeRequest: { email: string; sentAt: number } | null;
  pendingShareCode: string | null;
}

const NOBODY = { authId: null, codeRequest: null, pendingShareCode: null };

export const useSession = create<Session>()(
  persist((): Session => ({ ...NOBODY, signInConfig: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const endSession = () => useSession.setState(NOBODY);

export function useRestoredSession() {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.resolve(useSession.persist.rehydrate()).then(() => setRestored(true));
  }, []);
  return isRestored;
}
