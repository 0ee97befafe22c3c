import { useInfiniteQuery, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { chatKey, forgetThread } from '../../contexts/chat/storedThreads';
import { useIsInView } from '../../contexts/display/InView';
import { logError } from '../../contexts/errors/logError';
import { useIsInForeground, useIsOffline } from '../../contexts/network/connectivity';
import type { Message, Thread } from '../../types/api/chat';
import type { Page } from '../../types/api/common';
import type { Hint } from '../../types/protocol/live';
import { api, path } from '../api/client';
import { momentIf } from '../api/moments';
import { useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { noteThreadRead } from './useUnreadThreads';

export type Messages = Page<Message>;

const readPage = (matchId: string, cursor?: string) =>
  api.get<Messages>(path`/matches/${matchId}/messages`, { cursor });

/** A block, a deletion or a removal is hinted for every thread at once. This id matches that hint, and no new message's. */
const EVERY_THREAD: Hint = { topic: 'chat', id: '*' };

/** Whether there are older messages than these, and the one with `id` is among them. */
export const endsAfter = ({ items, nextCursor }: Messages, id: string) =>
  nextCursor !== null && Number(items.at(-1)?.id) > Number(id);

/** The newest page, and as many more as it takes to meet the history that the user has opened. */
async function readNewest(client: QueryClient, matchId: string) {
  let newest = await readPage(matchId);
  const history = client.getQueryData<InfiniteData<Messages>>(chatKey(matchId, 'history'));
  const metAt = history?.pages[0]?.items[0]?.id;
  while (metAt && newest.nextCursor && endsAfter(newest, metAt)) {
    const { items, nextCursor } = await readPage(matchId, newest.nextCursor);
    newest = { items: [...newest.items, ...items], nextCursor };
  }
  return newest;
}

/** A match's thread and its newest messages, which our server holds on either transport. */
export function useChat(matchId: string) {
  const client = useQueryClient();
  const thread = useRead<Thread>({
    queryKey: chatKey(matchId, 'thread'),
    queryFn: () => api.get(path`/matches/${matchId}/chat`),
    meta: { follows: [{ topic: 'match', id: matchId }], stored: 'recent' },
    changesAt: ({ isOpen, closesAt }) => momentIf(isOpen, closesAt),
  });
  const newest = useRead({
    queryKey: chatKey(matchId, 'newest'),
    queryFn: () => readNewest(client, matchId),
    meta: {
      follows: [
        { topic: 'chat', id: matchId },
        { topic: 'match', id: matchId },
      ],
      stored: 'recent',
    },
  });
  const data = thread.data && newest.data && { thread: thread.data, newest: newest.data };

  const isRefused = Boolean(thread.error?.isFinal || newest.error?.isFinal);
  useEffect(() => {
    if (isRefused) forgetThread(client, matchId);
  }, [client, matchId, isRefused]);

  return {
    data,
    isRefused,
    error: thread.error ?? newest.error,
    refetch: () => Promise.all([thread.refetch(), newest.refetch()]),
  };
}

/** Adds older pages on request. A new message does not touch them, and they go when the screen closes. */
export function useChatHistory(matchId: string, newest: Messages) {
  const client = useQueryClient();
  const queryKey = chatKey(matchId, 'history');
  const history = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(matchId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: { follows: [EVERY_THREAD, { topic: 'match', id: matchId }] },
    enabled: ({ state }) => state.data !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });

  const shown = useMemo((): Messages => {
    const opened = history.data?.pages ?? [];
    const older = opened.flatMap(({ items }) => items).filter(({ id }) => endsAfter(newest, id));
    return {
      items: [...newest.items, ...older],
      nextCursor: newest.nextCursor && (opened.at(-1) ?? newest).nextCursor,
    };
  }, [newest, history.data]);

  const pages = {
    hasNextPage: shown.nextCursor !== null,
    isFetching: history.isFetching,
    isFetchingNextPage: history.isFetchingNextPage,
    isFetchNextPageError: history.isFetchNextPageError,
    fetchNextPage() {
      if (!history.data) client.setQueryData(queryKey, { pages: [newest], pageParams: [undefined] });
      return history.fetchNextPage();
    },
  };
  return { shown, pages };
}

/** A thread is read up to `upToId`, the newest message, while that is in view. */
export function useReadThread(matchId: string, upToId: string | undefined) {
  const client = useQueryClient();
  const [isInView, isInForeground, isOffline] = [useIsInView(), useIsInForeground(), useIsOffline()];
  const canTell = isInView && isInForeground && !isOffline;
  useEffect(() => {
    if (!canTell || !upToId) return;
    // Nobody waits for this. If it was not done, the mark stays and the next visit tries again.
    api
      .send(['POST', path`/matches/${matchId}/chat/read`, { upToId }])
      .then(() => noteThreadRead(client, matchId))
      .catch(logError);
  }, [client, matchId, upToId, canTell]);
}

export function useComplainOfMessage(matchId: string) {
  const write = useWrite();
  return (messageId: string, reason: string) =>
    write({
      what: 'Your report',
      request: ['POST', path`/matches/${matchId}/messages/${messageId}/report`, { reason }],
      hints: [{ topic: 'moderation' }],
    });
}
