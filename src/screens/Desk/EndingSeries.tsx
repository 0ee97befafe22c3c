import { useState } from 'react';
import { ReviewButton } from '../../components/centre/ClashNotice';
import { ActionButton } from '../../components/primitives/ActionButton';
import { Button } from '../../components/primitives/Button';
import { Sheet } from '../../components/primitives/Dialog';
import { FindingOutNotice } from '../../components/primitives/FindingOutNotice';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Notice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { useDeskWrites, useEndingSeries } from '../../hooks/desk/useReservations';
import { useDialog, useFinishDialog } from '../../hooks/ui/useDialog';
import type { EndingSeries } from '../../types/api/desk';
import { SERIES_WARNING_WEEKS } from '../../types/rules/desk';
import { formatDate, plural } from '../../types/wording/phrases';
import { ExtendDialog } from './sheets/ExtendDialog';
import { dotted, rhythmOf } from './wording';

function EndingSeriesSheet({ centreId }: { centreId: string }) {
  const ending = useEndingSeries(centreId).data ?? [];
  const { letSeriesEnd } = useDeskWrites();
  const finish = useFinishDialog();
  const letEnd = (id: string) => (ending.length > 1 ? letSeriesEnd(id) : finish(letSeriesEnd(id)));
  const [extended, extend] = useState<EndingSeries>();
  if (extended) return <ExtendDialog centreId={centreId} series={extended} />;
  return (
    <Sheet title="Regulars ending soon" closeLabel="Close">
      <FindingOutNotice />
      {ending.length === 0 && <Hint>No series ends within {SERIES_WARNING_WEEKS} weeks.</Hint>}
      {ending.map((series) => {
        const { id, customer, everyWeeks, localStart, lastDate, pitchCount } = series;
        return (
          <Card key={id}>
            <Stack>
              <Text preset="strong">{customer.name}</Text>
              <Hint>
                {dotted(
                  `${rhythmOf(everyWeeks)} at ${localStart}`,
                  plural(pitchCount, 'pitch', 'pitches'),
                  `last on ${formatDate(lastDate)}`,
                  customer.phone,
                )}
              </Hint>
            </Stack>
            <Row gap="s">
              <Button
                preset="secondary"
                isCompact
                writes
                label="Extend"
                fullLabel={`Extend: ${customer.name}`}
                onPress={() => extend(series)}
              />
              <ActionButton
                preset="muted"
                isCompact
                label="Let it end"
                fullLabel={`Let it end: ${customer.name}`}
                action={() => letEnd(id)}
              />
            </Row>
          </Card>
        );
      })}
    </Sheet>
  );
}

export function EndingSeriesNotice({ centreId }: { centreId: string }) {
  const openDialog = useDialog();
  const count = useEndingSeries(centreId).data?.length ?? 0;
  if (count === 0) return null;
  return (
    <Notice icon="repeat" message={`${plural(count, 'regular ends', 'regulars end')} soon.`}>
      <ReviewButton what="regulars" onPress={() => openDialog(<EndingSeriesSheet centreId={centreId} />)} />
    </Notice>
  );
}
