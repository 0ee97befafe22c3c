import { useState } from 'react';
import { DatePicker } from '../../../components/primitives/DatePicker';
import { Dialog } from '../../../components/primitives/Dialog';
import { FailureNotice } from '../../../components/primitives/Notice';
import { Picker } from '../../../components/primitives/Picker';
import { Toggle } from '../../../components/primitives/Toggle';
import { showToast } from '../../../contexts/display/toast';
import { shownOf, useShownReservation } from '../../../hooks/api/useShown';
import { useCentre } from '../../../hooks/centres/useCentres';
import { useDeskWrites, useQuote, useReservations } from '../../../hooks/desk/useReservations';
import { useFollowingBookings } from '../../../hooks/money/usePayments';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import { asTick, readTick, useForm } from '../../../hooks/ui/useForm';
import type { Reservation } from '../../../types/api/desk';
import type { MovedReservation } from '../../../types/api/move';
import { readDate } from '../../../types/rules/dates';
import { aYearAfter } from '../../../types/rules/desk';
import { resizedPrice } from '../../../types/rules/moves';
import { priceReader, readClockTime } from '../../../types/rules/readers';
import { formatKickOff, plural } from '../../../types/wording/phrases';
import { priceAsTyped } from '../../ManageCentre/wording';
import { calendarDateOf, openingDayOf } from '../days';
import { ClashingDates } from './ClashingDates';
import { FieldRow, LengthPicker, readNumber, StartField, valueOf } from './fields';
import { KeptWeeks } from './KeptWeeks';
import { PriceField } from './money/PriceField';
import { NightNotice } from './NightNotice';
import { SeriesMoveNotices } from './SeriesMoveNotices';
import { describeUntold } from './untold';
import { pricingOf, useSeriesMove } from './useSeriesMove';

const READERS = {
  pitchId: (value: string) => ({ value }),
  localDate: readDate,
  localStart: readClockTime,
  minutes: readNumber,
  following: readTick,
  skipClashes: readTick,
};

type Start = Pick<Reservation, 'localDate' | 'localStart'>;

/** The booking's own price, scaled to a new length. Undefined while the server is being asked. */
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
  if (!isResized) return reservation.priceCents;
  if (!quote && !error) return undefined;
  const quoted = quote?.currency === reservation.currency ? quote.items[0] : undefined;
  return resizedPrice(
    reservation,
    { minutes: reservation.minutes, listCents: quote?.movingListCents },
    { minutes, listCents: quoted?.priceCents },
  );
}

function announceMoved(moved: MovedReservation) {
  const { movedCount, kept, pitchName } = moved;
  const place = `${pitchName}, ${formatKickOff(moved)}`;
  if (movedCount <= 1 && kept.length === 0) return showToast(`Moved to ${place}.`);
  const stayed = plural(kept.length, 'stayed where it was', 'stayed where they were');
  showToast(
    `Moved ${plural(movedCount, 'booking')}, the first to ${place}.${kept.length > 0 ? ` ${stayed}.` : ''}`,
  );
}

export function MoveDialog({ reservation: opened }: { reservation: Reservation }) {
  const [reservation, askAgain] = useShownReservation(opened);
  const { id, centreId, pitchId, localStart, minutes, priceCents, currency, series } = reservation;
  const { date: today, pitches = [] } = useReservations(centreId).data ?? {};
  const centre = useCentre(centreId) ?? { days: [] };
  const { move } = useDeskWrites();
  const finish = useFinishDialog(announceMoved);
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
    (to, changes): Promise<void> =>
      finish(
        askAgain(
          move(id, {
            ...to,
            localDate: calendarDateOf(centre, to.localDate, to.localStart),
            ...pricingOf(reservation, to.following, to.priceCents, 'priceCents' in changes),
            // Only those that are shown may be skipped.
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
  const price = form.field('priceCents');
  const cents = valueOf(priceReader(currency), price.value);
  const pricing = pricingOf(reservation, following.isOn, cents, form.hasEdited('priceCents'));
  const { preview, clashes, isKnown, failure } = useSeriesMove(
    reservation,
    following.isOn && start
      ? { ...start, ...pricing, pitchId: typed('pitchId'), minutes: Number(typed('minutes')) }
      : undefined,
  );
  const skip = asTick(form.field('skipClashes'));
  const isOwnPlaceFree = !clashes.some(
    (one) => one.localDate === start?.localDate && one.pitchId === typed('pitchId'),
  );
  const isHeldUp = clashes.length > 0 && !(isOwnPlaceFree && skip.isOn);
  const holders = useFollowingBookings(reservation, following.isOn).data?.holdersInMove;
  const told = describeUntold(reservation, following.isOn ? holders : undefined) || 'Everyone in it is told.';
  const options = pitches
    .filter((pitch) => pitch.active || pitch.id === pitchId)
    .map((pitch) => ({ value: pitch.id, label: pitch.name }));
  return (
    <Dialog
      title="Move this booking"
      message={`It keeps its payments${reservation.matchId ? ' and its match' : ''}. A new length proposes a new price. ${told}`}
      confirmLabel={following.isOn ? 'Move this and following' : 'Move booking'}
      closeLabel="Close"
      isDisabled={proposal === undefined || !reservation.isChangeable || !isKnown || isHeldUp}
      submission={isHeldUp ? { ...form, failure: undefined } : form}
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
        movedPrices={preview?.prices}
        {...price}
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
          {preview && series && start && (
            <SeriesMoveNotices
              preview={preview}
              pitches={pitches}
              everyWeeks={series.everyWeeks}
              start={start}
            />
          )}
          <FailureNotice failure={failure} />
          <KeptWeeks reservation={reservation} of="keptInMove" />
          <ClashingDates
            clashes={clashes}
            pitches={pitches}
            skip={isOwnPlaceFree ? { hint: 'They stay where they are.', ...skip } : undefined}
          />
        </>
      )}
    </Dialog>
  );
}
