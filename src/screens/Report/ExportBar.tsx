import { useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { FailureNotice, OfflineReason } from '../../components/primitives/Notice';
import { Footer } from '../../components/primitives/Screen';
import { useAction } from '../../hooks/useAction';
import { exportCsv, type Exported } from '../../hooks/useReport';
import { problemOfRange, type DateRange } from '../../types/report-rules';

export function ExportBar({ centreId, range }: { centreId: string | undefined; range: DateRange }) {
  const { run, isBusy, failure } = useAction([centreId ?? '', range.from, range.to]);
  const [pressed, setPressed] = useState<Exported>();
  const save = (what: Exported) =>
    run(() => {
      setPressed(what);
      return exportCsv(what, centreId, range);
    });
  return (
    <Footer>
      <FailureNotice failure={failure} />
      <Row gap="s">
        {(['bookings', 'payments'] as const).map((what) => (
          <Stack key={what} grows>
            <Button
              label={`Export ${what} as CSV`}
              writes
              isBusy={isBusy && pressed === what}
              isDisabled={problemOfRange(range) !== undefined}
              onPress={() => save(what)}
            />
          </Stack>
        ))}
      </Row>
      <OfflineReason />
    </Footer>
  );
}
