import { shortWeekday } from '../../components/centre/week';
import { Chips } from '../../components/primitives/Chips';
import { Dialog } from '../../components/primitives/Dialog';
import { Field, Labelled, WITH_PUNCTUATION } from '../../components/primitives/Field';
import { Row, Stack } from '../../components/primitives/layout';
import { useBandWrites } from '../../hooks/centres/useBands';
import { useFinishDialog } from '../../hooks/ui/useDialog';
import { asChoices, useForm } from '../../hooks/ui/useForm';
import type { Centre, Pitch } from '../../types/api/centres';
import { WEEKDAYS, type Band } from '../../types/rules/hours';
import { priceReader, readClockTime, type Reader } from '../../types/rules/readers';
import { ALL_PITCHES, PitchChoice, readPitchIds } from './PitchChoice';
import { priceAsTyped } from './wording';

const DAYS = WEEKDAYS.map((weekday) => ({ value: String(weekday), label: shortWeekday(weekday) }));

const readWeekdays: Reader<number[]> = (typed) =>
  typed === '' ? { problem: 'Choose at least one day.' } : { value: typed.split(',').map(Number) };

const READERS = { weekdays: readWeekdays, from: readClockTime, to: readClockTime, pitchIds: readPitchIds };

export function BandDialog({ centre, pitches, band }: { centre: Centre; pitches: Pitch[]; band?: Band }) {
  const finish = useFinishDialog();
  const { saveBand } = useBandWrites(centre.id);
  const initial = {
    weekdays: band?.weekdays.join() ?? '',
    from: band?.from ?? '',
    to: band?.to ?? '',
    pricePerSlotCents: band ? priceAsTyped(band.pricePerSlotCents, centre.currency) : '',
    pitchIds: band?.pitchIds?.join() ?? ALL_PITCHES,
  };
  const form = useForm({ ...READERS, pricePerSlotCents: priceReader(centre.currency) }, initial, (fields) =>
    finish(saveBand(fields, band)),
  );
  const weekdays = form.field('weekdays');
  return (
    <Dialog
      title={band ? 'Edit price band' : 'New price band'}
      message="It prices the slots that start in this time. A late slot counts under the day that opened."
      confirmLabel="Save"
      closeLabel="Cancel"
      hasUnsavedText={form.isDirty}
      submission={form}
    >
      <Labelled label="Days" problem={weekdays.problem}>
        <Chips label="Days" options={DAYS} {...asChoices(weekdays)} />
      </Labelled>
      <Row style={{ alignItems: 'flex-start' }}>
        <Stack grows>
          <Field label="From" hint="Like 18:00." {...WITH_PUNCTUATION} {...form.field('from')} />
        </Stack>
        <Stack grows>
          <Field label="Until" hint="Like 22:00." {...WITH_PUNCTUATION} {...form.field('to')} />
        </Stack>
      </Row>
      <Field
        label={`Price a slot, in ${centre.currency}`}
        inputMode="decimal"
        {...form.field('pricePerSlotCents')}
      />
      <PitchChoice pitches={pitches} {...form.field('pitchIds')} />
    </Dialog>
  );
}
