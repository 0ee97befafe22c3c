// Money that changes hands for one booking.
import type { ShownBooking } from '../../src/types/api/shown';
import type { NewEntry, NewRefund } from '../../src/types/api/till';
import { formatMoney, sumOf } from '../../src/types/rules/money';
import type { PaymentMethod } from '../../src/types/rules/till';
import { adjustBooking } from '../bookings/change';
import { requireAsShown } from '../bookings/shown';
import { requirePayable } from '../centres/pitches';
import { oppositeOf, paidBy, readEntriesOf, type EntryRow } from '../ledger/entries';
import { memberIdsOf, readMatchesOf } from '../matches/view';
import { found, invalidField, Refusal } from '../refusal';
import type { AtTill } from './at-till';

export function requireAtMostDue(amountCents: number, dueCents: number, currency: string) {
  requirePayable(amountCents, currency, 'amountCents');
  if (amountCents <= dueCents) return;
  throw new Refusal(
    'too_much',
    dueCents > 0
      ? `Only ${formatMoney(dueCents, currency)} is due. Take that or less.`
      : 'Nothing is due. A colleague may just have taken it.',
  );
}

async function requireMayPay({ w, booking }: AtTill, payerId: string) {
  if (payerId === booking.userId) return;
  const [match] = await readMatchesOf(w.tx, [booking]);
  if (!match || !memberIdsOf(match).includes(payerId))
    throw invalidField('payerId', 'This player is not in the booking’s match. Choose one who is, or nobody.');
}

export async function takePayment(at: AtTill, { amountCents, method, payerId }: NewEntry) {
  const { id: bookingId, currency, dueCents, matchId } = at.booking;
  requireAtMostDue(amountCents, dueCents, currency);
  if (payerId) await requireMayPay(at, payerId);
  const payer = payerId ? { payerId, matchId } : {};
  at.lines.push({ bookingId, currency, amountCents, method, ...payer });
}

/** The most that can go back: of all that was paid, or under one name. */
export function refundableOf(entries: Pick<EntryRow, 'payerId' | 'amountCents'>[], payerId?: string | null) {
  const paidCents = sumOf(entries, ({ amountCents }) => amountCents);
  return payerId ? Math.min(paidCents, paidBy(entries, payerId)) : paidCents;
}

export async function giveRefund(
  { w, booking, lines }: AtTill,
  { amountCents, method, payerId, paidCents = booking.paidCents }: NewRefund,
) {
  const { id: bookingId, currency } = booking;
  // Two desks that give back the same overpayment are both within what was paid.
  if (paidCents !== booking.paidCents)
    throw new Refusal(
      'money_changed',
      'A colleague has just changed what is paid. Check it before you refund.',
    );
  requirePayable(amountCents, currency, 'amountCents');
  const entries = await readEntriesOf(w.tx, bookingId);
  const most = refundableOf(entries, payerId);
  if (amountCents > most) {
    const whose = payerId ? ' under this name' : '';
    throw new Refusal(
      'too_much',
      most > 0
        ? `Only ${formatMoney(most, currency)} was paid${whose}. Refund that or less.`
        : `Nothing is left to refund${whose}. A colleague may just have refunded it.`,
    );
  }
  const payer = payerId
    ? { payerId, matchId: entries.findLast((one) => one.payerId === payerId)?.matchId }
    : {};
  lines.push({ bookingId, currency, amountCents: -amountCents, method, ...payer });
}

/** The opposite entry goes into today's takings, and the mistake stays in its own day's. */
export function undo({ lines }: AtTill, entries: EntryRow[], mistake: EntryRow) {
  if (mistake.amountCents > refundableOf(entries, mistake.payerId))
    throw new Refusal('too_much', 'Some of this payment has been refunded. Undo the refund first.');
  lines.push(oppositeOf(mistake));
}

/** The entry is undone and made again by the other method, with its payer and its VAT. */
export function remake({ lines }: AtTill, mistake: EntryRow, method: PaymentMethod) {
  if (mistake.method !== method) lines.push(oppositeOf(mistake), { ...mistake, method });
}

/** Undoes an entry, or with a method corrects that alone. Once it is undone, asking again changes nothing. */
export async function mendEntry(at: AtTill, entryId: number, method?: PaymentMethod) {
  const entries = await readEntriesOf(at.w.tx, at.booking.id);
  const mistake = found(
    entries.find(({ id }) => id === entryId),
    'entry',
  );
  if (mistake.undoesId !== null)
    throw invalidField('entryId', 'This entry undoes another. Enter the payment or refund again instead.');
  if (mistake.isUndone) return;
  if (method) remake(at, mistake, method);
  else undo(at, entries, mistake);
}

/** What is paid on a cancelled booking becomes its fee. */
export async function keepAsFee({ w, staff, booking }: AtTill, shown?: ShownBooking) {
  requireAsShown(booking, shown);
  if (booking.status === 'confirmed')
    throw new Refusal('not_cancelled', 'This booking stands, so it has no fee. Change its price instead.');
  if (booking.dueCents < 0) await adjustBooking(w, staff, booking, 'fee');
}
