// Who is in a match, and what the rules make each of them owe.
import { chargeOf, paidOn, sumOf, unitOf } from './money';

/** Longest-standing first. */
export const membersOf = (match) => match.parties.filter(({ isIn }) => isIn);
export const partyOf = (match, player) => match.parties.find((party) => party.player === player);
export const occupiedIn = (match) => sumOf(membersOf(match), 'places');
export const isAhead = (scene, match) => !match.isCancelled && match.booking.start > scene.now;

export function admit(match, player, places) {
  const before = partyOf(match, player);
  match.parties = match.parties.filter((party) => party !== before);
  match.parties.push({ tickedCents: 0, frontedCents: 0, ...before, player, places, isIn: true });
}

/** Undefined where rounding up leaves the booker less than nothing, since the rules then give only the sum. */
export function shareOf(match, party, cents = match.booking.priceCents) {
  if (!party.isIn) return 0;
  const { currency, holder } = match.booking;
  const head = Math.ceil(cents / unitOf(currency) / occupiedIn(match)) * unitOf(currency);
  const balancer = partyOf(match, holder)?.isIn ? partyOf(match, holder) : partyOf(match, match.organiser);
  const restCents = cents - head * (occupiedIn(match) - balancer.places);
  if (restCents < 0) return undefined;
  return party === balancer ? restCents : head * party.places;
}

/** Nobody owes their part of what the centre has waived, or anything for a cancelled match. */
export const owedBy = (match, party) =>
  match.isCancelled ? 0 : shareOf(match, party, chargeOf(match.booking));

function namedOf(match, { player }) {
  const named = match.booking.entries.filter((entry) => entry.payerId === player.id && entry.match === match);
  return Math.max(0, sumOf(named));
}

const namedIn = (match) => match.parties.reduce((sum, party) => sum + namedOf(match, party), 0);

/** What was paid toward the charge under no name, and is no earlier organiser's. Below zero after some refunds. */
export const outlayIn = (match) =>
  Math.min(paidOn(match.booking), chargeOf(match.booking)) -
  namedIn(match) -
  sumOf(match.parties, 'frontedCents');

/** Undefined where a refund that named nobody may have given some of it back, since the rules then give only a limit. */
export function paidByParty(match, party) {
  const { tickedCents, frontedCents } = party;
  const namedCents = namedOf(match, party);
  const isUnsure =
    (namedCents > 0 && namedIn(match) > paidOn(match.booking)) || (frontedCents > 0 && outlayIn(match) < 0);
  return isUnsure ? undefined : tickedCents + namedCents + frontedCents;
}
