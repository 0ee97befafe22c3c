import { z } from 'zod';
import { readEmail, readReason } from '../rules/readers';
import { text } from './common';
import { cursor, id, typed } from './inputs';
import { Contact } from './users';

/** Someone as an admin sees them. `photoUrl` is the large photo. */
export const Account = Contact.extend({ photoUrl: text.nullable(), suspensionId: text.nullable() });
export type Account = z.infer<typeof Account>;

export const Complaint = z.object({
  id: text,
  userId: text,
  account: Account,
  reporterName: text,
  reason: text,
  quote: text.nullable().describe('The chat message that was reported'),
  messageId: text.nullable().describe('That message, while its thread still shows it'),
  createdAt: text,
  keptUntil: text.nullable().describe('When it is erased, once the account has been deleted'),
});
export type Complaint = z.infer<typeof Complaint>;

export const Suspension = z.object({
  id: text,
  account: Account,
  reason: text.nullable().describe('Null once the account has been deleted'),
  createdAt: text,
});
export type Suspension = z.infer<typeof Suspension>;

export const ReasonBody = z.object({ reason: typed(readReason) });
export const ComplaintBody = ReasonBody.extend({ userId: id });
export const AccountQuery = z.object({ email: typed(readEmail) });
export const ModerationQuery = z.object({ cursor: cursor.regex(/^\w{1,32}$/).optional() });
