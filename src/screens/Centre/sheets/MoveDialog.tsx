import { DatePicker } from '../../../components/primitives/DatePicker';
import { Dialog } from '../../../components/primitives/Dialog';
import { Picker } from '../../../components/primitives/Picker';
import { showToast } from '../../../contexts/display/toast';
import { useFinishDialog } from '../../../hooks/useDialog';
import { useForm } from '../../../hooks/useForm';
import { useDeskWrites, useReservations } from '../../../hooks/useReservations';
import type { Reservation } from '../../../types/api/desk';
import { readDate } from '../../../types/dates';
import { aYearAfter } from '../../../types/desk-rules';
import { formatKickOff } from '../../../types/phrases';
import { readClockTime } from '../../../types/readers';
import { FieldRow, LengthPicker, readNumber, StartField } from './fields';

const READERS = {
  pitchId: (value: string) => ({ value }),
  localDate: readDate,
  localStart: readClockTime,
  minutes: readNumber,
};

export function MoveDialog({ reservation }: { reservation: Reservation }) {
  const { id, centreId, customer, pitchId, localDate, localStart, minutes } = reservation;
  const { date: today, pitches = [] } = useReservations(centreId).data ?? {};
  const { move } = useDeskWrites();
  const finish = useFinishDialog((moved: Reservation) =>
    showToast(`Moved to ${moved.pitchName}, ${formatKickOff(moved)}.`),
  );
  const form = useForm(READERS, { pitchId, localDate, localStart, minutes: String(minutes) }, (to) =>
    finish(move(id, to)),
  );
  const told = customer.userId
    ? 'Everyone in it is told.'
    : 'This customer has no account, so tell them yourself.';
  const options = pitches
    .filter((pitch) => pitch.active || pitch.id === pitchId)
    .map((pitch) => ({ value: pitch.id, label: pitch.name }));
  return (
    <Dialog
      title="Move this booking"
      message={`It keeps its price${reservation.matchId ? ' and its match' : ''}. ${told}`}
      confirmLabel="Move booking"
      closeLabel="Close"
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
    </Dialog>
  );
}
