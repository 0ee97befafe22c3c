import { useState } from 'react';
import { DatePicker } from '../../../components/primitives/DatePicker';
import { Dialog } from '../../../components/primitives/Dialog';
import { Picker } from '../../../components/primitives/Picker';
import { showToast } from '../../../contexts/display/toast';
import { useFinishDialog } from '../../../hooks/useDialog';
import { useForm } from '../../../hooks/useForm';
import { useDeskWrites, useQuote, useReservations } from '../../../hooks/useReservations';
import type { Reservation } from '../../../types/api/desk';
import { readDate } from '../../../types/dates';
import { aYearAfter } from '../../../types/desk-rules';
import { scaleMoney } from '../../../types/money';
import { formatKickOff } from '../../../types/phrases';
import { priceReader, readClockTime } from '../../../types/readers';
import { priceAsTyped } from '../../ManageCentre/wording';
import { FieldRow, LengthPicker, readNumber, StartField, valueOf } from './fields';
import { PriceField } from './money/PriceField';

const READERS = {
  pitchId: (value: string) => ({ value }),
  localDate: readDate,
  localStart: readClockTime,
  minutes: readNumber,
};

/**
 * The booking's own price. A new length scales it as it does the list price, so an agreed rate is kept.
 * Undefined while the server is being asked.
 */
function useProposedPrice(reservation: Reservation, typed: (name: keyof typeof READERS) => string) {
  const minutes = Number(typed('minutes'));
  const localDate = valueOf(readDate, typed('localDate'));
  const localStart = valueOf(readClockTime, typed('localStart'));
  const isResized = minutes !== reservation.minutes;
  const { data: quote, error } = useQuote(
    reservation.centreId,
    isResized && localDate && localStart
      ? { pitchIds: [typed('pitchId')], localDate, localStart, minutes, movingId: reservation.id }
      : undefined,
  );
  const { priceCents, currency } = reservation;
  if (!isResized) return priceCents;
  if (!quote && !error) return undefined;
  const quoted = quote?.currency === currency ? quote.items[0] : undefined;
  return quoted && quote?.movingListCents
    ? scaleMoney(priceCents, currency, quote.movingListCents, quoted.priceCents)
    : scaleMoney(priceCents, currency, reservation.minutes, minutes);
}

export function MoveDialog({ reservation }: { reservation: Reservation }) {
  const { id, centreId, customer, pitchId, localDate, localStart, minutes, priceCents, currency } =
    reservation;
  const { date: today, pitches = [] } = useReservations(centreId).data ?? {};
  const { move } = useDeskWrites();
  const finish = useFinishDialog((moved: Reservation) =>
    showToast(`Moved to ${moved.pitchName}, ${formatKickOff(moved)}.`),
  );
  // The form's length asks for a quote, whose price comes back round to the form.
  const [proposedCents, propose] = useState(priceCents);
  const form = useForm(
    { ...READERS, priceCents: priceReader(currency) },
    {
      pitchId,
      localDate,
      localStart,
      minutes: String(minutes),
      priceCents: priceAsTyped(proposedCents, currency),
    },
    // A price that is left as it was is not sent, so a colleague's change to it stands.
    (to) => finish(move(id, { ...to, priceCents: to.priceCents === priceCents ? undefined : to.priceCents })),
  );
  const proposal = useProposedPrice(reservation, (name) => form.field(name).value);
  if (proposal !== undefined && proposal !== proposedCents) propose(proposal);

  const told = customer.userId
    ? 'Everyone in it is told.'
    : 'This customer has no account, so tell them yourself.';
  const options = pitches
    .filter((pitch) => pitch.active || pitch.id === pitchId)
    .map((pitch) => ({ value: pitch.id, label: pitch.name }));
  return (
    <Dialog
      title="Move this booking"
      message={`It keeps its payments${reservation.matchId ? ' and its match' : ''}. A new length proposes a new price. ${told}`}
      confirmLabel="Move booking"
      closeLabel="Close"
      isDisabled={proposal === undefined}
      submission={form}
    >
      <FieldRow minWidth={150}>
        <Picker label="Pitch" options={options} {...form.field('pitchId')} />
        <DatePicker label="Date" min={today} max={today && aYearAfter(today)} {...form.field('localDate')} />
      </FieldRow>
      <FieldRow>
        <StartField {...form.field('localStart')} />
        <LengthPicker usual={minutes} {...form.field('minutes')} />
      </FieldRow>
      <PriceField reservation={reservation} {...form.field('priceCents')} />
    </Dialog>
  );
}
