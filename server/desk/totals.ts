import type { Totals } from '../../src/types/api/desk';
import type { SettlementState } from '../../src/types/desk-rules';

/** The price of a confirmed booking, or the sum of several. */
export interface Amount {
  currency: string;
  state: SettlementState;
  cents: number;
}

/** What booked and collected mean, for the day and the report alike. The centre's own currency comes first. */
export function totalsOf(amounts: Amount[], ownCurrency?: string): Totals[] {
  const currencies = amounts.map(({ currency }) => currency).sort();
  return [...new Set(ownCurrency ? [ownCurrency, ...currencies] : currencies)].map((currency) => {
    const sums: Record<SettlementState, number> = { unpaid: 0, cash: 0, card: 0, waived: 0, no_show: 0 };
    for (const amount of amounts) if (amount.currency === currency) sums[amount.state] += amount.cents;
    const collectedCents = sums.cash + sums.card;
    return {
      currency,
      bookedCents: collectedCents + sums.waived + sums.no_show + sums.unpaid,
      collectedCents,
      cashCents: sums.cash,
      cardCents: sums.card,
      waivedCents: sums.waived,
      noShowCents: sums.no_show,
      unpaidCents: sums.unpaid,
    };
  });
}
