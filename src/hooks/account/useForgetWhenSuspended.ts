import { useIsRestoring, useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isOutbox } from '../../contexts/chat/storedThreads';

/** The suspended screen needs the first two, and nobody else has a copy of what the user has written. */
const isKept = (query: Query) =>
  query.queryKey[0] === 'me' || query.queryKey[0] === 'config' || isOutbox(query);

/** A suspended account may read nothing, so what it has read leaves the device. */
export function useForgetWhenSuspended(isSuspended: boolean) {
  const client = useQueryClient();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (isSuspended && !isRestoring) client.removeQueries({ predicate: (query) => !isKept(query) });
  }, [client, isSuspended, isRestoring]);
}
