// One run's centre and people at the real server, and what the model believes of them.
import assert from 'node:assert/strict';
import { times } from '../client';
import { clockAt, latestOf, moneyDayAt, openingDayAt } from './clock';

/** A Monday, six days before the clocks go forward. */
const START = Date.parse('2027-03-22T09:00:00Z');
const PLAYERS = 6;

export async function startScene(world) {
  world.setNow(START);
  const hours = { openTime: '09:00', closeTime: '02:00' };
  const centre = await world.addCentre({ ...hours, vatPercent: 20 });
  const firstDate = clockAt(START).date;

  const scene = {
    world,
    centreId: centre.id,
    at: `/centres/${centre.id}`,
    staff: await world.staffOf(centre),
    players: await times(PLAYERS, () => world.signIn()),
    now: START,
    firstDate,
    tillDate: firstDate,
    week: Array(7).fill(hours),
    currency: centre.currency,
    vatPercent: centre.vatPercent,
    pitches: centre.pitches.map(({ id }) => ({ id, places: 10 })),
    customers: [],
    bookings: [],
    matches: [],
    closes: new Map(),
    /** Every write and its outcome, to tell how a failure came about. */
    diary: [],

    today: () => openingDayAt(scene.week, scene.now),

    /** Also follows a change of hours. The till's day never goes back. */
    setNow(instant) {
      scene.now = instant;
      world.setNow(instant);
      scene.tillDate = latestOf(scene.tillDate, moneyDayAt(scene.week, instant));
    },

    /** A change of hours or of open pitches ends the half hour after a late closing. */
    endLastNight() {
      scene.tillDate = latestOf(scene.tillDate, scene.today());
    },

    /** Sends a write that must have one of `outcomes`. Gives its reply, or nothing if it was refused. */
    async send(user, method, path, body = undefined, outcomes = ['ok']) {
      const reply = await user.call(method, path, body);
      const outcome = reply.status < 300 ? 'ok' : reply.body.code;
      const { date, time } = clockAt(scene.now);
      scene.diary.push(`${date} ${time} ${method} ${path} ${JSON.stringify(body) ?? ''} → ${outcome}`);
      assert.ok(outcomes.includes(outcome), `Expected ${outcomes.join(' or ')}, but got ${reply.text}`);
      return outcome === 'ok' ? (reply.body ?? {}) : undefined;
    },
  };
  return scene;
}
