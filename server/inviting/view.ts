import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Invite, ReceivedInvite, SentInvite } from '../../src/types/api/invites';
import type { Me } from '../../src/types/api/users';
import { placeholder, statement } from '../db/database';
import { invites, matches, users } from '../db/schema';
import { requireMember } from '../matches/access';
import { selectMatches } from '../matches/row';
import { memberIdsOf, readMatch, toMatch, waiterIdsOf, type MatchRow } from '../matches/view';
import type { Services } from '../services';
import { playerColumns } from '../users/names';

const inviteColumns = {
  id: invites.id,
  matchId: invites.matchId,
  fromUserId: invites.fromUserId,
  toUserId: invites.toUserId,
  status: invites.status,
};

const selectReceived = statement<{ userId: string; now: Date }>('select_received_invites')((db) =>
  db
    .select({ ...inviteColumns, from: playerColumns })
    .from(invites)
    .innerJoin(users, eq(users.id, invites.fromUserId))
    .where(
      and(
        eq(invites.toUserId, placeholder('userId')),
        gt(invites.matchStartAt, placeholder('now')),
        eq(invites.status, 'sent'),
      ),
    )
    .orderBy(invites.matchStartAt, invites.id),
);

const selectLiveMatches = statement<{ ids: string[] }>('select_invited_matches')((db) =>
  selectMatches(db).where(and(sql`${matches.id} = any(${placeholder('ids')})`, isNull(matches.cancelledAt))),
);

const selectSent = statement<{ matchId: string }>('select_sent_invites')((db) =>
  db
    .select({ ...inviteColumns, to: playerColumns })
    .from(invites)
    .innerJoin(users, eq(users.id, invites.toUserId))
    .where(eq(invites.matchId, placeholder('matchId')))
    .orderBy(invites.id),
);

export async function listReceivedInvites(services: Services, user: Me): Promise<ReceivedInvite[]> {
  const { db } = services.database;
  const received = await selectReceived(db, { userId: user.id, now: services.now() });
  if (received.length === 0) return [];
  const live = await selectLiveMatches(db, { ids: received.map(({ matchId }) => matchId) });
  return received.flatMap((invite) => {
    const match = live.find(({ id }) => id === invite.matchId);
    return match ? [{ ...invite, match: toMatch(services, user, match) }] : [];
  });
}

function answerTo({ toUserId, status }: Invite, match: MatchRow): SentInvite['answer'] {
  if (memberIdsOf(match).includes(toUserId)) return 'in';
  if (waiterIdsOf(match).includes(toUserId)) return 'waiting';
  return status === 'sent' ? 'none' : 'out';
}

/** The organiser sees everyone's. */
export async function listSentInvites(
  { database: { db } }: Services,
  user: Me,
  matchId: string,
): Promise<SentInvite[]> {
  const match = await readMatch(db, matchId);
  requireMember(match, user);
  return (await selectSent(db, { matchId }))
    .filter(({ fromUserId }) => user.id === fromUserId || user.id === match.organiserId)
    .map((invite) => ({ ...invite, answer: answerTo(invite, match) }));
}
