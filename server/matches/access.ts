import type { Me } from '../../src/types/api/users';
import { isStaffOf } from '../auth/roles';
import type { Db } from '../db/database';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { areApart } from '../users/blocked-players';
import { hasAccess, presentMatch } from './present';
import { isRemovedFrom } from './removed';
import { shutOut } from './shut-out';
import { entryOf, type MatchRow } from './view';

export const wasRemoved = () => new Refusal('not_member', 'The organiser removed you from this match.');

export function requireMember(match: MatchRow, user: Me) {
  const entry = entryOf(match, user.id);
  if (entry?.status !== 'joined') throw new Refusal('not_member', 'You are not in this match.');
  return entry;
}

/** To someone whom a block keeps apart from the organiser, a match looks private, so that nobody is told. */
export async function requireNotApart(db: Db, match: MatchRow, user: Me, now: Date, isApart?: boolean) {
  if (entryOf(match, user.id)?.status === 'joined') return;
  if (isApart ?? (await areApart(db, user.id, match.organiserId))) throw await shutOut(db, match, user, now);
}

export async function requireAccess(db: Db, match: MatchRow, user: Me, now: Date, shareCode?: string) {
  if (hasAccess(match, user, now, shareCode)) return;
  throw isRemovedFrom(match, user) ? wasRemoved() : await shutOut(db, match, user, now);
}

export async function showMatch(services: Services, user: Me, match: MatchRow, shareCode?: string) {
  const { db } = services.database;
  await requireAccess(db, match, user, services.now(), shareCode);
  if (!isStaffOf(user, match.centreId)) await requireNotApart(db, match, user, services.now());
  return presentMatch(db, services, user, match);
}
