import type { CustomerPayment } from '../../src/types/api/till';
import type { Me } from '../../src/types/api/users';
import { sumOf } from '../../src/types/rules/money';
import { spreadOver } from '../../src/types/rules/till';
import { requireStaffOf } from '../auth/roles';
import { lockHeldBookings } from '../bookings/access';
import { only } from '../db/database';
import { readBookingsOfCustomer } from '../desk/customer-page';
import { openTill } from '../ledger/days';
import type { Write } from '../writes/write';
import { enterAndShow } from './at-till';
import { requireAtMostDue } from './payments';

/** One amount settles a customer's bookings, oldest first, with an entry for each. */
export async function takeCustomerPayment(
  w: Write,
  staff: Me,
  centreId: string,
  customerId: string,
  { amountCents, method, currency: asked }: CustomerPayment,
) {
  requireStaffOf(staff, centreId);
  const theirs = await readBookingsOfCustomer(w.tx, centreId, customerId);
  const ids = theirs.filter(({ dueCents }) => dueCents > 0).map(({ id }) => id);
  const held = new Map((await lockHeldBookings(w.tx, ids)).map((booking) => [booking.id, booking]));
  const till = await openTill(w, only(theirs).id);
  const currency = asked ?? till.centre.currency;

  const unpaid = ids
    .flatMap((id) => held.get(id) ?? [])
    .filter((booking) => booking.currency === currency && booking.dueCents > 0);
  requireAtMostDue(
    amountCents,
    sumOf(unpaid, ({ dueCents }) => dueCents),
    currency,
  );
  const parts = spreadOver(unpaid, amountCents);
  return enterAndShow(
    w,
    till,
    staff,
    parts.map(({ booking, amountCents }) => ({ bookingId: booking.id, amountCents, currency, method })),
    parts.map(({ booking }) => booking),
  );
}
