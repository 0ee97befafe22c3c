import { ReviewButton } from '../../../components/centre/ClashNotice';
import { DialogButton } from '../../../components/primitives/DialogButton';
import { Stack } from '../../../components/primitives/layout';
import { Notice } from '../../../components/primitives/Notice';
import { Hint } from '../../../components/primitives/Text';
import type { Centre } from '../../../types/api/centres';
import type { Totals } from '../../../types/api/desk';
import type { Takings } from '../../../types/api/till';
import { formatDate, formatFullDate } from '../../../types/wording/phrases';
import { BookedCard, CollectedCard } from '../../Report/Summary';
import { CloseDayDialog } from './CloseDayDialog';
import { ClosedDay } from './ClosedDay';

interface Props {
  centre: Centre;
  totals: Totals[];
  /** The totals come with the diary, and so do not wait for this. */
  takings: Takings | undefined;
  onChooseDay: (date: string) => void;
}

/** After midnight the screen is on a day that has yet to open, and a close of that one could not be undone. */
const offersClose = ({ close, date, today, hasOpened, items }: Takings) =>
  !close && date <= today && (hasOpened || items.length > 0);

export function DayTotals({ centre, totals, takings, onChooseDay }: Props) {
  const unclosed = takings?.unclosedDayBefore;
  const closeButton = takings && offersClose(takings) && (
    <DialogButton
      preset="secondary"
      isCompact
      label="Close the day"
      dialog={<CloseDayDialog centre={centre} takings={takings} />}
    />
  );
  return (
    <Stack gap="m">
      {unclosed && (
        <Notice tone="warning" message={`${formatFullDate(unclosed)} is not closed yet.`}>
          <ReviewButton what={formatDate(unclosed)} onPress={() => onChooseDay(unclosed)} />
        </Notice>
      )}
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
