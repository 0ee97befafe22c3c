import { and, eq, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { friendships, users } from '../db/schema';
import { requestFriendship } from '../friends/friendships';
import type { Services } from '../services';
import { runWrite } from '../writes/write';

const LOOK_MS = 1000;

async function acceptRequests(services: Services) {
  const waiting = await services.database.db
    .select({ id: users.id, requesterId: friendships.requesterId })
    .from(friendships)
    .innerJoin(users, eq(users.id, friendships.addresseeId))
    .where(and(eq(friendships.status, 'pending'), sql`${users.email} ~ '^sample[0-9]+@example[.]com$'`));
  for (const { id, requesterId } of waiting)
    await runWrite(services, (w) => requestFriendship(w, { id }, requesterId));
}

/** The sample players say yes, so that one person can try friends and invites. Returns a way to stop. */
export function startSampleFriends(services: Services, log: FastifyBaseLogger) {
  const timer = setInterval(
    () =>
      void acceptRequests(services).catch((err: unknown) =>
        log.warn({ err }, 'A sample player could not answer'),
      ),
    LOOK_MS,
  ).unref();
  return () => clearInterval(timer);
}
