import { useRef } from 'react';
import { signIn } from '../contexts/session/firebase';
import { useSession } from '../contexts/session/session';
import type { SignInConfig } from '../types/api/sign-in';
import { publicApi, withTimeout } from './api';

export async function requestCode(email: string) {
  await publicApi.post('/auth/code', { email });
  useSession.setState({ codeRequest: { email, sentAt: Date.now() } });
}

export const abandonCode = () => useSession.setState({ codeRequest: null });

export function useSubmitCode(email: string) {
  // A code works once, so a retry after Firebase failed must reuse the token that the code bought.
  const bought = useRef<{ code: string; config: SignInConfig; customToken: string }>(undefined);
  return async (code: string) => {
    if (bought.current?.code !== code) {
      const config = await publicApi.get<SignInConfig>('/auth/config');
      const { customToken } = await publicApi.post<{ customToken: string }>('/auth/verify', { email, code });
      bought.current = { code, config, customToken };
    }
    const { config, customToken } = bought.current;
    await withTimeout(() => signIn(config, customToken));
  };
}
