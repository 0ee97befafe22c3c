// Reads a booking's entries for the sheets that show them.
import type { Reservation } from '../../../../types/api/desk';
import type { Entry } from '../../../../types/api/till';
import { formatMoney } from '../../../../types/money';
import { formatKickOff } from '../../../../types/phrases';
import { dotted, methodName } from '../../wording';

export const nameBooking = (reservation: Reservation) =>
  dotted(reservation.customer.name, reservation.pitchName, formatKickOff(reservation));

export const canUndo = ({ kind, isUndone }: Entry) => kind !== 'undo' && !isUndone;

export const lastPaymentOf = (entries: Entry[]) =>
  entries.filter((entry) => entry.kind === 'payment' && canUndo(entry)).at(-1);

/** As in "cash", or "€30.00 cash, €50.00 card" where there were several. */
export function describeMethods(entries: Entry[]) {
  const sums = new Map<Entry['method'], Entry>();
  for (const entry of entries)
    sums.set(entry.method, {
      ...entry,
      amountCents: entry.amountCents + (sums.get(entry.method)?.amountCents ?? 0),
    });
  const used = [...sums.values()].filter(({ amountCents }) => amountCents !== 0);
  return used
    .map(({ method, amountCents, currency }) => {
      const name = methodName(method).toLowerCase();
      return used.length > 1 ? `${formatMoney(amountCents, currency)} ${name}` : name;
    })
    .join(', ');
}
