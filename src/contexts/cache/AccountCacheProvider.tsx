import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import type { Failure } from '../../types/failure';
import { useSession } from '../session/session';
import { persistOptionsFor, wipeCachesExcept } from './cacheStorage';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
  }
}

const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 1000,
        retry: (failures, { code }) => failures < 1 && (code === 'unreachable' || code === 'unavailable'),
      },
    },
  });

function CacheOfAccount({ authId, children }: { authId: string | null; children: ReactNode }) {
  const [client] = useState(createClient);
  const [persistOptions] = useState(() => persistOptionsFor(authId));
  useEffect(() => void wipeCachesExcept(authId), [authId]);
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
