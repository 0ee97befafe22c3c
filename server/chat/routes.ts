import {
  Message,
  MessageBody,
  MessageIdParams,
  MessageParams,
  MessagesQuery,
  OwnThreads,
  ReadThreadBody,
  Thread,
} from '../../src/types/api/chat';
import { pageOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { ReasonBody } from '../../src/types/api/moderation';
import { MESSAGES_PER_MINUTE } from '../../src/types/limits';
import { ADMIN, NO_REPLY, replyWith, type Api } from '../http/api';
import { closingOf } from '../matches/view';
import type { Services } from '../services';
import { listMessages, reportMessage } from './messages';
import { removeMessage } from './remove';
import { sendMessage } from './send';
import { reserveGroup } from './tencent-groups';
import { readThread } from './threads';
import { listOwnThreads, markThreadRead } from './unread';

export function chatRoutes(api: Api, services: Services) {
  const { db } = services.database;

  api.get(
    '/matches/:id/chat',
    {
      schema: {
        summary: 'A match’s thread and its transport',
        params: IdParams,
        response: replyWith(Thread),
      },
    },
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
    {
      schema: {
        summary: 'A match’s messages, newest first',
        params: IdParams,
        querystring: MessagesQuery,
        response: replyWith(pageOf(Message)),
      },
    },
    ({ user, params, query }) => listMessages(db, user, params.id, query.cursor),
  );

  api.post(
    '/matches/:id/messages',
    {
      schema: {
        summary: `Send a message, up to ${MESSAGES_PER_MINUTE} a minute`,
        params: IdParams,
        body: MessageBody,
        response: replyWith(Message),
      },
    },
    ({ write, user, params, body }) =>
      write((w) => sendMessage(w, { ...body, matchId: params.id, userId: user.id, sentAt: w.now() })),
  );

  api.post(
    '/matches/:id/messages/:messageId/report',
    {
      schema: {
        summary: 'Report a message to the admins',
        params: MessageParams,
        body: ReasonBody,
        response: NO_REPLY,
      },
    },
    ({ write, user, params, body }) =>
      write((w) => reportMessage(w, user, params.id, params.messageId, body.reason)),
  );

  api.delete(
    '/messages/:messageId',
    {
      config: ADMIN,
      schema: { summary: 'Remove a message from its thread', params: MessageIdParams, response: NO_REPLY },
    },
    ({ write, params }) => write((w) => removeMessage(w, params.messageId)),
  );

  api.post(
    '/matches/:id/chat/read',
    {
      schema: {
        summary: 'Mark a thread as read',
        params: IdParams,
        body: ReadThreadBody,
        response: NO_REPLY,
      },
    },
    ({ write, user, params, body }) => write((w) => markThreadRead(w, user, params.id, body?.upToId)),
  );

  api.get(
    '/me/chats',
    {
      schema: {
        summary: 'The caller’s open threads, and their unread messages counted up to 99',
        response: replyWith(OwnThreads),
      },
    },
    ({ user }) => listOwnThreads(services, user),
  );
}
