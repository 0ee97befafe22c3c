import { z } from 'zod';
import { count, Deadline, text, Times } from './common';
import { serial } from './inputs';

const AboutBooking = z.object({
  bookingId: text,
  matchId: text.nullable(),
  isOwnBooking: z.boolean(),
  centreName: text,
  pitchName: text,
  ...Times.shape,
  playerName: text.nullable().describe('Who joined, left or changed their guests'),
  guestCount: count,
  reason: text.nullable().describe('Set when the centre cancelled'),
});

const AboutSeries = AboutBooking.extend({
  followingCount: count.optional().describe('How many more of the reader’s bookings the same step was about'),
});

const AboutMatch = AboutBooking.extend({ matchId: text });

const AboutPlayer = z.object({ playerId: text, playerName: text, playerPhotoUrl: text.nullable() });

const ofTypes = <const Type extends string, Payload extends z.ZodType>(types: Type[], payload: Payload) =>
  z.object({ id: text, type: z.enum(types), payload, createdAt: text, readAt: text.nullable() });

/** The type decides the payload. Later releases add types, so a client must expect ones it does not know. */
export const Notification = z.discriminatedUnion('type', [
  ofTypes(
    ['player_joined', 'player_left', 'guests_changed', 'invite', 'chat_message'],
    AboutMatch.extend(AboutPlayer.shape),
  ),
  ofTypes(
    ['player_removed', 'match_cancelled', 'waitlist_joined', 'place_free', 'match_available', 'reminder'],
    AboutMatch,
  ),
  ofTypes(
    ['organiser_changed'],
    AboutMatch.extend({
      ...AboutPlayer.shape,
      isYou: z.boolean().describe('The reader is the new organiser'),
    }),
  ),
  ofTypes(['short_of_players'], AboutMatch.extend(Deadline.omit({ canCancel: true }).shape)),
  ofTypes(['booking_cancelled', 'booking_made', 'booking_reassigned'], AboutSeries),
  ofTypes(
    ['invite_cancelled'],
    AboutMatch.extend({
      followingCount: count.optional().describe('Later matches of its series that the reader was invited to'),
    }),
  ),
  ofTypes(
    ['booking_moved'],
    AboutSeries.extend({
      was: Times.pick({ localDate: true, localStart: true })
        .nullable()
        .describe('The start before this move'),
      pitchFormat: text.optional().describe('Of the pitch that it is on now'),
      price: z.object({ cents: count, currency: text }).optional().describe('Of the whole booking, now'),
      deadline: Deadline.omit({ canCancel: true })
        .optional()
        .describe('For its booker: when free cancellation ends'),
    }),
  ),
  ofTypes(
    ['customer_left'],
    AboutBooking.extend({
      centreId: text,
      customerId: text,
      followingCount: count.optional().describe('Their later desk bookings at the centre, which stand too'),
    }),
  ),
  ofTypes(['friend_request', 'friend_accepted'], AboutPlayer),
]);
export type Notification = z.infer<typeof Notification>;
export type NotificationType = Notification['type'];

export const UnreadCount = z.object({ count });
export type UnreadCount = z.infer<typeof UnreadCount>;

export const NotificationsQuery = z.object({ cursor: serial.optional() });
export const ReadNotificationsBody = z.object({ upToId: serial.optional() }).nullish();
