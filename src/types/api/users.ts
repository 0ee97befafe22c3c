import { z } from 'zod';
import { readDisplayName } from '../rules/readers';
import { level, text } from './common';
import { id, typed } from './inputs';

const NotifySwitches = z.object({
  matches: z.boolean(),
  friends: z.boolean(),
  chat: z.boolean(),
  email: z.boolean(),
});
export type NotifySwitches = z.infer<typeof NotifySwitches>;

export const Me = z.object({
  id: text,
  email: text,
  displayName: text.nullable(),
  level: level.nullable(),
  favouriteCentreId: text.nullable(),
  role: z.enum(['player', 'staff', 'admin']),
  staffCentreId: text.nullable(),
  photoUrl: text.nullable().describe('A path on the server'),
  thumbnailUrl: text.nullable(),
  profileUrl: text,
  pushId: text.describe('The secret id to log in with at OneSignal'),
  notify: NotifySwitches.describe('Which pushes are sent, and whether emails are'),
  terms: z
    .object({ url: text, acceptedAt: text.nullable() })
    .optional()
    .describe('Present when the operator has terms. Ask for consent while acceptedAt is null'),
});
export type Me = z.infer<typeof Me>;

/** Someone as other players see them. `photoUrl` is a path on the server; in a list it is the small photo. */
export const Player = z.object({
  id: text,
  displayName: text,
  level: level.nullable(),
  photoUrl: text.nullable(),
});
export type Player = z.infer<typeof Player>;

/** Someone as a centre's staff see them. A deleted account has no email. */
export const Contact = z.object({ userId: text, displayName: text, email: text.nullable() });
export type Contact = z.infer<typeof Contact>;

export const StaffMember = Contact.extend({
  photoUrl: text.nullable(),
  hasSignedIn: z.boolean().describe('Until then their name is their email, and they have no profile'),
});
export type StaffMember = z.infer<typeof StaffMember>;

export const ProfileBody = z
  .object({
    displayName: typed(readDisplayName),
    level,
    favouriteCentreId: id.nullable(),
    notify: NotifySwitches.partial(),
  })
  .partial();
export type ProfileChanges = z.output<typeof ProfileBody>;

export const TermsBody = z.object({ url: z.string('Send the address of the terms that were shown.') });
