// Whoever joined from a browser has no push, so what spoils their evening is also emailed.
import type { NotificationType } from '../../src/types/api/notifications';
import type { Me } from '../../src/types/api/users';
import { wordingOf } from '../../src/types/notification-wording';
import type { Job } from '../jobs/queue';
import type { Services } from '../services';
import { staleFrom } from './push';
import { readDelivery } from './recipient';

export const EMAILED: NotificationType[] = ['booking_cancelled', 'match_cancelled', 'player_removed'];

/** `path` is the screen that it is about. */
export async function emailUser(
  { mailer, settings }: Services,
  user: Me,
  subject: string,
  lines: string[],
  path: string,
) {
  if (!user.notify.email) return;
  const paragraphs = [
    subject,
    lines.join('\n'),
    settings.publicUrl + path,
    'You can turn these emails off in Settings.',
  ];
  await mailer.send(user.email, subject, paragraphs.join('\n\n'));
}

export const emailNotification: Job<{ notificationId: number }> = {
  name: 'email',
  async run(services, { notificationId }) {
    const delivery = await readDelivery(services, notificationId);
    if (!delivery || staleFrom(delivery.notification) <= services.now().getTime()) return;
    const { headline, details } = wordingOf(delivery.notification);
    await emailUser(services, delivery.user, headline, details, '/notifications');
  },
};
