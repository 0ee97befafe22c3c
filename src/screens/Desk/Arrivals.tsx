import { useState } from 'react';
import { LateMark } from '../../components/booking/LateMark';
import { Button } from '../../components/primitives/Button';
import { List } from '../../components/primitives/Content';
import { useDrawnCount } from '../../components/primitives/firstFrame';
import { Card, Row } from '../../components/primitives/layout';
import { EmptyState } from '../../components/primitives/states';
import { Heading } from '../../components/primitives/Text';
import type { Reservation, ReservationDay } from '../../types/api/desk';
import { ReservationRow } from './ReservationRow';

const ROWS_IN_VIEW = 8;

function byStart({ pitches }: ReservationDay, items: Reservation[]) {
  const starts = new Map<string, { id: string; first: Reservation; items: Reservation[] }>();
  const order = ({ pitchId }: Reservation) => pitches.findIndex(({ id }) => id === pitchId);
  for (const item of [...items].sort((a, b) => a.startAt.localeCompare(b.startAt) || order(a) - order(b))) {
    const start = starts.get(item.startAt) ?? { id: item.startAt, first: item, items: [] };
    starts.set(item.startAt, { ...start, items: [...start.items, item] });
  }
  return [...starts.values()];
}

/** Who arrives when. Today it starts with those who are still to leave. */
export function Arrivals({ day }: { day: ReservationDay }) {
  const [showsEnded, setShowsEnded] = useState(day.date !== day.dates[0]);
  const shown = day.items.filter(({ hasEnded }) => showsEnded || !hasEnded);
  const hidden = day.items.length - shown.length;
  const starts = byStart(day, shown);
  const drawn = useDrawnCount(ROWS_IN_VIEW);
  return (
    <List
      items={starts}
      firstItems={Math.ceil((ROWS_IN_VIEW * starts.length) / (starts.length + shown.length || 1)) || 1}
      header={
        hidden > 0 ? (
          <Button
            preset="quiet"
            isCompact
            label={`Show ${hidden} earlier`}
            onPress={() => setShowsEnded(true)}
          />
        ) : undefined
      }
      renderItem={({ first, items }) => (
        <Card role="group" aria-label={first.localStart}>
          <Row gap="s">
            <Heading>{first.localStart}</Heading>
            <LateMark times={first} openingDay={day.date} />
          </Row>
          {items.slice(0, drawn).map((reservation) => (
            <ReservationRow key={reservation.id} reservation={reservation} />
          ))}
        </Card>
      )}
      empty={
        <EmptyState
          title={hidden > 0 ? 'Nobody else is due' : 'Nobody is due'}
          message="Tap a free space in the diary to book a caller."
        />
      }
    />
  );
}
