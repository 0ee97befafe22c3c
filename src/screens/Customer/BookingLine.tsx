import { Icon } from '../../components/primitives/Icon';
import { Card, Divider, Row, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import type { CustomerLine } from '../../types/api/till';
import { formatMoney } from '../../types/money';
import { plural } from '../../types/phrases';
import { ReservationRow } from '../Centre/ReservationRow';
import { dotted, formatFullDate, rhythmOf } from '../Centre/wording';

/** One booking, or a series with its next or latest booking under it. */
export function BookingLine({ line, isPast }: { line: CustomerLine; isPast: boolean }) {
  const { reservation, count, noShows } = line;
  const { series, currency } = reservation;
  const amount = (cents: number, meaning: string) =>
    cents > 0 && `${formatMoney(cents, currency)} ${meaning}`;
  return (
    <Card>
      {series && count > 1 && (
        <>
          <Row>
            <Icon name="repeat" color="muted" />
            <Stack grows>
              <Text preset="strong">{dotted(rhythmOf(series.everyWeeks), plural(count, 'booking'))}</Text>
              <Hint>{`${formatFullDate(line.firstDate)} to ${formatFullDate(line.lastDate)}`}</Hint>
              <Text preset="label">
                {dotted(
                  amount(line.paidCents, 'paid'),
                  amount(line.dueCents, 'to pay'),
                  amount(line.toRefundCents, 'to refund'),
                  noShows > 0 && plural(noShows, 'no-show'),
                )}
              </Text>
            </Stack>
          </Row>
          <Divider />
          <Hint>{isPast ? 'The latest' : 'The next'}</Hint>
        </>
      )}
      <ReservationRow reservation={reservation} hasDate />
    </Card>
  );
}
