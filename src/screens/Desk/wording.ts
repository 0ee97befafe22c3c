import { lookUp } from '../../components/format';
import type { Customer, Reservation } from '../../types/api/desk';
import type { Amount } from '../../types/api/till';
import { formatMoney, sumsByCurrency } from '../../types/rules/money';
import { METHOD_NAMES, type PaymentMethod } from '../../types/rules/till';
import { plural } from '../../types/wording/phrases';

const CLASHES = {
  outside_hours: 'Outside opening hours',
  pitch_inactive: 'Pitch is closed',
  closure: 'Within a closure',
};

export const clashOf = ({ clash }: Reservation) =>
  clash && (lookUp(CLASHES, clash) ?? 'Clashes with the schedule');

export const methodName = (method: PaymentMethod) => lookUp(METHOD_NAMES, method) ?? 'Other';

export const formatAmounts = (amounts: Amount[]) =>
  amounts.map(({ cents, currency }) => formatMoney(cents, currency)).join(' and ');

/** What becomes of the money on bookings that are about to be cancelled. Nothing, if none was paid. */
export function refundWarningOf(paid: Amount[]) {
  const amounts = formatAmounts(sumsByCurrency(paid, ({ cents }) => cents));
  return amounts && `${amounts} was paid. It goes under To refund, until you refund it or keep it.`;
}

export const noShowsOf = ({ noShows }: Customer) => noShows > 0 && plural(noShows, 'no-show');

export const rhythmOf = (everyWeeks: number) => (everyWeeks === 1 ? 'Weekly' : `Every ${everyWeeks} weeks`);

export const formatLength = (minutes: number) =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');

export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');
