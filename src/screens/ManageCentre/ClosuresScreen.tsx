import { Button } from '../../components/primitives/Button';
import { List } from '../../components/primitives/Content';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { OfflineReason, Pill } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentre } from '../../hooks/useCentres';
import { useClosures, useClosureWrites } from '../../hooks/useClosures';
import { useDialog } from '../../hooks/useDialog';
import type { Pitch } from '../../types/api/centres';
import type { Closure, Closures } from '../../types/api/schedule';
import type { ScreenProps } from '../../types/routes';
import { WithVenue } from './WithVenue';
import { formatDateIn, namePitches } from './wording';

function ClosureList({ centreId, pitches, items, today }: Closures & { centreId: string; pitches: Pitch[] }) {
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const { reopen } = useClosureWrites(centreId);

  function toCard({ id, fromDate, toDate, pitchIds, reason }: Closure) {
    const when = [...new Set([fromDate, toDate])].map((date) => formatDateIn(date, today)).join(' – ');
    const where = namePitches(pitchIds, pitches);
    const askToReopen = () =>
      openDialog(
        <ConfirmDialog
          title="Reopen these days?"
          message={`${when}, ${where}. Players can book again at once. Cancelled bookings do not come back.`}
          confirmLabel="Reopen"
          closeLabel="Keep closed"
          onConfirm={() => reopen(id)}
        />,
      );
    return (
      <Card>
        <Row wraps gap="s">
          <Text preset="heading">{when}</Text>
          {fromDate <= today && <Pill tone="warning" label="Closed now" />}
        </Row>
        <Row>
          <Stack grows>
            <Text>{reason}</Text>
            <Hint>{where}</Hint>
          </Stack>
          <Button
            preset="secondary"
            isSmall
            label="Reopen"
            fullLabel={`Reopen ${when}, ${where}`}
            writes
            onPress={askToReopen}
          />
        </Row>
      </Card>
    );
  }

  return (
    <>
      <List
        items={items}
        renderItem={toCard}
        empty={
          <EmptyState
            title="No closures ahead"
            message="Close the centre for a holiday, or a pitch for repairs."
          />
        }
      />
      <Footer>
        <Button
          icon="plus"
          label="Add a closure"
          writes
          onPress={() => navigation.navigate('NewClosure', { centreId })}
        />
        <OfflineReason />
      </Footer>
    </>
  );
}

export function ClosuresScreen({ route }: ScreenProps<'Closures'>) {
  const { centreId } = route.params;
  const query = useClosures(centreId);
  return (
    <Screen title="Closures" subtitle={useCentre(centreId)?.name}>
      <WithVenue centreId={centreId}>
        {(_, pitches) => (
          <Loaded query={query}>
            {(closures) => <ClosureList centreId={centreId} pitches={pitches} {...closures} />}
          </Loaded>
        )}
      </WithVenue>
    </Screen>
  );
}
