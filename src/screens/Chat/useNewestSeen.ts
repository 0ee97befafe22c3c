import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { Outgoing } from '../../hooks/useChatOutbox';
import type { Message } from '../../types/api/chat';

/** A row counts once it is whole in view, or fills half of the list. */
const IN_VIEW = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 200 };

/** The id of the newest message that has been in view, or 0. `idAtEnd` needs no measuring: the list rests on it. */
export function useNewestSeen(idAtEnd: string | undefined) {
  const [seenId, setSeenId] = useState(0);
  if (Number(idAtEnd) > seenId) setSeenId(Number(idAtEnd));

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Message | Outgoing>[] }) => {
      const ids = viewableItems.flatMap(({ item }) => ('id' in item ? [Number(item.id)] : []));
      setSeenId((before) => Math.max(before, ...ids));
    },
    [],
  );
  return { seenId, watching: { viewabilityConfig: IN_VIEW, onViewableItemsChanged } };
}
