// How the cache is written as one text, and read back.
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isOutbox } from '../chat/storedThreads';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Raise it when a reply's shape changes. The replies in a cache of another format are dropped. */
export const CACHE_FORMAT = '5';

/** Android cannot read back an entry over 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;

const bytesOf = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

const dataSizes = new WeakMap<object, number>();

function sizeOf({ state: { data, ...state }, ...query }: StoredQuery) {
  const reply: object = Object(data);
  const dataSize = dataSizes.get(reply) ?? bytesOf(data);
  dataSizes.set(reply, dataSize);
  return dataSize + bytesOf([{ ...query, state: { ...state, data: null } }]);
}

/** What is always stored comes first, and the smallest of that first, so no long list crowds out the user. */
function byImportance(queries: StoredQuery[]) {
  const ofKind = (stored: string) => queries.filter(({ meta }) => meta?.stored === stored);
  return [
    ...ofKind('always').sort((a, b) => sizeOf(a) - sizeOf(b)),
    ...ofKind('recent').sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt),
  ];
}

// A failed refresh is not worth remembering; the data from before it is.
const withoutFailure = (query: StoredQuery): StoredQuery => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
});

const withQueries = (client: PersistedClient, queries: StoredQuery[]): PersistedClient => ({
  ...client,
  clientState: { mutations: [], queries },
});

export function encodeCache(client: PersistedClient) {
  let room = MAX_CACHE_BYTES - bytesOf(withQueries(client, []));
  const fitting = [];
  for (const query of byImportance(client.clientState.queries.map(withoutFailure))) {
    const size = sizeOf(query);
    if (size > room) continue;
    room -= size;
    fitting.push(query);
  }
  return JSON.stringify(withQueries(client, fitting));
}

export function decodeCache(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  if (client.buster === CACHE_FORMAT) return client;
  return withQueries({ ...client, buster: CACHE_FORMAT }, client.clientState.queries.filter(isOutbox));
}
