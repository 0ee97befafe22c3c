// Centres and pitches are read on most requests and seldom change, so each process keeps a copy.
// A trigger gives them a new revision with every change, and each request reads that with its account.
import type { Pitch } from '../../src/types/api/centres';
import { turnAfter, WEEKDAYS } from '../../src/types/rules/hours';
import { isStaffOf, type Caller } from '../auth/roles';
import type { Db } from '../db/database';
import { centres, pitches } from '../db/schema';
import { groupsOf, idsOf } from '../lists';
import { found } from '../refusal';
import type { Services } from '../services';
import type { Hours } from '../time';
import { toCentre, type PricedCentre } from './centres';
import { toPitch } from './pitches';

/** A centre with all of its pitches, the inactive ones too. */
export interface Venue {
  centre: PricedCentre;
  pitches: Pitch[];
}

const collator = new Intl.Collator('en', { numeric: true });

/** As people order names: accents aside, and "Pitch 2" before "Pitch 10". */
const byName = <Named extends { id: string; name: string }>(a: Named, b: Named) =>
  collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);

const weekKindOf = (hours: Hours) =>
  `${hours.timezone} ${WEEKDAYS.map((day) => turnAfter(hours, day)).join()}`;

async function loadCatalogue(db: Db) {
  const [centreRows, pitchRows] = await Promise.all([db.select().from(centres), db.select().from(pitches)]);
  const pitchesOf = new Map<string, Pitch[]>(centreRows.map(({ id }) => [id, []]));
  for (const pitch of pitchRows.map(toPitch).sort(byName)) pitchesOf.get(pitch.centreId)?.push(pitch);
  const venues = centreRows.sort(byName).map((row): Venue => {
    const own = pitchesOf.get(row.id) ?? [];
    return { centre: toCentre(row, own), pitches: own };
  });
  return {
    centres: venues.map(({ centre }) => centre),
    venues: new Map(venues.map((venue) => [venue.centre.id, venue])),
    /** Each way that a week is cut into days. The commonest names no centres, and is that of all the rest. */
    weekKinds: groupsOf(centreRows, weekKindOf)
      .sort((a, b) => b.length - a.length)
      .map((alike, rank) => ({ hours: alike[0], centreIds: rank > 0 ? idsOf(alike) : null })),
  };
}

const copies = new WeakMap<Db, { revision: string; catalogue: ReturnType<typeof loadCatalogue> }>();

/** At least as new as the request itself. Not for use in a transaction, which must read under its locks. */
export function readCatalogue({ database: { db } }: Services, { catalogueRevision: revision }: Caller) {
  let copy = copies.get(db);
  if (copy?.revision !== revision) {
    copies.set(db, (copy = { revision, catalogue: loadCatalogue(db) }));
    copy.catalogue.catch(() => copies.delete(db));
  }
  return copy.catalogue;
}

export const readVenue = async (services: Services, caller: Caller, centreId: string) =>
  found((await readCatalogue(services, caller)).venues.get(centreId), 'centre');

/** Staff also see their centre while players do not. */
export const listCentres = async (services: Services, caller: Caller) =>
  (await readCatalogue(services, caller)).centres.filter(
    ({ id, isListed }) => isListed || isStaffOf(caller.user, id),
  );
