import { useState } from 'react';
import { DatePicker } from '../../../components/primitives/DatePicker';
import { Dialog } from '../../../components/primitives/Dialog';
import { Picker } from '../../../components/primitives/Picker';
import { Toggle } from '../../../components/primitives/Toggle';
import { showToast } from '../../../contexts/display/toast';
import { useCentre } from '../../../hooks/useCentres';
import { useFinishDialog } from '../../../hooks/useDialog';
import { asTick, readTick, useForm } from '../../../hooks/useForm';
import { useDeskWrites, useQuote, useReservations } from '../../../hooks/useReservations';
import { shownOf, useShownReservation } from '../../../hooks/useShown';
import type { Reservation } from '../../../types/api/desk';
import { readDate } from '../../../types/dates';
import { aYearAfter } from '../../../types/desk-rules';
import { scaleMoney } from '../../../types/money';
import { formatKickOff } from '../../../types/phrases';
import { priceReader, readClockTime } from '../../../types/readers';
import { priceAsTyped } from '../../ManageCentre/wording';
import { calendarDateOf, openingDayOf } from '../days';
import { ClashingDates, useRefusedClashes } from './ClashingDates';
import { FieldRow, LengthPicker, readNumber, StartField, valueOf } from './fields';
import { isToldByApp } from './isToldByApp';
import { KeptWeeks } from './KeptWeeks';
import { PriceField } from './money/PriceField';
import { NightNotice } from './NightNotice';

const READERS = {
  pitchId: (value: string) => ({ value }),
  localDate: readDate,
  localStart: readClockTime,
  minutes: readNumber,
  following: readTick,
  skipClashes: readTick,
};

type Start = Pick<Reservation, 'localDate' | 'localStart'>;

/**
 * The booking's own price. A new length scales it as it does the list price, so an agreed rate is kept.
 * Undefined while the server is being asked.
 */
function useProposedPrice(
  reservation: Reservation,
  pitchId: string,
  minutes: number,
  start: Start | undefined,
) {
  const isResized = minutes !== reservation.minutes;
  const { data: quote, error } = useQuote(
    reservation.centreId,
    isResized && start ? { ...start, pitchIds: [pitchId], minutes, movingId: reservation.id } : undefined,
  );
  const { priceCents, currency } = reservation;
  if (!isResized) return priceCents;
  if (!quote && !error) return undefined;
  const quoted = quote?.currency === currency ? quote.items[0] : undefined;
  return quoted && quote?.movingListCents
    ? scaleMoney(priceCents, currency, quote.movingListCents, quoted.priceCents)
    : scaleMoney(priceCents, currency, reservation.minutes, minutes);
}

export function MoveDialog({ reservation: opened }: { reservation: Reservation }) {
  const [reservation, askAgain] = useShownReservation(opened);
  const { id, centreId, pitchId, localStart, minutes, priceCents, currency, series } = reservation;
  const { date: today, pitches = [] } = useReservations(centreId).data ?? {};
  const centre = useCentre(centreId) ?? { days: [] };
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
      localDate: openingDayOf(centre, reservation),
      localStart,
      minutes: String(minutes),
      priceCents: priceAsTyped(proposedCents, currency),
      following: 'false',
      skipClashes: 'false',
    },
    (to): Promise<void> =>
      finish(
        askAgain(
          move(id, {
            ...to,
            localDate: calendarDateOf(centre, to.localDate, to.localStart),
            // Otherwise each of the following keeps its own.
            priceCents: to.priceCents === priceCents ? undefined : to.priceCents,
            skipClashes: to.skipClashes && clashes.length > 0,
            // What is paid is shown live.
            shown: { ...shownOf(reservation), paidCents: undefined },
          }),
        ),
      ),
    ['priceCents'],
  );
  const typed = (name: keyof typeof READERS) => form.field(name).value;
  const [page, time] = [valueOf(readDate, typed('localDate')), valueOf(readClockTime, typed('localStart'))];
  const start =
    page && time ? { localDate: calendarDateOf(centre, page, time), localStart: time } : undefined;
  const proposal = useProposedPrice(reservation, typed('pitchId'), Number(typed('minutes')), start);
  if (proposal !== undefined && proposal !== proposedCents) propose(proposal);

  const following = asTick(form.field('following'));
  const clashes = useRefusedClashes(
    form.failure,
    [typed('pitchId'), page, time, typed('minutes'), following.isOn].join(),
  );
  const isOwnPlaceFree = !clashes.some(
    (one) => one.localDate === start?.localDate && one.pitchId === typed('pitchId'),
  );
  const told = isToldByApp(reservation)
    ? 'Everyone in it is told.'
    : 'This customer has no account, so tell them yourself.';
  const options = pitches
    .filter((pitch) => pitch.active || pitch.id === pitchId)
    .map((pitch) => ({ value: pitch.id, label: pitch.name }));
  return (
    <Dialog
      title="Move this booking"
      message={`It keeps its payments${reservation.matchId ? ' and its match' : ''}. A new length proposes a new price. ${told}`}
      confirmLabel={following.isOn ? 'Move this and following' : 'Move booking'}
      closeLabel="Close"
      isDisabled={proposal === undefined || !reservation.isChangeable}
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
      <NightNotice centre={centre} start={start} />
      <PriceField
        reservation={reservation}
        following={following.isOn ? 'move' : undefined}
        {...form.field('priceCents')}
      />
      {series && (
        <Toggle
          label="This and following"
          hint={
            series.pitchCount > 1
              ? 'The series moves for good. Its other pitches take the new time.'
              : 'The series moves for good.'
          }
          {...following}
        />
      )}
      {following.isOn && (
        <>
          <KeptWeeks reservation={reservation} of="keptInMove" />
          <ClashingDates
            clashes={clashes}
            pitches={pitches}
            skip={
              isOwnPlaceFree
                ? { hint: 'They stay where they are.', ...asTick(form.field('skipClashes')) }
                : undefined
            }
          />
        </>
      )}
    </Dialog>
  );
}
