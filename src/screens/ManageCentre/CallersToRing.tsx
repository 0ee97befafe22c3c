import { Card, Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { useCallersToRing } from '../../hooks/useClosures';
import { AffectedRows } from './AffectedRows';

export function CallersToRing({ centreId }: { centreId: string }) {
  const { data: bookings = [], error } = useCallersToRing(centreId);
  if (bookings.length === 0) return <FailureNotice failure={error ?? undefined} />;
  return (
    <Card>
      <Stack>
        <Text preset="heading" role="heading" aria-level={2}>
          Callers to ring
        </Text>
        <Hint>
          A closure cancelled their bookings, and the app cannot tell them. Each stays here until its time has
          passed.
        </Hint>
      </Stack>
      <AffectedRows bookings={bookings} />
    </Card>
  );
}
