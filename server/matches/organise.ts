import { eq } from 'drizzle-orm';
import type { MatchChanges } from '../../src/types/api/matches';
import type { ShownMatch } from '../../src/types/api/shown';
import type { Me } from '../../src/types/api/users';
import { announcePlace } from '../availability/announce';
import { hintBooking } from '../bookings/hints';
import { only } from '../db/database';
import { newShareCode } from '../db/ids';
import { anyOf } from '../db/rows';
import { matches } from '../db/schema';
import { noticesTo, notify, notifyAll } from '../notifications/notify';
import { found, Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { hintMatch, hintRun } from './hints';
import { lockMatch, lockMatches } from './locks';
import { changePlace, requireNotStarted } from './places';
import { presentMatch } from './present';
import { barMailbox } from './removals';
import { requireMatchAsShown } from './shown';
import { aboutMatch, concernedIdsOf, entryOf, inviteeIdsOf, type MatchRow } from './view';

export async function asOrganiser(
  w: Write,
  user: Me,
  id: string,
  change: (match: MatchRow) => Promise<MatchRow>,
) {
  const match = await lockMatch(w.tx, id);
  if (match.organiserId !== user.id) throw new Refusal('forbidden', 'Only the organiser can do that.');
  return presentMatch(w.tx, w, user, await change(match));
}

async function update(
  w: Write,
  match: MatchRow,
  changes: Partial<Pick<MatchRow, 'listed' | 'level' | 'shareCode'>>,
) {
  await w.tx.update(matches).set(changes).where(eq(matches.id, match.id));
  hintMatch(w, { ...match, listed: match.listed || changes.listed === true });
  const after = { ...match, ...changes };
  if (after.listed && (!match.listed || after.level !== match.level)) announcePlace(w, match.id);
  return after;
}

export const setListed = (w: Write, user: Me, id: string, listed: boolean) =>
  asOrganiser(w, user, id, (match) => {
    if (listed) requireNotStarted(match, w.now());
    return update(w, match, { listed });
  });

export const changeMatch = (w: Write, user: Me, id: string, changes: MatchChanges) =>
  asOrganiser(w, user, id, (match) => {
    requireNotStarted(match, w.now());
    return update(w, match, changes);
  });

export const replaceLink = (w: Write, user: Me, id: string) =>
  asOrganiser(w, user, id, (match) => update(w, match, { shareCode: newShareCode() }));

/** Someone who has just left is removed all the same, so that they cannot come back. */
export const removePlayer = (w: Write, user: Me, id: string, playerId: string, shown?: ShownMatch) =>
  asOrganiser(w, user, id, async (match) => {
    requireMatchAsShown(match, shown, { playerId });
    if (playerId === user.id)
      throw new Refusal('forbidden', 'You cannot remove yourself. Cancel the match instead.');
    if (playerId === match.bookerId)
      throw new Refusal('forbidden', 'This player booked the pitch, so they cannot be removed.');
    const entry = found(entryOf(match, playerId), 'player');
    requireNotStarted(match, w.now());
    if (entry.status === 'removed') return match;
    await notify(w, [playerId], { type: 'player_removed', ...aboutMatch(match) });
    return changePlace(w, await barMailbox(w, match, playerId), { ...entry, status: 'removed' });
  });

/** Cancels those of these matches that are live, and returns them. */
export async function callOffMatches(w: Write, ids: string[], cancelledBy: 'organiser' | 'centre') {
  const live = (await lockMatches(w.tx, ids)).filter((match) => !match.cancelledBy);
  if (live.length === 0) return [];
  await w.tx
    .update(matches)
    .set({ cancelledAt: w.now(), cancelledBy })
    .where(eq(matches.id, anyOf(live.map(({ id }) => id))));
  for (const match of live) {
    hintMatch(w, match);
    if (match.runId) hintRun(w, match);
  }
  return live.map((match): MatchRow => ({ ...match, cancelledBy }));
}

/** Calls off matches, and tells everyone but their organisers. The bookings stay. */
export async function abandonMatches(w: Write, ids: string[]) {
  const cancelled = await callOffMatches(w, ids, 'organiser');
  const notices = cancelled.flatMap((match) => {
    hintBooking(w, { id: match.bookingId, centreId: match.centreId }, match.bookerId);
    const others = concernedIdsOf(match).filter((userId) => userId !== match.organiserId);
    return [
      ...noticesTo(others, { type: 'match_cancelled', ...aboutMatch(match) }),
      ...noticesTo(inviteeIdsOf(match, w.now()), { type: 'invite_cancelled', ...aboutMatch(match) }),
    ];
  });
  await notifyAll(w, notices);
  return cancelled;
}

export const cancelMatch = (w: Write, user: Me, id: string, shown?: ShownMatch) =>
  asOrganiser(w, user, id, async (match) => {
    requireMatchAsShown(match, shown);
    if (match.cancelledBy) return match;
    requireNotStarted(match, w.now());
    return only(await abandonMatches(w, [id]));
  });
