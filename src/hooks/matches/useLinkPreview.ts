import { useQueryClient } from '@tanstack/react-query';
import { paintedLink } from '../../contexts/display/splash';
import { useSession } from '../../contexts/session/session';
import type { MatchPreview } from '../../types/api/preview';
import { path, publicApi } from '../api/client';
import { useAmbientRead } from '../api/useServer';

/** Nobody gets hints before signing in. */
const REFRESH_MS = 60_000;

/** The match whose link waits for a sign-in. */
export function useLinkPreview() {
  const shareCode = useSession(({ pendingDestination: destination }) =>
    destination?.name === 'MatchLink' ? destination.params.shareCode : '',
  );
  const queryKey = ['link-preview', shareCode];
  // Once only, or the page's copy would come back after the link was refused.
  const isNew = useQueryClient().getQueryState(queryKey) === undefined;
  return useAmbientRead({
    queryKey,
    queryFn: () => publicApi.get<MatchPreview>(path`/match-links/${shareCode}/preview`),
    initialData: isNew && paintedLink?.shareCode === shareCode ? paintedLink.preview : undefined,
    // Each try of a wrong code counts against the network.
    enabled: ({ state }) => shareCode !== '' && !state.error?.isFinal && state.error?.code !== 'rate_limited',
    meta: { follows: [] },
    staleTime: REFRESH_MS,
    changesAt: (_preview, readAt) => [readAt + REFRESH_MS],
  });
}
