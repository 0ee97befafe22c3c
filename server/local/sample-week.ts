// A centre's ordinary business: last week cashed up, regulars for weeks ahead, and some callers.
import { and, eq, lt } from 'drizzle-orm';
import type { Centre } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import type { SettlementState } from '../../src/types/rules/desk';
import { weekdayOf, WEEKDAYS } from '../../src/types/rules/hours';
import { cancelBooking } from '../cancellations/cancel-booking';
import { closeDays } from '../centre-changes/close-days';
import { bookings } from '../db/schema';
import { bookAtDesk } from '../desk/book';
import { readTill } from '../ledger/days';
import { appendEntries } from '../ledger/entries';
import { atTill } from '../till/at-till';
import { markBooking } from '../till/one-tap';
import { addDays, DAY_MS, openingDayAt } from '../time';
import type { Write } from '../writes/write';

interface Entry {
  name: string;
  weekday: number;
  localStart: string;
  /** By letter. A centre takes those that it has. */
  pitches: string;
  minutes?: number;
  note?: string;
}

const NIGHTS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

const REGULARS: (Entry & { weeks?: number })[] = [
  { name: 'Monday league', weekday: 1, localStart: '19:00', pitches: 'BDEF', minutes: 180 },
  { name: 'Company league', weekday: 2, localStart: '19:00', pitches: 'BEFG', minutes: 120 },
  { name: 'Women’s league', weekday: 3, localStart: '20:00', pitches: 'BDEG', minutes: 120 },
  { name: 'Veterans’ league', weekday: 4, localStart: '20:00', pitches: 'BEFG', minutes: 120 },
  { name: 'Student league', weekday: 5, localStart: '20:00', pitches: 'BDE', minutes: 180 },
  { name: 'Sunday league', weekday: 7, localStart: '17:00', pitches: 'BDEF', minutes: 180 },
  { name: 'Sunday kickabout', weekday: 7, localStart: '11:00', pitches: 'AG', minutes: 90 },
  { name: 'Junior academy', weekday: 3, localStart: '14:00', pitches: 'ADE', minutes: 150 },
  { name: 'Junior academy', weekday: 6, localStart: '10:00', pitches: 'BDEF', minutes: 120 },
  {
    name: 'School PE class',
    weekday: 2,
    localStart: '10:00',
    pitches: 'BD',
    minutes: 90,
    note: 'Pays by the term',
  },
  {
    name: 'Walking football',
    weekday: 4,
    localStart: '11:00',
    pitches: 'B',
    weeks: 4,
    note: 'Needs the soft ball',
  },
  ...NIGHTS.flatMap((night, index) => [
    {
      name: `${night} lunch team`,
      weekday: index + 1,
      localStart: '12:30',
      pitches: 'CFG'.charAt(index % 3),
    },
    {
      name: `${night} after-work five`,
      weekday: index + 1,
      localStart: '18:00',
      pitches: 'ACD'.charAt(index % 3),
    },
    { name: `${night} coaching`, weekday: index + 1, localStart: '17:00', pitches: 'BEF', minutes: 120 },
    { name: `${night} social club`, weekday: index + 1, localStart: '19:00', pitches: 'CH', minutes: 120 },
  ]),
];

const CALLERS: Entry[] = [
  {
    name: 'Birthday party',
    weekday: 6,
    localStart: '14:30',
    pitches: 'A',
    minutes: 90,
    note: '12 children; cake at 16:00',
  },
  { name: 'Charity tournament', weekday: 6, localStart: '15:00', pitches: 'DEFG', minutes: 240 },
  ...WEEKDAYS.map((weekday) => ({
    name: `Caller ${weekday}`,
    weekday,
    localStart: '17:00',
    pitches: 'CG'.charAt(weekday % 2),
  })),
];

/** Dealt out in turn to what has been played. */
const SETTLEMENTS: SettlementState[] = [
  'card',
  'cash',
  'card',
  'card',
  'cash',
  'card',
  'no_show',
  'card',
  'cash',
  'card',
  'card',
  'unpaid',
  'card',
  'cash',
  'card',
  'card',
  'cash',
  'card',
  'waived',
];

export const lastWeekOf = (w: Write): Write => ({
  ...w,
  now: () => new Date(w.now().getTime() - 8 * DAY_MS),
});

async function cashUp(w: Write, staff: Me, centreId: string) {
  const played = await w.tx
    .select()
    .from(bookings)
    .where(and(eq(bookings.centreId, centreId), lt(bookings.endAt, w.now())))
    .orderBy(bookings.startAt, bookings.pitchId);
  const till = await readTill(w.tx, centreId, w.now());
  for (const [turn, { id, startAt, openingDay, priceCents, currency }] of played.entries()) {
    const state = SETTLEMENTS[turn % SETTLEMENTS.length];
    const then = { ...w, now: () => startAt };
    if (state === 'cash' || state === 'card') {
      const payment = { bookingId: id, amountCents: priceCents, currency, method: state };
      await appendEntries(then, { ...till, tillDate: openingDay }, staff, [payment]);
    } else if (state) await atTill(then, staff, id, (at) => markBooking(at, state));
  }
}

export async function addSampleWeek(w: Write, staff: Me, centre: Centre, pitchIds: string[]) {
  const today = openingDayAt(centre, w.now()).date;
  const nextOn = (weekday: number) => addDays(today, (weekday - weekdayOf(today) + 7) % 7);

  async function book(
    at: Write,
    { name, pitches, minutes = 60, ...entry }: Entry,
    localDate: string,
    weeks?: number,
  ) {
    const own = [...pitches].flatMap((letter) => pitchIds['ABCDEFGH'.indexOf(letter)] ?? []);
    if (own.length === 0) return [];
    // France keeps these numbers for fiction.
    const phone = `06 39 98 00 ${10 + [...REGULARS, ...CALLERS].findIndex((other) => other.name === name)}`;
    return bookAtDesk(at, staff, centre.id, {
      pitchIds: own,
      localDate,
      localStart: entry.localStart,
      minutes,
      customer: { name, phone, email: null },
      note: entry.note,
      repeat: weeks ? { everyWeeks: 1, until: addDays(localDate, 7 * (weeks - 1)) } : undefined,
      skipClashes: true,
    });
  }

  const repairs = { fromDate: addDays(today, 11), toDate: addDays(today, 12), pitchIds: pitchIds.slice(-1) };
  await closeDays(w, staff, centre.id, { ...repairs, reason: 'New turf', cancelBookings: false });

  for (const { weeks = 7, ...regular } of REGULARS)
    await book(lastWeekOf(w), regular, addDays(nextOn(regular.weekday), -7), weeks);
  for (const caller of CALLERS) await book(w, caller, nextOn(caller.weekday));

  const dropout = { name: 'Caller 1', weekday: 1, localStart: '13:00', pitches: 'A' };
  for (const { id } of await book(w, dropout, addDays(today, 2)))
    await cancelBooking(w, staff, id, { reason: 'Not enough players' });
  await cashUp(w, staff, centre.id);
}
