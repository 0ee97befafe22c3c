// What the user has written and the thread does not show yet. It is kept in the cache, so it outlives the app.
import { onlineManager, skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { refresh } from '../../contexts/cache/refresh';
import { chatKey } from '../../contexts/chat/storedThreads';
import { logError } from '../../contexts/errors/logError';
import { whyOffline } from '../../contexts/network/connectivity';
import { useSession } from '../../contexts/session/session';
import { toFailure } from '../../types/app/failure';
import { newIdempotencyKey } from '../api/client';
import { endsAfter, type Messages } from './useChat';
import type { Transport } from './useChatTransport';

interface Written {
  clientId: string;
  text: string;
  /** The thread's newest message when this one was written. */
  afterId: string;
  isSent?: boolean;
  /** A try has had no answer. It is set as the try begins, since the app may be closed before its end. */
  isOutcomeUnknown?: boolean;
  problem?: string;
}

export interface Outgoing extends Written {
  hasFailed: boolean;
}

interface Outbox {
  draft: string;
  /** Newest first. */
  written: Written[];
}

const EMPTY: Outbox = { draft: '', written: [] };

/** Not stored: after a restart, nothing is on its way any more. */
const useOnTheirWay = create(() => ({ clientIds: [] as string[] }));

/** Messages leave one at a time, so that they arrive in the order they were written. */
let lastSend = Promise.resolve();

function change(client: QueryClient, matchId: string, changes: (outbox: Outbox) => Partial<Outbox>) {
  // A late answer must not bring back part of a thread that was forgotten.
  if (!client.getQueryData(chatKey(matchId, 'thread'))) return;
  client.setQueryData<Outbox>(chatKey(matchId, 'outbox'), (outbox = EMPTY) => ({
    ...outbox,
    ...changes(outbox),
  }));
}

const hasArrived = (shown: Messages, { clientId, isSent, afterId }: Written) =>
  shown.items.some((message) => message.clientId === clientId) || (isSent && endsAfter(shown, afterId));

export function useChatOutbox(matchId: string, shown: Messages, transport: Transport) {
  const client = useQueryClient();
  const { clientIds } = useOnTheirWay();
  const { data: outbox = EMPTY } = useQuery<Outbox>({
    queryKey: chatKey(matchId, 'outbox'),
    queryFn: skipToken,
    meta: { follows: [], stored: 'always' },
  });

  const waiting = outbox.written.filter((message) => !hasArrived(shown, message));
  const hasArrivals = waiting.length < outbox.written.length;
  useEffect(() => {
    if (hasArrivals)
      change(client, matchId, ({ written }) => ({ written: written.filter((it) => !hasArrived(shown, it)) }));
  }, [client, matchId, shown, hasArrivals]);

  function deliver({ clientId, text, isOutcomeUnknown: wasUnknown }: Written) {
    const { authId } = useSession.getState();
    const note = (outcome: Partial<Written>) =>
      change(client, matchId, ({ written }) => ({
        written: written.map((it) => (it.clientId === clientId ? { ...it, ...outcome } : it)),
      }));
    useOnTheirWay.setState((state) => ({ clientIds: [...state.clientIds, clientId] }));
    note({ isOutcomeUnknown: true, problem: undefined });
    lastSend = lastSend.then(async () => {
      try {
        if (!onlineManager.isOnline() || useSession.getState().authId !== authId) throw whyOffline();
        await transport.send({ text, clientId });
        note({ isSent: true });
      } catch (error) {
        logError(error);
        const { message, fields, isOutcomeUnknown } = toFailure(error);
        note({ problem: fields.text ?? message, isOutcomeUnknown: isOutcomeUnknown || wasUnknown });
        // The user may have lost their place, the thread may have closed, or it may have arrived after all.
        refresh(client, [{ topic: 'match', id: matchId }]);
      }
      useOnTheirWay.setState((state) => ({ clientIds: state.clientIds.filter((id) => id !== clientId) }));
    });
  }

  return {
    draft: outbox.draft,
    saveDraft: useCallback((draft: string) => change(client, matchId, () => ({ draft })), [client, matchId]),
    outgoing: waiting.map((message): Outgoing => ({
      ...message,
      hasFailed: !message.isSent && !clientIds.includes(message.clientId),
    })),
    send(text: string) {
      const clientId = newIdempotencyKey().replaceAll('.', '');
      const message = { clientId, text, afterId: shown.items[0]?.id ?? '0' };
      change(client, matchId, ({ written }) => ({ draft: '', written: [message, ...written] }));
      deliver(message);
    },
    sendAgain: deliver,
    discard: ({ clientId }: Written) =>
      change(client, matchId, ({ written }) => ({
        written: written.filter((it) => it.clientId !== clientId),
      })),
  };
}
