import { sql } from 'drizzle-orm';
import type { NotificationType } from '../../src/types/api/notifications';
import { statement, type Db } from '../db/database';
import { notifications } from '../db/schema';

interface Event {
  type: NotificationType;
  bookingId: string;
  matchId?: string;
  playerId?: string;
  guestCount?: number;
}

const { placeholder } = sql;

const insertNotification = statement('insert_notification', (db) =>
  db.insert(notifications).values({
    userId: placeholder('userId'),
    type: placeholder('type'),
    bookingId: placeholder('bookingId'),
    matchId: placeholder('matchId'),
    playerId: placeholder('playerId'),
    guestCount: placeholder('guestCount'),
    createdAt: placeholder('now'),
  }),
);

/** Call it in the transaction of the cause, so that there is never one without the other. */
export async function notify(tx: Db, userIds: string[], event: Event, now: Date) {
  const { type, bookingId, matchId = null, playerId = null, guestCount = 0 } = event;
  for (const userId of userIds)
    await insertNotification(tx, { userId, type, bookingId, matchId, playerId, guestCount, now });
}
