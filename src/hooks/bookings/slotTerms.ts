// A slot is no booking yet, so its fresh terms come from wherever it was offered.
import type { Times } from '../../types/api/common';
import { Failure, toFailure } from '../../types/app/failure';
import { formatMoney } from '../../types/rules/money';
import { formatDate, formatHours } from '../../types/wording/phrases';

export interface SlotTerms extends Times {
  priceCents: number;
  currency: string;
  /** The player has this booking already. */
  isHeld: boolean;
}

function describeChange(before: SlotTerms, after: SlotTerms) {
  const price = formatMoney(after.priceCents, after.currency);
  const day = before.startAt === after.startAt ? '' : `${formatDate(after.localDate)}, `;
  const terms = `${day}${formatHours(after)}, for ${price}`;
  if (after.isHeld) return `You already have this slot, ${terms}. Nothing more is booked if you use it.`;
  if (before.isHeld) return `You no longer have this slot. Confirm again to book ${terms}.`;
  if (day || before.endAt !== after.endAt) return `This slot is now ${terms}. Confirm again to book it.`;
  return `The price has changed to ${price}. Confirm again to book at this price.`;
}

/** For the `catch` of a booking: shows the fresh terms, and fails with what has changed. */
export const askAgainIfChanged =
  <Terms extends SlotTerms>(
    shown: Terms,
    readFresh: () => Promise<Terms | undefined>,
    show: (fresh: Terms) => void,
  ) =>
  async (error: unknown): Promise<never> => {
    const { code } = toFailure(error);
    const fresh = (code === 'price_changed' || code === 'booking_changed') && (await readFresh());
    if (!fresh) throw error;
    show(fresh);
    throw new Failure({ code, message: describeChange(shown, fresh) });
  };
