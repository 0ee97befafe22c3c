import type { CentreOffer } from '../../src/types/api/centres';
import type { Caller } from '../auth/roles';
import { readCatalogue, type Venue } from '../centres/catalogue';
import type { Db } from '../db/database';
import type { Services } from '../services';
import { calendarOf, openingDay } from '../time';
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

/** The slots that have not started, of the first `dayCount` bookable days that have any. */
function slotsAhead({ centre }: Venue, now: Date, dayCount: number) {
  const days = [];
  for (const date of calendarOf(centre, now).dates) {
    const slots = openingDay(centre, date).slots.filter(({ start }) => start > now.getTime());
    if (slots.length > 0) days.push(slots.map((slot) => ({ ...slot, date })));
    if (days.length === dayCount) break;
  }
  return days.flat();
}

async function findFreeSlots(db: Db, venues: Venue[], now: Date, dayCount: number) {
  const searches = venues.flatMap((venue) => {
    const slots = slotsAhead(venue, now, dayCount);
    const [first, last] = [slots[0], slots.at(-1)];
    return first && last
      ? { venue, slots, centreId: venue.centre.id, start: first.start, end: last.end }
      : [];
  });
  const free = new Map<Venue, CentreOffer['nextFree']>();
  if (searches.length === 0) return free;

  const occupations = await readOccupationsOfMany(db, searches);
  for (const { venue, slots } of searches) {
    const byPitch = openPitchesOf(venue).map(({ id }) => occupations.filter(({ pitchId }) => pitchId === id));
    const slot = slots.find(({ start, end }) =>
      byPitch.some((taken) => taken.every((other) => other.start >= end || other.end <= start)),
    );
    if (slot) free.set(venue, { ...slot.times, date: slot.date });
  }
  return free;
}

export async function readOffers(services: Services, caller: Caller, ids: string[]): Promise<CentreOffer[]> {
  const { db } = services.database;
  const now = services.now();
  const catalogue = await readCatalogue(services, caller);
  const venues = ids.flatMap((id) => catalogue.venues.get(id) ?? []).filter(({ centre }) => centre.isListed);
  // The first day nearly always has a free slot, so the others are read only where it has none.
  const soon = await findFreeSlots(db, venues, now, 1);
  const later = await findFreeSlots(
    db,
    venues.filter((venue) => !soon.has(venue)),
    now,
    Infinity,
  );
  return venues.map((venue) => ({
    centreId: venue.centre.id,
    fromPriceCents: lowestPriceOf(venue, now),
    currency: venue.centre.currency,
    nextFree: soon.get(venue) ?? later.get(venue) ?? null,
  }));
}
