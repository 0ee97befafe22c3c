import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { column, RADIUS, space, useColors } from '../../components/theme';
import { useAnnouncement } from '../../contexts/display/announcer';
import { inBatches } from '../../hooks/centres/useCentreOffer';
import type { NearbyCentre } from '../../hooks/centres/useNearbyCentres';
import { plural } from '../../types/wording/phrases';
import { CentreCard } from './CentreCard';

/** The cards of a pin. They cover no more than the lower half of the map, so a pin in the middle stays in view. */
export function ChosenCentres({ items, close }: { items: NearbyCentre[]; close(): void }) {
  const colors = useColors();
  const title = `${plural(items.length, 'centre')} here`;
  useAnnouncement(title);
  return (
    <View style={[column, styles.panel, { backgroundColor: colors.ground, borderColor: colors.line }]}>
      <Row style={styles.header}>
        <Stack grows>
          <Text preset="label" color="muted" role="heading" aria-level={2}>
            {title}
          </Text>
        </Stack>
        <IconButton icon="close" label="Close" onPress={close} />
      </Row>
      <FlatList
        data={inBatches(items)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CentreCard {...item} />}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '50%', borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  header: { paddingLeft: space.l, paddingRight: space.s },
  cards: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.m },
});
