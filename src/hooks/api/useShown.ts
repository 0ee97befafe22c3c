// A confirming dialog sends what it showed, and asks again on the fresh terms if the server finds them changed.
import { useState } from 'react';
import type { Booking } from '../../types/api/bookings';
import type { Reservation } from '../../types/api/desk';
import type { Match, MatchPlayer } from '../../types/api/matches';
import type { ShownBookingJson, ShownMatchJson } from '../../types/api/shown';
import { toFailure } from '../../types/app/failure';
import { api, path } from './client';

export function shownOf(booking: Booking | Reservation): ShownBookingJson {
  const { status, pitchId, startAt, endAt, priceCents, paidCents, matchId } = booking;
  const customerId = 'customer' in booking ? booking.customer.id : undefined;
  return { status, pitchId, startAt, endAt, priceCents, paidCents, matchId, customerId };
}

export function shownOfMatch(match: Match): ShownMatchJson {
  const { pitchId, startAt, endAt, priceCents, bookingPaidCents: paidCents, heldCents } = match;
  return { pitchId, startAt, endAt, priceCents, paidCents, heldCents };
}

export const shownOfPlayer = (player: MatchPlayer | undefined): ShownMatchJson => ({
  guestCount: player?.guestCount,
  playerPaidCents: player?.paidCents,
});

const OUT_OF_DATE = ['booking_changed', 'not_member'];

/**
 * The subject as the dialog opened on it. It changes only when a write that is passed through `askAgain`
 * is refused as changed, whose message then says how.
 */
function useShown<Subject>(opened: Subject, url: string) {
  const [subject, setSubject] = useState(opened);
  async function askAgain<Reply>(write: Promise<Reply>) {
    try {
      return await write;
    } catch (error) {
      if (OUT_OF_DATE.includes(toFailure(error).code)) setSubject(await api.get<Subject>(url));
      throw error;
    }
  }
  return [subject, askAgain] as const;
}

export const useShownBooking = (opened: Booking) => useShown(opened, path`/bookings/${opened.id}`);

export const useShownReservation = (opened: Reservation) =>
  useShown(opened, path`/bookings/${opened.id}/reservation`);

export const useShownMatch = (opened: Match) => useShown(opened, path`/matches/${opened.id}`);
