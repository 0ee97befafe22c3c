import { notifyManager, useQueryClient, type Query, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsInView } from '../../contexts/display/InView';
import { useShownFailures } from '../../contexts/display/shownFailures';
import { useIsOffline } from '../../contexts/network/connectivity';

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

/** Only the screen in view has active queries. */
function useCacheInView<Value>(read: (cache: QueryCache) => Value) {
  const cache = useQueryClient().getQueryCache();
  const isInView = useIsInView();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => (isInView ? read(cache) : undefined));
}

/** When the data on this screen was read, if it cannot be refreshed. */
export function useStaleSince() {
  const isOffline = useIsOffline();
  return useCacheInView((cache) => oldestUnrefreshed(cache, isOffline));
}

/** A refusal is an answer, and leaves nothing missing. */
const hasFailedToLoad = ({ state: { data, error }, meta }: Query) =>
  Boolean(
    meta?.follows.length && data === undefined && error && !error.isFinal && error.code !== 'invalid_input',
  );

/** Whether a part of this screen could not be read at all, and the screen itself says nothing of it. */
export function useIsIncomplete() {
  const { shown } = useShownFailures();
  return useCacheInView((cache) => {
    const failed = cache.findAll({ type: 'active', predicate: hasFailedToLoad });
    return (
      failed.length > 0 && !failed.some(({ state }) => shown.some(({ failure }) => failure === state.error))
    );
  });
}
