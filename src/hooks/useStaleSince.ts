import { useIsFocused } from '@react-navigation/native';
import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsOffline } from '../contexts/network/connectivity';

function oldestUnrefreshed(cache: QueryCache, isOffline: boolean) {
  const unrefreshed = cache.findAll({
    type: 'active',
    predicate: ({ state, meta }) =>
      Boolean(meta?.follows.length) && state.data !== undefined && (isOffline || state.error !== null),
  });
  const ofScreen = unrefreshed.filter(({ meta }) => !meta?.isAmbient);
  const times = (ofScreen.length > 0 ? ofScreen : unrefreshed).map(({ state }) => state.dataUpdatedAt);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** When the data on this screen was read, if it cannot be refreshed. Only the screen in view has active queries. */
export function useStaleSince() {
  const cache = useQueryClient().getQueryCache();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => (isFocused ? oldestUnrefreshed(cache, isOffline) : undefined));
}
