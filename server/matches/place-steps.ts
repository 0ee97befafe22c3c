// The one place where a locked match's players change, so that `occupied` always agrees with them,
// and no place stays free for a waiting party that fits. Each step returns the match as it is afterwards.
import { PLACES_BY_FORMAT } from '../../src/types/rules/limits';
import { announcePlace } from '../availability/announce';
import { noticesTo } from '../notifications/notify';
import { Refusal } from '../refusal';
import { NAMELESS_PLAYER } from '../users/names';
import { keepHead, type Draft } from './draft';
import { hintMatch } from './hints';
import type { Appearance, Party, RosterEntry } from './people';
import {
  aboutMatch,
  entryOf,
  fillsUnasked,
  freePlacesOf,
  isAhead,
  placesOf,
  queueOf,
  waiterIdsOf,
  type MatchRow,
} from './view';

const placesHeldBy = (entry: RosterEntry | undefined) => (entry?.status === 'joined' ? placesOf(entry) : 0);

function matchFull(free: number) {
  if (free === 0) return new Refusal('match_full', 'This match is full: 0 places are left.');
  return new Refusal(
    'match_full',
    `Only ${free} ${free === 1 ? 'place is' : 'places are'} left. Bring fewer guests.`,
  );
}

export function dropWaiters(draft: Draft, match: MatchRow, userIds: string[]): MatchRow {
  const dropped = waiterIdsOf(match).filter((userId) => userIds.includes(userId));
  if (dropped.length === 0) return match;
  for (const userId of dropped) {
    draft.endedWaits.push({ matchId: match.id, userId });
    draft.retractions.push({ userId, type: 'place_free', matchId: match.id });
  }
  hintMatch(draft, match);
  return { ...match, waiters: match.waiters.filter(({ userId }) => !dropped.includes(userId)) };
}

/** Joining answers a player's invites. Leaving ends those that they sent to friends, and a removal all of theirs. */
function closeInvites(draft: Draft, match: MatchRow, { userId, status }: RosterEntry) {
  const accepted = match.invites.filter(
    (invite) => status === 'joined' && invite.toUserId === userId && invite.status !== 'accepted',
  );
  const ended = match.invites.filter(({ fromUserId, toUserId, isSquad }) =>
    status === 'removed'
      ? fromUserId === userId || toUserId === userId
      : status === 'left' && fromUserId === userId && !isSquad,
  );
  draft.acceptedInviteIds.push(...accepted.map(({ id }) => id));
  draft.endedInviteIds.push(...ended.map(({ id }) => id));
  return match.invites.filter((invite) => !accepted.includes(invite) && !ended.includes(invite));
}

/** A smaller pitch puts nobody out, but a place beyond its own goes with whoever leaves it. */
const capacityFor = ({ pitchFormat }: MatchRow, occupied: number) =>
  Math.max(PLACES_BY_FORMAT[pitchFormat], occupied);

function setPlace(draft: Draft, match: MatchRow, entry: RosterEntry): MatchRow {
  const { userId, guestCount, guestNames, status } = entry;
  const before = entryOf(match, userId);
  const occupied = match.occupied - placesHeldBy(before) + placesHeldBy(entry);
  if (occupied > match.capacity) throw matchFull(freePlacesOf(match));
  draft.places.push({ matchId: match.id, matchEndAt: match.endAt, userId, guestCount, guestNames, status });
  hintMatch(draft, match, userId);
  if (status !== 'joined') draft.retractions.push({ userId, type: 'chat_message', matchId: match.id });
  const roster =
    before?.status === 'joined'
      ? match.roster.map((other) => (other === before ? entry : other))
      : [...match.roster.filter((other) => other !== before), entry];
  const invites = closeInvites(draft, match, entry);
  const after = { ...match, capacity: capacityFor(match, occupied), occupied, roster, invites };
  return dropWaiters(draft, keepHead(draft, after), [userId]);
}

function tellOrganiser(draft: Draft, match: MatchRow, type: 'player_joined' | 'player_left', party: Party) {
  const { userId: playerId, guestCount } = party;
  const { organiserId: userId, startAt } = match;
  draft.notices.push({ userId, type, ...aboutMatch(match), startAt, playerId, guestCount });
}

/** Puts a party in, and tells the organiser. */
export function admit(draft: Draft, match: MatchRow, party: Party & Appearance) {
  const { tickedCents = 0, frontedCents = 0, paidAtCentreCents = 0 } = entryOf(match, party.userId) ?? {};
  tellOrganiser(draft, match, 'player_joined', party);
  return setPlace(draft, match, { ...party, status: 'joined', tickedCents, frontedCents, paidAtCentreCents });
}

/** A waiting list is read without its people's looks, so whoever shows the match must read it again. */
const UNREAD_LOOKS: Appearance = { displayName: NAMELESS_PLAYER, level: null, photoUrl: null };

/** Admits each waiting party that fits, in their order, unless kick-off is too near to do so unasked. */
export function admitWaiters(draft: Draft, match: MatchRow) {
  let after = match;
  if (!fillsUnasked(match, draft.now().getTime())) return after;
  for (const party of queueOf(match)) {
    if (placesOf(party) > freePlacesOf(after)) continue;
    after = admit(draft, after, { ...UNREAD_LOOKS, ...party });
    const { userId, guestCount } = party;
    draft.notices.push({ userId, type: 'waitlist_joined', ...aboutMatch(match), guestCount });
  }
  return after;
}

/** Free places go to the waiting list. What is left is told to the waiters who newly fit, and to those who can play. */
export function offerPlaces(draft: Draft, match: MatchRow, freeBefore: number) {
  const after = admitWaiters(draft, match);
  const free = freePlacesOf(after);
  if (free === 0 || !isAhead(after, draft.now().getTime())) return after;
  const waiters = after.waiters.filter((party) => placesOf(party) > freeBefore && placesOf(party) <= free);
  draft.notices.push(...noticesTo(waiterIdsOf({ waiters }), { type: 'place_free', ...aboutMatch(match) }));
  if (after.listed) announcePlace(draft, after.id);
  return after;
}

/** Gives a match the places of its pitch's format. They are not yet offered. */
export function fitToPitch(draft: Draft, match: MatchRow) {
  const capacity = capacityFor(match, match.occupied);
  if (capacity === match.capacity) return match;
  hintMatch(draft, match);
  return keepHead(draft, { ...match, capacity });
}

/** Changes a player's guests or status, and offers whatever that frees. */
export function changePlace(draft: Draft, match: MatchRow, entry: RosterEntry) {
  const after = setPlace(draft, match, entry.status === 'joined' ? entry : { ...entry, guestNames: [] });
  return after.occupied < match.occupied ? offerPlaces(draft, after, freePlacesOf(match)) : after;
}

/** Frees a member's places and tells the organiser. */
export function giveUpPlace(draft: Draft, match: MatchRow, entry: RosterEntry) {
  tellOrganiser(draft, match, 'player_left', entry);
  return changePlace(draft, match, { ...entry, status: 'left' });
}
