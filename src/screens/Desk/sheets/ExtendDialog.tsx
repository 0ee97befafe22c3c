import { useState } from 'react';
import { DatePicker } from '../../../components/primitives/DatePicker';
import { Dialog } from '../../../components/primitives/Dialog';
import { showToast } from '../../../contexts/display/toast';
import { useDeskWrites, useReservations } from '../../../hooks/desk/useReservations';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import { asTick, readTick, useForm } from '../../../hooks/ui/useForm';
import type { List } from '../../../types/api/common';
import type { Reservation } from '../../../types/api/desk';
import { addDays, readDate } from '../../../types/rules/dates';
import { aYearAfter } from '../../../types/rules/desk';
import { formatFullDate, plural } from '../../../types/wording/phrases';
import { ClashingDates, useRefusedClashes } from './ClashingDates';
import { announceBooked, USUAL_WEEKS } from './useNewBooking';

interface Props {
  centreId: string;
  series: NonNullable<Reservation['series']>;
}

function announceExtended({ items }: List<Reservation>) {
  const outside = items.find(({ clash }) => clash === 'outside_hours');
  if (!outside) return announceBooked({ items });
  const booked = `Booked ${outside.customer.name}: ${plural(items.length, 'booking')}`;
  showToast(`${booked}, but outside opening hours. Review the clashes in the diary.`);
}

export function ExtendDialog({ centreId, series }: Props) {
  const [shown, show] = useState({ shownUntil: series.until, shownPitchIds: series.pitchIds });
  const { shownUntil, shownPitchIds } = shown;
  const { date: today, pitches = [] } = useReservations(centreId).data ?? {};
  const lastDate = aYearAfter(today ?? shownUntil);
  const usual = addDays(shownUntil, 7 * USUAL_WEEKS);
  const { extendSeries } = useDeskWrites();
  const finish = useFinishDialog(announceExtended);
  const form = useForm(
    { until: readDate, skipClashes: readTick },
    { until: usual < lastDate ? usual : lastDate, skipClashes: 'false' },
    ({ until, skipClashes }): Promise<void> =>
      finish(extendSeries(series.id, { until, ...shown, skipClashes: skipClashes && clashes.length > 0 })),
  );
  const fresh = form.failure;
  if (fresh?.until && fresh.pitchIds && fresh.pitchIds !== shownPitchIds)
    show({ shownUntil: fresh.until, shownPitchIds: fresh.pitchIds });
  const until = form.field('until');
  const clashes = useRefusedClashes(form.failure, [shownUntil, shownPitchIds, until.value].join());
  const names = pitches.filter(({ id }) => shownPitchIds.includes(id)).map(({ name }) => name);
  const where = names.length > 0 ? `, on ${names.join(', ')}` : '';
  const skip = asTick(form.field('skipClashes'));
  const isSkipOffered = form.failure?.code === 'slot_taken' && clashes.length > 0 && !skip.isOn;

  return (
    <Dialog
      title="Extend this series"
      message={`It runs until ${formatFullDate(shownUntil)}. New weeks are booked for its regular customer${where}.`}
      confirmLabel="Extend series"
      closeLabel="Close"
      submission={isSkipOffered ? { ...form, failure: undefined } : form}
    >
      <DatePicker label="Until" min={addDays(shownUntil, 1)} max={lastDate} {...until} />
      <ClashingDates clashes={clashes} pitches={pitches} skip={skip} />
    </Dialog>
  );
}
