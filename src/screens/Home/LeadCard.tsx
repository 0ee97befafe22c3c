import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFixture, PartPill, Squad, useOpenFixture } from '../../components/match/FixtureCard';
import { Button } from '../../components/primitives/Button';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { space, useColors } from '../../components/theme';
import { isMatch, type Fixture } from '../../hooks/bookings/useUpcoming';
import { useOpenTab } from '../../hooks/ui/useAppNavigation';
import { useNow } from '../../hooks/ui/useNow';
import { nameKickOff } from '../../types/wording/phrases';

const Turf = ({ children }: { children: ReactNode }) => (
  <View style={[styles.turf, { backgroundColor: useColors().turf }]}>{children}</View>
);

export function NextGame({ fixture }: { fixture: Fixture }) {
  const now = useNow();
  const isOn = Date.parse(fixture.startAt) <= now;
  return (
    <Card onPress={useOpenFixture(fixture)} style={styles.card}>
      <Turf>
        <Text preset="display" color="onTurf" maxFontSizeMultiplier={1.3}>
          {isOn ? `On now, until ${fixture.localEnd}` : nameKickOff(fixture, now)}
        </Text>
        <Row wraps gap="xs" style={styles.spread}>
          <Text preset="strong" color="onTurf" style={styles.name}>
            {fixture.centreName}
          </Text>
          <PartPill fixture={fixture} />
        </Row>
        <Text preset="caption" color="onTurfMuted">
          {describeFixture(fixture)}
        </Text>
      </Turf>
      {isMatch(fixture) && (
        <Stack gap="m" style={styles.below}>
          <Squad match={fixture} />
        </Stack>
      )}
    </Card>
  );
}

export function NoGame({ book }: { book(): void }) {
  const openTab = useOpenTab();
  return (
    <Card style={styles.card}>
      <Turf>
        <Text preset="title" color="onTurf" role="heading" aria-level={2}>
          No matches yet
        </Text>
        <Text color="onTurfMuted">Book a pitch for your own game, or join one that needs players.</Text>
      </Turf>
      <Row wraps gap="s" style={styles.below}>
        <Stack style={styles.action}>
          <Button isCompact label="Book a pitch" writes onPress={book} />
        </Stack>
        <Stack style={styles.action}>
          <Button isCompact preset="secondary" label="Find a match" onPress={() => openTab('Find')} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  turf: { padding: space.l, gap: space.xs },
  below: { padding: space.l },
  spread: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
