// What a row, a tile and a sheet say of a booking, so that they agree.
import type { Tone } from '../../components/primitives/Notice';
import type { Reservation } from '../../types/api/desk';
import { formatShortMoney } from '../../types/rules/money';

interface State {
  label: string;
  tone: Tone;
}

export const UNPAID: State = { label: 'Unpaid', tone: 'warning' };
const CANCELLED: State = { label: 'Cancelled', tone: 'danger' };
const NO_SHOW: State = { label: 'No-show', tone: 'danger' };

function moneyStateOf(reservation: Reservation): State | undefined {
  const { status, paidCents, dueCents, isWaived, currency } = reservation;
  const money = (cents: number) => formatShortMoney(cents, currency);
  const hasPaid = paidCents > 0;
  if (dueCents < 0) return { label: `${money(-dueCents)} to refund`, tone: 'warning' };
  if (dueCents > 0) return hasPaid ? { label: `${money(dueCents)} still due`, tone: 'warning' } : UNPAID;
  if (status !== 'confirmed')
    return hasPaid ? { label: `${money(paidCents)} fee kept`, tone: 'info' } : undefined;
  if (isWaived) return { label: hasPaid ? `${money(paidCents)} paid, rest waived` : 'Waived', tone: 'info' };
  return hasPaid ? { label: 'Paid', tone: 'good' } : { label: 'No charge', tone: 'info' };
}

/** Attendance is apart from money: a no-show may have paid. */
export const statesOf = (reservation: Reservation) =>
  [
    reservation.status === 'confirmed' ? reservation.isNoShow && NO_SHOW : CANCELLED,
    moneyStateOf(reservation),
  ].flatMap((state) => state || []);
