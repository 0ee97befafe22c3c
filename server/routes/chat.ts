import {
  Message,
  MessageBody,
  MessageIdParams,
  MessagesQuery,
  OwnThreads,
  ReadThreadBody,
  Thread,
} from '../../src/types/api/chat';
import { pageOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { MESSAGES_PER_MINUTE } from '../../src/types/rules/limits';
import { listMessages } from '../chat/messages';
import { removeMessage } from '../chat/remove';
import { sendMessage } from '../chat/send';
import { reserveGroup } from '../chat/tencent-groups';
import { readThread } from '../chat/threads';
import { listOwnThreads, markThreadRead } from '../chat/unread';
import { forAdmins, forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { closingOf } from '../matches/view';
import type { Services } from '../services';

export function chatRoutes(api: Api, services: Services) {
  const { db } = services.database;

  api.get(
    '/matches/:id/chat',
    forUsers('A match’s thread and its transport', { params: IdParams, response: replyWith(Thread) }),
    async ({ user, params: { id } }): Promise<Thread> => {
      const closesAt = closingOf(await readThread(db, user.id, id));
      const group = services.settings.tencent && (await reserveGroup(db, id, closesAt));
      return {
        provider: group ? 'tencent' : 'builtin',
        channelId: group?.channelId ?? id,
        closesAt: closesAt.toISOString(),
        isOpen: services.now() < closesAt,
      };
    },
  );

  api.get(
    '/matches/:id/messages',
    forUsers('A match’s messages, newest first', {
      params: IdParams,
      querystring: MessagesQuery,
      response: replyWith(pageOf(Message)),
    }),
    ({ user, params, query }) => listMessages(db, user, params.id, query.cursor),
  );

  api.get(
    '/me/chats',
    forUsers('The caller’s open threads, and their unread messages counted up to 99', {
      response: replyWith(OwnThreads),
    }),
    ({ user }) => listOwnThreads(services, user),
  );

  api.post(
    '/matches/:id/messages',
    forUsers(`Send a message, up to ${MESSAGES_PER_MINUTE} a minute`, {
      params: IdParams,
      body: MessageBody,
      response: replyWith(Message),
    }),
    ({ write, user, params, body }) =>
      write((w) => sendMessage(w, { ...body, matchId: params.id, userId: user.id, sentAt: w.now() })),
  );

  api.delete(
    '/messages/:messageId',
    forAdmins('Remove a message from its thread', { params: MessageIdParams, response: NO_REPLY }),
    ({ write, params }) => write((w) => removeMessage(w, params.messageId)),
  );

  api.post(
    '/matches/:id/chat/read',
    forUsers('Mark a thread as read', { params: IdParams, body: ReadThreadBody, response: NO_REPLY }),
    ({ write, user, params, body }) => write((w) => markThreadRead(w, user, params.id, body?.upToId)),
  );
}
