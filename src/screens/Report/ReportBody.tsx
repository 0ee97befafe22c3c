import { BelowTheFold } from '../../components/primitives/firstFrame';
import { LinkRow } from '../../components/primitives/LinkRow';
import { Heading, Text } from '../../components/primitives/Text';
import type { CentreReport, ChainReport, Figures } from '../../types/api/report';
import { formatMoney } from '../../types/money';
import { HeatMap } from './HeatMap';
import { TakingsCard, UsageCard } from './Summary';
import { percentSold } from './usage';

const describeTakings = ({ currencies }: Figures) =>
  currencies
    .map(
      ({ currency, collectedCents, bookedCents }) =>
        `${formatMoney(collectedCents, currency)} collected of ${formatMoney(bookedCents, currency)}`,
    )
    .join('\n');

interface Props {
  report: CentreReport | ChainReport;
  onOpenCentre(centreId: string): void;
}

export const ReportBody = ({ report, onOpenCentre }: Props) => (
  <>
    <UsageCard figures={report} />
    {report.currencies.map((totals) => (
      <TakingsCard key={totals.currency} totals={totals} />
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
