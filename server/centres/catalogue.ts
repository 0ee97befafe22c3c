// Centres and pitches are read on most requests and seldom change, so each process keeps a copy.
// A trigger gives them a new revision with every change, and each request reads that with its account.
import type { Centre, Pitch } from '../../src/types/api/centres';
import type { Caller } from '../auth/roles';
import type { Db } from '../db/database';
import { centres, pitches } from '../db/schema';
import { found } from '../refusal';
import type { Services } from '../services';
import { toPitch } from './pitches';

/** A centre with all of its pitches, the inactive ones too. */
export interface Venue {
  centre: Centre;
  pitches: Pitch[];
}

const collator = new Intl.Collator('en', { numeric: true });

/** As people order names: accents aside, and "Pitch 2" before "Pitch 10". */
const byName = (a: Centre | Pitch, b: Centre | Pitch) =>
  collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);

async function loadVenues(db: Db) {
  const [centreRows, pitchRows] = await Promise.all([db.select().from(centres), db.select().from(pitches)]);
  const venues = new Map<string, Venue>(
    centreRows
      .map((row) => ({ ...row, isListed: true }))
      .sort(byName)
      .map((centre) => [centre.id, { centre, pitches: [] }]),
  );
  for (const pitch of pitchRows.map(toPitch).sort(byName)) venues.get(pitch.centreId)?.pitches.push(pitch);
  return venues;
}

const copies = new WeakMap<Db, { revision: string; venues: Promise<Map<string, Venue>> }>();

/** At least as new as the request itself. Not for use in a transaction, which must read under its locks. */
function readVenues({ database: { db } }: Services, { catalogueRevision: revision }: Caller) {
  let copy = copies.get(db);
  if (copy?.revision !== revision) {
    copies.set(db, (copy = { revision, venues: loadVenues(db) }));
    copy.venues.catch(() => copies.delete(db));
  }
  return copy.venues;
}

export const readVenue = async (services: Services, caller: Caller, centreId: string) =>
  found((await readVenues(services, caller)).get(centreId), 'centre');

export const listCentres = async (services: Services, caller: Caller) =>
  Array.from((await readVenues(services, caller)).values(), ({ centre }) => centre);
