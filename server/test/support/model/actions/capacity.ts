// Full matches, their waiting lists, and pitches that become larger or smaller under them.
import fc from 'fast-check';
import { aheadOf, freeIn, waitersOf } from '../capacity';
import { clockAt } from '../clock';
import { guestCount, pick, which } from '../inputs';
import { keepingPastReports } from '../invariants';
import { noteMovedAlone } from '../series';
import { admit, membersOf, occupiedIn, partyOf } from '../squad';
import { OR_NOT_FREE, relocate } from './bookings';

const LARGEST_PARTY = 5;

/** One of the two fullest, where a place or two matters. */
const pickFull = (scene, number) =>
  pick(
    aheadOf(scene)
      .sort((a, b) => occupiedIn(b) - occupiedIn(a))
      .slice(0, 2),
    number,
  );

const outsidersOf = (scene, match) =>
  scene.players.filter((player) => !partyOf(match, player)?.isIn && !partyOf(match, player)?.isRemoved);

async function fill(scene, match) {
  const path = `/matches/${match.id}`;
  for (const party of membersOf(match)) {
    const places = Math.min(LARGEST_PARTY, party.places + freeIn(match));
    if (places === party.places) continue;
    await scene.send(party.player, 'PUT', `${path}/guests`, { guestCount: places - 1 });
    party.places = places;
  }
  for (const player of outsidersOf(scene, match).filter((one) => !partyOf(match, one))) {
    const places = Math.min(LARGEST_PARTY, freeIn(match));
    if (places === 0) break;
    await scene.send(player, 'POST', `${path}/join`, { guestCount: places - 1 });
    admit(match, player, places);
    scene.setNow(scene.now + 1);
  }
}

async function changeFormat(scene, pitch) {
  const [format, places] = pitch.places === 10 ? ['6v6', 12] : ['5v5', 10];
  await keepingPastReports(scene, () => scene.send(scene.staff, 'PATCH', `/pitches/${pitch.id}`, { format }));
  return Object.assign(pitch, { places });
}

/** Fills a match first, so that the action meets its limit. */
const onFullMatch = (run) => async (scene, input) => {
  const match = pickFull(scene, input.match);
  if (!match) return false;
  await fill(scene, match);
  return run(scene, match, input);
};

export const capacityActions = {
  wait: {
    weight: 5,
    input: { match: which, player: which, guestCount },
    run: onFullMatch(async (scene, match, { guestCount, ...input }) => {
      const [player, places] = [pick(outsidersOf(scene, match), input.player), 1 + guestCount];
      if (!player) return false;
      await scene.send(player, 'POST', `/matches/${match.id}/waitlist`, { guestCount });
      const before = waitersOf(match).find((party) => party.player === player);
      if (before) before.places = places;
      else if (places <= freeIn(match)) admit(match, player, places);
      else match.waiters.push({ player, places });
      return true;
    }),
  },

  stopWaiting: {
    weight: 6,
    input: { waiter: which },
    async run(scene, input) {
      const waiters = aheadOf(scene).flatMap((match) => waitersOf(match).map((party) => ({ match, party })));
      const { match, party } = pick(waiters, input.waiter) ?? {};
      if (!match) return false;
      await scene.send(party.player, 'DELETE', `/matches/${match.id}/waitlist`, {});
      return (match.waiters = match.waiters.filter((other) => other !== party));
    },
  },

  dropGuests: {
    weight: 4,
    input: { match: which, member: which, count: fc.constantFrom(1, 1, 2, 3) },
    async run(scene, input) {
      const match = pickFull(scene, input.match);
      const hosts = match ? membersOf(match).filter(({ places }) => places > 1) : [];
      const party = pick(hosts, input.member);
      if (!party) return false;
      party.places = Math.max(1, party.places - input.count);
      return scene.send(party.player, 'PUT', `/matches/${match.id}/guests`, { guestCount: party.places - 1 });
    },
  },

  changeFormatOfFull: {
    weight: 3,
    input: { match: which },
    run: onFullMatch((scene, { booking }) => changeFormat(scene, booking.pitch)),
  },

  moveFullToOtherFormat: {
    weight: 3,
    input: { match: which, pitch: which },
    run: onFullMatch(async (scene, { booking }, input) => {
      const pitch = pick(
        scene.pitches.filter((other) => other !== booking.pitch),
        input.pitch,
      );
      if (pitch.places === booking.pitch.places) await changeFormat(scene, pitch);
      const { date: localDate, time: localStart } = clockAt(booking.start);
      const minutes = (booking.end - booking.start) / 60_000;
      const reply = await scene.send(
        scene.staff,
        'POST',
        `/bookings/${booking.id}/move`,
        { pitchId: pitch.id, localDate, localStart, minutes },
        OR_NOT_FREE,
      );
      if (!reply) return false;
      relocate(scene, booking, reply);
      noteMovedAlone(booking, reply);
      return true;
    }),
  },
};
