import type { Me } from '../../src/types/api/users';
import { isStaffOf } from '../auth/roles';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { entryOf, readMatch, toMatch, type MatchRow } from './view';

export const wasRemoved = () => new Refusal('not_member', 'The organiser removed you from this match.');

/** An unlisted match is for its members, the centre's staff, and anyone with its link who was not removed. */
export function requireAccess(match: MatchRow, user: Me, shareCode?: string) {
  const status = entryOf(match, user.id)?.status;
  if (match.listed || status === 'joined' || isStaffOf(user, match.centreId)) return;
  if (status === 'removed') throw wasRemoved();
  if (shareCode !== match.shareCode)
    throw new Refusal('not_member', 'This match is private. Ask the organiser for its link.');
}

export async function showMatch(services: Services, user: Me, id: string) {
  const match = await readMatch(services.database.db, id);
  requireAccess(match, user);
  return toMatch(services, user, match);
}
