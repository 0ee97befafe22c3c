// A request that says what its user saw acts on that alone.
import type { ShownBooking } from '../../src/types/api/shown';
import { formatMoney } from '../../src/types/rules/money';
import { formatDate, formatHours } from '../../src/types/wording/phrases';
import { Refusal } from '../refusal';
import { timesOf } from '../time';
import type { BookingRow } from './view';

type Terms = Pick<
  BookingRow,
  'pitchId' | 'pitchName' | 'timezone' | 'startAt' | 'endAt' | 'priceCents' | 'paidCents' | 'currency'
>;

/** What was not shown cannot have changed. */
export const differs = <Value extends Date | string | number | null>(shown: Value | undefined, now: Value) =>
  shown !== undefined && shown?.valueOf() !== now?.valueOf();

export const bookingChanged = (message: string) => new Refusal('booking_changed', message);

/** Each change is a sentence, or false. */
export function refuseChanges(changes: (string | false)[]) {
  const said = changes.filter(Boolean);
  if (said.length > 0) throw bookingChanged(`${said.join(' ')} Check it and confirm again.`);
}

/** Of what a booking and its match have in common. */
export function changesOfTerms(row: Terms, shown: ShownBooking) {
  const { pitchName, priceCents, paidCents, currency } = row;
  const times = timesOf(row.timezone, row.startAt, row.endAt);
  const isMoved =
    differs(shown.pitchId, row.pitchId) ||
    differs(shown.startAt, row.startAt) ||
    differs(shown.endAt, row.endAt);
  return [
    isMoved && `It has been moved to ${pitchName}, ${formatDate(times.localDate)}, ${formatHours(times)}.`,
    differs(shown.priceCents, priceCents) && `Its price is now ${formatMoney(priceCents, currency)}.`,
    differs(shown.paidCents, paidCents) &&
      `What is paid at the centre is now ${formatMoney(paidCents, currency)}.`,
  ];
}

export const changeOfCustomer = (shown: ShownBooking | undefined, customerId: string | null) =>
  differs(shown?.customerId, customerId) && 'Its customer has changed.';

/** Needs the booking locked, and the caller's right to see it checked. */
export function requireAsShown(row: BookingRow, shown: ShownBooking = {}) {
  if (row.status !== 'confirmed' && differs(shown.status, row.status)) {
    const who = row.status === 'cancelled_by_centre' ? 'The centre' : 'Its booker';
    throw bookingChanged(`${who} has already cancelled this booking.`);
  }
  refuseChanges([
    differs(shown.status, row.status) && 'It is confirmed.',
    ...changesOfTerms(row, shown),
    differs(shown.matchId, row.matchId) && (row.matchId ? 'It has a new match.' : 'Its match is off.'),
    changeOfCustomer(shown, row.customerId ?? row.userId),
  ]);
}
