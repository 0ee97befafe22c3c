// Whose money it is that the centre has taken for a match.
import { roundUpToUnit, sumOf } from '../../src/types/rules/money';
import type { RosterEntry } from './people';
import type { MatchRow } from './row';

type Claim = (entry: RosterEntry) => number;
const named: Claim = ({ paidAtCentreCents }) => paidAtCentreCents;
const fronted: Claim = ({ frontedCents }) => frontedCents;

/** Where the claims are more than there is, the booker's shrinks first, and then the others in proportion. */
function shareOut(cents: number, claimOf: Claim, { roster, bookerId, currency }: MatchRow) {
  const parts = new Map<string, number>();
  const others = roster.filter(({ userId }) => userId !== bookerId);
  let claimed = sumOf(others, claimOf);
  let left = cents;
  for (const entry of [...others, ...roster.filter(({ userId }) => userId === bookerId)]) {
    const claim = claimOf(entry);
    const part = Math.min(claim, claimed > left ? roundUpToUnit((claim * left) / claimed, currency) : left);
    parts.set(entry.userId, part);
    claimed -= claim;
    left -= part;
  }
  return parts;
}

/** What was paid toward the charge under no player's name. */
const unnamedCentsOf = ({ roster, bookingPaidCents, bookingDueCents }: MatchRow) =>
  Math.max(0, bookingPaidCents + Math.min(0, bookingDueCents) - sumOf(roster, named));

/** The part of that which is the present organiser's: it was paid since the last hand-over. */
export const organisersOutlayOf = (match: MatchRow) =>
  Math.max(0, unnamedCentsOf(match) - sumOf(match.roster, fronted));

/** An overpayment that is refunded under no name goes to the booker, and the players have still paid theirs. */
export function paidToCentre(match: MatchRow) {
  const { roster, bookingPaidCents, bookingDueCents, isBookingCancelled } = match;
  const notDueAgain = isBookingCancelled ? 0 : sumOf(roster, named) - Math.max(0, bookingDueCents);
  const paid = shareOut(Math.max(bookingPaidCents, notDueAgain), named, match);
  for (const [userId, cents] of shareOut(unnamedCentsOf(match), fronted, match))
    paid.set(userId, (paid.get(userId) ?? 0) + cents);
  return paid;
}

/** For a cancelled booking: each player gets what they paid by name, and the booker the rest. */
export const owedByCentre = (match: MatchRow) =>
  shareOut(
    -match.bookingDueCents,
    (entry) => (entry.userId === match.bookerId ? -match.bookingDueCents : named(entry)),
    match,
  );
