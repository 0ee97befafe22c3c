import { ScrollView, StyleSheet } from 'react-native';
import { Tap } from '../../../components/primitives/layout';
import { Hint, Text } from '../../../components/primitives/Text';
import { RADIUS, space, TARGET, useColors } from '../../../components/theme';
import { useKnownCustomers } from '../../../hooks/desk/useReservations';
import { useAfterPause } from '../../../hooks/ui/useAfterPause';
import type { Suggestion } from '../../../types/api/customers';
import { readSearch } from '../../../types/rules/desk';
import { readPhone } from '../../../types/rules/readers';
import { formatFullDate } from '../../../types/wording/phrases';
import { dotted, noShowsOf } from '../wording';
import { valueOf } from './fields';

interface Props {
  centreId: string;
  name: string;
  phone: string;
  onChoose(customer: Suggestion): void;
}

/** Tells apart customers who have given only a name. */
export const lastBookingOf = ({ lastDate }: Pick<Suggestion, 'lastDate'>) =>
  lastDate && `Booked for ${formatFullDate(lastDate)}`;

function useMatching(centreId: string, q: string | undefined) {
  const { data = [] } = useKnownCustomers(centreId, q);
  return q === undefined ? [] : data;
}

/** It keeps its height when empty, so that the form does not move while a name is typed. */
export function Suggestions({ centreId, name, phone, onChoose }: Props) {
  const colors = useColors();
  const q = valueOf(readSearch, useAfterPause(name));
  // A known number decides whose the booking is, whatever the name, so its owner comes first.
  const byPhone = useMatching(centreId, valueOf(readPhone, useAfterPause(phone)) ?? undefined);
  const byName = useMatching(centreId, q);
  const customers = [...byPhone, ...byName.filter(({ id }) => !byPhone.some((one) => one.id === id))];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {customers.length === 0 && <Hint>{q ? '' : 'A name is enough. Known customers show here.'}</Hint>}
      {customers.map((customer) => {
        const detail = dotted(
          noShowsOf(customer),
          customer.phone ?? customer.email ?? lastBookingOf(customer),
        );
        return (
          <Tap
            key={customer.id}
            aria-label={`Known customer: ${dotted(customer.name, detail)}`}
            onPress={() => onChoose(customer)}
            style={[styles.customer, { backgroundColor: colors.accentSoft }]}
          >
            {/* The space keeps the two lines apart for voice control, which reads them as one. */}
            <Text preset="label">{`${customer.name} `}</Text>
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
