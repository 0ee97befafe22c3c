// How many a match has room for, and who gets a place that comes free.
import assert from 'node:assert/strict';
import { HOUR_MS } from './clock';
import { admit, isAhead, occupiedIn, partyOf } from './squad';

export const aheadOf = (scene) => scene.matches.filter((match) => isAhead(scene, match));

/** None while a match has more players than its pitch is for. */
export const freeIn = (match) => Math.max(0, match.booking.pitch.places - occupiedIn(match));

/** The waiting parties in their order. */
export const waitersOf = (match) =>
  (match.waiters ??= []).filter(({ player }) => !player.isGone && !partyOf(match, player)?.isIn);

/** Whatever the step was, each waiting party that fits is in afterwards, unless kick-off is within 3 hours. */
function admitWaiters(scene, match) {
  const admitted = [];
  if (scene.now <= match.booking.start - 3 * HOUR_MS) {
    let free = freeIn(match);
    for (const party of waitersOf(match)) {
      if (party.places > free) continue;
      free -= party.places;
      admitted.push(party);
    }
  }
  // Those who get in at one moment stand in the order of their ids.
  admitted.sort((a, b) => (a.player.id < b.player.id ? -1 : 1));
  for (const { player, places } of admitted) admit(match, player, places);
  match.waiters = waitersOf(match);
}

async function checkPlaces(scene, match) {
  const shown = await scene.staff.get(`/matches/${match.id}`);
  const [occupied, { places }] = [occupiedIn(match), match.booking.pitch];
  const expected = {
    occupied,
    capacity: Math.max(places, occupied),
    pitchCapacity: occupied > places ? places : undefined,
    freePlaces: freeIn(match),
    status: freeIn(match) > 0 ? 'open' : 'full',
    waitingCount: match.waiters.length,
  };
  for (const [field, value] of Object.entries(expected))
    assert.equal(shown[field], value, `${field} of match ${match.id}`);
  for (const [index, { player }] of match.waiters.entries())
    assert.equal((await player.get(`/matches/${match.id}`)).waitingPosition, index + 1, `in ${match.id}`);
}

/** Comes before the other checks of a step, since it lets the waiting lists in. */
export function checkCapacity(scene) {
  for (const match of aheadOf(scene)) admitWaiters(scene, match);
  return Promise.all(aheadOf(scene).map((match) => checkPlaces(scene, match)));
}
