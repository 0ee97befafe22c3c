import type { Booking } from '../../types/api/bookings';
import type { Match } from '../../types/api/matches';
import { useMyMatches } from '../matches/useMatches';
import { useNow } from '../ui/useNow';
import { useMyBookings } from './useBookings';

export type Fixture = Booking | Match;

export const isMatch = (fixture: Fixture): fixture is Match => 'players' in fixture;

/** The user's bookings and matches in order of kick-off. A booking with a match appears once, as the match. */
export function useUpcoming() {
  const bookings = useMyBookings();
  const matches = useMyMatches();
  // A stored list may be days old.
  const now = useNow();
  const withMatch = new Set(matches.data?.map(({ bookingId }) => bookingId));
  const data: Fixture[] | undefined =
    bookings.data &&
    matches.data &&
    [...matches.data, ...bookings.data.filter(({ id }) => !withMatch.has(id))]
      .filter(({ endAt }) => Date.parse(endAt) > now)
      .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  return {
    data,
    error: bookings.error ?? matches.error,
    refetch: () => Promise.all([bookings.refetch(), matches.refetch()]),
  };
}
