import type { Me } from '../../src/types/api/users';
import { isStaffOf } from '../auth/roles';
import type { Db } from '../db/database';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { areApart } from '../users/blocking';
import { hasAccess, presentMatch } from './present';
import { entryOf, type MatchRow } from './view';

export const wasRemoved = () => new Refusal('not_member', 'The organiser removed you from this match.');

const isPrivate = () => new Refusal('not_member', 'This match is private. Ask the organiser for its link.');

export function requireMember(match: MatchRow, user: Me) {
  const entry = entryOf(match, user.id);
  if (entry?.status !== 'joined') throw new Refusal('not_member', 'You are not in this match.');
  return entry;
}

/** To someone whom a block keeps apart from the organiser, a match looks private, so that nobody is told. */
export async function requireNotApart(db: Db, match: MatchRow, user: Me) {
  if (entryOf(match, user.id)?.status !== 'joined' && (await areApart(db, user.id, match.organiserId)))
    throw isPrivate();
}

export function requireAccess(match: MatchRow, user: Me, now: Date, shareCode?: string) {
  if (hasAccess(match, user, now, shareCode)) return;
  if (entryOf(match, user.id)?.status === 'removed') throw wasRemoved();
  throw match.invites.some(({ toUserId }) => toUserId === user.id)
    ? new Refusal(
        'not_member',
        `Your invite has ended: the match ${match.cancelledBy ? 'was cancelled' : 'has kicked off'}.`,
      )
    : isPrivate();
}

export async function showMatch(services: Services, user: Me, match: MatchRow, shareCode?: string) {
  const { db } = services.database;
  requireAccess(match, user, services.now(), shareCode);
  if (!isStaffOf(user, match.centreId)) await requireNotApart(db, match, user);
  return presentMatch(db, services, user, match);
}
