// A removal holds for the player's whole mailbox. Its other accounts keep a place that they have, since
// putting them out would show the organiser whose they are. The booker is never kept from their own pitch.
import type { Me } from '../../src/types/api/users';
import { mailboxHashOf } from '../users/mailboxes';
import type { MatchRow } from './row';

export function isRemovedFrom({ roster, removedMailboxes, bookerId }: MatchRow, user: Me) {
  const status = roster.find(({ userId }) => userId === user.id)?.status;
  if (status === 'removed') return true;
  if (status === 'joined' || removedMailboxes.length === 0 || user.id === bookerId) return false;
  return removedMailboxes.includes(mailboxHashOf(user.email));
}
