import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { useSession } from '../session/session';

const KEY_PREFIX = 'cache:';

/** Raise it when a reply's shape changes: older caches are then fetched anew. */
const CACHE_FORMAT = '1';

// By the first part of the query key. Of the second kind only the latest stay, as Android stores 2 MB a key.
const ALWAYS_STORED: unknown[] = ['me', 'centres', 'my-bookings', 'my-matches', 'notifications', 'unread'];
const STORED_WHILE_RECENT: unknown[] = [
  'schedule',
  'booking',
  'match',
  'found-matches',
  'reservations',
  'pitches',
];
const RECENT_QUERIES = 30;

// Opening a screen changes the cache, and writing it out must not hold up that screen's first frame.
const WRITE_DELAY_MS = 400;

async function serialize({ clientState, ...client }: PersistedClient) {
  await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
  const newestFirst = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const ofKinds = (kinds: unknown[]) => newestFirst.filter(({ queryKey }) => kinds.includes(queryKey[0]));
  const queries = [...ofKinds(ALWAYS_STORED), ...ofKinds(STORED_WHILE_RECENT).slice(0, RECENT_QUERIES)].map(
    ({ queryKey, queryHash, state, ...query }) => ({
      ...query,
      queryKey,
      queryHash,
      // A failed refresh is not worth remembering; the data from before it is.
      state: { ...state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
    }),
  );
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function persistOptionsFor(authId: string | null) {
  const persister = createAsyncStoragePersister({
    key: KEY_PREFIX + authId,
    serialize,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, and a late one must not bring back a cache that was wiped.
      setItem: async (key, value) => {
        if (authId && useSession.getState().authId === authId) await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    buster: CACHE_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }: Query) => state.data !== undefined && !state.error?.isFinal,
    },
  };
}

export async function wipeCachesExcept(authId: string | null) {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== KEY_PREFIX + authId);
  if (others.length > 0) await AsyncStorage.multiRemove(others);
}
