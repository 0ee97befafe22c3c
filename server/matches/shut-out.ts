// What someone is told who cannot open a match. A block reads like any other end of an invite.
import { and, eq } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import type { Db } from '../db/database';
import { invites, pastInvites } from '../db/schema';
import { Refusal } from '../refusal';
import { entryOf, memberIdsOf, type MatchRow } from './view';

const readInvitesTo = (db: Db, match: MatchRow, user: Me) =>
  db
    .select({ fromUserId: pastInvites.fromUserId, status: invites.status })
    .from(pastInvites)
    .leftJoin(
      invites,
      and(
        eq(invites.matchId, pastInvites.matchId),
        eq(invites.fromUserId, pastInvites.fromUserId),
        eq(invites.toUserId, pastInvites.toUserId),
      ),
    )
    .where(and(eq(pastInvites.toUserId, user.id), eq(pastInvites.matchId, match.id)));

async function explain(db: Db, match: MatchRow, user: Me, now: Date) {
  const received = await readInvitesTo(db, match, user);
  if (received.length === 0) return 'This match is private. Ask the organiser for its link.';
  if (match.cancelledBy) return 'Your invite has ended: the match was cancelled.';
  if (match.endAt <= now) return 'Your invite has ended: the match has been played.';
  if (match.startAt <= now) return 'Your invite has ended: the match has kicked off.';

  const wayIn = 'To join, ask one of its players for the link.';
  if (received.some(({ status }) => status === 'declined'))
    return `You declined the invite to this match. ${wayIn}`;
  if (entryOf(match, user.id)?.status === 'left') return `You left this match. ${wayIn}`;
  return received.some(({ fromUserId }) => memberIdsOf(match).includes(fromUserId))
    ? `Your invite to this match has ended. ${wayIn}`
    : `Your invite has ended: whoever sent it is no longer in the match. ${wayIn}`;
}

export const shutOut = async (db: Db, match: MatchRow, user: Me, now: Date) =>
  new Refusal('not_member', await explain(db, match, user, now));
