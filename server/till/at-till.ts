// What every change to a booking's money begins and ends with.
import { sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { lockBookingAs } from '../bookings/access';
import { hintBookings } from '../bookings/hints';
import type { BookingRow } from '../bookings/view';
import { only, placeholder, statement, together } from '../db/database';
import { readReservations } from '../desk/reservations';
import { openTill, type Till } from '../ledger/days';
import { appendEntries, type NewLine } from '../ledger/entries';
import { toUser } from '../live/hints';
import { hintDesk } from '../schedule/hints';
import type { Write } from '../writes/write';

/** A locked booking, with the member of staff who changes its money. */
export interface AtTill {
  w: Write;
  staff: Me;
  booking: BookingRow;
  /** Entered in the ledger once the change has passed all its checks. */
  lines: NewLine[];
}

const ids = sql`any(${placeholder('ids')}::text[])`;
const selectPlayers = statement<{ ids: string[] }>('select_players_to_hint')((db) =>
  db.select({ userId: sql<string>`user_id`, matchId: sql<string | null>`match_id` }).from(
    sql`(select user_id, match_id from matches join match_players on match_id = matches.id
        where booking_id = ${ids} and status = 'joined'
      union select payer_id, match_id from ledger_entries where booking_id = ${ids} and payer_id is not null) players`,
  ),
);

type Changed = Pick<BookingRow, 'id' | 'centreId' | 'userId' | 'matchId' | 'paidCents'>;

/** A cancelled match shows what the centre owes too, though its booking no longer names it. */
async function hintPlayers({ tx, hint }: Write, ids: string[]) {
  for (const { userId, matchId } of await selectPlayers(tx, { ids }))
    hint([toUser(userId)], { topic: 'match', id: matchId ?? undefined }, { topic: 'my-matches' });
}

/** Enters the lines, tells whoever sees these bookings' money, and returns the bookings as they now are. */
export async function enterAndShow(w: Write, till: Till, staff: Me, lines: NewLine[], changed: Changed[]) {
  const { centre } = till;
  hintDesk(w, centre.id);
  hintBookings(w, changed);
  const ids = changed.map(({ id }) => id);
  const [, , reservations] = await together(
    lines.length > 0 && appendEntries(w, till, staff, lines),
    hintPlayers(w, ids),
    readReservations(w.tx, { centre, now: w.now() }, ids),
  );
  return reservations;
}

export async function atTill(w: Write, staff: Me, id: string, change: (at: AtTill) => Promise<void>) {
  const [booking, till] = await together(lockBookingAs(w.tx, staff, id), openTill(w, id));
  requireStaffOf(staff, booking.centreId);
  const lines: NewLine[] = [];
  await change({ w, staff, booking, lines });
  return only(await enterAndShow(w, till, staff, lines, [booking]));
}
