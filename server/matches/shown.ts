import type { ShownMatch } from '../../src/types/api/shown';
import { formatMoney } from '../../src/types/money';
import { plural } from '../../src/types/phrases';
import { bookingChanged, changesOfTerms, differs, refuseChanges } from '../bookings/shown';
import { accountsOf, heldOf } from './shares';
import { entryOf, type MatchRow } from './view';

/** Someone who has left meanwhile has no place or share to lose. */
function changesOfPlayer(match: MatchRow, shown: ShownMatch, playerId: string) {
  const entry = entryOf(match, playerId);
  if (entry?.status !== 'joined') return [];
  const { displayName, guestCount } = entry;
  const paidCents = accountsOf(match).find(({ userId }) => userId === playerId)?.paidCents ?? 0;
  return [
    differs(shown.guestCount, guestCount) && `${displayName} now brings ${plural(guestCount, 'guest')}.`,
    differs(shown.playerPaidCents, paidCents) &&
      `${displayName} has now paid ${formatMoney(paidCents, match.currency)}.`,
  ];
}

/**
 * Needs the match locked, and the caller checked: its organiser, or else the member `leaverId`.
 * `leaverId` is whoever would lose their place.
 */
export function requireMatchAsShown(match: MatchRow, shown: ShownMatch | undefined, leaverId?: string) {
  if (!shown) return;
  if (match.cancelledBy) throw bookingChanged('This match has already been cancelled.');
  refuseChanges([
    ...changesOfTerms({ ...match, paidCents: match.bookingPaidCents }, shown),
    ...(leaverId
      ? changesOfPlayer(match, shown, leaverId)
      : [differs(shown.heldCents, heldOf(match)) && 'The ticked payments have changed.']),
  ]);
}
