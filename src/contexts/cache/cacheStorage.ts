import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { wipeDownloads } from '../downloads/downloads';
import { logError } from '../errors/logError';
import { useSession } from '../session/session';
import { CACHE_FORMAT, decodeCache, encodeCache } from './cacheFormat';

const KEY_PREFIX = 'cache:';

// Opening a screen changes the cache, and writing it out must not hold up that screen's first frame.
const WRITE_DELAY_MS = 400;

export function persistOptionsFor(authId: string | null) {
  const persister = createAsyncStoragePersister({
    key: KEY_PREFIX + authId,
    async serialize(client) {
      await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
      return encodeCache(client);
    },
    deserialize: decodeCache,
    retry: ({ error }) => void logError(error),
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
      shouldDehydrateQuery: ({ state, meta }: Query) =>
        state.data !== undefined && meta?.stored !== undefined,
    },
  };
}

export async function wipeCachesExcept(authId: string | null) {
  const keys = await AsyncStorage.getAllKeys();
  const others = keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== KEY_PREFIX + authId);
  if (others.length === 0) return;
  await AsyncStorage.multiRemove(others);
  wipeDownloads();
}
