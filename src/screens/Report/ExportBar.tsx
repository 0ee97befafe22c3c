import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { FailureNotice, OfflineReason } from '../../components/primitives/Notice';
import { Footer } from '../../components/primitives/Screen';
import { exportCsv } from '../../hooks/desk/useReport';
import { useTaps } from '../../hooks/ui/useTaps';
import { problemOfRange, type DateRange } from '../../types/rules/reports';

export function ExportBar({ centreId, range }: { centreId: string | undefined; range: DateRange }) {
  const { tapFor, failure } = useTaps([centreId ?? '', range.from, range.to]);
  return (
    <Footer>
      <FailureNotice failure={failure} />
      <Row gap="s">
        {(['bookings', 'payments'] as const).map((what) => (
          <Stack key={what} grows>
            <Button
              label={`Export ${what} as CSV`}
              isDisabled={problemOfRange(range) !== undefined}
              {...tapFor(what, () => exportCsv(what, centreId, range))}
            />
          </Stack>
        ))}
      </Row>
      <OfflineReason />
    </Footer>
  );
}
