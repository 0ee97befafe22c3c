// Learning what became of a write whose reply was lost.
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshAll } from '../../contexts/cache/refresh';
import { logError } from '../../contexts/errors/logError';
import { useSession, type PendingWrite } from '../../contexts/session/session';
import { overtakeEarlierTries, tellOutcome } from '../../contexts/writes/outcomes';
import { forgetPending, noteUnknown } from '../../contexts/writes/pendingWrites';
import type { WriteOutcome } from '../../types/api/writes';
import { Failure } from '../../types/app/failure';
import { api } from './client';

const LONGEST_PAUSE_MS = 5000;

/** Ends early when the server is back or the session has changed. */
function pause(tries: number) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(wake, Math.min(500 * 2 ** tries, LONGEST_PAUSE_MS));
    const subscriptions = [onlineManager.subscribe(wake), useSession.subscribe(wake)];
    function wake() {
      clearTimeout(timer);
      for (const stop of subscriptions) stop();
      resolve();
    }
  });
}

/** Asks until the server answers. Asking also keeps a request that is still on its way from being done. */
export async function findOut(write: PendingWrite, authId: string | null): Promise<WriteOutcome> {
  const isSameUser = () => useSession.getState().authId === authId;
  noteUnknown(write);
  for (let tries = 0; isSameUser(); tries++) {
    const outcome =
      onlineManager.isOnline() &&
      (await api.send<WriteOutcome>(['POST', '/writes/settle', { key: write.key }]).catch(logError));
    if (outcome) return outcome;
    if (isSameUser()) await pause(tries);
  }
  if (write.endsAccount && useSession.getState().wasRefused) return { isDone: true };
  throw new Failure({ code: 'abandoned', message: 'Sign in again to see whether it went through.' });
}

/** Follows up the writes that were unanswered when the app was last closed. */
export function useUnfinishedWrites() {
  const client = useQueryClient();
  useEffect(() => {
    const { authId, pendingWrites } = useSession.getState();
    async function finish(write: PendingWrite) {
      const { isDone } = await findOut(write, authId);
      if (isDone) overtakeEarlierTries(write);
      tellOutcome(write, isDone);
      forgetPending(write);
      refreshAll(client);
    }
    for (const write of pendingWrites) finish(write).catch(logError);
  }, [client]);
}
