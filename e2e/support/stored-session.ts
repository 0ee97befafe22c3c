import type { SignInConfig } from '../../src/types/api/sign-in';

interface SignedIn {
  token: string;
  refreshToken: string;
  get(path: string): Promise<SignInConfig>;
}

/** What the app and Firebase's SDK keep in the browser after a sign-in. */
export async function storedSession({ token, refreshToken, get }: SignedIn) {
  const signInConfig = await get('/auth/config');
  const { apiKey, projectId } = signInConfig;
  const { sub: uid, exp } = JSON.parse(Buffer.from(token.split('.')[1] ?? '', 'base64url').toString());
  return {
    session: JSON.stringify({ version: 2, state: { authId: uid, signInConfig } }),
    [`firebase:authUser:${apiKey}:${projectId} ${apiKey}`]: JSON.stringify({
      uid,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: { accessToken: token, refreshToken, expirationTime: exp * 1000 },
    }),
  };
}
