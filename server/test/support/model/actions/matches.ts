import fc from 'fast-check';
import { guestCount, pick, priceIn, which } from '../inputs';
import { sumOf } from '../money';
import { admit, isAhead, membersOf, occupiedIn, owedBy, outlayIn, paidByParty, partyOf } from '../squad';
import { addMatch } from './bookings';

const aheadOf = (scene) => scene.matches.filter((match) => isAhead(scene, match));

/** A member of a coming match who is not its organiser. */
function pickMember(scene, number, suits = () => true) {
  const members = aheadOf(scene).flatMap((match) =>
    membersOf(match).flatMap((party) => (party.player === match.organiser ? [] : { match, party })),
  );
  return pick(members.filter(suits), number) ?? {};
}

function outcomesOfAdding(match, places) {
  return [places > 0 && occupiedIn(match) + places > match.booking.pitch.places ? 'match_full' : 'ok'];
}

async function tick(scene, input, change) {
  const members = scene.matches
    .filter(({ organiser }) => !organiser.isGone)
    .flatMap((match) => membersOf(match).map((party) => ({ match, party })))
    .filter(({ match, party }) => party.player !== match.organiser)
    .filter(({ match, party }) => [owedBy, paidByParty].every((of) => of(match, party) !== undefined));
  const { match, party } = pick(members, input.member) ?? {};
  if (!match) return false;
  const { body, tickedCents } = change(match, party);
  await scene.send(match.organiser, 'PUT', `/matches/${match.id}/players/${party.player.id}/paid`, body);
  party.tickedCents = tickedCents;
  return true;
}

export const matchActions = {
  makeMatch: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const isFree = (booking) =>
        scene.matches.every((match) => match.booking !== booking || match.isCancelled);
      const own = scene.bookings.filter(
        (one) => one.isStanding && one.start > scene.now && one.holder && !one.holder.isGone && isFree(one),
      );
      const booking = pick(own, input.booking);
      if (!booking) return false;
      const { id } = await scene.send(booking.holder, 'POST', `/bookings/${booking.id}/match`, {
        isPublic: true,
      });
      return addMatch(scene, id, booking);
    },
  },

  join: {
    weight: 14,
    input: { match: which, player: which, guestCount },
    async run(scene, { guestCount, ...input }) {
      // Few matches, so that they fill.
      const match = pick(aheadOf(scene).slice(0, 3), input.match);
      const mayJoin = (player) => !partyOf(match, player)?.isIn && !partyOf(match, player)?.isRemoved;
      const player = match && pick(scene.players.filter(mayJoin), input.player);
      if (!player) return false;
      const outcomes = outcomesOfAdding(match, 1 + guestCount);
      const reply = await scene.send(player, 'POST', `/matches/${match.id}/join`, { guestCount }, outcomes);
      if (reply) admit(match, player, 1 + guestCount);
      return reply;
    },
  },

  changeGuests: {
    weight: 3,
    input: { match: which, member: which, guestCount },
    async run(scene, { guestCount, ...input }) {
      const match = pick(aheadOf(scene), input.match);
      if (!match) return false;
      const party = pick(membersOf(match), input.member);
      const outcomes = outcomesOfAdding(match, 1 + guestCount - party.places);
      const reply = await scene.send(
        party.player,
        'PUT',
        `/matches/${match.id}/guests`,
        { guestCount },
        outcomes,
      );
      if (reply) party.places = 1 + guestCount;
      return reply;
    },
  },

  leave: {
    weight: 3,
    input: { member: which },
    async run(scene, input) {
      const { match, party } = pickMember(scene, input.member);
      if (!match) return false;
      await scene.send(party.player, 'POST', `/matches/${match.id}/leave`);
      return Object.assign(party, { isIn: false });
    },
  },

  removePlayer: {
    weight: 3,
    input: { member: which },
    async run(scene, input) {
      const { match, party } = pickMember(
        scene,
        input.member,
        (one) => one.party.player !== one.match.booking.holder,
      );
      if (!match) return false;
      await scene.send(match.organiser, 'DELETE', `/matches/${match.id}/players/${party.player.id}`);
      return Object.assign(party, { isIn: false, isRemoved: true });
    },
  },

  handOver: {
    weight: 3,
    input: { member: which },
    async run(scene, input) {
      const { match, party } = pickMember(scene, input.member);
      if (!match) return false;
      await scene.send(match.organiser, 'PUT', `/matches/${match.id}/organiser`, { userId: party.player.id });
      const outgoing = partyOf(match, match.organiser);
      outgoing.frontedCents += Math.max(0, outlayIn(match));
      outgoing.tickedCents += Math.max(0, -sumOf(match.parties, 'tickedCents'));
      return Object.assign(match, { organiser: party.player });
    },
  },

  cancelMatch: {
    weight: 2,
    input: { match: which },
    async run(scene, input) {
      const match = pick(aheadOf(scene), input.match);
      if (!match) return false;
      await scene.send(match.organiser, 'POST', `/matches/${match.id}/cancel`);
      return Object.assign(match, { isCancelled: true });
    },
  },

  tick: {
    weight: 5,
    input: { member: which },
    run: (scene, input) =>
      tick(scene, input, (match, party) => ({
        body: { isPaid: true },
        tickedCents: party.tickedCents + Math.max(0, owedBy(match, party) - paidByParty(match, party)),
      })),
  },

  tickAmount: {
    weight: 2,
    input: { member: which, units: fc.nat(5000) },
    run: (scene, input) =>
      tick(scene, input, ({ booking }) => {
        const tickedCents = priceIn(booking.currency, input.units);
        return { body: { isPaid: true, tickedCents }, tickedCents };
      }),
  },

  untick: {
    weight: 2,
    input: { member: which },
    run: (scene, input) => tick(scene, input, () => ({ body: { isPaid: false }, tickedCents: 0 })),
  },
};
