// The one place where word of a change, from the socket or from a write, becomes refetches.
import type { Query, QueryClient } from '@tanstack/react-query';
import type { Hint } from '../../types/protocol/live';

/** The least time between two refetches of a query. A burst of hints within it costs one more. */
const GAP_MS = 250;

const overlap = (a: Hint, b: Hint) => a.topic === b.topic && (!a.id || !b.id || a.id === b.id);

/** A reply that was put in the cache has no rules until a screen reads it, so any hint may concern it. */
export const isHintedBy =
  (hints: Hint[]) =>
  ({ meta }: Query) =>
    meta?.follows.some((followed) => hints.some((hint) => overlap(followed, hint))) ?? true;

const outdated = new WeakSet<Query>();
const catchingUp = new WeakSet<Query>();

async function catchUp(client: QueryClient, query: Query) {
  catchingUp.add(query);
  while (outdated.has(query)) {
    // A fetch under way may have read before the change. Cancelling it would starve a busy query.
    await query.promise?.catch(() => undefined);
    outdated.delete(query);
    const isWanted = query.meta?.isKeptFresh && query.options.queryFn;
    await client.invalidateQueries(
      { predicate: (other) => other === query, refetchType: isWanted ? 'all' : 'active' },
      { cancelRefetch: false },
    );
    await new Promise((resolve) => setTimeout(resolve, GAP_MS));
  }
  catchingUp.delete(query);
}

function refreshWhere(client: QueryClient, predicate: (query: Query) => boolean) {
  for (const query of client.getQueryCache().findAll({ predicate })) {
    outdated.add(query);
    if (!catchingUp.has(query)) void catchUp(client, query);
  }
}

export function refresh(client: QueryClient, hints: Hint[]) {
  if (hints.length > 0) refreshWhere(client, isHintedBy(hints));
}

const canChange = ({ meta }: Query) => meta?.follows.length !== 0;

/** For when hints may have been missed. */
export const refreshAll = (client: QueryClient) => refreshWhere(client, canChange);

/** Stands in for the socket's hints. */
export const poll = (client: QueryClient) =>
  refreshWhere(client, (query) => canChange(query) && query.isActive() && !query.state.error?.isFinal);
