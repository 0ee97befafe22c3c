// Reads a booking's entries for the sheets that show them.
import type { Reservation } from '../../../../types/api/desk';
import type { Entry } from '../../../../types/api/till';
import { formatMoney, sumOf } from '../../../../types/rules/money';
import { formatKickOff } from '../../../../types/wording/phrases';
import { dotted, methodName } from '../../wording';

export const nameBooking = (reservation: Reservation) =>
  dotted(reservation.customer.name, reservation.pitchName, formatKickOff(reservation));

/** As in "cash", or "€30.00 cash, €50.00 card" where there were several. */
export function describeMethods(entries: Entry[], currency: string) {
  const used = [...new Set(entries.map(({ method }) => method))]
    .map((method) => ({
      name: methodName(method).toLowerCase(),
      cents: sumOf(entries, (entry) => (entry.method === method ? entry.amountCents : 0)),
    }))
    .filter(({ cents }) => cents !== 0);
  return used
    .map(({ name, cents }) => (used.length > 1 ? `${formatMoney(cents, currency)} ${name}` : name))
    .join(', ');
}
