import { hash } from 'node:crypto';
import { cert, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { LRUCache } from 'lru-cache';
import type { SignInConfig } from '../../src/types/api/sign-in';
import { signInAgain, unavailable } from '../refusal';
import { StartupError } from '../startup-error';

export interface Firebase {
  /** Undefined when the operator has not given the web API key. */
  signInConfig: SignInConfig | undefined;
  createCustomToken(authId: string): Promise<string>;
  /** The uid of a valid ID token. */
  verifyIdToken(idToken: string): Promise<string>;
  deleteUser(authId: string): Promise<void>;
}

const CACHED_TOKENS = 50_000;

const outage = (cause: unknown) => unavailable('Sign-in is not reachable right now. Try again.', cause);

function isBadToken({ code, message }: { code?: string; message: string }) {
  // A failed download of Google's keys has the code of a bad token, and only its message differs.
  if (code === 'auth/argument-error')
    return !/^(Error fetching public keys|Error while making request)/.test(message);
  return /^auth\/(id-token-|invalid-id-token|user-not-found|user-disabled)/.test(code ?? '');
}

export function wrapFirebase(auth: Auth, signInConfig: SignInConfig | undefined): Firebase {
  // Checking a signature costs more than the rest of a request, and a token's verdict holds until it expires.
  const verified = new LRUCache<string, string>({ max: CACHED_TOKENS });

  return {
    signInConfig,

    createCustomToken: (authId) =>
      auth.createCustomToken(authId).catch((error) => Promise.reject(outage(error))),

    async verifyIdToken(idToken) {
      const digest = hash('sha256', idToken, 'base64');
      const known = verified.get(digest);
      if (known) return known;
      const { uid, exp } = await auth
        .verifyIdToken(idToken)
        .catch((error: Error) => Promise.reject(isBadToken(error) ? signInAgain() : outage(error)));
      const ttl = exp * 1000 - Date.now();
      if (ttl >= 1) verified.set(digest, uid, { ttl: Math.floor(ttl) });
      return uid;
    },

    async deleteUser(authId) {
      await auth.deleteUser(authId).catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
      });
    },
  };
}

function readServiceAccount(file: string) {
  try {
    return cert(file);
  } catch {
    throw new StartupError(`GOOGLE_APPLICATION_CREDENTIALS: ${file} is not a readable service account key.`);
  }
}

/** Without a key file, the SDK uses the service account of the Google Cloud machine that it runs on. */
export function connectFirebase(projectId: string, apiKey?: string, serviceAccountFile?: string): Firebase {
  const app = initializeApp({
    projectId,
    ...(serviceAccountFile && { credential: readServiceAccount(serviceAccountFile) }),
  });
  return wrapFirebase(getAuth(app), apiKey ? { apiKey, projectId, emulatorUrl: null } : undefined);
}
