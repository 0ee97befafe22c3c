import { and, eq, gt, lte, max, sql } from 'drizzle-orm';
import type { Availabilities, Availability, NewAvailability } from '../../src/types/api/availability';
import type { Centre } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { MAX_AVAILABILITIES } from '../../src/types/rules/alerts';
import { BOOKABLE_DAYS } from '../../src/types/rules/limits';
import type { Caller } from '../auth/roles';
import { readCatalogue } from '../centres/catalogue';
import { placeholder, statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { availabilities } from '../db/schema';
import { toUser } from '../live/hints';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { addDays, calendarOf, onSameClock } from '../time';
import { lockAccount } from '../users/accounts';
import type { Write } from '../writes/write';
import { announceMatchesTo } from './announce';

const lastExpiry = max(availabilities.expiresAt);

const selectOwn = statement<{ userId: string; now: Date }>('select_availabilities')((db) =>
  db
    .select({
      id: availabilities.id,
      localFrom: availabilities.localFrom,
      localTo: availabilities.localTo,
      centreIds: sql<string[]>`array_agg(centre_id order by centre_id)`,
      expiresAt: sql`${lastExpiry}`.mapWith(availabilities.expiresAt),
    })
    .from(availabilities)
    .where(eq(availabilities.userId, placeholder('userId')))
    .groupBy(availabilities.localFrom, availabilities.localTo, availabilities.id)
    .having(gt(lastExpiry, placeholder('now')))
    .orderBy(availabilities.localFrom, availabilities.localTo, availabilities.id),
);

const readOwn = async (db: Db, userId: string, now: Date) =>
  (await selectOwn(db, { userId, now })).map(
    ({ id, localFrom, localTo, centreIds, expiresAt }): Availability => ({
      id,
      localDate: localFrom.slice(0, 10),
      localStart: localFrom.slice(11),
      localEnd: localTo.slice(11),
      centreIds,
      expiresAt: expiresAt.toISOString(),
    }),
  );

export async function listAvailabilities(services: Services, caller: Caller): Promise<Availabilities> {
  const { id, favouriteCentreId } = caller.user;
  const now = services.now();
  const { centres, venues } = await readCatalogue(services, caller);
  const centre = venues.get(favouriteCentreId ?? '')?.centre ?? centres.find(({ isListed }) => isListed);
  return {
    items: await readOwn(services.database.db, id, now),
    dates: centre ? calendarOf(centre, now).dates : [],
  };
}

const sameness = ({ localDate, localStart, localEnd, centreIds }: NewAvailability) =>
  [localDate, localStart, localEnd, ...centreIds].join();

/** Saying the same again returns what was said before. */
export async function addAvailability(
  w: Write,
  user: Me,
  { localDate, localStart, localEnd }: NewAvailability,
  centres: Centre[],
): Promise<Availability> {
  const now = w.now();
  const localFrom = `${localDate}T${localStart}`;
  const localTo = `${localEnd > localStart ? localDate : addDays(localDate, 1)}T${localEnd}`;
  const inUtc = { start: Date.parse(`${localFrom}Z`), end: Date.parse(`${localTo}Z`) };
  const spans = centres.map(({ id: centreId, timezone }) => ({
    centreId,
    ...onSameClock(inUtc, 'UTC', timezone),
  }));
  const expiresAt = new Date(Math.max(...spans.map(({ end }) => end)));
  if (expiresAt <= now) throw invalidField('localEnd', 'These hours are over. Pick a later time or day.');
  if (centres.every((centre) => calendarOf(centre, now).dates.every((date) => date < localDate)))
    throw invalidField('localDate', `Pick one of the next ${BOOKABLE_DAYS} days.`);

  await lockAccount(w.tx, user);
  const wanted = { localDate, localStart, localEnd, centreIds: centres.map(({ id }) => id).sort() };
  const standing = await readOwn(w.tx, user.id, now);
  const repeated = standing.find((other) => sameness(other) === sameness(wanted));
  if (repeated) return repeated;
  if (standing.length >= MAX_AVAILABILITIES)
    throw new Refusal('invalid_input', `You can name at most ${MAX_AVAILABILITIES} times. Remove one first.`);

  const id = newId(now);
  await w.tx.insert(availabilities).values(
    spans.map(({ centreId, start, end }) => ({
      id,
      centreId,
      userId: user.id,
      localFrom,
      localTo,
      startAt: new Date(start),
      expiresAt: new Date(end),
    })),
  );
  w.hint([toUser(user.id)], { topic: 'availability' });
  announceMatchesTo(w, user.id);
  return { id, ...wanted, expiresAt: expiresAt.toISOString() };
}

/** One that is gone, or is not the user's, changes nothing. */
export async function removeAvailability({ tx, hint }: Write, user: Me, id: string) {
  await tx.delete(availabilities).where(and(eq(availabilities.id, id), eq(availabilities.userId, user.id)));
  hint([toUser(user.id)], { topic: 'availability' });
}

export async function eraseAvailabilities({ tx }: Write, { id }: Pick<Me, 'id'>) {
  await tx.delete(availabilities).where(eq(availabilities.userId, id));
}

export async function forgetOldAvailabilities({ database, now }: Services) {
  await database.db.delete(availabilities).where(lte(availabilities.expiresAt, now()));
}
