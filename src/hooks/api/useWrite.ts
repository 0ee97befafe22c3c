// How every resource is changed. Writes bypass TanStack's mutations, so none is held back and sent later.
import { NavigationContext } from '@react-navigation/native';
import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { use, type ContextType } from 'react';
import { isHintedBy, refresh } from '../../contexts/cache/refresh';
import { showToast } from '../../contexts/display/toast';
import { whyOffline } from '../../contexts/network/connectivity';
import { useSession, type PendingWrite } from '../../contexts/session/session';
import {
  dismissSuccesses,
  nameOf,
  newsOf,
  overtakeEarlierTries,
  tellOutcome,
} from '../../contexts/writes/outcomes';
import { forgetPending, notePending } from '../../contexts/writes/pendingWrites';
import { Failure } from '../../types/app/failure';
import type { Hint } from '../../types/protocol/live';
import { api, newIdempotencyKey, type Change } from './client';
import { describeWrite } from './describeWrite';
import { findOut } from './findOut';

interface WriteRequest<Reply> extends Pick<PendingWrite, 'what' | 'endsAccount'> {
  request: Change;
  /** What it changes. Those queries are refreshed after a refusal too, as the screen was out of date. */
  hints: Hint[];
  /** Puts the reply where screens see it at once. */
  store?(client: QueryClient, reply: Reply): void;
}

/** Called while a screen is in view. The result tells what has become of that screen since. */
function trackScreen(navigation: ContextType<typeof NavigationContext>) {
  const { routes, index } = navigation?.getState() ?? {};
  const key = routes?.[index ?? 0]?.key;
  return () => {
    if (!navigation || navigation.isFocused()) return 'inView';
    return navigation.getState().routes.some((route) => route.key === key) ? 'covered' : 'closed';
  };
}

function refuseIfUnsafe({ target }: PendingWrite) {
  if (!onlineManager.isOnline()) throw whyOffline();
  const earlier = useSession.getState().pendingWrites.find((it) => it.isUnknown && it.target === target);
  if (earlier)
    throw new Failure({
      code: 'undecided',
      message: `${nameOf(earlier)} may already have gone through. Wait a moment.`,
    });
}

/**
 * A write's promise ends on the truth. If the reply is lost, the request is never sent again:
 * the promise waits until the server has said whether it was done.
 */
export function useWrite() {
  const client = useQueryClient();
  const navigation = use(NavigationContext);

  return async <Reply = void>({ request, hints, store, ...wording }: WriteRequest<Reply>) => {
    const { authId } = useSession.getState();
    const isSameUser = () => useSession.getState().authId === authId;
    const whereabouts = trackScreen(navigation);
    const pending = { ...wording, key: newIdempotencyKey(), ...describeWrite(client, wording.what, request) };

    async function accept(reply: Reply) {
      if (isSameUser()) overtakeEarlierTries(pending);
      // A read that began before the write would put the old data back.
      await client.cancelQueries({ predicate: isHintedBy(hints) });
      store?.(client, reply);
      return reply;
    }

    function succeed(reply: Reply) {
      if (whereabouts() === 'closed' && isSameUser()) showToast(newsOf(pending, true).message);
      return accept(reply);
    }

    async function recover(cause: Failure) {
      const { isDone, reply } = await findOut(pending, authId);
      const news = newsOf(pending, isDone);
      // The connection is back by now, so that cause no longer holds.
      const why = isDone || cause.code === 'unreachable' ? undefined : cause.message;
      if (isDone) await accept(reply as Reply);
      const place = whereabouts();
      if (place !== 'inView') tellOutcome(pending, isDone, why);
      else if (isDone) showToast(news.message);
      // What a closed screen would do next, such as opening another, must not happen.
      if (place === 'closed' && !pending.endsAccount)
        throw new Failure({ code: 'abandoned', message: news.message });
      if (!isDone)
        throw new Failure({
          code: 'not_done',
          message: `${news.message} Nothing was changed. ${why ?? ''}`.trim(),
        });
      return reply as Reply;
    }

    function fail(error: unknown) {
      if (!(error instanceof Failure)) throw error;
      if (error.isOutcomeUnknown) return recover(error);
      if (whereabouts() !== 'inView' && isSameUser()) tellOutcome(pending, false, error.message);
      throw error;
    }

    refuseIfUnsafe(pending);
    dismissSuccesses();
    notePending(pending);
    try {
      return await api.send<Reply>(request, pending.key).then(succeed, fail);
    } finally {
      forgetPending(pending);
      refresh(client, hints);
    }
  };
}
