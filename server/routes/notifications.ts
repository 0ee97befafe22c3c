import { pageOf } from '../../src/types/api/common';
import {
  Notification,
  NotificationsQuery,
  ReadNotificationsBody,
  UnreadCount,
} from '../../src/types/api/notifications';
import { forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { countUnread, listNotifications, markRead } from '../notifications/inbox';
import type { Services } from '../services';
import { unsubscribeRoutes } from './unsubscribe';

export function notificationRoutes(api: Api, services: Services) {
  void api.register(async (pages) => unsubscribeRoutes(pages, services));

  api.get(
    '/notifications',
    forUsers('Notifications, newest first', {
      querystring: NotificationsQuery,
      response: replyWith(pageOf(Notification)),
    }),
    ({ user, query }) => listNotifications(services, user, query.cursor),
  );

  api.get(
    '/notifications/unread',
    forUsers('How many notifications are unread, up to 99', { response: replyWith(UnreadCount) }),
    ({ user }) => countUnread(services, user),
  );

  api.post(
    '/notifications/read',
    forUsers('Mark notifications as read', { body: ReadNotificationsBody, response: NO_REPLY }),
    ({ write, user, body }) => write((w) => markRead(w, user, body?.upToId)),
  );
}
