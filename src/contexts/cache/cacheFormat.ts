// How the cache is written as one text, and read back.
import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Centre } from '../../types/api/centres';
import type { List } from '../../types/api/common';
import type { Me } from '../../types/api/users';
import { serverUrl } from '../network/serverUrl';

/** Raise it when a reply's shape changes. An older cache is dropped, unless `decodeCache` upgrades it. */
export const CACHE_FORMAT = '2';

/** Android cannot read back an entry over 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;

type StoredQuery = DehydratedState['queries'][number];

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

const UNCHANGED_SINCE_FORMAT_1: unknown[] = ['my-bookings', 'my-matches', 'notifications', 'unread'];
const NEW_CENTRE_FIELDS = { phone: null, info: null, hidden: false, isListed: true };

const upgradeMe = (me: Me): Me => ({
  ...me,
  photoUrl: null,
  thumbnailUrl: null,
  profileUrl: `${serverUrl}/u/${me.id}`,
  pushId: '',
  notify: { matches: true, friends: true, chat: true, email: true },
});

/** Keeps what a phone needs to start offline after the update. */
function upgradeFormat1(old: StoredQuery): StoredQuery[] {
  const query: StoredQuery = { ...old, meta: { follows: [], stored: 'always' } };
  const [kind] = query.queryKey;
  const withData = (data: unknown) => [{ ...query, state: { ...query.state, data } }];
  if (kind === 'me') return withData(upgradeMe(query.state.data as Me));
  if (kind !== 'centres') return UNCHANGED_SINCE_FORMAT_1.includes(kind) ? [query] : [];
  const items = (query.state.data as List<Centre>).items.map((centre) => ({
    ...NEW_CENTRE_FIELDS,
    ...centre,
  }));
  return withData({ items });
}

export function decodeCache(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  if (client.buster !== '1') return client;
  return withQueries({ ...client, buster: CACHE_FORMAT }, client.clientState.queries.flatMap(upgradeFormat1));
}
