import type { ShownMatch } from '../../src/types/api/shown';
import { formatMoney } from '../../src/types/rules/money';
import { plural } from '../../src/types/wording/phrases';
import { bookingChanged, changesOfTerms, differs, refuseChanges } from '../bookings/shown';
import { accountsOf, heldOf } from './shares';
import { entryOf, type MatchRow } from './view';

/** Whoever would lose their place. */
interface Leaver {
  playerId: string;
  isCaller?: boolean;
}

/** Someone who has left meanwhile has no place or share to lose. */
function changesOfPlayer(match: MatchRow, shown: ShownMatch, { playerId, isCaller }: Leaver) {
  const entry = entryOf(match, playerId);
  if (entry?.status !== 'joined') return [];
  const { displayName, guestCount } = entry;
  const paidCents = accountsOf(match).find(({ userId }) => userId === playerId)?.paidCents ?? 0;
  const [brings, has] = isCaller
    ? ['You now bring', 'You have']
    : [`${displayName} now brings`, `${displayName} has`];
  return [
    differs(shown.guestCount, guestCount) && `${brings} ${plural(guestCount, 'guest')}.`,
    differs(shown.playerPaidCents, paidCents) && `${has} now paid ${formatMoney(paidCents, match.currency)}.`,
  ];
}

const changeOfTicks = (match: MatchRow, heldCents: number | undefined) =>
  differs(heldCents, heldOf(match)) && 'The ticked payments have changed.';

/** For the booker who cancels a locked match with its booking. Only its organiser may learn of the ticks. */
export function requireTicksAsShown(match: MatchRow, userId: string, heldCents: number) {
  refuseChanges([
    match.organiserId === userId ? changeOfTicks(match, heldCents) : 'Someone else organises its match.',
  ]);
}

/** Needs the match locked, and the caller checked: its organiser, the member who leaves, or a player who joins. */
export function requireMatchAsShown(match: MatchRow, shown: ShownMatch | undefined, leaver?: Leaver) {
  if (!shown) return;
  if (match.cancelledBy) throw bookingChanged('This match has already been cancelled.');
  refuseChanges([
    ...changesOfTerms({ ...match, paidCents: match.bookingPaidCents }, shown),
    ...(leaver ? changesOfPlayer(match, shown, leaver) : [changeOfTicks(match, shown.heldCents)]),
  ]);
}
