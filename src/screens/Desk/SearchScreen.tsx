import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/primitives/Content';
import { Field } from '../../components/primitives/Field';
import { Card, Stack } from '../../components/primitives/layout';
import { Notice } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState } from '../../components/primitives/states';
import { column, space } from '../../components/theme';
import { useFoundReservations } from '../../hooks/desk/useReservations';
import { useAfterPause } from '../../hooks/ui/useAfterPause';
import type { ScreenProps } from '../../types/app/routes';
import { readSearch } from '../../types/rules/desk';
import { ReservationRow } from './ReservationRow';

function Results({ centreId, q }: { centreId: string; q: string }) {
  const found = useFoundReservations(centreId, q);
  return (
    <PagedList
      query={found}
      header={
        found.data?.pages[0]?.isPartial ? (
          <Notice message="Many customers match. Type more to see them all." />
        ) : undefined
      }
      renderItem={(reservation) => (
        <Card>
          <ReservationRow reservation={reservation} hasDate />
        </Card>
      )}
      empty={<EmptyState title="No bookings found" message="Try the start of a name, phone or email." />}
    />
  );
}

export function SearchScreen({ route }: ScreenProps<'DeskSearch'>) {
  const [typed, setTyped] = useState('');
  const search = readSearch(useAfterPause(typed));
  return (
    <Screen title="Search bookings">
      <Stack style={[column, styles.field]}>
        <Field
          label="Name, phone or email"
          value={typed}
          problem={undefined}
          onValueChange={setTyped}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
        />
      </Stack>
      {'value' in search ? (
        <Results centreId={route.params.centreId} q={search.value} />
      ) : (
        <EmptyState
          title="Find a customer"
          message="Bookings still to come are listed first, then past ones."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.l, paddingBottom: space.s } });
