import { Dialog } from '../../../components/primitives/Dialog';
import { Field } from '../../../components/primitives/Field';
import { Amounts } from '../../../components/primitives/Figures';
import { Stack } from '../../../components/primitives/layout';
import { useCloseDay, useTakings } from '../../../hooks/money/useTakings';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import { useForm } from '../../../hooks/ui/useForm';
import type { Centre } from '../../../types/api/centres';
import type { Takings } from '../../../types/api/till';
import { priceReader } from '../../../types/rules/readers';
import { formatFullDate } from '../../../types/wording/phrases';
import { priceAsTyped } from '../../ManageCentre/wording';
import { FieldRow, valueOf } from '../sheets/fields';
import { Difference } from './Difference';

/** It follows the day's cash, which a colleague may add to while the till is being counted. */
export function CloseDayDialog({ centre, takings: opened }: { centre: Centre; takings: Takings }) {
  const { currency } = centre;
  const { date, tillDate, hasOpened, lastFloatCents } = opened;
  const { totals } = useTakings(centre.id, date).data ?? opened;
  const cashCents = totals.find((total) => total.currency === currency)?.cashCents ?? 0;
  const closeDay = useCloseDay(centre.id);
  const finish = useFinishDialog();
  const readAmount = priceReader(currency, 'an amount');
  const form = useForm(
    { floatCents: readAmount, countedCashCents: readAmount },
    { floatCents: priceAsTyped(lastFloatCents ?? 0, currency), countedCashCents: '' },
    (counted) => finish(closeDay({ date, cashCents, ...counted })),
  );
  const [float, counted] = [form.field('floatCents'), form.field('countedCashCents')];
  const floatCents = valueOf(readAmount, float.value);
  const countedCents = valueOf(readAmount, counted.value);
  const expectedCents = floatCents === undefined ? undefined : floatCents + cashCents;
  const day = formatFullDate(date);
  const warning = hasOpened ? '' : 'The centre has not yet opened on this day. ';
  const later =
    date < tillDate
      ? 'This day has ended, so leave any cash that was taken since out of the count.'
      : 'Money taken afterwards goes to a later day.';
  return (
    <Dialog
      title={`Close ${day}`}
      message={`${warning}This freezes the takings of ${day}, and cannot be undone. ${later}`}
      confirmLabel="Close and freeze"
      closeLabel="Not now"
      hasUnsavedText={form.isDirty}
      submission={form}
    >
      <FieldRow>
        <Field
          label="Float"
          hint="In the till at opening."
          inputMode="decimal"
          selectTextOnFocus
          {...float}
        />
        <Field label="Counted cash" hint="All of it, with the float." inputMode="decimal" {...counted} />
      </FieldRow>
      <Amounts
        currency={currency}
        amounts={[
          ['Cash taken, less refunds', cashCents],
          expectedCents !== undefined && ['Expected', expectedCents],
        ]}
      />
      <Stack aria-live="polite">
        {expectedCents !== undefined && countedCents !== undefined && (
          <Difference cents={countedCents - expectedCents} currency={currency} />
        )}
      </Stack>
    </Dialog>
  );
}
