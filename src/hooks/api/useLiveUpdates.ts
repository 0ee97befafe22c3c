import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { poll, refresh, refreshAll } from '../../contexts/cache/refresh';
import {
  probeServer,
  useIsInForeground,
  useIsOffline,
  useNetworkKind,
} from '../../contexts/network/connectivity';
import { keepConnected } from '../../contexts/network/liveSocket';
import { getIdToken } from '../../contexts/session/firebase';
import { useSession } from '../../contexts/session/session';

const POLL_MS = 10_000;

/** Keeps the cache true while the app is in use: by the socket's hints, or by polling while there is none. */
export function useLiveUpdates() {
  const client = useQueryClient();
  const authId = useSession((session) => session.authId);
  const [isRestoring, isOffline, isInForeground] = [useIsRestoring(), useIsOffline(), useIsInForeground()];
  const isSuspended = useSession((session) => session.suspension !== null);
  const isWanted = authId !== null && !isSuspended && !isRestoring && !isOffline && isInForeground;
  // A socket dies without a word when the phone moves to another network.
  const networkKind = useNetworkKind();

  useEffect(() => {
    if (!isWanted) return;
    const startPolling = () => setInterval(() => poll(client), POLL_MS);
    let polling = startPolling();
    const disconnect = keepConnected({
      getToken: (forceRefresh) => getIdToken(authId, forceRefresh),
      onHints: (hints) => refresh(client, hints),
      onReady() {
        clearInterval(polling);
        refreshAll(client);
      },
      onLost(wasTokenRefused) {
        polling = startPolling();
        // Only a refused request signs anyone out.
        if (wasTokenRefused) refresh(client, [{ topic: 'me' }]);
        else void probeServer();
      },
    });
    return () => {
      clearInterval(polling);
      disconnect();
    };
  }, [client, authId, isWanted, networkKind]);
}
