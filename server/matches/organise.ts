import { and, eq, isNull } from 'drizzle-orm';
import type { MatchChanges } from '../../src/types/api/matches';
import type { ShownMatch } from '../../src/types/api/shown';
import type { Me } from '../../src/types/api/users';
import { announcePlace } from '../availability/announce';
import { hintBooking } from '../bookings/hints';
import { newShareCode } from '../db/ids';
import { matches } from '../db/schema';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { hintMatch, hintRun } from './hints';
import { lockMatch } from './locks';
import { aboutMatch, changePlace, requireNotStarted } from './places';
import { presentMatch } from './present';
import { requireMatchAsShown } from './shown';
import { concernedIdsOf, entryOf, readMatch, type MatchRow } from './view';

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
    requireMatchAsShown(match, shown, playerId);
    if (playerId === user.id)
      throw new Refusal('forbidden', 'You cannot remove yourself. Cancel the match instead.');
    if (playerId === match.bookerId)
      throw new Refusal('forbidden', 'This player booked the pitch, so they cannot be removed.');
    const entry = found(entryOf(match, playerId), 'player');
    requireNotStarted(match, w.now());
    if (entry.status === 'removed') return match;
    await notify(w, [playerId], { type: 'player_removed', ...aboutMatch(match) });
    return changePlace(w, match, { ...entry, status: 'removed' });
  });

/** Cancels a booking's live match, if it has one, and returns it. */
export async function callOffMatch(w: Write, bookingId: string, cancelledBy: 'organiser' | 'centre') {
  const [cancelled] = await w.tx
    .update(matches)
    .set({ cancelledAt: w.now(), cancelledBy })
    .where(and(eq(matches.bookingId, bookingId), isNull(matches.cancelledAt)))
    .returning({ id: matches.id });
  const match = cancelled && (await readMatch(w.tx, cancelled.id));
  if (!match) return undefined;
  hintMatch(w, match);
  if (match.runId) hintRun(w, match);
  return match;
}

/** Calls off a locked match and tells everyone but its organiser. The booking stays. */
export async function abandonMatch(w: Write, match: MatchRow) {
  const cancelled = found(await callOffMatch(w, match.bookingId, 'organiser'), 'match');
  const others = concernedIdsOf(match).filter((userId) => userId !== match.organiserId);
  await notify(w, others, { type: 'match_cancelled', ...aboutMatch(match) });
  hintBooking(w, { id: match.bookingId, centreId: match.centreId }, match.bookerId);
  return cancelled;
}

export const cancelMatch = (w: Write, user: Me, id: string, shown?: ShownMatch) =>
  asOrganiser(w, user, id, async (match) => {
    requireMatchAsShown(match, shown);
    if (match.cancelledBy) return match;
    requireNotStarted(match, w.now());
    return abandonMatch(w, match);
  });
