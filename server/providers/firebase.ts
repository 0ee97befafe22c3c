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
  /** Those of the uids that the project has no user for. */
  findMissing(authIds: string[]): Promise<string[]>;
}

const CACHED_TOKENS = 50_000;
const ANSWER_LIMIT_MS = 5000;
const USERS_PER_LOOKUP = 100;

const outage = (cause: unknown) => unavailable('Sign-in is not reachable right now. Try again.', cause);

/** The SDK waits for Google's keys with no limit, and retries its other calls for minutes. */
function inTime<Answer>(call: Promise<Answer>) {
  return new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Google did not answer in time')), ANSWER_LIMIT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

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
      inTime(auth.createCustomToken(authId)).catch((error) => Promise.reject(outage(error))),

    async verifyIdToken(idToken) {
      const digest = hash('sha256', idToken, 'base64');
      const known = verified.get(digest);
      if (known) return known;
      const { uid, exp } = await inTime(auth.verifyIdToken(idToken)).catch((error: Error) =>
        Promise.reject(isBadToken(error) ? signInAgain() : outage(error)),
      );
      const ttl = exp * 1000 - Date.now();
      if (ttl >= 1) verified.set(digest, uid, { ttl: Math.floor(ttl) });
      return uid;
    },

    async deleteUser(authId) {
      await inTime(auth.deleteUser(authId)).catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
      });
    },

    async findMissing(authIds) {
      const present = new Set<string>();
      for (let first = 0; first < authIds.length; first += USERS_PER_LOOKUP) {
        const batch = authIds.slice(first, first + USERS_PER_LOOKUP).map((uid) => ({ uid }));
        for (const { uid } of (await inTime(auth.getUsers(batch))).users) present.add(uid);
      }
      return authIds.filter((authId) => !present.has(authId));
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
