import { Field } from '../../../../components/primitives/Field';
import type { FieldState } from '../../../../hooks/useForm';
import { useFollowingBookings } from '../../../../hooks/usePayments';
import { useReservation } from '../../../../hooks/useReservations';
import type { Reservation } from '../../../../types/api/desk';
import type { FollowingBookings } from '../../../../types/api/till';
import { formatMoney, sumOf } from '../../../../types/money';
import { plural } from '../../../../types/phrases';
import { priceReader } from '../../../../types/readers';
import { valueOf } from '../fields';

function describeRepricing({ priceCents, paidCents, isWaived, currency }: Reservation, newCents: number) {
  const money = (cents: number) => formatMoney(cents, currency);
  const was = `It was ${money(priceCents)}${paidCents > 0 ? `, and ${money(paidCents)} is paid` : ''}.`;
  if (newCents < paidCents) return `${was} ${money(paidCents - newCents)} will be to refund.`;
  if (isWaived) return `${was} It stays waived.`;
  return `${was} ${newCents > paidCents ? money(newCents - paidCents) : 'Nothing'} will be due.`;
}

function describeSeriesRepricing(
  repriced: FollowingBookings['repriced'],
  currency: string,
  newCents: number,
) {
  const money = (cents: number) => formatMoney(cents, currency);
  const toRefund = sumOf(repriced, ({ paidCents }) => Math.max(0, paidCents - newCents));
  const due = sumOf(repriced, ({ paidCents, isWaived }) =>
    isWaived ? 0 : Math.max(0, newCents - paidCents),
  );
  return [
    `${plural(repriced.length, 'booking')} at ${money(newCents)}.`,
    toRefund > 0 && `${money(toRefund)} will be to refund.`,
    due > 0 && `${money(due)} will be due.`,
    toRefund + due === 0 && 'Nothing will be due.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface Props extends FieldState {
  reservation: Reservation;
  /** The step in which the price is for the rest of its series too. */
  following?: 'edit' | 'move';
}

/** A booking's price, which says what a change of it leaves to pay or to refund. */
export function PriceField({ reservation: tapped, following, ...field }: Props) {
  const reservation = useReservation(tapped);
  const cents = valueOf(priceReader(tapped.currency), field.value);
  const preview = useFollowingBookings(tapped, following !== undefined).data;
  const repriced = preview?.[following === 'move' ? 'repricedInMove' : 'repriced'];
  const passesOnPrice =
    following && preview?.[following === 'move' ? 'passesPriceInMove' : 'passesPriceInEdit'];
  const isChanged = cents !== tapped.priceCents;
  const describe = (newCents: number) =>
    following
      ? repriced && describeSeriesRepricing(repriced, tapped.currency, newCents)
      : describeRepricing(reservation, newCents);
  return (
    <Field
      label={`Price, in ${tapped.currency}`}
      hint={cents !== undefined && (isChanged || passesOnPrice) ? describe(cents) : undefined}
      inputMode="decimal"
      selectTextOnFocus
      {...field}
    />
  );
}
