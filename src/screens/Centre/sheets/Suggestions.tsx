import { ScrollView, StyleSheet } from 'react-native';
import { Tap } from '../../../components/primitives/layout';
import { Hint, Text } from '../../../components/primitives/Text';
import { RADIUS, space, TARGET, useColors } from '../../../components/theme';
import { useAfterPause } from '../../../hooks/useAfterPause';
import { useKnownCustomers } from '../../../hooks/useReservations';
import type { Customer } from '../../../types/api/desk';
import { readSearch } from '../../../types/desk-rules';
import { dotted, noShowsOf } from '../wording';
import { valueOf } from './fields';

interface Props {
  centreId: string;
  typed: string;
  onChoose(customer: Customer): void;
}

/** It keeps its height when empty, so that the form does not move while a name is typed. */
export function Suggestions({ centreId, typed, onChoose }: Props) {
  const colors = useColors();
  const q = valueOf(readSearch, useAfterPause(typed));
  const { data = [] } = useKnownCustomers(centreId, q);
  const customers = q === undefined ? [] : data;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {customers.length === 0 && <Hint>{q ? '' : 'A name is enough. Known customers show here.'}</Hint>}
      {customers.map((customer) => {
        const detail = dotted(noShowsOf(customer), customer.phone ?? customer.email);
        return (
          <Tap
            key={customer.id}
            aria-label={`Known customer: ${dotted(customer.name, detail)}`}
            onPress={() => onChoose(customer)}
            style={[styles.customer, { backgroundColor: colors.accentSoft }]}
          >
            <Text preset="label">{customer.name}</Text>
            {detail !== '' && (
              <Text preset="small" color={customer.noShows > 0 ? 'danger' : 'muted'}>
                {detail}
              </Text>
            )}
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, gap: space.s },
  customer: {
    minWidth: TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: RADIUS,
  },
});
