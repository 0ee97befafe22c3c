import { sql } from 'drizzle-orm';
import type { Centre } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { WEEKDAYS } from '../../src/types/rules/hours';
import { LEVELS } from '../../src/types/rules/limits';
import { toMe } from '../auth/callers';
import { setHours } from '../centre-changes/update-centre';
import { setBands } from '../centres/bands';
import { createCentre } from '../centres/centres';
import { createPitch } from '../centres/pitches';
import { centres, users } from '../db/schema';
import { bookWithMatch } from '../matches/book-with-match';
import { joinMatch } from '../matches/membership';
import type { Services } from '../services';
import { calendarOf, openingDay } from '../time';
import { findOrAddAccount } from '../users/accounts';
import { runWrite, type Write } from '../writes/write';
import { addSampleWeek, lastWeekOf } from './sample-week';

export { startSampleFriends } from './sample-friends';

const SAMPLE_LOCK = 7_101_002;
const PLAYERS_PER_CENTRE = 4;

const PARIS = {
  timezone: 'Europe/Paris',
  currency: 'EUR',
  slotMinutes: 60,
  phone: null,
  info: null,
  businessDetails: null,
  vatPercent: 20,
  country: null,
  hidden: false,
};
const SAMPLE_CENTRES = [
  {
    name: 'Sample Arena',
    addressText: '1 Example Street, Sampletown',
    lat: 48.89,
    lng: 2.35,
    openTime: '09:00',
    closeTime: '23:00',
    pitches: 3,
  },
  {
    name: 'Sample Dome',
    addressText: '2 Example Avenue, Sampletown',
    lat: 48.82,
    lng: 2.4,
    openTime: '10:00',
    closeTime: '00:00',
    pitches: 8,
  },
  {
    name: 'Sample Warehouse',
    addressText: '3 Example Quay, Sampleport',
    lat: 45.76,
    lng: 4.84,
    openTime: '10:00',
    closeTime: '02:00',
    pitches: 2,
  },
];

const addUser = async (
  { tx, now, settings }: Write,
  { email, ...profile }: Partial<typeof users.$inferInsert> & { email: string },
) => toMe(await findOrAddAccount(tx, email, now(), { ...profile, notify: { email: false } }), settings);

const addPlayer = (w: Write, number: number) =>
  addUser(w, {
    email: `sample${number}@example.com`,
    displayName: `Sample Player ${number}`,
    level: LEVELS[number % LEVELS.length],
  });

/** Sunday closes earlier, weekday evenings cost more, and weekday mornings less. */
async function addTerms(w: Write, staff: Me, { id, openTime, closeTime }: Centre) {
  const weekdays = [1, 2, 3, 4, 5];
  await setBands(w, staff, id, [
    { weekdays, from: '09:00', to: '12:00', pricePerSlotCents: 6000 },
    { weekdays, from: '19:00', to: '22:00', pricePerSlotCents: 10_000 },
  ]);
  const days = WEEKDAYS.map((weekday) => ({ openTime, closeTime: weekday === 7 ? '22:00' : closeTime }));
  return setHours(w, staff, id, days);
}

async function addCentre(
  w: Write,
  index: number,
  { pitches: pitchCount, ...fields }: (typeof SAMPLE_CENTRES)[number],
) {
  const lastWeek = lastWeekOf(w);
  const created = await createCentre(lastWeek, { ...PARIS, ...fields });
  const staff = await addUser(w, {
    email: `staff${index + 1}@example.com`,
    displayName: `Sample Staff ${index + 1}`,
    level: 'intermediate',
    staffCentreId: created.id,
  });
  const centre = await addTerms(lastWeek, staff, created);
  const players = [];
  while (players.length < PLAYERS_PER_CENTRE)
    players.push(await addPlayer(w, index * PLAYERS_PER_CENTRE + players.length + 1));

  const pitchIds = [];
  for (const [position, letter] of [...'ABCDEFGH'.slice(0, pitchCount)].entries()) {
    const size =
      position % 3 === 2
        ? ({ format: '6v6', pricePerSlotCents: 9600 } as const)
        : ({ format: '5v5', pricePerSlotCents: 8000 } as const);
    pitchIds.push(
      (
        await createPitch(lastWeek, staff, centre.id, {
          name: `Pitch ${letter}`,
          active: true,
          ...size,
        })
      ).id,
    );
  }

  // Each player books two evenings and opens the first to everyone.
  const { dates } = calendarOf(centre, w.now());
  for (const [turn, player] of [...players, ...players].entries()) {
    const slot = openingDay(centre, dates[1 + (turn % 3)] ?? '').slots.find(
      ({ times }) => times.localStart === `${19 + Math.floor(turn / 3)}:00`,
    );
    const pitchId = pitchIds[turn % pitchIds.length];
    if (!slot || !pitchId) continue;
    const match = turn < players.length ? { isPublic: true } : undefined;
    const { matchId } = await bookWithMatch(w, player, { pitchId, startAt: new Date(slot.start), match });
    if (!matchId) continue;
    const joiners = players.filter((other) => other !== player).slice(0, 1 + (turn % 3));
    for (const [guestCount, joiner] of joiners.entries()) await joinMatch(w, joiner, matchId, { guestCount });
  }
  await addSampleWeek(w, staff, centre, pitchIds);
}

/** Fills an empty database, all or nothing, by the same rules as real requests. */
export function addSampleData(services: Services) {
  return runWrite(
    services,
    async (w) => {
      await w.tx.execute(sql`select pg_advisory_xact_lock(${SAMPLE_LOCK})`);
      if ((await w.tx.$count(centres)) > 0 || (await w.tx.$count(users)) > 0) return;
      // Each step reads what the one before it wrote.
      const atOnce = { ...w, atCommit: w.tx };
      for (const [index, centre] of SAMPLE_CENTRES.entries()) await addCentre(atOnce, index, centre);
    },
    { deadline: Infinity },
  );
}
