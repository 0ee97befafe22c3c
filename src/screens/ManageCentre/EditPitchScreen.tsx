import { Field, Labelled } from '../../components/primitives/Field';
import { Form } from '../../components/primitives/Form';
import { Card } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { Segments } from '../../components/primitives/Segments';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Toggle } from '../../components/primitives/Toggle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentreQuery, useCentreWrites, usePitches } from '../../hooks/useCentres';
import { asTick, readChoice, readTick, useForm } from '../../hooks/useForm';
import type { Centre, Pitch } from '../../types/api/centres';
import { PITCH_FORMATS, PLACES_BY_FORMAT } from '../../types/limits';
import { smallestUnitOf } from '../../types/money';
import { priceReader, readPitchName } from '../../types/readers';
import type { ScreenProps } from '../../types/routes';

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
    pricePerSlotCents: pitch
      ? (pitch.pricePerSlotCents / 100).toFixed(smallestUnitOf(currency) === 1 ? 2 : 0)
      : '',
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
        hint="Bookings already made keep their price."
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
  const pitches = usePitches(centreId);
  return (
    <Screen title={pitchId ? 'Edit pitch' : 'New pitch'}>
      <Loaded query={useCentreQuery(centreId)}>
        {(centre) => (
          <Loaded query={pitches}>
            {(items) => {
              const pitch = items.find(({ id }) => id === pitchId);
              if (pitchId && !pitch)
                return <EmptyState title="Not available" message="This centre has no such pitch." />;
              return <PitchForm centre={centre} pitch={pitch} />;
            }}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
