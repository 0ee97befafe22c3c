import { QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { logError } from '../errors/logError';
import { useSession } from '../session/session';
import { persistOptionsFor, wipeCachesExcept } from './cacheStorage';
import { refresh } from './refresh';

function createClient() {
  const client: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        logError(error);
        if (!error.isFinal) return;
        query.setState({ data: undefined });
        // The user's role may be what changed.
        if (query.meta?.needs) refresh(client, [{ topic: 'me' }]);
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 1000,
        retry: (failures, { code }) => failures < 1 && (code === 'unreachable' || code === 'unavailable'),
      },
    },
  });
  return client;
}

function CacheOfAccount({ authId, children }: { authId: string | null; children: ReactNode }) {
  const [client] = useState(createClient);
  const [persistOptions] = useState(() => persistOptionsFor(authId));
  useEffect(() => void wipeCachesExcept(authId).catch(logError), [authId]);
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** Each account gets a new cache and new screens, so nothing of one can reach the next. */
export function AccountCacheProvider({ children }: { children: ReactNode }) {
  const authId = useSession((session) => session.authId);
  return (
    <CacheOfAccount key={authId} authId={authId}>
      {children}
    </CacheOfAccount>
  );
}
