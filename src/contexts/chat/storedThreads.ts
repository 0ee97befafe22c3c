// All that the cache holds of a match's chat is under one key, so that it can be forgotten together.
import type { Query, QueryClient } from '@tanstack/react-query';
import type { Message } from '../../types/api/chat';
import type { Page } from '../../types/api/common';
import { ERASED_MESSAGE } from '../../types/rules/limits';

type Part = 'thread' | 'newest' | 'history' | 'outbox';

export const chatKey = (matchId: string, part: Part) => ['chat', part, matchId];

/** Drafts and unsent messages, the one thing in the cache that the server cannot send again. */
export const isOutbox = ({ queryKey: [kind, part] }: Pick<Query, 'queryKey'>) =>
  kind === 'chat' && part === 'outbox';

export function forgetThread(client: QueryClient, matchId: unknown) {
  const parts = client
    .getQueryCache()
    .findAll({ queryKey: ['chat'], predicate: ({ queryKey }) => queryKey[2] === matchId });
  for (const query of parts) query.setState({ data: undefined });
}

/** A thread that is not open on the screen is not read again, so its stored copy is mended in place. */
export function eraseStoredMessages(client: QueryClient, removedIds: string[]) {
  const isStale = ({ id, isRemoved }: Message) => !isRemoved && removedIds.includes(id);
  for (const query of client.getQueryCache().findAll({ queryKey: ['chat', 'newest'] })) {
    const page = query.state.data as Page<Message> | undefined;
    if (!page?.items.some(isStale)) continue;
    const items = page.items.map((it) =>
      isStale(it) ? { ...it, text: ERASED_MESSAGE, isRemoved: true } : it,
    );
    query.setState({ data: { ...page, items } });
  }
}

/** The matches of which some chat is held, leaving out the one in view, which follows its own refusals. */
export function storedMatchIds(client: QueryClient) {
  const parts = client.getQueryCache().findAll({ queryKey: ['chat'] });
  const inView = parts.filter((query) => query.isActive()).map(({ queryKey }) => queryKey[2]);
  const held = parts.filter(({ state }) => state.data !== undefined).map(({ queryKey }) => queryKey[2]);
  return [...new Set(held)].filter((matchId) => !inView.includes(matchId));
}
