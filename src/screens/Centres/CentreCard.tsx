import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FavouriteStar } from '../../components/centre/FavouriteStar';
import { formatDistance } from '../../components/format';
import { Button } from '../../components/primitives/Button';
import { Card, Row, Stack, Tap } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { space, TARGET } from '../../components/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Centre } from '../../types/api/centres';

export const CentreCard = memo(function CentreCard({
  centre,
  kilometres,
}: {
  centre: Centre;
  kilometres?: number;
}) {
  const navigation = useAppNavigation();
  const { id, name, addressText, openTime, closeTime } = centre;
  const open = () => navigation.navigate('Schedule', { centreId: id });
  return (
    <Card style={styles.card}>
      <Tap onPress={open} style={styles.about}>
        <Text preset="heading">{name}</Text>
        <Hint>{addressText}</Hint>
        <Row wraps gap="s" style={styles.facts}>
          {kilometres !== undefined && (
            <Text preset="label" color="accent">
              {formatDistance(kilometres)}
            </Text>
          )}
          <Text preset="caption">
            {openTime === closeTime ? 'Open all day' : `Open ${openTime}–${closeTime}`}
          </Text>
        </Row>
      </Tap>
      <Stack style={styles.actions}>
        <FavouriteStar centre={centre} />
        <Button preset="secondary" isCompact label="Book" fullLabel={`Book ${name}`} writes onPress={open} />
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  about: { flex: 1, minHeight: TARGET, padding: space.l },
  facts: { marginTop: space.s },
  actions: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: space.m,
    paddingLeft: 0,
    paddingTop: space.s,
  },
});
