import { hash } from 'node:crypto';
import type { NotificationType } from '../../src/types/api/notifications';
import type { NotifySwitches } from '../../src/types/api/users';
import { wordingOf, type PushData } from '../../src/types/wording/notifications';
import { spendAllowances } from '../auth/allowances';
import type { Job } from '../jobs/queue';
import { deleteUser, OneSignalRefusal, sendPush } from '../providers/onesignal';
import { MINUTE_MS } from '../time';
import { readDelivery } from './recipient';
import { changesPlans, isStillNews, staleFrom } from './relevance';

/** Which switch in Settings governs a type, if not Matches. */
const SWITCHES: Partial<Record<NotificationType, keyof NotifySwitches>> = {
  invite: 'friends',
  invite_cancelled: 'friends',
  friend_request: 'friends',
  friend_accepted: 'friends',
  chat_message: 'chat',
};

// OneSignal disables an app that sends more than 10 messages for each subscription in 15 minutes.
const PUSHES = { withinMs: 15 * MINUTE_MS, message: 'This user has had enough pushes for now' };

/** What can come in a burst stops first, so that it cannot use up the room that a cancellation needs. */
const BURSTS: NotificationType[] = ['guests_changed', 'match_available'];
const pushLimitFor = (type: NotificationType) => (changesPlans(type) ? 10 : BURSTS.includes(type) ? 5 : 9);

/** A version 4 UUID in form, and the same for every try. */
const uuidOf = (text: string) =>
  hash('sha256', text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

const MAX_TTL_SECONDS = 28 * 86_400;

export const pushNotification: Job<{ notificationId: number }> = {
  name: 'push',
  isNews: true,
  async run(services, { notificationId }, log) {
    const { oneSignal } = services.settings;
    const delivery = oneSignal && (await readDelivery(services, notificationId));
    if (!delivery) return;
    const { user, notification } = delivery;
    const { type, payload } = notification;
    const secondsLeft = Math.floor((staleFrom(notification) - services.now().getTime()) / 1000);
    if (!user.notify[SWITCHES[type] ?? 'matches'] || notification.readAt || secondsLeft <= 0) return;
    if (user.isSuspended && !changesPlans(type)) return;
    if (!(await isStillNews(services, notification, user.id))) return;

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
