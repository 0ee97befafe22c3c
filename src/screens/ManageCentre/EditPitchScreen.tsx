import { Field, Labelled } from '../../components/primitives/Field';
import { Form } from '../../components/primitives/Form';
import { Card } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { Segments } from '../../components/primitives/Segments';
import { EmptyState } from '../../components/primitives/states';
import { Toggle } from '../../components/primitives/Toggle';
import { useCentreWrites } from '../../hooks/centres/useCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { asTick, readChoice, readTick, useForm } from '../../hooks/ui/useForm';
import type { Centre, Pitch } from '../../types/api/centres';
import type { ScreenProps } from '../../types/app/routes';
import { PITCH_FORMATS, PLACES_BY_FORMAT } from '../../types/rules/limits';
import { priceReader, readPitchName } from '../../types/rules/readers';
import { WithVenue } from './WithVenue';
import { priceAsTyped } from './wording';

const FORMATS = PITCH_FORMATS.map((value) => ({
  value,
  label: `${value} · ${PLACES_BY_FORMAT[value]} places`,
}));

const READERS = {
  name: readPitchName,
  format: readChoice(PITCH_FORMATS, 'Choose a format.'),
  active: readTick,
};

function PitchForm({ centre: { id: centreId, currency }, pitch }: { centre: Centre; pitch?: Pitch }) {
  const navigation = useAppNavigation();
  const { createPitch, updatePitch } = useCentreWrites();
  const initial = {
    name: pitch?.name ?? '',
    format: pitch?.format ?? PITCH_FORMATS[0],
    pricePerSlotCents: pitch ? priceAsTyped(pitch.pricePerSlotCents, currency) : '',
    active: String(pitch?.active ?? true),
  };
  const form = useForm(
    { ...READERS, pricePerSlotCents: priceReader(currency) },
    initial,
    (fields, changes) => (pitch ? updatePitch(pitch.id, changes) : createPitch(centreId, fields)),
  );

  return (
    <Form form={form} submitLabel="Save" onSaved={navigation.goBack}>
      <Field label="Name" {...form.field('name')} />
      <Labelled label="Format">
        <Segments label="Format" options={FORMATS} {...form.field('format')} />
      </Labelled>
      <Field
        label={`Price a slot, in ${currency}`}
        hint="Where no price band applies. Bookings already made keep their price."
        inputMode="decimal"
        {...form.field('pricePerSlotCents')}
      />
      <Card>
        <Toggle
          label="Open for booking"
          hint="Closing a pitch keeps its bookings."
          {...asTick(form.field('active'))}
        />
      </Card>
    </Form>
  );
}

export function EditPitchScreen({ route }: ScreenProps<'EditPitch'>) {
  const { centreId, pitchId } = route.params;
  return (
    <Screen title={pitchId ? 'Edit pitch' : 'New pitch'}>
      <WithVenue centreId={centreId}>
        {(centre, pitches) => {
          const pitch = pitches.find(({ id }) => id === pitchId);
          if (pitchId && !pitch)
            return <EmptyState title="Not available" message="This centre has no such pitch." />;
          return <PitchForm centre={centre} pitch={pitch} />;
        }}
      </WithVenue>
    </Screen>
  );
}
