// A calendar app cannot sign in, so the feed's address is its own permission.
import { and, eq, isNull } from 'drizzle-orm';
import type { CalendarFeed } from '../../src/types/api/calendar';
import type { Me } from '../../src/types/api/users';
import { only, placeholder, statement, type Db } from '../db/database';
import { newSecret } from '../db/ids';
import { calendarFeeds, users } from '../db/schema';
import { toUser } from '../live/hints';
import { found } from '../refusal';
import type { Services } from '../services';
import { lockAccount } from '../users/accounts';
import { runWrite, type Write } from '../writes/write';

const toFeed = ({ settings }: Pick<Services, 'settings'>, { secret }: { secret: string }): CalendarFeed => ({
  url: `${settings.publicUrl}/api/calendars/${secret}.ics`,
});

const selectOwn = statement<{ userId: string }>('select_calendar_feed')((db) =>
  db
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds.userId, placeholder('userId'))),
);

const selectOwner = statement<{ secret: string }>('select_calendar_owner')((db) =>
  db
    .select({ id: users.id })
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .where(and(eq(calendarFeeds.secret, placeholder('secret')), isNull(users.suspendedFor))),
);

export const readOwnerId = async (db: Db, fileName: string) =>
  found((await selectOwner(db, { secret: fileName.replace(/\.ics$/, '') }))[0], 'calendar').id;

async function createFeed({ tx }: Write, user: Me) {
  await lockAccount(tx, user);
  await tx.insert(calendarFeeds).values({ userId: user.id, secret: newSecret() }).onConflictDoNothing();
  return only(await selectOwn(tx, { userId: user.id }));
}

/** A feed exists only once its owner has asked for it. */
export async function readFeedAddress(services: Services, user: Me) {
  const [feed] = await selectOwn(services.database.db, { userId: user.id });
  return toFeed(services, feed ?? (await runWrite(services, (w) => createFeed(w, user))));
}

export async function eraseCalendarFeed({ tx }: Write, { id }: Pick<Me, 'id'>) {
  await tx.delete(calendarFeeds).where(eq(calendarFeeds.userId, id));
}

export async function replaceFeedAddress(w: Write, user: Me) {
  await lockAccount(w.tx, user);
  const secret = newSecret();
  await w.tx
    .insert(calendarFeeds)
    .values({ userId: user.id, secret })
    .onConflictDoUpdate({ target: calendarFeeds.userId, set: { secret } });
  w.hint([toUser(user.id)], { topic: 'calendar' });
  return toFeed(w, { secret });
}
