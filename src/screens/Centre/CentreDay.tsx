import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DateStrip } from '../../components/primitives/DateStrip';
import { Stack } from '../../components/primitives/layout';
import { Segments } from '../../components/primitives/Segments';
import { Loaded } from '../../components/primitives/states';
import { column, space } from '../../components/theme';
import { useReservations } from '../../hooks/useReservations';
import { BlockGrid } from './BlockGrid';
import { ReservationList } from './ReservationList';

const VIEWS = [
  { value: 'list', label: 'Reservations' },
  { value: 'grid', label: 'Block slots' },
];

const PAST_DAYS = 7;

function daysBefore(date: string) {
  const dayMs = 86_400_000;
  return Array.from({ length: PAST_DAYS }, (_, index) =>
    new Date(Date.parse(date) - (PAST_DAYS - index) * dayMs).toISOString().slice(0, 10),
  );
}

export function CentreDay({ centreId }: { centreId: string }) {
  const [view, setView] = useState('list');
  const [chosen, choose] = useState<string>();
  const dates = useReservations(centreId).data?.dates ?? [];
  const [today] = dates;
  // With no date chosen, a screen left open at the desk moves on to each new day by itself.
  const date = chosen === today ? undefined : chosen;
  const reservations = useReservations(centreId, date);

  return (
    <>
      <Stack style={[column, styles.top]}>
        <Segments label="View" options={VIEWS} value={view} onValueChange={setView} />
      </Stack>
      {today && (
        <DateStrip
          dates={[...daysBefore(today), ...dates]}
          value={date ?? today}
          onValueChange={(day) => choose(day === today ? undefined : day)}
        />
      )}
      <Loaded query={reservations}>
        {(day) =>
          view === 'list' ? (
            <ReservationList key={day.date} centreId={centreId} day={day} />
          ) : (
            <BlockGrid centreId={centreId} date={date} day={day} />
          )
        }
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: space.l } });
