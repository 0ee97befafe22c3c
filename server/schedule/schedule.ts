import type { Schedule, Slot } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { isStaffOf, type Caller } from '../auth/roles';
import { readVenue } from '../centres/catalogue';
import type { Services } from '../services';
import { calendarOf, deadlineOf, type OpeningDay } from '../time';
import { readOccupations, type Occupation } from './occupancy';
import { priceOnClock } from './prices';

function toSlot(
  { start, end, times }: OpeningDay['slots'][number],
  onPitch: Occupation[],
  priceCents: number,
  user: Me,
  now: number,
): Slot {
  let state: Slot['state'] = start <= now ? 'past' : 'free';
  let bookingId;
  for (const occupation of onPitch) {
    if (occupation.start >= end || occupation.end <= start) continue;
    if (occupation.kind === 'booking') state = 'taken';
    else if (state !== 'taken') state = 'blocked';
    if (occupation.userId === user.id) bookingId = occupation.id;
  }
  return { state, priceCents, mine: bookingId !== undefined, bookingId, ...times };
}

export async function readSchedule(
  services: Services,
  caller: Caller,
  centreId: string,
  date?: string,
): Promise<Schedule> {
  const { db } = services.database;
  const now = services.now();
  const { centre, pitches } = await readVenue(services, caller, centreId);
  const { day, dates } = calendarOf(centre, now, date);
  const occupations = await readOccupations(db, centreId, day.open);
  const isOpenToCaller = !centre.hidden || isStaffOf(caller.user, centreId);
  return {
    date: day.date,
    dates,
    centre,
    deadlines: day.slots.map(({ start }) => deadlineOf(centre.timezone, start, now)),
    pitches: pitches
      .filter((pitch) => pitch.active && isOpenToCaller)
      .map((pitch) => {
        const onPitch = occupations.filter(({ pitchId }) => pitchId === pitch.id);
        return {
          ...pitch,
          slots: day.slots.map((slot) => {
            const priceCents = priceOnClock(centre, pitch, day.weekday, slot.times.localStart);
            return toSlot(slot, onPitch, priceCents, caller.user, now.getTime());
          }),
        };
      }),
  };
}
