import { Button } from '../../components/primitives/Button';
import { List } from '../../components/primitives/Content';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { OfflineReason, Pill } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { useCentre } from '../../hooks/centres/useCentres';
import { useClosures } from '../../hooks/centres/useClosures';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useDialog } from '../../hooks/ui/useDialog';
import type { Pitch } from '../../types/api/centres';
import type { Closure, Closures } from '../../types/api/schedule';
import type { ScreenProps } from '../../types/app/routes';
import { CallersToRing } from './CallersToRing';
import { ReopenDialog } from './ReopenDialog';
import { WithVenue } from './WithVenue';
import { formatDateIn, namePitches } from './wording';

function ClosureList({ centreId, pitches, items, today }: Closures & { centreId: string; pitches: Pitch[] }) {
  const navigation = useAppNavigation();
  const openDialog = useDialog();

  function toCard(closure: Closure) {
    const { fromDate, toDate, pitchIds, reason } = closure;
    const when = [...new Set([fromDate, toDate])].map((date) => formatDateIn(date, today)).join(' – ');
    const where = namePitches(pitchIds, pitches);
    const askToReopen = () =>
      openDialog(<ReopenDialog centreId={centreId} closure={closure} what={`${when}, ${where}`} />);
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
        header={<CallersToRing centreId={centreId} />}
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
