import { ClashNotice } from '../../components/centre/ClashNotice';
import { UnlistedNotice } from '../../components/centre/UnlistedNotice';
import { Button } from '../../components/primitives/Button';
import { List } from '../../components/primitives/Content';
import { Card, Divider, Stack } from '../../components/primitives/layout';
import { EmptyState } from '../../components/primitives/states';
import { Heading, Hint, Text } from '../../components/primitives/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentre } from '../../hooks/useCentres';
import type { ReservationDay } from '../../types/api/desk';
import { formatDate, plural } from '../../types/phrases';
import { BlockRow, ReservationRow } from './ReservationRow';

const ROWS_IN_VIEW = 8;

export function ReservationList({ centreId, day }: { centreId: string; day: ReservationDay }) {
  const navigation = useAppNavigation();
  const centre = useCentre(centreId);
  const entries = [...day.items, ...day.blocks].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  const pitches = day.pitches
    .map((pitch) => ({ ...pitch, entries: entries.filter(({ pitchId }) => pitchId === pitch.id) }))
    .filter((pitch) => pitch.active || pitch.entries.length > 0);
  // A pitch's card is as tall as its entries and two rows more.
  const pitchesInView = Math.ceil(ROWS_IN_VIEW / (2 + entries.length / Math.max(1, pitches.length)));

  return (
    <List
      items={pitches}
      firstItems={pitchesInView}
      header={
        <Stack gap="m">
          <UnlistedNotice centre={centre} />
          <ClashNotice centreId={centreId} />
          <Text preset="label" color="muted">
            {formatDate(day.date)} · {plural(day.items.length, 'reservation')}
          </Text>
        </Stack>
      }
      renderItem={(pitch) => (
        <Card role="group" aria-label={pitch.name}>
          <Heading>{pitch.name}</Heading>
          {pitch.entries.length === 0 ? <Hint>No reservations</Hint> : <Divider />}
          {pitch.entries.map((entry) =>
            'bookedBy' in entry ? (
              <ReservationRow key={entry.id} reservation={entry} openingDay={day.date} />
            ) : (
              <BlockRow key={entry.id} block={entry} openingDay={day.date} />
            ),
          )}
        </Card>
      )}
      empty={
        <EmptyState title="No open pitch" message="Players can book as soon as the centre has one.">
          <Button label="Add a pitch" writes onPress={() => navigation.navigate('EditPitch', { centreId })} />
        </EmptyState>
      }
    />
  );
}
