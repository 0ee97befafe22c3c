import { and, eq, lte, sql } from 'drizzle-orm';
import { only } from '../db/database';
import { matches, users } from '../db/schema';
import { endInvites } from '../invites/store';
import { toUser } from '../live/hints';
import type { Services } from '../services';
import { mailboxHashOf } from '../users/mailboxes';
import type { Write } from '../writes/write';
import { dropWaiters } from './places';
import type { MatchRow } from './view';

/** Keeps a player's mailbox out of a locked match. It comes before their place is freed, which a waiter would get. */
export async function barMailbox(w: Write, match: MatchRow, playerId: string): Promise<MatchRow> {
  const { tx } = w;
  const { email } = only(await tx.select({ email: users.email }).from(users).where(eq(users.id, playerId)));
  if (!email) return match;
  const hash = mailboxHashOf(email);
  const removedMailboxes = [...new Set([...match.removedMailboxes, hash])];
  await tx.update(matches).set({ removedMailboxes }).where(eq(matches.id, match.id));

  const accounts = await tx.select({ id: users.id }).from(users).where(eq(users.mailboxHash, hash));
  const barredIds = accounts.map(({ id }) => id).filter((id) => id !== match.bookerId);
  w.hint(barredIds.map(toUser), { topic: 'match', id: match.id });
  const ended = match.invites.filter(({ toUserId }) => barredIds.includes(toUserId));
  await endInvites(
    w,
    ended.map(({ id }) => id),
  );
  const invites = match.invites.filter((invite) => !ended.includes(invite));
  return dropWaiters(w, { ...match, removedMailboxes, invites }, barredIds);
}

export async function forgetOldRemovals({ database, now }: Services) {
  await database.db
    .update(matches)
    .set({ removedMailboxes: [] })
    .where(and(sql`removed_mailboxes <> '{}'`, lte(matches.endAt, now())));
}
