import { DatePicker } from '../../components/primitives/DatePicker';
import { Field } from '../../components/primitives/Field';
import { Form } from '../../components/primitives/Form';
import { Notice } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { Loaded, Pending } from '../../components/primitives/states';
import { useCentre } from '../../hooks/centres/useCentres';
import { useAffectedBookings, useClosures, useClosureWrites } from '../../hooks/centres/useClosures';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { readChoices, useForm } from '../../hooks/ui/useForm';
import type { Pitch } from '../../types/api/centres';
import type { ScreenProps } from '../../types/app/routes';
import { readReason, type Reader } from '../../types/rules/readers';
import { AffectedBookings } from './AffectedBookings';
import { ALL_PITCHES, PitchChoice, readPitchIds } from './PitchChoice';
import { WithVenue } from './WithVenue';

const dateReader =
  (problem: string): Reader<string> =>
  (value) =>
    value ? { value } : { problem };

const READERS = {
  fromDate: dateReader('Choose today or a later day.'),
  toDate: dateReader('Choose the first day or a later one.'),
  pitchIds: readPitchIds,
  reason: readReason,
  shownBookingIds: readChoices,
};
const BLANK = { fromDate: '', toDate: '', pitchIds: ALL_PITCHES, reason: '', shownBookingIds: '' };

function ClosureForm({ centreId, pitches, today }: { centreId: string; pitches: Pitch[]; today: string }) {
  const navigation = useAppNavigation();
  const { close } = useClosureWrites(centreId);
  const form = useForm(READERS, BLANK, (closure) => close({ ...closure, cancelBookings: true }));

  const [from, to] = [form.field('fromDate'), form.field('toDate')];
  const chosen = readPitchIds(form.field('pitchIds').value);
  const range =
    from.value && from.value <= to.value && 'value' in chosen
      ? { fromDate: from.value, toDate: to.value, pitchIds: chosen.value }
      : undefined;
  const affected = useAffectedBookings(centreId, range);

  function startOn(date: string) {
    from.onValueChange(date);
    if (to.value < date) to.onValueChange(date);
  }

  function renderAffected() {
    if (affected.error?.code === 'invalid_input')
      return <Notice tone="warning" isRefusal message={affected.error.message} />;
    if (!affected.data) return <Pending query={affected} />;
    return <AffectedBookings bookings={affected.data} {...form.field('shownBookingIds')} />;
  }

  return (
    <Form
      form={form}
      submitLabel="Close these days"
      onSaved={() => navigation.popTo('Closures', { centreId })}
    >
      <DatePicker label="First day" min={today} {...from} onValueChange={startOn} />
      <DatePicker label="Last day" min={from.value || today} {...to} />
      <PitchChoice pitches={pitches} {...form.field('pitchIds')} />
      <Field
        label="Reason"
        hint="Staff see it, and so does anyone whose booking is cancelled."
        {...form.field('reason')}
      />
      {range && renderAffected()}
    </Form>
  );
}

export function NewClosureScreen({ route }: ScreenProps<'NewClosure'>) {
  const { centreId } = route.params;
  const query = useClosures(centreId);
  return (
    <Screen title="New closure" subtitle={useCentre(centreId)?.name}>
      <WithVenue centreId={centreId}>
        {(_, pitches) => (
          <Loaded query={query}>
            {({ today }) => <ClosureForm centreId={centreId} pitches={pitches} today={today} />}
          </Loaded>
        )}
      </WithVenue>
    </Screen>
  );
}
