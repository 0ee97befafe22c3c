import { hash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Notification, NotificationType } from '../../src/types/api/notifications';
import type { NotifySwitches } from '../../src/types/api/users';
import { wordingOf, type PushData } from '../../src/types/notification-wording';
import { spendAllowances } from '../auth/allowances';
import type { Db } from '../db/database';
import { invites, matches } from '../db/schema';
import type { Job } from '../jobs/queue';
import { deleteUser, OneSignalRefusal, sendPush } from '../providers/onesignal';
import { DAY_MS, MINUTE_MS } from '../time';
import { readDelivery } from './recipient';

/** Which switch in Settings governs each type, and the moment of its match from which it is old news. */
const RULES: Record<NotificationType, { switchName: keyof NotifySwitches; until?: 'startAt' | 'endAt' }> = {
  player_joined: { switchName: 'matches', until: 'startAt' },
  player_left: { switchName: 'matches', until: 'startAt' },
  guests_changed: { switchName: 'matches', until: 'startAt' },
  player_removed: { switchName: 'matches', until: 'endAt' },
  match_cancelled: { switchName: 'matches', until: 'endAt' },
  booking_cancelled: { switchName: 'matches', until: 'endAt' },
  booking_moved: { switchName: 'matches', until: 'endAt' },
  waitlist_joined: { switchName: 'matches', until: 'endAt' },
  place_free: { switchName: 'matches', until: 'startAt' },
  organiser_changed: { switchName: 'matches', until: 'startAt' },
  match_available: { switchName: 'matches', until: 'startAt' },
  reminder: { switchName: 'matches', until: 'startAt' },
  short_of_players: { switchName: 'matches', until: 'startAt' },
  invite: { switchName: 'friends', until: 'startAt' },
  friend_request: { switchName: 'friends' },
  friend_accepted: { switchName: 'friends' },
  chat_message: { switchName: 'chat' },
};

// OneSignal disables an app that sends more than 10 messages for each subscription in 15 minutes.
const PUSHES = { withinMs: 15 * MINUTE_MS, message: 'This user has had enough pushes for now' };

const isBadNews = (type: NotificationType) => RULES[type].until === 'endAt';

/** Lesser news stops earlier, so that it cannot use up the room that a cancellation needs. */
const pushLimitFor = (type: NotificationType) => (isBadNews(type) ? 10 : type === 'guests_changed' ? 5 : 9);

/** A cancellation matters until the end of its match, and anything else for a day at most. */
export function staleFrom({ type, payload, createdAt }: Notification) {
  const { until } = RULES[type];
  const ofMatch = until && 'startAt' in payload ? Date.parse(payload[until]) : Infinity;
  return isBadNews(type) ? ofMatch : Math.min(ofMatch, Date.parse(createdAt) + DAY_MS);
}

/** News of a match's places is void once it is cancelled, and an invite once it is answered or ended. */
async function isOvertaken(db: Db, { type, payload }: Notification, userId: string) {
  if (RULES[type].until !== 'startAt' || !('matchId' in payload) || !payload.matchId) return false;
  const [match] = await db
    .select({ cancelledAt: matches.cancelledAt })
    .from(matches)
    .where(eq(matches.id, payload.matchId));
  if (match?.cancelledAt) return true;
  const isOpen = and(
    eq(invites.matchId, payload.matchId),
    eq(invites.toUserId, userId),
    eq(invites.status, 'sent'),
  );
  return type === 'invite' && (await db.$count(invites, isOpen)) === 0;
}

/** A version 4 UUID in form, and the same for every try. */
const uuidOf = (text: string) =>
  hash('sha256', text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

const MAX_TTL_SECONDS = 28 * 86_400;

export const pushNotification: Job<{ notificationId: number }> = {
  name: 'push',
  async run(services, { notificationId }, log) {
    const { oneSignal } = services.settings;
    const delivery = oneSignal && (await readDelivery(services, notificationId));
    if (!delivery) return;
    const { user, notification } = delivery;
    const { type, payload } = notification;
    const secondsLeft = Math.floor((staleFrom(notification) - services.now().getTime()) / 1000);
    if (!user.notify[RULES[type].switchName] || notification.readAt || secondsLeft <= 0) return;
    if (user.isSuspended && !isBadNews(type)) return;
    if (await isOvertaken(services.database.db, notification, user.id)) return;

    const { headline, details, opens } = wordingOf(notification);
    const data: PushData = { type, opens, matchId: ('matchId' in payload && payload.matchId) || undefined };
    const giveBack = await spendAllowances(services, [
      { subject: `pushes to ${user.id}`, limit: pushLimitFor(type), ...PUSHES },
    ]);
    try {
      await sendPush(oneSignal, {
        externalId: user.pushId,
        idempotencyKey: uuidOf(`${user.pushId} ${notification.id} ${notification.createdAt}`),
        heading: details.length > 0 ? headline : 'Indoor Football',
        text: details.join('\n') || headline,
        data,
        ttlSeconds: Math.min(secondsLeft, MAX_TTL_SECONDS),
      });
    } catch (err) {
      await giveBack();
      if (!(err instanceof OneSignalRefusal)) throw err;
      log.error({ err }, 'OneSignal refused a push. Check ONESIGNAL_APP_ID and ONESIGNAL_API_KEY');
    }
  },
};

/** Unlike a push, it is retried after a refusal too, so that it succeeds once the key is put right. */
export const removeAtOneSignal: Job<{ pushId: string }> = {
  name: 'remove-at-onesignal',
  async run({ settings: { oneSignal } }, { pushId }) {
    if (oneSignal) await deleteUser(oneSignal, pushId);
  },
};
