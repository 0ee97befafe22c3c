import { Field } from '../../components/primitives/Field';
import { Form } from '../../components/primitives/Form';
import { Heading } from '../../components/primitives/Text';
import { useForm } from '../../hooks/useForm';
import type { Centre, CentreChanges, NewCentre } from '../../types/api/centres';
import { SLOT_MINUTES } from '../../types/limits';
import {
  readAddress,
  readCentreName,
  readClockTime,
  readCurrency,
  readLatitude,
  readLongitude,
  readSlotMinutes,
  readTimeZone,
} from '../../types/readers';

const READERS = {
  name: readCentreName,
  addressText: readAddress,
  lat: readLatitude,
  lng: readLongitude,
  timezone: readTimeZone,
  currency: readCurrency,
  openTime: readClockTime,
  closeTime: readClockTime,
  slotMinutes: readSlotMinutes,
};

// The number pads have no colon and no minus sign.
const WITH_PUNCTUATION = { keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const;

interface Props {
  centre?: Centre;
  submitLabel: string;
  onSubmit(fields: NewCentre, changes: CentreChanges): Promise<Centre>;
  onSaved(centre: Centre): void;
}

export function CentreForm({ centre, submitLabel, onSubmit, onSaved }: Props) {
  const initial = {
    name: centre?.name ?? '',
    addressText: centre?.addressText ?? '',
    lat: String(centre?.lat ?? ''),
    lng: String(centre?.lng ?? ''),
    timezone: centre?.timezone ?? '',
    currency: centre?.currency ?? '',
    openTime: centre?.openTime ?? '',
    closeTime: centre?.closeTime ?? '',
    slotMinutes: String(centre?.slotMinutes ?? SLOT_MINUTES.usual),
  };
  const form = useForm(READERS, initial, onSubmit);
  return (
    <Form form={form} submitLabel={submitLabel} onSaved={onSaved}>
      <Field label="Name" {...form.field('name')} />
      <Heading>Hours</Heading>
      <Field label="Opens" hint="Like 09:00." {...WITH_PUNCTUATION} {...form.field('openTime')} />
      <Field
        label="Closes"
        hint="A time at or before opening is on the next day."
        {...WITH_PUNCTUATION}
        {...form.field('closeTime')}
      />
      <Field label="Slot length in minutes" inputMode="numeric" {...form.field('slotMinutes')} />
      <Heading>Place</Heading>
      <Field label="Address" autoComplete="street-address" {...form.field('addressText')} />
      <Field
        label="Latitude"
        hint="Like 48.8566. It sorts centres by distance."
        {...WITH_PUNCTUATION}
        {...form.field('lat')}
      />
      <Field label="Longitude" hint="Like 2.3522." {...WITH_PUNCTUATION} {...form.field('lng')} />
      <Field
        label="Time zone"
        hint="Like Europe/Paris."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timezone')}
      />
      <Field
        label="Currency"
        hint="Like EUR or GBP."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('currency')}
      />
    </Form>
  );
}
