import { Fragment } from 'react';
import { BelowTheFold } from '../../components/primitives/firstFrame';
import { LinkRow } from '../../components/primitives/LinkRow';
import { Heading, Hint, Text } from '../../components/primitives/Text';
import type { CentreReport, ChainReport, Figures } from '../../types/api/report';
import { formatMoney } from '../../types/rules/money';
import { withoutEmptyCurrencies } from './currencies';
import { HeatMap } from './HeatMap';
import { BookedCard, CollectedCard, UsageCard } from './Summary';
import { percentSold } from './usage';

const describeTakings = ({ currencies }: Figures) =>
  withoutEmptyCurrencies(currencies)
    .map(
      ({ currency, collectedCents, bookedCents }) =>
        `${formatMoney(collectedCents, currency)} collected · ${formatMoney(bookedCents, currency)} booked`,
    )
    .join('\n');

interface Props {
  report: CentreReport | ChainReport;
  onOpenCentre(centreId: string): void;
}

export const ReportBody = ({ report, onOpenCentre }: Props) => (
  <>
    <UsageCard figures={report} />
    {withoutEmptyCurrencies(report.currencies).map((totals) => (
      <Fragment key={totals.currency}>
        <CollectedCard totals={totals}>
          <Hint>Payments less refunds made on these days, whenever their bookings are.</Hint>
        </CollectedCard>
        <BookedCard totals={totals}>
          <Hint>The bookings of these days, whenever they were paid.</Hint>
        </BookedCard>
      </Fragment>
    ))}
    <BelowTheFold>
      {report.heatMap.length > 0 && (
        <>
          <Heading>Busy hours</Heading>
          <HeatMap cells={report.heatMap} />
        </>
      )}
      {'centres' in report && (
        <>
          <Heading>By centre</Heading>
          {report.centres.map((centre) => (
            <LinkRow
              key={centre.centreId}
              title={centre.centreName}
              detail={describeTakings(centre)}
              onPress={() => onOpenCentre(centre.centreId)}
            >
              {centre.openMinutes > 0 && <Text preset="figure">{percentSold(centre)}% sold</Text>}
            </LinkRow>
          ))}
        </>
      )}
    </BelowTheFold>
  </>
);
