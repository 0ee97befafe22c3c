import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/primitives/ActionButton';
import { Button } from '../../components/primitives/Button';
import { List } from '../../components/primitives/Content';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Heading, Hint } from '../../components/primitives/Text';
import { space } from '../../components/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { useDeskWrites } from '../../hooks/useReservations';
import type { Reservation, ReservationDay } from '../../types/api/desk';
import { TakingsCard } from '../Report/Summary';
import { ReservationRow } from './ReservationRow';

function UnpaidRow({ reservation }: { reservation: Reservation }) {
  const { settle } = useDeskWrites();
  const { id, customer, pitchName, localStart } = reservation;
  return (
    <Card style={styles.unpaid}>
      <ReservationRow reservation={reservation}>
        {(['cash', 'card'] as const).map((state) => (
          <ActionButton
            key={state}
            preset="secondary"
            isSmall
            label={state === 'cash' ? 'Cash' : 'Card'}
            fullLabel={`Paid ${state}: ${customer.name}, ${pitchName}, ${localStart}`}
            action={() => settle(id, state)}
          />
        ))}
      </ReservationRow>
    </Card>
  );
}

/** The day's totals, and who has not paid. */
export function Takings({ centreId, day }: { centreId: string; day: ReservationDay }) {
  const navigation = useAppNavigation();
  // A desk's toolbar already leads to the report.
  const isWide = useIsWide();
  const unpaid = day.items.filter(({ settlement }) => settlement.state === 'unpaid');
  return (
    <List
      items={unpaid}
      firstItems={3}
      header={
        <Stack gap="m">
          {day.totals.map((totals) => (
            <TakingsCard key={totals.currency} totals={totals} />
          ))}
          <Row>
            <Stack grows>
              <Heading>{`Not paid · ${unpaid.length}`}</Heading>
            </Stack>
            {!isWide && (
              <Button
                preset="quiet"
                isCompact
                icon="chart"
                label="Report"
                onPress={() => navigation.navigate('Report', { centreId })}
              />
            )}
          </Row>
        </Stack>
      }
      renderItem={(reservation) => <UnpaidRow reservation={reservation} />}
      empty={
        <Hint>{day.items.length > 0 ? 'Every booking is settled.' : 'Nothing is booked on this day.'}</Hint>
      }
    />
  );
}

const styles = StyleSheet.create({ unpaid: { padding: space.m } });
