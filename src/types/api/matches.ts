import { z } from 'zod';
import { MAX_GUESTS } from '../limits';
import { readShareCode } from '../readers';
import { count, level, pageOf, place, price, text, Times } from './common';
import { cursor, date, id, typed, wholeNumber } from './inputs';

export const MatchPlayer = z.object({
  userId: text,
  displayName: text,
  level: level.nullable(),
  photoUrl: text.nullable(),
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
  cancelledBy: z.enum(['organiser', 'centre']).optional(),
  cancelReason: text.optional().describe('The centre’s reason, for members and staff'),
  hasStarted: z.boolean(),
  capacity: count,
  occupied: count,
  freePlaces: count,
  players: z.array(MatchPlayer),
  viewer: z.enum(['organiser', 'player', 'removed', 'visitor']),
  inviteId: text.optional().describe('An open invite of the caller’s to this match'),
  shareCode: text.optional(),
  shareUrl: text.optional(),
});
export type Match = z.infer<typeof Match>;

/** `dates` are the chosen centre's bookable days, for the date filter. */
export const FoundMatches = pageOf(Match).extend({ dates: z.array(text) });
export type FoundMatches = z.infer<typeof FoundMatches>;

const shareCode = typed(readShareCode);
export const guestCount = wholeNumber(0, MAX_GUESTS);

export const ShareCodeParams = z.object({ shareCode });

export const NewMatchBody = z.object({ isPublic: z.boolean(), level: level.optional() });
export type NewMatch = z.output<typeof NewMatchBody>;

export const MatchChangesBody = z.object({ level });
export type MatchChanges = z.output<typeof MatchChangesBody>;

export const GuestsBody = z.object({ guestCount });
export const JoinBody = z.object({ guestCount: guestCount.default(0), shareCode: shareCode.optional() });
export type JoinRequest = z.output<typeof JoinBody>;

export const FindMatchesQuery = z.object({
  centreId: id.optional(),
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
  cursor: cursor.regex(/^\d{1,13}\.\w{1,32}$/).optional(),
});
export type MatchSearch = z.output<typeof FindMatchesQuery>;
