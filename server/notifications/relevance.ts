// Whether a notification is still worth a push or an email, which an outage may have delayed.
import { and, eq, sql } from 'drizzle-orm';
import type { Notification, NotificationType } from '../../src/types/api/notifications';
import { REMINDER_HOURS, SHORT_NOTICE_HOURS } from '../../src/types/rules/alerts';
import { CANCEL_NOTICE_HOURS } from '../../src/types/rules/limits';
import { only, type Db } from '../db/database';
import {
  bookings,
  invites,
  matches,
  matchPlayers,
  notifications,
  type heldNotifications,
} from '../db/schema';
import type { Services } from '../services';
import { DAY_MS, HOUR_MS } from '../time';
import { hasPlaceFor } from '../users/kept-out';

/** The hours before kick-off between which each reminder is due. */
const REMINDER_WINDOWS = {
  reminder: { from: REMINDER_HOURS, to: 0 },
  short_of_players: { from: CANCEL_NOTICE_HOURS + SHORT_NOTICE_HOURS, to: CANCEL_NOTICE_HOURS },
};
export type ReminderType = keyof typeof REMINDER_WINDOWS;

/** The kick-offs for which a reminder is due now. */
export function remindedStarts(type: ReminderType, now: Date) {
  const { from, to } = REMINDER_WINDOWS[type];
  return { after: new Date(now.getTime() + to * HOUR_MS), until: new Date(now.getTime() + from * HOUR_MS) };
}

interface About {
  bookingId: string;
  matchId: string | null;
  playerId?: string | null;
}

/** How things stand now between the reader, the booking or match, and the player who is named. */
async function readSituation(db: Db, userId: string, { bookingId, matchId, playerId = null }: About) {
  const isOpenInvite = and(
    eq(invites.matchId, matches.id),
    eq(invites.toUserId, userId),
    eq(invites.status, 'sent'),
  );
  return only(
    await db
      .select({
        startAt: bookings.startAt,
        isBooked: sql<boolean>`${bookings.status} = 'confirmed'`,
        isBooker: sql<boolean>`${bookings.userId} is not distinct from ${userId}`,
        isOn: sql<boolean>`${matches.cancelledAt} is null`,
        isListed: sql<boolean>`${matches.listed}`,
        hasPlace: sql<boolean>`${matches.occupied} < ${matches.capacity}`,
        isOrganiser: sql<boolean>`${matches.organiserId} = ${userId}`,
        hasPlaceForReader: sql<boolean>`${hasPlaceFor(sql`${userId}`)}`,
        isInvited: sql<boolean>`exists (select from ${invites} where ${isOpenInvite})`,
        place: matchPlayers.status,
        isNamedOrganiser: sql<boolean>`${matches.organiserId} = ${playerId}`,
        isNamedIn: sql<boolean>`exists (select from match_players named
          where named.match_id = ${matches.id} and named.user_id = ${playerId} and named.status = 'joined')`,
      })
      .from(bookings)
      .leftJoin(matches, sql`${matches.id} = ${matchId}`)
      .leftJoin(matchPlayers, and(eq(matchPlayers.matchId, matches.id), eq(matchPlayers.userId, userId)))
      .where(eq(bookings.id, bookingId)),
  );
}

type Situation = Awaited<ReturnType<typeof readSituation>>;

interface Rule {
  /** The moment of its match from which it is old news. */
  until?: 'startAt' | 'endAt';
  holdsWhile?(situation: Situation, now: Date): boolean;
}

const isIn = (it: Situation) => it.isOn && it.place === 'joined';
const canJoin = (it: Situation) => it.hasPlaceForReader && (it.place ?? 'left') === 'left';

function isDue(type: ReminderType, { startAt }: Situation, now: Date) {
  const { after, until } = remindedStarts(type, now);
  return startAt > after && startAt <= until;
}

const RULES: Record<NotificationType, Rule> = {
  player_joined: { until: 'startAt', holdsWhile: (it) => it.isOn && it.isNamedIn },
  player_left: { until: 'startAt', holdsWhile: (it) => it.isOn && !it.isNamedIn },
  guests_changed: { until: 'startAt', holdsWhile: (it) => it.isOn && it.isNamedIn },
  organiser_changed: { until: 'startAt', holdsWhile: (it) => isIn(it) && it.isNamedOrganiser },
  invite: { until: 'startAt', holdsWhile: (it) => it.isOn && it.isInvited },
  invite_cancelled: { until: 'startAt' },
  place_free: { until: 'startAt', holdsWhile: canJoin },
  match_available: { until: 'startAt', holdsWhile: (it) => canJoin(it) && it.isListed },
  reminder: { until: 'startAt', holdsWhile: (it, now) => isIn(it) && isDue('reminder', it, now) },
  short_of_players: {
    until: 'startAt',
    holdsWhile: (it, now) => it.isOn && it.isOrganiser && it.hasPlace && isDue('short_of_players', it, now),
  },
  waitlist_joined: { until: 'endAt', holdsWhile: isIn },
  booking_made: { until: 'endAt', holdsWhile: (it) => it.isBooked && it.isBooker },
  booking_reassigned: { until: 'endAt', holdsWhile: (it) => !it.isBooker },
  booking_moved: { until: 'endAt', holdsWhile: (it) => it.isBooked },
  player_removed: { until: 'endAt' },
  match_cancelled: { until: 'endAt' },
  booking_cancelled: { until: 'endAt' },
  customer_left: {},
  friend_request: {},
  friend_accepted: {},
  chat_message: {},
};

/** Whoever misses it turns up for nothing, or fails to turn up. */
export const changesPlans = (type: NotificationType) => RULES[type].until === 'endAt';

/** A change of plans matters until the end of its match, and anything else for a day at most. */
export function staleFrom({ type, payload, createdAt }: Notification) {
  const { until } = RULES[type];
  const ofMatch = until && 'startAt' in payload ? Date.parse(payload[until]) : Infinity;
  return changesPlans(type) ? ofMatch : Math.min(ofMatch, Date.parse(createdAt) + DAY_MS);
}

export async function isStillNews({ database, now }: Services, notification: Notification, userId: string) {
  const { type, payload } = notification;
  const { holdsWhile } = RULES[type];
  if (staleFrom(notification) <= now().getTime()) return false;
  if (!holdsWhile || !('bookingId' in payload)) return true;
  return holdsWhile(await readSituation(database.db, userId, payload), now());
}

const hasHeardOfInvite = async (db: Db, userId: string, bookingId: string) =>
  (await db.$count(
    notifications,
    and(
      eq(notifications.userId, userId),
      eq(notifications.bookingId, bookingId),
      eq(notifications.type, 'invite'),
    ),
  )) > 0;

/** For one that was held back. The end of an invite is no news to someone who never heard of the invite. */
export async function isStillTrue(db: Db, held: typeof heldNotifications.$inferSelect, now: Date) {
  const { type, userId, bookingId } = held;
  if (!bookingId) return true;
  if (type === 'invite_cancelled' && !(await hasHeardOfInvite(db, userId, bookingId))) return false;
  const { until, holdsWhile } = RULES[type];
  const situation = await readSituation(db, userId, { ...held, bookingId });
  return !(until && situation.startAt <= now) && (holdsWhile?.(situation, now) ?? true);
}
