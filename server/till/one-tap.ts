// The one-tap states of a booking, each in terms of entries and marks.
import type { SettlementState } from '../../src/types/rules/desk';
import { BOOKING_MARKS, lastPaymentOf, type BookingMark } from '../../src/types/rules/till';
import { adjustBooking, hasMark } from '../bookings/change';
import { readAdjustmentsOf } from '../ledger/adjustments';
import { readEntriesOf } from '../ledger/entries';
import { Refusal } from '../refusal';
import type { AtTill } from './at-till';
import { remake, takePayment, undo } from './payments';

export async function takeMarkOff({ w, staff, booking }: AtTill, mark: BookingMark) {
  if (hasMark(booking, mark)) await adjustBooking(w, staff, booking, `${mark}_undone`);
}

async function correctMethod(at: AtTill, method: 'cash' | 'card') {
  const payment = lastPaymentOf(await readEntriesOf(at.w.tx, at.booking.id));
  if (payment && payment.method !== 'transfer') remake(at, payment, method);
}

/** Whoever pays for what was waived is charged after all. */
async function payInFull(at: AtTill, method: 'cash' | 'card') {
  const dueCents = at.booking.priceCents - at.booking.paidCents;
  if (dueCents <= 0) return correctMethod(at, method);
  await takeMarkOff(at, 'waived');
  await takePayment({ ...at, booking: { ...at.booking, dueCents } }, { amountCents: dueCents, method });
}

/** A deposit is no mark, so asking again on a booking that is unpaid leaves it alone. */
async function undoLastMark(at: AtTill) {
  const { w, booking } = at;
  const entries = await readEntriesOf(w.tx, booking.id);
  const payment = booking.dueCents <= 0 && booking.paidCents > 0 ? lastPaymentOf(entries) : undefined;
  const marks = BOOKING_MARKS.filter((mark) => hasMark(booking, mark));
  const marked = (await readAdjustmentsOf(w.tx, booking.id)).findLast(({ kind }) =>
    marks.some((mark) => mark === kind),
  );
  const mark = marks.find((one) => one === marked?.kind);
  if (payment && payment.id > (marked?.id ?? 0)) undo(at, entries, payment);
  else if (mark) await takeMarkOff(at, mark);
}

export async function markBooking(at: AtTill, state: SettlementState) {
  const { w, staff, booking } = at;
  if (state === 'unpaid') return undoLastMark(at);
  if (booking.status !== 'confirmed')
    throw new Refusal('too_late', 'This booking was cancelled, so there is nothing to settle.');
  if (state === 'no_show' && booking.startAt > w.now())
    throw new Refusal('too_early', 'This booking has not started, so nobody has missed it yet.');
  if (state === 'cash' || state === 'card') return payInFull(at, state);
  if (!hasMark(booking, state) && (state === 'no_show' || booking.dueCents > 0))
    await adjustBooking(w, staff, booking, state);
}
