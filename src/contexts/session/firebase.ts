import { FirebaseError, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut as signOutOfFirebase,
  type Auth,
} from 'firebase/auth';
import type { SignInConfig } from '../../types/api/sign-in';
import { Failure } from '../../types/app/failure';
import { authPersistence } from './authPersistence';
import { treatOutagesAsNetworkErrors } from './firebaseOutages';
import { endSession, useSession } from './session';

const REFUSED_FOR_GOOD = [
  'auth/user-disabled',
  'auth/user-token-expired',
  'auth/user-not-found',
  'auth/invalid-refresh-token',
];

const authByName = new Map<string, Auth>();

function authFor({ apiKey, projectId, emulatorUrl }: SignInConfig) {
  const name = `${projectId} ${apiKey}`;
  const known = authByName.get(name);
  if (known) return known;

  treatOutagesAsNetworkErrors();
  const auth = initializeAuth(initializeApp({ apiKey, projectId }, name), { persistence: authPersistence });
  if (emulatorUrl) connectAuthEmulator(auth, emulatorUrl, { disableWarnings: true });
  onAuthStateChanged(auth, (user) => {
    const { authId } = useSession.getState();
    if (authId && user?.uid !== authId) endSession(true);
  });
  authByName.set(name, auth);
  return auth;
}

const unreachable = () =>
  new Failure({ code: 'unreachable', message: 'Sign-in cannot be reached right now. Try again.' });
const signedOut = () => new Failure({ code: 'unauthenticated', message: 'Sign in again to continue.' });

export async function signIn(signInConfig: SignInConfig, customToken: string) {
  const { user } = await signInWithCustomToken(authFor(signInConfig), customToken).catch(() =>
    Promise.reject(unreachable()),
  );
  useSession.setState({ authId: user.uid, signInConfig, codeRequest: null });
}

async function leave(wasRefused: boolean) {
  const { signInConfig } = useSession.getState();
  endSession(wasRefused);
  if (signInConfig) await signOutOfFirebase(authFor(signInConfig));
}

export const signOut = () => leave(false);
export const dropRefusedSession = () => leave(true);

/** The ID token of the account `authId`, which must still be the one that is signed in. */
export async function getIdToken(authId: string | null, forceRefresh: boolean) {
  const { signInConfig } = useSession.getState();
  if (!signInConfig) throw signedOut();
  const auth = authFor(signInConfig);
  await auth.authStateReady();
  if (auth.currentUser?.uid !== authId) throw signedOut();
  try {
    return await auth.currentUser.getIdToken(forceRefresh);
  } catch (error) {
    throw error instanceof FirebaseError && REFUSED_FOR_GOOD.includes(error.code)
      ? signedOut()
      : unreachable();
  }
}
