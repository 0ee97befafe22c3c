import { Field, Labelled } from '../../components/primitives/Field';
import { Form } from '../../components/primitives/Form';
import { Card } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { Segments } from '../../components/primitives/Segments';
import { Loaded } from '../../components/primitives/states';
import { Toggle } from '../../components/primitives/Toggle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentre, useCentreWrites, usePitches } from '../../hooks/useCentres';
import { readChoice, useForm } from '../../hooks/useForm';
import type { Pitch } from '../../types/api/centres';
import { PITCH_FORMATS, PLACES_BY_FORMAT } from '../../types/limits';
import { priceReader, readPitchName } from '../../types/readers';
import type { ScreenProps } from '../../types/routes';

const FORMATS = PITCH_FORMATS.map((value) => ({
  value,
  label: `${value} · ${PLACES_BY_FORMAT[value]} places`,
}));

const READERS = {
  name: readPitchName,
  format: readChoice(PITCH_FORMATS, 'Choose a format.'),
  active: (ticked: string) => ({ value: ticked === 'true' }),
};

function PitchForm({ centreId, pitch }: { centreId: string; pitch?: Pitch }) {
  const navigation = useAppNavigation();
  const currency = useCentre(centreId)?.currency;
  const { createPitch, updatePitch } = useCentreWrites();
  const initial = {
    name: pitch?.name ?? '',
    format: pitch?.format ?? PITCH_FORMATS[0],
    pricePerSlotCents: pitch ? (pitch.pricePerSlotCents / 100).toFixed(2) : '',
    active: String(pitch?.active ?? true),
  };
  const form = useForm(
    { ...READERS, pricePerSlotCents: priceReader(currency ?? 'EUR') },
    initial,
    (fields, changes) => (pitch ? updatePitch(pitch.id, changes) : createPitch(centreId, fields)),
  );
  const active = form.field('active');

  return (
    <Form form={form} submitLabel="Save" onSaved={navigation.goBack}>
      <Field label="Name" {...form.field('name')} />
      <Labelled label="Format">
        <Segments label="Format" options={FORMATS} {...form.field('format')} />
      </Labelled>
      <Field
        label={currency ? `Price a slot, in ${currency}` : 'Price a slot'}
        hint="Bookings already made keep their price."
        inputMode="decimal"
        {...form.field('pricePerSlotCents')}
      />
      <Card>
        <Toggle
          label="Open for booking"
          hint="Closing a pitch keeps its bookings."
          isOn={active.value === 'true'}
          onValueChange={(isOn) => active.onValueChange(String(isOn))}
        />
      </Card>
    </Form>
  );
}

export function EditPitchScreen({ route }: ScreenProps<'EditPitch'>) {
  const { centreId, pitchId } = route.params;
  return (
    <Screen title={pitchId ? 'Edit pitch' : 'New pitch'}>
      <Loaded query={usePitches(centreId)}>
        {(pitches) => <PitchForm centreId={centreId} pitch={pitches.find(({ id }) => id === pitchId)} />}
      </Loaded>
    </Screen>
  );
}
