// Whoever joined from a browser has no push, so what decides their evening is also emailed.
import type { NotificationType } from '../../src/types/api/notifications';
import type { Me } from '../../src/types/api/users';
import { wordingOf } from '../../src/types/wording/notifications';
import { LastTries, type Job } from '../jobs/queue';
import { EMAIL_JOB_SECONDS, MailOutage } from '../providers/mail';
import type { Services } from '../services';
import { readDelivery } from './recipient';
import { isStillNews } from './relevance';
import { readUnsubscribeUrl } from './unsubscribe';

export const EMAILED: NotificationType[] = [
  'booking_made',
  'booking_reassigned',
  'booking_cancelled',
  'match_cancelled',
  'player_removed',
  'booking_moved',
  'waitlist_joined',
  'place_free',
];

interface Letter {
  /** Names its cause. */
  id: string;
  subject: string;
  lines: string[];
  /** Of the screen that it is about. */
  path: string;
}

function limitTries(error: unknown): never {
  if (error instanceof MailOutage) {
    if (error.isFinal) throw new LastTries(0, error);
    // It has probably arrived, and each further try may be one more copy.
    if (error.isUnacknowledged) throw new LastTries(1, error);
  }
  throw error;
}

export async function emailUser(services: Services, user: Me, { id, subject, lines, path }: Letter) {
  const { mailer, settings } = services;
  const unsubscribeUrl = user.notify.email && (await readUnsubscribeUrl(services, user));
  if (!unsubscribeUrl) return;
  const paragraphs = [
    subject,
    lines.join('\n'),
    settings.publicUrl + path,
    `You can turn these emails off in Settings, or here:\n${unsubscribeUrl}`,
  ];
  await mailer
    .send({
      to: user.email,
      subject,
      text: paragraphs.join('\n\n'),
      id: `${id}.${user.id}@${new URL(settings.publicUrl).hostname}`,
      unsubscribeUrl,
    })
    .catch(limitTries);
}

export const emailNotification: Job<{ notificationId: number }> = {
  name: 'email',
  limitSeconds: EMAIL_JOB_SECONDS,
  isNews: true,
  async run(services, { notificationId }) {
    const delivery = await readDelivery(services, notificationId);
    if (!delivery || !(await isStillNews(services, delivery.notification, delivery.user.id))) return;
    const { headline, details } = wordingOf(delivery.notification);
    await emailUser(services, delivery.user, {
      id: `notification.${notificationId}`,
      subject: headline,
      lines: details,
      path: '/notifications',
    });
  },
};
