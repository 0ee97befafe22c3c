import type { Availabilities, Availability, NewAvailability } from '../../types/api/availability';
import type { Hint } from '../../types/protocol/live';
import { api, path } from '../api/client';
import { nextPossibleDayStart } from '../api/moments';
import { dropFromList, storeInList, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';

const queryKey = ['availability'];
const hints: Hint[] = [{ topic: 'availability' }];

export const useAvailabilities = () =>
  useRead({
    queryKey,
    queryFn: () => api.get<Availabilities>('/me/availability'),
    meta: { follows: [...hints, { topic: 'me' }], stored: 'recent' },
    changesAt: (_reply, readAt) => [nextPossibleDayStart(readAt)],
  });

export function useAvailabilityWrites() {
  const write = useWrite();
  return {
    add: (availability: NewAvailability) =>
      write<Availability>({
        what: 'Saving when you can play',
        request: ['POST', '/me/availability', availability],
        hints,
        store: (client, saved) => storeInList(client, queryKey, saved),
      }),
    remove: (id: string) =>
      write({
        what: 'Removing the time',
        request: ['DELETE', path`/me/availability/${id}`],
        hints,
        store: (client) => dropFromList(client, queryKey, id),
      }),
  };
}
