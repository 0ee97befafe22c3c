import { Amounts } from '../../../components/primitives/Figures';
import { Divider } from '../../../components/primitives/layout';
import { Text } from '../../../components/primitives/Text';
import type { DayClose } from '../../../types/api/till';
import { formatDate } from '../../../types/wording/phrases';
import { Difference } from './Difference';

export const ClosedDay = ({ close }: { close: DayClose }) => (
  <>
    <Divider />
    <Text preset="label">{`Closed by ${close.byName} on ${formatDate(close.localDate)}, ${close.localTime}`}</Text>
    <Amounts
      currency={close.currency}
      amounts={[
        ['Float', close.floatCents],
        ['Expected', close.expectedCashCents],
        ['Counted', close.countedCashCents],
      ]}
    />
    <Difference cents={close.differenceCents} currency={close.currency} />
  </>
);
