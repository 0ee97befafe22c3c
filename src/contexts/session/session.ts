import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SignInConfig } from '../../types/api/sign-in';
import type { Destination } from '../../types/app/routes';
import { CODE_DIGITS } from '../../types/rules/limits';

export interface CodeRequest {
  email: string;
  sentAt: number;
  /** How long the code is. Null when no reply said so. */
  digits: number | null;
  /** Why no new code may be on its way. */
  doubt?: string;
  /** Sent with each try, so that a code whose reply was lost works again. */
  key?: string;
}

/** A write that has left and has not been answered. */
export interface PendingWrite {
  key: string;
  /** Its method and path. */
  target: string;
  /** Opens a sentence that ends "went through", as in "Your booking". */
  what: string;
  /** Names what it acts on, as in "Pitch A, Thu 14 Jan, 18:00". */
  about?: string;
  /** The same for each try at one thing. Where an earlier release stored none, the target stands in. */
  subject?: string;
  /** If it was done, the server no longer knows the user who asks. */
  endsAccount?: boolean;
  /** Its reply was lost. */
  isUnknown?: boolean;
  /** A later try has worked. */
  isOvertaken?: boolean;
}

interface Session {
  /** Stored beside Firebase's own record, so that the app opens without waiting for the network. */
  authId: string | null;
  signInConfig: SignInConfig | null;
  /** The last session was ended by the server or by Firebase, and not by its user. */
  wasRefused: boolean;
  /** The server's words, while it refuses this account. */
  suspension: string | null;
  /** The rest outlives the app, which may be killed while its user fetches the code or waits for a reply. */
  codeRequest: CodeRequest | null;
  pendingWrites: PendingWrite[];
  /** Opened as soon as someone can see it, whoever that turns out to be. */
  pendingDestination: Destination | null;
}

const NOBODY = { authId: null, suspension: null, codeRequest: null, pendingWrites: [] };

const EMPTY: Session = { ...NOBODY, signInConfig: null, wasRefused: false, pendingDestination: null };

function fromVersion1(stored: unknown): Session {
  const { pendingShareCode: shareCode, ...session } = stored as Session & { pendingShareCode: string | null };
  return {
    ...EMPTY,
    ...session,
    codeRequest: session.codeRequest && { ...session.codeRequest, digits: CODE_DIGITS },
    pendingDestination: shareCode ? { name: 'MatchLink', params: { shareCode } } : null,
  };
}

export const useSession = create<Session>()(
  persist(() => EMPTY, {
    name: 'session',
    version: 2,
    migrate: fromVersion1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const endSession = (wasRefused: boolean) => useSession.setState({ ...NOBODY, wasRefused });

export function noteSuspension(suspension: string | null) {
  if (suspension !== useSession.getState().suspension) useSession.setState({ suspension });
}

export function useRestoredSession() {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.resolve(useSession.persist.rehydrate()).then(() => setRestored(true));
  }, []);
  return isRestored;
}
