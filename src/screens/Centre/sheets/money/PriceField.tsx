import { Field } from '../../../../components/primitives/Field';
import type { FieldState } from '../../../../hooks/useForm';
import { useReservation } from '../../../../hooks/useReservations';
import type { Reservation } from '../../../../types/api/desk';
import { formatMoney } from '../../../../types/money';
import { priceReader } from '../../../../types/readers';
import { valueOf } from '../fields';

function describeRepricing({ priceCents, paidCents, isWaived, currency }: Reservation, newCents: number) {
  const money = (cents: number) => formatMoney(cents, currency);
  const was = `It was ${money(priceCents)}${paidCents > 0 ? `, and ${money(paidCents)} is paid` : ''}.`;
  if (newCents < paidCents) return `${was} ${money(paidCents - newCents)} will be to refund.`;
  if (isWaived) return `${was} It stays waived.`;
  return `${was} ${newCents > paidCents ? money(newCents - paidCents) : 'Nothing'} will be due.`;
}

/** A booking's price, which says what a change of it leaves to pay or to refund. */
export function PriceField({ reservation: tapped, ...field }: FieldState & { reservation: Reservation }) {
  const reservation = useReservation(tapped);
  const cents = valueOf(priceReader(tapped.currency), field.value);
  const isChanged = cents !== undefined && cents !== tapped.priceCents;
  return (
    <Field
      label={`Price, in ${tapped.currency}`}
      hint={isChanged ? describeRepricing(reservation, cents) : undefined}
      inputMode="decimal"
      selectTextOnFocus
      {...field}
    />
  );
}
