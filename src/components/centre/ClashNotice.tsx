import { StyleSheet, View } from 'react-native';
import { useClashes } from '../../hooks/desk/useReservations';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { plural } from '../../types/wording/phrases';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { space } from '../theme';

/** Fills a notice's padding, so that the notice takes little room from the diary. */
export const ReviewButton = ({ what, onPress }: { what: string; onPress(): void }) => (
  <View style={styles.review}>
    <Button preset="quiet" isCompact label="Review" fullLabel={`Review ${what}`} onPress={onPress} />
  </View>
);

export function ClashNotice({ centreId }: { centreId: string }) {
  const navigation = useAppNavigation();
  const count = useClashes(centreId).data?.length ?? 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${plural(count, 'booking clashes', 'bookings clash')} with the schedule.`}
    >
      <ReviewButton what="clashes" onPress={() => navigation.navigate('Clashes', { centreId })} />
    </Notice>
  );
}

const styles = StyleSheet.create({ review: { margin: -space.m, marginLeft: 0 } });
