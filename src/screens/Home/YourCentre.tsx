import { StyleSheet } from 'react-native';
import { CentreBadge } from '../../components/centre/CentreBadge';
import { Icon } from '../../components/primitives/Icon';
import { Card, Stack } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { space } from '../../components/theme';
import { usePrefetchSchedule } from '../../hooks/bookings/useSchedule';
import { useCentre } from '../../hooks/centres/useCentres';

export function YourCentre({ centreId, onPress }: { centreId: string; onPress(): void }) {
  const name = useCentre(centreId)?.name;
  usePrefetchSchedule(centreId);
  return (
    <Card onPress={onPress} style={styles.card}>
      <CentreBadge id={centreId} name={name ?? ''} />
      <Stack grows>
        <Text preset="small" color="muted">
          Your centre
        </Text>
        <Text preset="heading">{name ?? 'Your favourite centre'}</Text>
        <Text preset="label" color="accent">
          See free slots
        </Text>
      </Stack>
      <Icon name="next" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', padding: space.m } });
