import { onlineManager } from '@tanstack/react-query';
import { whyOffline } from '../../contexts/network/connectivity';
import { signIn } from '../../contexts/session/firebase';
import { useSession, type CodeRequest } from '../../contexts/session/session';
import type { SignInConfig } from '../../types/api/sign-in';
import { Failure } from '../../types/app/failure';
import { CODE_DIGITS_HEADER } from '../../types/rules/limits';
import { newIdempotencyKey, publicApi, withTimeout } from '../api/client';

/** An earlier code still works at the limit, and an email may arrive although no reply did. */
function doubtFrom(error: unknown): CodeRequest['doubt'] {
  if (error instanceof Failure && error.code === 'rate_limited')
    return `No new code was sent. ${error.message}`;
  if (error instanceof Failure && error.isOutcomeUnknown)
    return 'We could not confirm that the email was sent. If none arrives in a minute, send a new code.';
  throw error;
}

/** Leads to the code step whenever a code may be in the mailbox. Returns whether one surely is. */
export async function requestCode(email: string) {
  if (!onlineManager.isOnline()) throw whyOffline();
  const outcome: Pick<CodeRequest, 'digits' | 'doubt'> = await publicApi
    .exchange(['POST', '/auth/code', { email }])
    .then(
      ({ headers }) => ({ digits: Number(headers[CODE_DIGITS_HEADER]) || null }),
      (error: unknown) => ({ digits: null, doubt: doubtFrom(error) }),
    );
  const key = useSession.getState().codeRequest?.key ?? newIdempotencyKey();
  useSession.setState({ codeRequest: { email, key, sentAt: Date.now(), ...outcome } });
  return !outcome.doubt;
}

export const abandonCode = () => useSession.setState({ codeRequest: null });

/** A code works once, but again under the same key, so this can be retried after any failure. */
export async function submitCode({ email, key }: CodeRequest, code: string) {
  const config = await publicApi.get<SignInConfig>('/auth/config');
  const { customToken } = await publicApi.send<{ customToken: string }>(
    ['POST', '/auth/verify', { email, code }],
    key,
  );
  await withTimeout(() => signIn(config, customToken));
}
