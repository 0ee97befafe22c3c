import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClashes } from '../../hooks/useReservations';
import { plural } from '../../types/phrases';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';

export function ClashNotice({ centreId }: { centreId: string }) {
  const navigation = useAppNavigation();
  const count = useClashes(centreId).data?.length ?? 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${plural(count, 'booking clashes', 'bookings clash')} with the hours or pitches.`}
    >
      <Button
        preset="quiet"
        isCompact
        label="Review"
        fullLabel="Review clashes"
        onPress={() => navigation.navigate('Clashes', { centreId })}
      />
    </Notice>
  );
}
