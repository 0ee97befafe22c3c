// How a booking stands with the centre, in a player's words.
import type { Booking } from '../../types/api/bookings';
import { formatMoney } from '../../types/rules/money';
import { bookersRefundOf } from '../../types/rules/till';

/** A match does not tell a visitor what was paid. */
export type Balance = Pick<Booking, 'priceCents' | 'currency'> &
  Partial<Pick<Booking, 'paidCents' | 'dueCents' | 'toPlayersCents'>> & { isCancelled?: boolean };

export interface Standing {
  kind:
    'unknown' | 'unpaid' | 'partPaid' | 'paid' | 'waived' | 'toRefund' | 'toPlayers' | 'fee' | 'nothingDue';
  /** The one amount that matters in that state. */
  amount: string;
}

export function standingOf(balance: Balance): Standing {
  const { priceCents, currency, paidCents, dueCents, toPlayersCents, isCancelled } = balance;
  const standing = (kind: Standing['kind'], cents: number) => ({
    kind,
    amount: formatMoney(cents, currency),
  });
  if (paidCents === undefined || dueCents === undefined) return standing('unknown', priceCents);
  const ownRefund = bookersRefundOf(dueCents, toPlayersCents);
  if (dueCents < 0)
    return ownRefund === 0 ? standing('toPlayers', -dueCents) : standing('toRefund', ownRefund);
  if (dueCents > 0) return standing(dueCents < priceCents ? 'partPaid' : 'unpaid', dueCents);
  if (!isCancelled && paidCents < priceCents) return standing('waived', priceCents - paidCents);
  if (paidCents === 0) return standing('nothingDue', 0);
  return standing(isCancelled ? 'fee' : 'paid', paidCents);
}

/** The price, and what has become of it once money has moved. */
export function describePrice(balance: Balance) {
  const { kind, amount } = standingOf(balance);
  const news: Partial<Record<Standing['kind'], string>> = {
    partPaid: `${amount} left to pay`,
    paid: 'Paid',
    waived: 'Nothing to pay',
    toRefund: `${amount} to be refunded`,
  };
  return [formatMoney(balance.priceCents, balance.currency), news[kind]].filter(Boolean).join(' · ');
}

/** What cancelling a booking means for the money that was paid on it. */
export const describeRefund = ({ paidCents = 0, currency }: Pick<Balance, 'paidCents' | 'currency'>) =>
  paidCents > 0 && `${formatMoney(paidCents, currency)} has been paid, and the centre is to refund it.`;
