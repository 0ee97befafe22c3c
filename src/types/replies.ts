// The app imports only the types of this file, which keeps zod out of its bundle.
import { z } from 'zod';
import { BOOKING_STATUSES, LEVELS, NOTIFICATION_TYPES, PITCH_FORMATS } from './limits';
import { REFUSAL_STATUS } from './refusals';

const text = z.string();
const count = z.int();
const level = z.enum(LEVELS);

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ nextCursor: text.nullable() });
export interface List<Item> {
  items: Item[];
}
export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}

export const NoContent = z.undefined();

export const RefusalReply = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS)),
  message: text,
  fields: z.record(text, text).optional(),
  priceCents: count.optional(),
});

/** What the app needs to start the Firebase SDK. None of it is secret. */
export const SignInConfig = z.object({ apiKey: text, projectId: text, emulatorUrl: text.nullable() });
export type SignInConfig = z.infer<typeof SignInConfig>;

export const Me = z.object({
  id: text,
  email: text,
  displayName: text.nullable(),
  level: level.nullable(),
  favouriteCentreId: text.nullable(),
  role: z.enum(['player', 'staff', 'admin']),
  staffCentreId: text.nullable(),
});
export type Me = z.infer<typeof Me>;

/** Someone as a centre's staff see them. A deleted account has no email. */
export const Contact = z.object({ userId: text, displayName: text, email: text.nullable() });
export type Contact = z.infer<typeof Contact>;

export const Centre = z.object({
  id: text,
  name: text,
  addressText: text,
  lat: z.number(),
  lng: z.number(),
  timezone: text,
  currency: text,
  openTime: text,
  closeTime: text,
  slotMinutes: count,
});
export type Centre = z.infer<typeof Centre>;

export const Pitch = z.object({
  id: text,
  centreId: text,
  name: text,
  format: z.enum(PITCH_FORMATS),
  capacity: count,
  pricePerSlotCents: count,
  active: z.boolean(),
});
export type Pitch = z.infer<typeof Pitch>;

export const Times = z.object({
  startAt: text,
  endAt: text,
  localDate: text,
  localStart: text,
  localEnd: text,
});
export type Times = z.infer<typeof Times>;

/** When a player's right to cancel ends, in UTC and on the centre's clock. */
export const Deadline = z.object({
  cancellableUntil: text,
  localCancelDate: text,
  localCancelTime: text,
  canCancel: z.boolean(),
});
export type Deadline = z.infer<typeof Deadline>;

export const Slot = Times.extend({ state: z.enum(['free', 'taken', 'blocked', 'past']), mine: z.boolean() });
export type Slot = z.infer<typeof Slot>;

export const Schedule = z.object({
  date: text,
  dates: z.array(text),
  centre: Centre,
  pitches: z.array(Pitch.extend({ slots: z.array(Slot) })),
  /** One for each slot of a pitch, in the same order. */
  deadlines: z.array(Deadline),
});
export type Schedule = z.infer<typeof Schedule>;

const place = { centreId: text, centreName: text, addressText: text, pitchId: text, pitchName: text };
const price = { priceCents: count, currency: text };

export const Booking = z.object({
  id: text,
  ...place,
  ...Times.shape,
  ...price,
  ...Deadline.shape,
  status: z.enum(BOOKING_STATUSES),
  hasStarted: z.boolean(),
  cancelReason: text.nullable(),
  matchId: text.nullable(),
});
export type Booking = z.infer<typeof Booking>;

export const Reservation = Booking.extend({
  bookedBy: Contact,
  hasEnded: z.boolean(),
  clash: z.enum(['outside_hours', 'pitch_inactive']).nullable(),
});
export type Reservation = z.infer<typeof Reservation>;

export const Block = z.object({ id: text, pitchId: text, ...Times.shape, reason: text });
export type Block = z.infer<typeof Block>;

export const ReservationDay = listOf(Reservation).extend({
  date: text,
  dates: z.array(text),
  pitches: z.array(Pitch),
  blocks: z.array(Block),
});
export type ReservationDay = z.infer<typeof ReservationDay>;

export const MatchPlayer = z.object({
  userId: text,
  displayName: text,
  level: level.nullable(),
  guestCount: count,
});
export type MatchPlayer = z.infer<typeof MatchPlayer>;

export const Match = z.object({
  id: text,
  bookingId: text,
  organiserId: text,
  ...place,
  ...Times.shape,
  ...price,
  pricePerHeadCents: count,
  level,
  isPublic: z.boolean(),
  searchPublished: z.boolean(),
  status: z.enum(['open', 'full', 'cancelled', 'played']),
  hasStarted: z.boolean(),
  capacity: count,
  occupied: count,
  freePlaces: count,
  players: z.array(MatchPlayer),
  viewer: z.enum(['organiser', 'player', 'removed', 'visitor']),
  shareCode: text.optional(),
  shareUrl: text.optional(),
});
export type Match = z.infer<typeof Match>;

/** `dates` are the chosen centre's bookable days, for the date filter. */
export const FoundMatches = pageOf(Match).extend({ dates: z.array(text) });
export type FoundMatches = z.infer<typeof FoundMatches>;

export const Notification = z.object({
  id: text,
  type: z.enum(NOTIFICATION_TYPES),
  payload: z.object({
    bookingId: text,
    matchId: text.nullable(),
    isOwnBooking: z.boolean(),
    centreName: text,
    pitchName: text,
    ...Times.shape,
    /** Who joined or left. */
    playerName: text.nullable(),
    guestCount: count,
    /** Set when the centre cancelled. */
    reason: text.nullable(),
  }),
  createdAt: text,
  readAt: text.nullable(),
});
export type Notification = z.infer<typeof Notification>;

export const UnreadCount = z.object({ count });
export type UnreadCount = z.infer<typeof UnreadCount>;
