import { eq, sql } from 'drizzle-orm';
import type { CustomerLine, CustomerPage } from '../../src/types/api/till';
import { currenciesAmong, sumOf } from '../../src/types/rules/money';
import { MAX_PAST_LINES, MAX_UNPAID_LISTED } from '../../src/types/rules/till';
import type { StaffRead } from '../centres/staff-read';
import { only, placeholder, statement, type Db } from '../db/database';
import { bookings, pitches } from '../db/schema';
import { groupsOf } from '../lists';
import { found, notFound } from '../refusal';
import { timesOf } from '../time';
import { readReservations } from './reservations';

const [centre, holder] = [placeholder('centreId'), placeholder('customerId')];

// The id is that of a customer, or of an account that has booked in the app. An email ties the two together.
const typedForThem = sql`from customers where centre_id = ${centre} and id = any(array(
  select coalesce(merged_into_id, id) from customers where id = ${holder}
  union select id from customers where email = (select email from users where id = ${holder})))`;
const theirAccounts = sql`array(select id from users where email = any(array(select email ${typedForThem}))) || ${holder}::text`;

const selectTheirs = statement<{ centreId: string; customerId: string }>('select_bookings_of_customer')(
  (db) =>
    db
      .select({
        id: bookings.id,
        holderId: sql<string>`coalesce(bookings.customer_id, bookings.user_id)`,
        isDesk: sql<boolean>`bookings.customer_id is not null`,
        seriesId: bookings.seriesId,
        pitchName: pitches.name,
        startAt: bookings.startAt,
        endAt: bookings.endAt,
        status: bookings.status,
        currency: bookings.currency,
        paidCents: bookings.paidCents,
        dueCents: bookings.dueCents,
        isNoShow: bookings.isNoShow,
      })
      .from(bookings)
      .innerJoin(pitches, eq(pitches.id, bookings.pitchId))
      .where(
        sql`bookings.customer_id = any(array(select id ${typedForThem}))
        or bookings.user_id = any(${theirAccounts}) and bookings.customer_id is null and bookings.centre_id = ${centre}`,
      )
      .orderBy(bookings.startAt, pitches.name, bookings.id),
);
type Row = Awaited<ReturnType<typeof selectTheirs>>[number];

/** All of one person's bookings at a centre, made at the desk or in the app, oldest first. */
export async function readBookingsOfCustomer(db: Db, centreId: string, customerId: string) {
  const rows = await selectTheirs(db, { centreId, customerId });
  if (rows.length === 0) throw notFound('customer');
  return rows;
}

const toPay = ({ dueCents }: Row) => Math.max(0, dueCents);
const toRefund = ({ dueCents }: Row) => Math.max(0, -dueCents);

/** A series is one line for what stands and one for what is cancelled. A booking to refund has its own. */
const linesOf = (rows: Row[]) =>
  groupsOf(rows, ({ id, seriesId, dueCents, status, currency }) =>
    !seriesId || dueCents < 0 ? id : `${seriesId} ${status === 'confirmed'} ${currency}`,
  );

function balancesOf(rows: Row[], ownCurrency: string, now: Date) {
  const open = rows.filter(({ dueCents }) => dueCents !== 0);
  return currenciesAmong(open, ownCurrency).map((currency) => {
    const own = open.filter((row) => row.currency === currency);
    const owedCents = sumOf(own, (row) => (row.startAt <= now ? toPay(row) : 0));
    return {
      currency,
      owedCents,
      comingCents: sumOf(own, toPay) - owedCents,
      toRefundCents: sumOf(own, toRefund),
    };
  });
}

export async function readCustomerPage(
  { db, now, centre }: StaffRead,
  customerId: string,
): Promise<CustomerPage> {
  const rows = await readBookingsOfCustomer(db, centre.id, customerId);
  const timesOfRow = ({ startAt, endAt }: Row) => timesOf(centre.timezone, startAt, endAt);

  const isComing = ({ status, endAt }: Row) => status === 'confirmed' && endAt > now;
  const coming = linesOf(rows.filter(isComing));
  const allPast = linesOf(rows.filter((row) => !isComing(row)).reverse());
  const past = allPast.filter((line, index) => index < MAX_PAST_LINES || only(line).dueCents < 0);
  const named =
    rows.findLast(({ holderId }) => holderId === customerId) ??
    rows.findLast(({ isDesk }) => isDesk) ??
    only(rows);

  const ids = [named, ...[...coming, ...past].map(only)].map(({ id }) => id);
  const reservations = new Map(
    (await readReservations(db, { centre, now }, ids)).map((one) => [one.id, one]),
  );
  const reservationOf = ({ id }: Row) => found(reservations.get(id), 'booking');

  function toLine(line: Row[]): CustomerLine {
    const ends = [only(line), only(line.slice(-1))].map((row) => timesOfRow(row).localDate).sort();
    return {
      reservation: reservationOf(only(line)),
      count: line.length,
      firstDate: only(ends),
      lastDate: only(ends.slice(-1)),
      noShows: line.filter(({ isNoShow }) => isNoShow).length,
      paidCents: sumOf(line, ({ paidCents }) => paidCents),
      dueCents: sumOf(line, toPay),
      toRefundCents: sumOf(line, toRefund),
    };
  }

  return {
    customer: { ...reservationOf(named).customer, noShows: rows.filter(({ isNoShow }) => isNoShow).length },
    balances: balancesOf(rows, centre.currency, now),
    coming: coming.map(toLine),
    past: past.map(toLine),
    hasEarlier: past.length < allPast.length,
    unpaid: rows
      .filter(toPay)
      .slice(0, MAX_UNPAID_LISTED)
      .map((row) => ({ ...row, ...timesOfRow(row) })),
  };
}
