import { describeWeek } from '../../components/centre/week';
import { Field, WITH_PUNCTUATION } from '../../components/primitives/Field';
import { Form } from '../../components/primitives/Form';
import { Card } from '../../components/primitives/layout';
import { LinkRow } from '../../components/primitives/LinkRow';
import { Heading } from '../../components/primitives/Text';
import { Toggle } from '../../components/primitives/Toggle';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useDialog } from '../../hooks/ui/useDialog';
import { asTick, readTick, useForm } from '../../hooks/ui/useForm';
import type { Centre, CentreChanges, NewCentre } from '../../types/api/centres';
import { readCentreCurrency, readCountry } from '../../types/rules/centres';
import { isSameEveryDay } from '../../types/rules/hours';
import { SLOT_MINUTES } from '../../types/rules/limits';
import {
  readAddress,
  readBusinessDetails,
  readCentreInfo,
  readCentreName,
  readClockTime,
  readCoordinates,
  readPhone,
  readSlotMinutes,
  readTimeZone,
} from '../../types/rules/readers';
import { readVatPercent } from '../../types/rules/till';
import { CurrencyDialog } from './CurrencyDialog';

const READERS = {
  name: readCentreName,
  addressText: readAddress,
  coordinates: readCoordinates,
  phone: readPhone,
  info: readCentreInfo,
  businessDetails: readBusinessDetails,
  vatPercent: readVatPercent,
  timezone: readTimeZone,
  country: readCountry,
  currency: readCentreCurrency,
  openTime: readClockTime,
  closeTime: readClockTime,
  slotMinutes: readSlotMinutes,
  hidden: readTick,
};

interface Props {
  centre?: Centre;
  submitLabel: string;
  onSubmit(fields: NewCentre, changes: CentreChanges): Promise<Centre>;
  onSaved(centre: Centre): void;
}

export function CentreForm({ centre, submitLabel, onSubmit, onSaved }: Props) {
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const hasWeekdayHours = centre && !isSameEveryDay(centre.days);
  const initial = {
    name: centre?.name ?? '',
    addressText: centre?.addressText ?? '',
    coordinates: centre ? `${centre.lat}, ${centre.lng}` : '',
    phone: centre?.phone ?? '',
    info: centre?.info ?? '',
    businessDetails: centre?.businessDetails ?? '',
    vatPercent: String(centre?.vatPercent ?? ''),
    timezone: centre?.timezone ?? '',
    country: centre?.country ?? '',
    currency: centre?.currency ?? '',
    openTime: centre?.openTime ?? '',
    closeTime: centre?.closeTime ?? '',
    slotMinutes: String(centre?.slotMinutes ?? SLOT_MINUTES.usual),
    hidden: String(centre?.hidden ?? false),
  };
  const form = useForm(
    READERS,
    initial,
    ({ coordinates, ...fields }, { coordinates: moved, openTime, closeTime, ...changes }) =>
      // A colleague's hours by weekday take the place of these two fields, and of what was typed in them.
      onSubmit(
        { ...fields, ...coordinates },
        {
          // Or the country would follow the new zone, though the form shows another.
          ...(changes.timezone && { country: fields.country }),
          ...changes,
          ...moved,
          ...(!hasWeekdayHours && { openTime, closeTime }),
        },
      ),
  );

  function submit() {
    const currency = readCentreCurrency(form.field('currency').value);
    if (centre && form.isValid && 'value' in currency && currency.value !== centre.currency)
      openDialog(<CurrencyDialog centre={centre} currency={currency.value} onAgreed={form.submit} />);
    else form.submit();
  }

  return (
    <Form form={{ ...form, submit }} submitLabel={submitLabel} onSaved={onSaved}>
      <Field label="Name" {...form.field('name')} />
      <Heading>Hours</Heading>
      {hasWeekdayHours ? (
        <LinkRow
          title="Hours by weekday"
          detail={describeWeek(centre.days).join('\n')}
          onPress={() => navigation.navigate('Hours', { centreId: centre.id })}
        />
      ) : (
        <>
          <Field label="Opens" hint="Like 09:00." {...WITH_PUNCTUATION} {...form.field('openTime')} />
          <Field
            label="Closes"
            hint="A time at or before opening is on the next day."
            {...WITH_PUNCTUATION}
            {...form.field('closeTime')}
          />
        </>
      )}
      <Field label="Slot length in minutes" inputMode="numeric" {...form.field('slotMinutes')} />
      <Heading>Place</Heading>
      <Field label="Address" autoComplete="street-address" {...form.field('addressText')} />
      <Field
        label="Latitude and longitude"
        hint="Paste them from a map, like 48.8566, 2.3522."
        {...WITH_PUNCTUATION}
        {...form.field('coordinates')}
      />
      <Field
        label="Time zone"
        hint="Like Europe/Paris."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timezone')}
      />
      <Field
        label="Country"
        hint="For callers’ phone numbers, like France or FR. Left empty, it is that of the time zone."
        autoCorrect={false}
        {...form.field('country')}
      />
      <Field
        label="Currency"
        hint="Like EUR or GBP."
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('currency')}
      />
      <Heading>For players</Heading>
      <Field
        label="Phone"
        hint="Optional. Players can call it from a booking or a match."
        inputMode="tel"
        {...form.field('phone')}
      />
      <Field
        label="Information"
        hint="Optional. A few lines, such as parking and footwear."
        multiline
        {...form.field('info')}
      />
      <Card>
        <Toggle
          label="Hide this centre"
          hint="Players cannot find or book it. Its bookings stand."
          {...asTick(form.field('hidden'))}
        />
      </Card>
      <Heading>For receipts</Heading>
      <Field
        label="Business details"
        hint="Optional. A few lines, such as the legal name and the VAT number."
        multiline
        {...form.field('businessDetails')}
      />
      <Field
        label="VAT rate, in %"
        hint="Optional. Prices include it. Money already taken keeps its rate."
        inputMode="decimal"
        {...form.field('vatPercent')}
      />
    </Form>
  );
}
