// What "this and following" reaches in a series, and what it leaves as staff set it for one week.
import { and, eq, gte, or, sql } from 'drizzle-orm';
import type { FollowingBookings } from '../../src/types/api/till';
import type { Me } from '../../src/types/api/users';
import type { SeriesTerm } from '../../src/types/rules/desk';
import { sumsByCurrency } from '../../src/types/rules/money';
import { lockHeldBookings, readBookingAsStaff, readHeldBookings, type HeldBooking } from '../bookings/access';
import { isChangeable, isConfirmed } from '../bookings/view';
import { holderName, joinHolder } from '../customers/holders';
import { only, type Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings } from '../db/schema';
import { groupsOf, idsOf, soonestFirst } from '../lists';
import type { Services } from '../services';
import { timesOf } from '../time';

export const EDITED_TERMS: SeriesTerm[] = ['customer', 'price', 'note'];
// A stand-in has agreed to that week's time, and to no other.
export const MOVED_TERMS: SeriesTerm[] = ['time', 'customer'];

/** The standing bookings from this one's night on, and the other pitches of its week wherever they were moved. */
async function readFollowingIds(db: Db, { seriesId, seriesWeek, openingDay }: HeldBooking) {
  if (seriesId === null || seriesWeek === null) return [];
  const rows = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.seriesId, seriesId),
        isConfirmed,
        or(gte(bookings.openingDay, openingDay), eq(bookings.seriesWeek, seriesWeek)),
      ),
    );
  return rows.map(({ id }) => id);
}

async function withFollowing(db: Db, id: string, isWithRest: boolean, read: typeof readHeldBookings) {
  const laterIds = isWithRest ? await readFollowingIds(db, only(await readHeldBookings(db, [id]))) : [];
  const held = await read(db, [id, ...laterIds]);
  return {
    first: only(held.filter((one) => one.id === id)),
    rest: held.filter((one) => one.id !== id && one.status === 'confirmed'),
  };
}

export const readFollowing = (db: Db, id: string) => withFollowing(db, id, true, readHeldBookings);

/** Locks a booking, and with `isWithRest` those that follow it. Lock their series first. */
export const lockFollowing = (tx: Db, id: string, isWithRest: boolean) =>
  withFollowing(tx, id, isWithRest, lockHeldBookings);

/** Whether a later booking is moved or cancelled with the first. Weeks that have been played since stay. */
export const goesWith = (first: HeldBooking, later: HeldBooking, now: Date) =>
  later.endAt > now || (later.seriesWeek === first.seriesWeek && isChangeable(later, now));

/** Parts those that were given one of these terms alone from those that follow the series. */
export function sortOut(rest: HeldBooking[], terms: SeriesTerm[]) {
  const isKept = ({ ownTerms }: HeldBooking) => ownTerms.some((term) => terms.includes(term));
  return { kept: rest.filter(isKept), following: rest.filter((one) => !isKept(one)) };
}

/** A series that was extended after the centre changed its currency has weeks in both. */
export const takingPriceOf = (first: HeldBooking, following: HeldBooking[]) => [
  first,
  ...following.filter(({ currency, ownTerms }) => currency === first.currency && !ownTerms.includes('price')),
];

/** A price that was set with its own time, as for a new length, goes along when the rest take that time. */
export const passesPriceInMove = ({ ownTerms }: HeldBooking) =>
  ownTerms.includes('price') && ownTerms.includes('time');

export const nameBooking = (timezone: string, { id, pitchId, startAt, endAt }: HeldBooking) => ({
  id,
  pitchId,
  ...timesOf(timezone, startAt, endAt),
});

export const nameKept = (timezone: string, kept: HeldBooking[]) =>
  soonestFirst(kept).map((one) => nameBooking(timezone, one));

async function readHolderNames(db: Db, held: HeldBooking[]) {
  const rows = await db
    .select({ id: sql<string>`bookings.id`, name: holderName })
    .from(sql`bookings ${joinHolder}`)
    .where(eq(sql`bookings.id`, anyOf(idsOf(held))));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

const paidOn = (held: HeldBooking[]) => sumsByCurrency(held, ({ paidCents }) => paidCents);
const holderIdOf = ({ customerId, userId }: HeldBooking) => customerId ?? userId ?? '';

export async function previewFollowing(
  services: Services,
  staff: Me,
  id: string,
): Promise<FollowingBookings> {
  const { db } = services.database;
  const { timezone } = await readBookingAsStaff(db, staff, id);
  const { first, rest } = await readFollowing(db, id);
  const isGoing = (one: HeldBooking) => one.status === 'confirmed' && goesWith(first, one, services.now());
  const going = [first, ...rest].filter(isGoing);
  const inEdit = sortOut(rest, EDITED_TERMS);
  const inMove = sortOut(rest.filter(isGoing), MOVED_TERMS);
  const names = await readHolderNames(db, [first, ...rest]);
  const holdersOf = (held: HeldBooking[]) =>
    groupsOf(held, holderIdOf).map((theirs) => ({
      id: holderIdOf(theirs[0]),
      name: names.get(theirs[0].id) ?? '',
      isToldByApp: theirs.some(({ userId }) => userId !== null),
      paid: paidOn(theirs),
      bookings: nameKept(timezone, theirs),
    }));
  return {
    count: going.length,
    paid: paidOn(going),
    repriced: takingPriceOf(first, inEdit.following),
    passesPriceInEdit: first.ownTerms.includes('price'),
    keptInEdit: nameKept(timezone, inEdit.kept),
    keptInMove: nameKept(timezone, inMove.kept),
    holders: holdersOf(going),
    holdersInEdit: holdersOf([first, ...inEdit.following]),
    holdersInMove: holdersOf([first, ...inMove.following]),
  };
}
