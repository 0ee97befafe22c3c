import { Field } from '../../../../components/primitives/Field';
import { useReservation } from '../../../../hooks/desk/useReservations';
import { useFollowingBookings } from '../../../../hooks/money/usePayments';
import type { FieldState } from '../../../../hooks/ui/useForm';
import type { Reservation } from '../../../../types/api/desk';
import type { MovePreview } from '../../../../types/api/move';
import { formatMoney, sumsByCurrency } from '../../../../types/rules/money';
import { priceReader } from '../../../../types/rules/readers';
import { plural } from '../../../../types/wording/phrases';
import { formatAmounts } from '../../wording';
import { valueOf } from '../fields';

function describeRepricing({ priceCents, paidCents, isWaived, currency }: Reservation, newCents: number) {
  const money = (cents: number) => formatMoney(cents, currency);
  const was = `It was ${money(priceCents)}${paidCents > 0 ? `, and ${money(paidCents)} is paid` : ''}.`;
  if (newCents < paidCents) return `${was} ${money(paidCents - newCents)} will be to refund.`;
  if (isWaived) return `${was} It stays waived.`;
  return `${was} ${newCents > paidCents ? money(newCents - paidCents) : 'Nothing'} will be due.`;
}

function describeSeriesRepricing(prices: MovePreview['prices']) {
  if (prices.length === 0) return undefined;
  const amounts = prices.map(({ priceCents, currency }) => formatMoney(priceCents, currency));
  const groups = [...new Set(amounts)].map((amount, index) => {
    const count = amounts.filter((other) => other === amount).length;
    return `${index === 0 ? plural(count, 'booking') : count} at ${amount}`;
  });
  const toRefund = formatAmounts(
    sumsByCurrency(prices, (one) => Math.max(0, one.paidCents - one.priceCents)),
  );
  const due = formatAmounts(
    sumsByCurrency(prices, (one) => (one.isWaived ? 0 : Math.max(0, one.priceCents - one.paidCents))),
  );
  return [
    `${groups.join(', ')}.`,
    toRefund && `${toRefund} will be to refund.`,
    due && `${due} will be due.`,
    !toRefund && !due && 'Nothing will be due.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface Props extends FieldState {
  reservation: Reservation;
  /** The step in which the price is for the rest of its series too. */
  following?: 'edit' | 'move';
  /** What that move would make of the prices. */
  movedPrices?: MovePreview['prices'];
}

/** A booking's price, which says what a change of it leaves to pay or to refund. */
export function PriceField({ reservation: tapped, following, movedPrices = [], ...field }: Props) {
  const reservation = useReservation(tapped);
  const { currency } = tapped;
  const cents = valueOf(priceReader(currency), field.value);
  const inEdit = useFollowingBookings(tapped, following === 'edit').data;
  function describe(priceCents: number) {
    const isChanged = priceCents !== tapped.priceCents;
    if (following === 'move') return describeSeriesRepricing(movedPrices);
    if (!following) return isChanged ? describeRepricing(reservation, priceCents) : undefined;
    const repriced = inEdit && (isChanged || inEdit.passesPriceInEdit) ? inEdit.repriced : [];
    return describeSeriesRepricing(repriced.map((one) => ({ ...one, priceCents, currency })));
  }
  return (
    <Field
      label={`Price, in ${tapped.currency}`}
      hint={cents === undefined ? undefined : describe(cents)}
      inputMode="decimal"
      selectTextOnFocus
      {...field}
    />
  );
}
