import { z } from 'zod';
import { readMessage } from '../rules/readers';
import { clockText, count, listOf, text, Times } from './common';
import { id, serial, typed } from './inputs';

export const Thread = z.object({
  provider: z.enum(['builtin', 'tencent']),
  channelId: text,
  closesAt: text.describe('It takes messages until then, 7 days after its match'),
  isOpen: z.boolean(),
});
export type Thread = z.infer<typeof Thread>;

export const Message = z.object({
  id: text,
  userId: text,
  displayName: text,
  photoUrl: text.nullable(),
  text,
  createdAt: clockText,
  localDate: clockText,
  localTime: clockText,
  clientId: text.optional().describe('On the caller’s own messages, as it was sent'),
  isRemoved: z.literal(true).optional().describe('An admin has removed its text'),
});
export type Message = z.infer<typeof Message>;

export const UnreadThread = z.object({ matchId: text, unreadCount: count, centreName: text, ...Times.shape });
export type UnreadThread = z.infer<typeof UnreadThread>;

export const OwnThreads = listOf(UnreadThread).extend({
  openMatchIds: z.array(text).describe('Every match whose open thread the caller belongs to, read or not'),
  removedMessageIds: z
    .array(text)
    .describe('What admins have removed from those threads, to erase from stored copies'),
});
export type OwnThreads = z.infer<typeof OwnThreads>;

export const ChatSig = z.object({ sdkAppId: count, userId: text, userSig: text });
export type ChatSig = z.infer<typeof ChatSig>;

export const MessageBody = z.object({
  text: typed(readMessage),
  clientId: id.optional().describe('A message that is sent again with the same one is stored once'),
});
export type NewMessage = z.output<typeof MessageBody>;

export const MessagesQuery = z.object({ cursor: serial.optional() });
export const ReadThreadBody = z.object({ upToId: serial.optional() }).nullish();
export const MessageIdParams = z.object({ messageId: serial });
export const MessageParams = MessageIdParams.extend({ id });
