import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CentreBadge } from '../../components/centre/CentreBadge';
import { FavouriteStar } from '../../components/centre/FavouriteStar';
import { describeWeek } from '../../components/centre/week';
import { formatDistance } from '../../components/format';
import { Button } from '../../components/primitives/Button';
import { Card, Row, Stack, Tap } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { space, useColors } from '../../components/theme';
import { useCentreOffer } from '../../hooks/centres/useCentreOffer';
import type { NearbyCentre } from '../../hooks/centres/useNearbyCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useNow } from '../../hooks/ui/useNow';
import type { CentreOffer } from '../../types/api/centres';
import { formatShortMoney } from '../../types/rules/money';
import { nameKickOff } from '../../types/wording/phrases';

function NextFree({ slot }: { slot: CentreOffer['nextFree'] }) {
  const now = useNow();
  if (!slot) return <Hint>No free slot in the next two weeks</Hint>;
  // A stored offer may be days old.
  if (Date.parse(slot.startAt) <= now) return null;
  return (
    <Text preset="label" color="accent">
      Next free: {nameKickOff(slot, now)}
    </Text>
  );
}

export const CentreCard = memo(function CentreCard({
  centre,
  kilometres,
  batch,
}: NearbyCentre & { batch: string }) {
  const navigation = useAppNavigation();
  const { id, name, addressText, days, slotMinutes } = centre;
  const offer = useCentreOffer(id, batch);
  const open = () => navigation.navigate('Schedule', { centreId: id });
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.top}>
        <Tap onPress={open} style={styles.about}>
          <CentreBadge id={id} name={name} />
          <Stack grows>
            <Text preset="heading">{name}</Text>
            <Hint>
              {kilometres !== undefined && <Text preset="label">{formatDistance(kilometres)} · </Text>}
              {addressText}
            </Hint>
            <Hint>{describeWeek(days).join('\n')}</Hint>
          </Stack>
        </Tap>
        <FavouriteStar centre={centre} />
      </Row>
      <Row style={[styles.offer, { borderColor: useColors().line }]}>
        <Stack grows>
          {offer && (
            <>
              <Row wraps gap="xs" style={styles.price}>
                <Text preset="figure">From {formatShortMoney(offer.fromPriceCents, offer.currency)}</Text>
                <Hint>for {slotMinutes} min</Hint>
              </Row>
              <NextFree slot={offer.nextFree} />
            </>
          )}
        </Stack>
        <Button preset="secondary" isCompact label="Book" fullLabel={`Book ${name}`} writes onPress={open} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  top: { alignItems: 'flex-start', padding: space.xs },
  about: { flex: 1, flexDirection: 'row', gap: space.m, padding: space.s, paddingRight: 0 },
  price: { alignItems: 'baseline' },
  offer: { borderTopWidth: 1, marginHorizontal: space.m, paddingVertical: space.s },
});
