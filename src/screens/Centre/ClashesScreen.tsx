import { List } from '../../components/Content';
import { formatDate } from '../../components/format';
import { Card } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { Heading } from '../../components/Text';
import { useClashes } from '../../hooks/useReservations';
import type { ScreenProps } from '../../types/routes';
import { ReservationRow } from './ReservationRow';

export function ClashesScreen({ route }: ScreenProps<'Clashes'>) {
  return (
    <Screen title="Clashing bookings" subtitle="They stand until you cancel them.">
      <Loaded query={useClashes(route.params.centreId)}>
        {(clashes) => (
          <List
            items={clashes}
            renderItem={(reservation) => (
              <Card>
                <Heading>{`${formatDate(reservation.localDate)} · ${reservation.pitchName}`}</Heading>
                <ReservationRow reservation={reservation} />
              </Card>
            )}
            empty={
              <EmptyState
                title="No clashes"
                message="Every booking fits the opening hours and an open pitch."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
