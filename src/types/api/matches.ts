import { z } from 'zod';
import { MAX_GUESTS, MAX_PRICE_CENTS } from '../rules/limits';
import { readGuestName, WAITING_CUTOFF_HOURS } from '../rules/matches';
import { readCurrency, readShareCode } from '../rules/readers';
import { count, Deadline, level, listOf, pageOf, place, price, text, Times } from './common';
import { cursor, date, id, idsInQuery, instant, priceCents, typed, wholeNumber } from './inputs';
import { ShownTerms } from './shown';

/** For the organiser, and each player's own. */
const PlayerMoney = z.object({
  paidCents: count.describe(
    'What the organiser has ticked, and what they paid the centre by name or before handing over',
  ),
  tickedCents: count.describe('What they have handed the organiser, less what they got back'),
  dueCents: count.describe('What they owe the organiser. Below zero, the organiser is to give it back'),
  fromCentreCents: count.describe('What the centre is to refund them, once the booking is cancelled'),
});
export type PlayerMoney = z.infer<typeof PlayerMoney>;

export const MatchPlayer = z.object({
  userId: text,
  displayName: text,
  level: level.nullable(),
  photoUrl: text.nullable(),
  guestCount: count,
  guestNames: z.array(text).optional().describe('For members: those of the guests who have a name'),
  shareCents: count.optional().describe('With their guests. For the organiser, and each player’s own'),
  isPaid: z.boolean().optional().describe('`paidCents` covers their share'),
  ...PlayerMoney.partial().shape,
});
export type MatchPlayer = z.infer<typeof MatchPlayer>;

export const Match = z.object({
  id: text,
  bookingId: text,
  organiserId: text,
  ...place,
  ...Times.shape,
  ...price,
  pricePerHeadCents: count.describe('If the match is full'),
  pricePerHeadNowCents: count.describe('For the places that are taken, rounded up'),
  shareCents: count.optional().describe('What the caller owes as a member, with their guests'),
  bookingPaidCents: count.optional().describe('For members: what has been paid at the centre'),
  bookingDueCents: count
    .optional()
    .describe('For members: what is left to pay there, or below zero to refund'),
  toComeCents: count.optional().describe('For the organiser: what the others still owe'),
  toGiveBackCents: count.optional().describe('For the organiser: what the others are to get back'),
  heldCents: count
    .optional()
    .describe('For the organiser: the sum of all ticks, which a hand-over passes on'),
  outlayCents: count
    .optional()
    .describe('For the organiser: what the centre has taken under no name since the last hand-over'),
  leavers: z
    .array(PlayerMoney.extend({ userId: text, displayName: text }))
    .optional()
    .describe(
      'For the organiser: those who left or were removed, and have money to get back or to give back',
    ),
  level,
  isPublic: z.boolean(),
  searchPublished: z.boolean(),
  status: z.enum(['open', 'full', 'cancelled', 'played']),
  cancelledBy: z.enum(['organiser', 'centre']).optional(),
  cancelReason: text.optional().describe('The centre’s reason, for members and staff'),
  hasStarted: z.boolean(),
  capacity: count,
  pitchCapacity: count
    .optional()
    .describe('Only while the match has more players than its pitch is for. Nobody joins until it has fewer'),
  occupied: count,
  freePlaces: count,
  players: z.array(MatchPlayer),
  viewer: z.enum(['organiser', 'player', 'removed', 'visitor']),
  inviteId: text.optional().describe('An open invite of the caller’s to this match'),
  shareCode: text.optional(),
  shareUrl: text.optional(),
  isOwnBooking: z.boolean().describe('Whether the caller booked the pitch'),
  bookerId: text.optional().describe('For members: who booked the pitch, and so cannot be removed'),
  waitingCount: count.describe('The parties on the waiting list'),
  waitingPosition: count.nullable().describe('The caller’s, from 1'),
  waitingParty: z
    .object({ guestCount: count, guestNames: z.array(text) })
    .optional()
    .describe('The caller’s'),
  fillsFromWaitingList: z
    .boolean()
    .describe(`False in the last ${WAITING_CUTOFF_HOURS} hours, when a freed place is for the first to join`),
  nextMatchId: text
    .optional()
    .describe('The coming match that “same again” led to, if the caller may open it'),
});
export type Match = z.infer<typeof Match>;

/** Only past matches come in pages. */
export const MyMatches = listOf(Match).extend({ nextCursor: text.nullable().optional() });

export const AgainPitch = z.object({
  pitchId: text,
  pitchName: text,
  ...Times.shape,
  ...price,
  isHeld: z.boolean().describe('The caller has this booking already, so nothing more is booked'),
});
export type AgainPitch = z.infer<typeof AgainPitch>;

export const AgainOffer = z.object({
  localDate: text,
  localStart: text,
  deadline: Deadline.optional().describe('Of a new booking'),
  pitches: z
    .array(AgainPitch)
    .describe('Those held, then the match’s own if it is free, then the other free ones'),
  problem: text.optional().describe('Why there is no pitch, fit to show a player'),
  inviteCount: count,
  nextMatchId: text.optional().describe('The match that was made already. No pitch is offered then'),
});
export type AgainOffer = z.infer<typeof AgainOffer>;

/** `dates` are the bookable days, for the date filter. */
export const FoundMatches = pageOf(Match).extend({ dates: z.array(text) });
export type FoundMatches = z.infer<typeof FoundMatches>;

const shareCode = typed(readShareCode);
export const guestCount = wholeNumber(0, MAX_GUESTS);

export const guestNames = z
  .array(typed(readGuestName))
  .max(MAX_GUESTS, `Name at most ${MAX_GUESTS} guests.`)
  .transform((names) => names.filter((name) => name !== null))
  .optional()
  .describe('At most one for each guest; empty ones are dropped. Left out, the earlier names stay');
const matchCursor = cursor.regex(/^\d{1,13}\.\w{1,32}$/).optional();

export const ShareCodeParams = z.object({ shareCode });

export const NewMatchBody = z.object({ isPublic: z.boolean(), level: level.optional() });
export type NewMatch = z.output<typeof NewMatchBody>;

export const MatchChangesBody = z.object({ level });
export type MatchChanges = z.output<typeof MatchChangesBody>;

export const GuestsBody = z.object({ guestCount, guestNames });
export type Guests = z.output<typeof GuestsBody>;
export const JoinBody = z.object({
  guestCount: guestCount.default(0),
  guestNames,
  shareCode: shareCode.optional(),
  shown: ShownTerms.optional(),
});
export type JoinRequest = z.output<typeof JoinBody>;
export type JoinJson = z.input<typeof JoinBody>;

export const StopWaitingBody = JoinBody.pick({ shareCode: true }).nullish();

export const PaidBody = z.object({
  isPaid: z.boolean().describe('True ticks what they owe at this moment, and false takes the tick back'),
  tickedCents: wholeNumber(-MAX_PRICE_CENTS, MAX_PRICE_CENTS)
    .optional()
    .describe('With true, their new `tickedCents`: the one that was shown, plus the `dueCents` beside it'),
});
export type Tick = z.output<typeof PaidBody>;

export const AgainBody = z
  .object({
    pitchId: id.optional().describe('By default the match’s own'),
    priceCents: priceCents.optional().describe('As shown. Any other price is refused as `price_changed`'),
    startAt: instant.optional().describe('As shown'),
    endAt: instant.optional().describe('As shown'),
    currency: typed(readCurrency).optional().describe('As shown'),
    isHeld: z.boolean('Use true or false.').optional().describe('As shown'),
  })
  .nullish();
export type AgainRequest = NonNullable<z.output<typeof AgainBody>>;

export const MyMatchesQuery = z.object({
  past: z.stringbool('Use true or false.').optional().describe('Played matches, newest first'),
  cursor: matchCursor,
});

export const FindMatchesQuery = z.object({
  centreId: id.optional(),
  centreIds: idsInQuery(20).optional(),
  date: date.optional(),
  level: z
    .string()
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(level))
    .optional(),
  cursor: matchCursor,
});
export type MatchSearch = z.output<typeof FindMatchesQuery>;
