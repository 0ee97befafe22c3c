import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Centre, CentreChanges, NewCentre } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { COUNTRY_PROBLEM, isKnownCurrency } from '../../src/types/rules/centres';
import {
  everyDay,
  firstHoursOf,
  isSameEveryDay,
  problemInWeek,
  problemOfDay,
  WEEKDAYS,
  type Week,
} from '../../src/types/rules/hours';
import { CURRENCY_PROBLEM, TIME_ZONE_PROBLEM } from '../../src/types/rules/readers';
import { requireStaffOf } from '../auth/roles';
import { placeholder, statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { centres, pitches } from '../db/schema';
import { EVERYONE } from '../live/hints';
import { found, invalidField } from '../refusal';
import { knownTimeZone } from '../time';
import type { Write } from '../writes/write';
import { countryOf, knownCountry } from './country';
import { keepEarlierOpening } from './earlier-openings';

export type CentreRow = typeof centres.$inferSelect;

/** A centre as the server holds it. Replies leave its bands out. */
export type PricedCentre = Centre & Pick<CentreRow, 'priceBands'>;

export const toCentre = (row: CentreRow, ownPitches: { active: boolean }[]): PricedCentre => ({
  ...row,
  country: countryOf(row),
  ...firstHoursOf(row.days),
  isListed: !row.hidden && ownPitches.some(({ active }) => active),
});

const thisCentre = (db: Db) =>
  db
    .select()
    .from(centres)
    .where(eq(centres.id, placeholder('id')));
const selectCentre = statement<{ id: string }>('select_centre')(thisCentre);
const lockCentreRow = statement<{ id: string }>('lock_centre')((db) => thisCentre(db).for('no key update'));

export const hasCentre = async (db: Db, id: string) => (await selectCentre(db, { id })).length > 0;
export const readCentre = async (db: Db, id: string) => found((await selectCentre(db, { id }))[0], 'centre');
export const lockCentre = async (tx: Db, id: string) => found((await lockCentreRow(tx, { id }))[0], 'centre');

export const hintCentres = ({ hint }: Write) => hint([EVERYONE], { topic: 'centres' });

function requireSoundWeek(week: Week, slotMinutes: number, field: string) {
  const problem = WEEKDAYS.map((weekday) => problemInWeek(week, weekday, slotMinutes)).find(Boolean);
  if (problem) throw invalidField(field, problem);
}

/** The week that follows from a change of the slots' length, or of the one pair of times. */
function checkedWeek({ days, slotMinutes }: CentreRow, changes: CentreChanges): Week {
  const hasTimes = changes.openTime ?? changes.closeTime;
  if (!hasTimes && !changes.slotMinutes) return days;
  if (isSameEveryDay(days)) {
    const hours = { ...firstHoursOf(days), ...changes };
    const problem = problemOfDay(hours, slotMinutes);
    if (problem) throw invalidField('closeTime', problem);
    return everyDay(hours);
  }
  if (hasTimes) {
    throw invalidField(
      changes.openTime ? 'openTime' : 'closeTime',
      'This centre’s hours differ by weekday, and one pair of times would replace them. Set its hours by weekday.',
    );
  }
  requireSoundWeek(days, slotMinutes, 'slotMinutes');
  return days;
}

function checked(centre: CentreRow, changes: CentreChanges): CentreRow {
  const timezone = knownTimeZone(centre.timezone);
  if (!timezone) throw invalidField('timezone', TIME_ZONE_PROBLEM);
  const country = centre.country && knownCountry(centre.country);
  if (country === undefined) throw invalidField('country', COUNTRY_PROBLEM);
  if (!isKnownCurrency(centre.currency)) throw invalidField('currency', CURRENCY_PROBLEM);
  return { ...centre, timezone, country, days: checkedWeek(centre, changes) };
}

export async function createCentre(w: Write, fields: NewCentre) {
  const centre = checked({ id: newId(w.now()), days: everyDay(fields), priceBands: [], ...fields }, fields);
  await w.tx.insert(centres).values(centre);
  hintCentres(w);
  return toCentre(centre, []);
}

/** Bookings lock their pitch, so under these locks none can slip in on the old hours, prices or zone. */
export async function lockVenue(tx: Db, user: Me, id: string) {
  requireStaffOf(user, id);
  const centre = await lockCentre(tx, id);
  const ownPitches = await tx
    .select({ id: pitches.id, active: pitches.active })
    .from(pitches)
    .where(eq(pitches.centreId, id))
    .orderBy(pitches.id)
    .for('no key update');
  return { centre, ownPitches };
}

export function requireOwnPitches(ownPitches: { id: string }[], ids: string[] | undefined, field: string) {
  if (ids?.some((id) => !ownPitches.some((pitch) => pitch.id === id)))
    throw invalidField(field, 'Choose among the pitches of this centre.');
}

const openingOf = (centre: CentreRow) => [centre.timezone, centre.hidden, centre.days];

type Change = (centre: CentreRow, ownPitches: { id: string }[]) => CentreRow;

export async function rewriteCentre(w: Write, user: Me, id: string, change: Change) {
  const { centre: before, ownPitches } = await lockVenue(w.tx, user, id);
  const after = change(before, ownPitches);
  if (!isDeepStrictEqual(openingOf(before), openingOf(after)))
    await keepEarlierOpening(w, id, after.hidden ? ownPitches.map((pitch) => pitch.id) : []);
  await w.tx.update(centres).set(after).where(eq(centres.id, id));
  hintCentres(w);
  return { before, after: toCentre(after, ownPitches) };
}

export const changeCentre = (w: Write, user: Me, id: string, changes: CentreChanges) =>
  rewriteCentre(w, user, id, (centre) => checked({ ...centre, ...changes }, changes));

export const changeWeek = (w: Write, user: Me, id: string, days: Week) =>
  rewriteCentre(w, user, id, (centre) => {
    requireSoundWeek(days, centre.slotMinutes, 'days');
    return { ...centre, days };
  });
