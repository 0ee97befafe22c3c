// Who owes what between the players of a match.
import type { PlayerMoney } from '../../src/types/api/matches';
import { roundUpToUnit, sumOf } from '../../src/types/rules/money';
import { organisersOutlayOf, owedByCentre, paidToCentre } from './at-centre';
import type { RosterEntry } from './people';
import type { MatchRow } from './row';

export const headOf = (cents: number, places: number, currency: string) =>
  roundUpToUnit(cents / places, currency);

/** Each head is rounded up, and the booker's share, or else the organiser's, takes the difference. */
function split(cents: number, { roster, bookerId, organiserId, occupied, currency }: MatchRow) {
  const members = roster.filter(({ status }) => status === 'joined');
  const lastId = members.find(({ userId }) => userId === bookerId)?.userId ?? organiserId;
  const head = headOf(cents, occupied, currency);
  const shares = new Map<string, number>();
  let left = cents;
  for (const { userId, guestCount } of members.filter(({ userId }) => userId !== lastId)) {
    // A tiny price runs out before every head has had its coin.
    const share = Math.min(head * (1 + guestCount), left);
    shares.set(userId, share);
    left -= share;
  }
  return shares.set(lastId, left);
}

export type Account = RosterEntry & PlayerMoney & { shareCents: number; isPaid: boolean };

/** Of everyone who has ever been in the match. Nothing is owed for what was waived, or once it is cancelled. */
export function accountsOf(match: MatchRow): Account[] {
  const { priceCents, bookingPaidCents, bookingDueCents, cancelledBy, isBookingCancelled } = match;
  const shares = split(priceCents, match);
  const charged = cancelledBy ? undefined : split(bookingPaidCents + bookingDueCents, match);
  const atCentre = paidToCentre(match);
  const fromCentre = isBookingCancelled ? owedByCentre(match) : undefined;
  return match.roster.map((entry) => {
    const { userId, tickedCents } = entry;
    const shareCents = shares.get(userId) ?? 0;
    const paidCents = tickedCents + (atCentre.get(userId) ?? 0);
    // The centre gives that back if the booking is off, and a booker whose match is off still has the pitch.
    const isBetweenThem = !isBookingCancelled && !(cancelledBy && userId === match.bookerId);
    return {
      ...entry,
      shareCents,
      paidCents,
      isPaid: paidCents >= (charged?.get(userId) ?? shareCents),
      dueCents: (charged?.get(userId) ?? 0) - (isBetweenThem ? paidCents : tickedCents),
      fromCentreCents: fromCentre?.get(userId) ?? 0,
    };
  });
}

/** The players' money in the organiser's pocket. Below zero, they have given back out of their own. */
export const heldOf = ({ roster }: MatchRow) => sumOf(roster, ({ tickedCents }) => tickedCents);

/** What the organiser is to collect and to give back, their own share aside. */
export function organisersBalanceOf(match: MatchRow, accounts: Account[]) {
  const others = accounts.filter(({ userId }) => userId !== match.organiserId);
  const total = (sign: number) => sumOf(others, ({ dueCents }) => Math.max(0, sign * dueCents));
  return {
    toComeCents: total(1),
    toGiveBackCents: total(-1),
    heldCents: heldOf(match),
    outlayCents: organisersOutlayOf(match),
    leavers: others.filter(({ status, dueCents }) => status !== 'joined' && dueCents !== 0),
  };
}
