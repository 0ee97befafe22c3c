import { useState } from 'react';
import { Button } from '../../../components/primitives/Button';
import { Chips } from '../../../components/primitives/Chips';
import { DatePicker } from '../../../components/primitives/DatePicker';
import { Dialog } from '../../../components/primitives/Dialog';
import { Field, Labelled } from '../../../components/primitives/Field';
import { Row } from '../../../components/primitives/layout';
import { Notice } from '../../../components/primitives/Notice';
import { Segments } from '../../../components/primitives/Segments';
import { asChoices, asTick } from '../../../hooks/ui/useForm';
import type { Centre } from '../../../types/api/centres';
import type { ReservationDay } from '../../../types/api/desk';
import { formatShortMoney } from '../../../types/rules/money';
import { formatKickOff } from '../../../types/wording/phrases';
import { namePitches } from '../../ManageCentre/wording';
import type { Space } from '../diary/lanes';
import { dotted } from '../wording';
import { BlackOutDialog } from './BlackoutDialogs';
import { ClashingDates } from './ClashingDates';
import { CustomerFields } from './CustomerFields';
import { FieldRow, LengthPicker, NoteField, StartField } from './fields';
import { NightNotice } from './NightNotice';
import { retimed } from './retimed';
import { useNewBooking } from './useNewBooking';

const REPEATS = [
  { value: '0', label: 'Once' },
  { value: '1', label: 'Weekly' },
  { value: '2', label: 'Every 2 weeks' },
];

interface Props {
  centre: Centre;
  day: ReservationDay;
  /** Without it, the form asks where and when. */
  space?: Space;
}

export function NewBookingSheet({ centre, day, space }: Props) {
  const [today = day.date] = day.dates;
  const pitches = day.pitches.filter(({ active }) => active);
  const [showsAll, setShowsAll] = useState(!space);
  const [isBlackingOut, setBlackingOut] = useState(false);
  const { form, choice, request, quote, isSeries, lastDate, refusal, totalCents } = useNewBooking(
    centre,
    today,
    space ?? {
      pitchId: pitches.length === 1 ? (pitches[0]?.id ?? '') : '',
      localDate: day.date < today ? today : day.date,
      localStart: '',
      minutes: centre.slotMinutes,
    },
  );
  const chosen = asChoices(form.field('pitchIds'));
  const where = namePitches(chosen.values, pitches);
  if (space && isBlackingOut)
    return <BlackOutDialog space={retimed(day, space, request)} pitchName={where} />;

  const count = quote?.items.length ?? 0;
  // While the booking is on its way, a fresh quote would name it as its own clash.
  const clashes = form.isBusy ? [] : (quote?.clashes ?? []);
  const isRefusalListed = form.failure?.code === 'slot_taken' && clashes.length > 0;
  // A refusal may name a field that is folded away.
  if (!showsAll && (form.field('localDate').problem ?? form.field('pitchIds').problem)) setShowsAll(true);

  return (
    <Dialog
      title="New booking"
      message={dotted(where, request && formatKickOff(request))}
      confirmLabel={dotted(
        count > 1 ? `Make ${count} bookings` : 'Book',
        count > 0 && formatShortMoney(totalCents ?? 0, centre.currency),
      )}
      closeLabel="Close"
      hasUnsavedText={form.isDirty}
      submission={isRefusalListed ? { ...form, failure: undefined } : form}
    >
      <CustomerFields autoFocus centreId={centre.id} form={form} choice={choice} />
      <FieldRow>
        <StartField {...form.field('localStart')} />
        <LengthPicker usual={centre.slotMinutes} {...form.field('minutes')} />
        <Field
          label={`Price, in ${centre.currency}`}
          hint={count > 1 ? 'For each booking.' : undefined}
          placeholder={count > 1 ? 'Varies' : undefined}
          inputMode="decimal"
          selectTextOnFocus
          {...form.field('priceCents')}
        />
      </FieldRow>
      {showsAll ? (
        <>
          <Labelled label="Pitches" problem={form.field('pitchIds').problem}>
            <Chips
              label="Pitches"
              options={pitches.map(({ id, name }) => ({ value: id, label: name }))}
              {...chosen}
            />
          </Labelled>
          <Labelled label="Repeat">
            <Segments label="Repeat" options={REPEATS} {...form.field('everyWeeks')} />
          </Labelled>
          <FieldRow minWidth={150}>
            <DatePicker label="Date" min={today} max={lastDate} {...form.field('localDate')} />
            {isSeries && <DatePicker label="Until" min={today} max={lastDate} {...form.field('until')} />}
          </FieldRow>
        </>
      ) : (
        <Row gap="s" wraps>
          <Button
            preset="secondary"
            isCompact
            label="Repeat, pitches, note"
            onPress={() => setShowsAll(true)}
          />
          <Button preset="muted" isCompact label="Block instead" onPress={() => setBlackingOut(true)} />
        </Row>
      )}
      <NightNotice centre={centre} start={request} />
      {quote?.isOutsideHours && (
        <Notice message="This is outside the opening hours. You can still book it." />
      )}
      {refusal && !form.hasProblems && !form.failure && (
        <Notice isRefusal tone="warning" message={refusal.message} />
      )}
      <ClashingDates
        clashes={clashes}
        pitches={day.pitches}
        skip={count > 0 ? asTick(form.field('skipClashes')) : undefined}
      />
      {showsAll && <NoteField {...form.field('note')} />}
    </Dialog>
  );
}
