// All that the cache holds of a match's chat is under one key, so that it can be forgotten together.
import type { Query, QueryClient } from '@tanstack/react-query';

type Part = 'thread' | 'newest' | 'history' | 'outbox';

export const chatKey = (matchId: string, part: Part) => ['chat', part, matchId];

/** Drafts and unsent messages, the one thing in the cache that the server cannot send again. */
export const isOutbox = ({ queryKey: [kind, part] }: Query) => kind === 'chat' && part === 'outbox';

export function forgetThread(client: QueryClient, matchId: unknown) {
  const parts = client
    .getQueryCache()
    .findAll({ queryKey: ['chat'], predicate: ({ queryKey }) => queryKey[2] === matchId });
  for (const query of parts) query.setState({ data: undefined });
}

/** The matches of which some chat is held, leaving out the one in view, which follows its own refusals. */
export function storedMatchIds(client: QueryClient) {
  const parts = client.getQueryCache().findAll({ queryKey: ['chat'] });
  const inView = parts.filter((query) => query.isActive()).map(({ queryKey }) => queryKey[2]);
  const held = parts.filter(({ state }) => state.data !== undefined).map(({ queryKey }) => queryKey[2]);
  return [...new Set(held)].filter((matchId) => !inView.includes(matchId));
}
