import type { CentreOffer } from '../../src/types/api/centres';
import type { Caller } from '../auth/roles';
import { readCatalogue, type Venue } from '../centres/catalogue';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { calendarOf, openingDay, type Span } from '../time';
import { readOccupationsOfMany } from './occupancy';
import { priceOnClock } from './prices';

const openPitchesOf = ({ pitches }: Venue) => pitches.filter(({ active }) => active);

const bookableDaysOf = ({ centre }: Venue, now: Date) =>
  calendarOf(centre, now).dates.map((date) => openingDay(centre, date));

// A venue is replaced whenever its hours or prices change.
const lowestPrices = new WeakMap<Venue, number>();

function lowestPriceOf(venue: Venue, now: Date) {
  let lowest = lowestPrices.get(venue);
  if (lowest === undefined) {
    const pitches = openPitchesOf(venue);
    const prices = bookableDaysOf(venue, now).flatMap(({ weekday, slots }) =>
      slots.flatMap(({ times }) =>
        pitches.map((pitch) => priceOnClock(venue.centre, pitch, weekday, times.localStart)),
      ),
    );
    // A centre that is closed all week has no slot to take a price from.
    const offered = prices.length > 0 ? prices : pitches.map((pitch) => pitch.pricePerSlotCents);
    lowestPrices.set(venue, (lowest = Math.min(...new Set(offered))));
  }
  return lowest;
}

/** The first `count` bookable slots that have not started. */
function slotsAhead({ centre }: Venue, now: Date, count: number) {
  const ahead = [];
  for (const date of calendarOf(centre, now).dates) {
    for (const { start, end, times } of openingDay(centre, date).slots) {
      if (start > now.getTime()) ahead.push({ start, end, times, date });
      if (ahead.length === count) return ahead;
    }
  }
  return ahead;
}

// One of the first few slots is nearly always free, so more are read only where none is.
const SLOTS_SEARCHED = [2, 16, Infinity];

async function findFreeSlots(db: Db, venues: Venue[], now: Date) {
  const free = new Map<Venue, CentreOffer['nextFree']>();
  for (const count of SLOTS_SEARCHED) {
    const searches = venues.flatMap((venue) => {
      const slots = free.has(venue) ? [] : slotsAhead(venue, now, count);
      const [first, last] = [slots[0], slots.at(-1)];
      return first && last
        ? { venue, slots, centreId: venue.centre.id, start: first.start, end: last.end }
        : [];
    });
    if (searches.length === 0) break;

    const takenOf = new Map<string, Span[]>(
      searches.flatMap(({ venue }) => venue.pitches.map(({ id }) => [id, []])),
    );
    for (const occupation of await readOccupationsOfMany(db, searches))
      takenOf.get(occupation.pitchId)?.push(occupation);
    for (const { venue, slots } of searches) {
      const slot = slots.find(({ start, end }) =>
        openPitchesOf(venue).some(({ id }) =>
          takenOf.get(id)?.every((taken) => taken.start >= end || taken.end <= start),
        ),
      );
      if (slot) free.set(venue, { ...slot.times, date: slot.date });
    }
  }
  return free;
}

export async function readOffers(services: Services, caller: Caller, ids: string[]): Promise<CentreOffer[]> {
  const now = services.now();
  const catalogue = await readCatalogue(services, caller);
  const venues = ids.flatMap((id) => catalogue.venues.get(id) ?? []).filter(({ centre }) => centre.isListed);
  const free = await findFreeSlots(services.database.db, venues, now);
  return venues.map((venue) => ({
    centreId: venue.centre.id,
    fromPriceCents: lowestPriceOf(venue, now),
    currency: venue.centre.currency,
    nextFree: free.get(venue) ?? null,
  }));
}
