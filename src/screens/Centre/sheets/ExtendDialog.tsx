import { DatePicker } from '../../../components/primitives/DatePicker';
import { Dialog } from '../../../components/primitives/Dialog';
import { useFinishDialog } from '../../../hooks/useDialog';
import { asTick, readTick, useForm } from '../../../hooks/useForm';
import { useDeskWrites, useReservations } from '../../../hooks/useReservations';
import type { Reservation } from '../../../types/api/desk';
import { addDays, readDate } from '../../../types/dates';
import { aYearAfter } from '../../../types/desk-rules';
import { formatFullDate } from '../wording';
import { ClashingDates, useRefusedClashes } from './ClashingDates';
import { announceBooked, USUAL_WEEKS } from './useNewBooking';

interface Props {
  centreId: string;
  series: NonNullable<Reservation['series']>;
}

export function ExtendDialog({ centreId, series }: Props) {
  const { date: today, pitches = [] } = useReservations(centreId).data ?? {};
  const lastDate = aYearAfter(today ?? series.until);
  const usual = addDays(series.until, 7 * USUAL_WEEKS);
  const { extendSeries } = useDeskWrites();
  const finish = useFinishDialog(announceBooked);
  const form = useForm(
    { until: readDate, skipClashes: readTick },
    { until: usual < lastDate ? usual : lastDate, skipClashes: 'false' },
    ({ until, skipClashes }): Promise<void> =>
      finish(extendSeries(series.id, { until, skipClashes: skipClashes && clashes.length > 0 })),
  );
  const until = form.field('until');
  const clashes = useRefusedClashes(form.failure, until.value);

  return (
    <Dialog
      title="Extend this series"
      message={`It runs until ${formatFullDate(series.until)}. New weeks are booked for its regular customer.`}
      confirmLabel="Extend series"
      closeLabel="Close"
      submission={form}
    >
      <DatePicker label="Until" min={addDays(series.until, 1)} max={lastDate} {...until} />
      <ClashingDates clashes={clashes} pitches={pitches} skip={asTick(form.field('skipClashes'))} />
    </Dialog>
  );
}
