import { DialogButton } from '../../../components/primitives/DialogButton';
import { Stack } from '../../../components/primitives/layout';
import { Hint } from '../../../components/primitives/Text';
import type { Centre } from '../../../types/api/centres';
import type { Totals } from '../../../types/api/desk';
import type { Takings } from '../../../types/api/till';
import { formatDate } from '../../../types/phrases';
import { BookedCard, CollectedCard } from '../../Report/Summary';
import { CloseDayDialog } from './CloseDayDialog';
import { ClosedDay } from './ClosedDay';

interface Props {
  centre: Centre;
  totals: Totals[];
  /** The totals come with the diary, and so do not wait for this. */
  takings: Takings | undefined;
}

export function DayTotals({ centre, totals, takings }: Props) {
  const closeButton = takings && !takings.close && takings.date <= takings.today && (
    <DialogButton
      preset="secondary"
      isCompact
      label="Close the day"
      dialog={<CloseDayDialog centre={centre} takings={takings} />}
    />
  );
  return (
    <Stack gap="m">
      {totals.map((money, index) => (
        <CollectedCard key={money.currency} totals={money} action={index === 0 && closeButton}>
          {index === 0 && takings?.close && <ClosedDay close={takings.close} />}
          {index === 0 && takings && takings.tillDate !== takings.date && (
            <Hint>Money taken now goes to the takings of {formatDate(takings.tillDate)}.</Hint>
          )}
        </CollectedCard>
      ))}
      {totals.map((money) => (
        <BookedCard key={money.currency} totals={money} />
      ))}
    </Stack>
  );
}
