import { useState } from 'react';
import { Content } from '../../components/primitives/Content';
import { Notice } from '../../components/primitives/Notice';
import { BarePicker, centreOptions } from '../../components/primitives/Picker';
import { Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { useMe } from '../../hooks/account/useMe';
import { useCentres } from '../../hooks/centres/useCentres';
import { useReport } from '../../hooks/desk/useReport';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { ScreenProps } from '../../types/app/routes';
import { isDate } from '../../types/rules/dates';
import { problemOfRange, type DateRange } from '../../types/rules/reports';
import { ExportBar } from './ExportBar';
import { RangeChoice } from './RangeChoice';
import { ReportBody } from './ReportBody';

const CHAIN = { value: 'chain', label: 'All centres' };

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const navigation = useAppNavigation();
  const { role, staffCentreId } = useMe();
  const isAdmin = role === 'admin';
  const centreId = route.params?.centreId ?? (isAdmin ? undefined : (staffCentreId ?? undefined));
  const centres = useCentres().data ?? [];
  // In the route, so that a reload keeps it.
  const { from = '', to = '' } = route.params ?? {};
  const chosen = isDate(from) && isDate(to) ? { from, to } : undefined;
  const choose = (range: DateRange) => navigation.setParams(range);
  const problem = chosen && problemOfRange(chosen);
  // The dates can only be mended once some report has said what today is.
  const report = useReport(centreId, problem ? undefined : chosen);

  // Kept while another report loads, so that the dates stay under the user's fingers.
  const [last, setLast] = useState(report.data);
  if (report.data && report.data !== last) setLast(report.data);
  const range = chosen ?? last;
  const showCentre = (id: string) => navigation.setParams({ centreId: id === CHAIN.value ? undefined : id });

  return (
    <Screen title="Report" subtitle={isAdmin ? undefined : centres.find(({ id }) => id === centreId)?.name}>
      <Content key={centreId}>
        {isAdmin && (
          <BarePicker
            label="Centre"
            options={[CHAIN, ...centreOptions(centres)]}
            value={centreId ?? CHAIN.value}
            onValueChange={showCentre}
          />
        )}
        {last && range && <RangeChoice today={last.today} range={range} onChange={choose} />}
        {problem ? (
          <Notice tone="danger" message={problem} />
        ) : (
          <Loaded query={report}>{(data) => <ReportBody report={data} onOpenCentre={showCentre} />}</Loaded>
        )}
      </Content>
      {range && <ExportBar centreId={centreId} range={range} />}
    </Screen>
  );
}
