import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Row, Stack } from '../../../components/primitives/layout';
import { LongContent } from '../../../components/primitives/LongContent';
import { Pending } from '../../../components/primitives/states';
import { Heading, Hint } from '../../../components/primitives/Text';
import { useTakings } from '../../../hooks/money/useTakings';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import { useIsWide } from '../../../hooks/ui/useIsWide';
import type { Centre } from '../../../types/api/centres';
import type { ReservationDay } from '../../../types/api/desk';
import { withoutEmptyCurrencies } from '../../Report/currencies';
import { DayTotals } from './DayTotals';
import { EntryRow } from './EntryRow';
import { UnpaidRow } from './UnpaidRow';

interface Props {
  centre: Centre;
  day: ReservationDay;
  onChooseDay: (date: string) => void;
}

/** The day's money, who has not paid, and its entries. A desk has room for the three side by side. */
export function Takings({ centre, day, onChooseDay }: Props) {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const query = useTakings(centre.id, day.date);
  const takings = query.error?.isFinal ? undefined : query.data;
  const unpaid = day.items.filter(({ dueCents }) => dueCents > 0);
  // A row that was paid here keeps its place, or the next would slide under a second click.
  const [paidHere, setPaidHere] = useState<string[]>([]);
  const keepPlace = useCallback((id: string) => setPaidHere((ids) => [...ids, id]), []);
  const listed = day.items.filter(({ id, dueCents }) => dueCents > 0 || paidHere.includes(id));

  const totals = (
    <DayTotals
      centre={centre}
      totals={withoutEmptyCurrencies(day.totals)}
      takings={takings}
      onChooseDay={onChooseDay}
    />
  );
  const unpaidRows = [
    <Row key="unpaid">
      <Stack grows>
        <Heading>{`Not paid · ${unpaid.length}`}</Heading>
      </Stack>
      {/* A desk's toolbar already leads to the report. */}
      {!isWide && (
        <Button
          preset="quiet"
          isCompact
          icon="chart"
          label="Report"
          onPress={() => navigation.navigate('Report', { centreId: centre.id })}
        />
      )}
    </Row>,
    listed.map((reservation) => (
      <UnpaidRow key={reservation.id} reservation={reservation} onPay={keepPlace} />
    )),
    unpaid.length === 0 && (
      <Hint key="none">
        {day.items.length > 0 ? 'Every booking is settled.' : 'Nothing is booked on this day.'}
      </Hint>
    ),
  ];
  const entryRows = [
    <Heading key="entries">{takings ? `Entries · ${takings.items.length}` : 'Entries'}</Heading>,
    !takings && <Pending key="pending" query={query} />,
    takings?.items.length === 0 && <Hint key="none">No money was taken or refunded on this day.</Hint>,
    [...(takings?.items ?? [])]
      .sort((a, b) => Number(b.id) - Number(a.id))
      .map((entry) => <EntryRow key={entry.id} entry={entry} />),
  ];

  if (!isWide)
    return (
      <LongContent firstItems={4}>
        {totals}
        {unpaidRows}
        {entryRows}
      </LongContent>
    );
  return (
    <Stack grows style={styles.columns}>
      <LongContent>{totals}</LongContent>
      <LongContent>{unpaidRows}</LongContent>
      <LongContent>{entryRows}</LongContent>
    </Stack>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', justifyContent: 'center' } });
