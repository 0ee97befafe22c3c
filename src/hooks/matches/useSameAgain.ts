import type { AgainOffer, AgainPitch, Match } from '../../types/api/matches';
import { api, path } from '../api/client';
import { useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { BOOKING_HINTS } from '../bookings/useBookings';
import { INVITES } from './useInvites';
import { storeMatch } from './useMatches';

/** The pitches and prices for the same match a week later. An old offer is never shown. */
export const useAgainOffer = ({ id, centreId }: Match) =>
  useRead<AgainOffer>({
    queryKey: ['again', id],
    queryFn: () => api.get(path`/matches/${id}/again`),
    meta: {
      follows: [
        { topic: 'match', id },
        { topic: 'schedule', id: centreId },
        { topic: 'centres' },
        { topic: 'booking' },
      ],
    },
    gcTime: 0,
  });

export function usePlayAgain() {
  const write = useWrite();
  return (id: string, { pitchId, startAt, endAt, priceCents, currency, isHeld }: AgainPitch) =>
    write({
      what: 'Booking the next match',
      request: [
        'POST',
        path`/matches/${id}/again`,
        { pitchId, startAt, endAt, priceCents, currency, isHeld },
      ],
      hints: [...BOOKING_HINTS, INVITES],
      store: storeMatch,
    });
}
