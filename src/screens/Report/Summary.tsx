import type { ReactNode } from 'react';
import { Amounts, Figure } from '../../components/primitives/Figures';
import { Card, Row } from '../../components/primitives/layout';
import { Hint } from '../../components/primitives/Text';
import type { Totals } from '../../types/api/desk';
import type { Figures } from '../../types/api/report';
import { formatMoney } from '../../types/rules/money';
import { METHOD_NAMES, PAYMENT_METHODS } from '../../types/rules/till';
import { Meter } from './Meter';
import { describeUsage, formatCount, percentSold } from './usage';

export function UsageCard({ figures }: { figures: Figures }) {
  const percent = percentSold(figures);
  return (
    <Card>
      <Row wraps>
        <Figure label="Hours sold" value={percent === undefined ? 'Closed' : `${percent}%`} />
        <Figure label="Bookings" value={formatCount(figures.bookings)} />
        <Figure label="No-shows" value={formatCount(figures.noShows)} />
      </Row>
      <Meter part={figures.bookedMinutes} whole={figures.openMinutes} />
      <Hint>{describeUsage(figures)}</Hint>
    </Card>
  );
}

interface Props {
  totals: Totals;
  children?: ReactNode;
}

/** Money by the day on which it was taken. */
export function CollectedCard({ totals, action, children }: Props & { action?: ReactNode }) {
  const { currency, vatCents } = totals;
  return (
    <Card>
      <Row wraps>
        <Figure label="Collected" value={formatMoney(totals.collectedCents, currency)} />
        {action}
      </Row>
      <Amounts
        currency={currency}
        amounts={[
          ...PAYMENT_METHODS.map((method) => [METHOD_NAMES[method], totals[`${method}Cents`]] as const),
          vatCents !== 0 && ['VAT included', vatCents],
        ]}
      />
      {children}
    </Card>
  );
}

/** Money by the day of its booking. */
export const BookedCard = ({ totals, children }: Props) => (
  <Card>
    <Figure label="Booked" value={formatMoney(totals.bookedCents, totals.currency)} />
    <Meter part={totals.paidCents} whole={totals.bookedCents} />
    <Amounts
      currency={totals.currency}
      amounts={[
        ['Paid', totals.paidCents],
        ['Not paid', totals.unpaidCents],
        ['Waived', totals.waivedCents],
        ['Due on no-shows', totals.noShowCents],
      ]}
    />
    {children}
  </Card>
);
