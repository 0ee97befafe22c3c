import { List } from '../../components/primitives/Content';
import { Card } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { useClashes } from '../../hooks/desk/useReservations';
import type { ScreenProps } from '../../types/app/routes';
import { ReservationRow } from './ReservationRow';

export function ClashesScreen({ route }: ScreenProps<'Clashes'>) {
  return (
    <Screen title="Clashing bookings" subtitle="They stand until you move or cancel them.">
      <Loaded query={useClashes(route.params.centreId)}>
        {(clashes) => (
          <List
            items={clashes}
            renderItem={(reservation) => (
              <Card>
                <ReservationRow reservation={reservation} hasDate />
              </Card>
            )}
            empty={
              <EmptyState
                title="No clashes"
                message="Every booking fits the opening hours, the closures and an open pitch."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
