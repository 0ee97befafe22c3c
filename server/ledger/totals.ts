// What "collected" and "booked" mean, for the takings, the diary and the report alike.
import { sql, type SQL } from 'drizzle-orm';
import type { Totals } from '../../src/types/api/desk';
import type { Entry, TakingsTotals } from '../../src/types/api/till';
import { currenciesAmong, sumOf } from '../../src/types/rules/money';
import type { DateRange } from '../../src/types/rules/reports';
import type { PaymentMethod } from '../../src/types/rules/till';
import { ONE_ROW, only, placeholder, statement, type Db } from '../db/database';
import { listOfRows } from '../db/rows';

/** One entry, or the sum of several. */
type Taken = Pick<Entry, 'currency' | 'method' | 'amountCents' | 'vatCents'>;

type Sold = Pick<Totals, 'currency' | 'bookedCents' | 'paidCents' | 'noShowCents' | 'unpaidCents'> & {
  bookings: number;
  noShows: number;
};

export interface Amounts {
  taken: Taken[];
  sold: Sold[];
}

const onTheDays = (table: SQL) => sql`${table}.centre_id = ${placeholder('centreId')}
  and ${table}.opening_day between ${placeholder('firstDay')}::date and ${placeholder('lastDay')}::date`;

export const dayValues = (centreId: string, { from, to }: DateRange) => ({
  centreId,
  firstDay: from,
  lastDay: to,
});
export type DayValues = ReturnType<typeof dayValues>;

export const takenOnTheDays = onTheDays(sql`ledger_entries`);
export const soldOnTheDays = sql`${onTheDays(sql`bookings`)} and bookings.status = 'confirmed'`;

const taken = listOfRows<Taken>(
  { currency: sql`currency`, method: sql`method`, amountCents: sql`amount`, vatCents: sql`vat` },
  sql`from (select currency, method, sum(amount_cents) as amount, sum(vat_cents) as vat
    from ledger_entries where ${takenOnTheDays} group by 1, 2) taken`,
);

const sold = listOfRows<Sold>(
  {
    currency: sql`currency`,
    bookings: sql`count`,
    noShows: sql`case when is_no_show then count else 0 end`,
    bookedCents: sql`booked`,
    paidCents: sql`paid`,
    noShowCents: sql`case when is_no_show then due else 0 end`,
    unpaidCents: sql`case when is_no_show then 0 else due end`,
  },
  sql`from (select currency, is_no_show, count(*) as count, sum(price_cents) as booked,
      sum(least(paid_cents, price_cents)) as paid, sum(greatest(due_cents, 0)) as due
    from bookings where ${soldOnTheDays} group by 1, 2) sold`,
);

/** The `Amounts` of the days in `dayValues`. */
export const amountColumns = { taken, sold };

const selectTaken = statement<DayValues>('select_taken')((db) => db.select({ taken }).from(ONE_ROW));

/** A day's entries, summed by currency and method. */
export const readTakenOn = async (db: Db, centreId: string, date: string) =>
  only(await selectTaken(db, dayValues(centreId, { from: date, to: date }))).taken;

export function takingsIn(currency: string, all: Taken[]): TakingsTotals {
  const own = all.filter((entry) => entry.currency === currency);
  const by = (method: PaymentMethod) =>
    sumOf(own, (entry) => (entry.method === method ? entry.amountCents : 0));
  return {
    currency,
    cashCents: by('cash'),
    cardCents: by('card'),
    transferCents: by('transfer'),
    netCents: sumOf(own, ({ amountCents }) => amountCents),
    vatCents: sumOf(own, ({ vatCents }) => vatCents),
  };
}

export const totalsOf = ({ taken, sold }: Amounts, ownCurrency?: string): Totals[] =>
  currenciesAmong([...taken, ...sold], ownCurrency).map((currency) => {
    const { netCents: collectedCents, ...takings } = takingsIn(currency, taken);
    const sum = (part: keyof Sold & `${string}Cents`) =>
      sumOf(sold, (some) => (some.currency === currency ? some[part] : 0));
    const [bookedCents, paidCents] = [sum('bookedCents'), sum('paidCents')];
    const [noShowCents, unpaidCents] = [sum('noShowCents'), sum('unpaidCents')];
    const waivedCents = bookedCents - paidCents - noShowCents - unpaidCents;
    return { ...takings, collectedCents, bookedCents, paidCents, waivedCents, noShowCents, unpaidCents };
  });
