import { Card, Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { useCallersToRing } from '../../hooks/centres/useClosures';
import type { AffectedBooking } from '../../types/api/schedule';
import { AffectedRows, type AffectedRow } from './AffectedRows';

/** One call covers all that a customer had booked. */
function oneRowEach(bookings: AffectedBooking[]) {
  const rows = new Map<string | null, AffectedRow & { laterCount: number }>();
  for (const booking of bookings) {
    const row = rows.get(booking.customerId);
    if (!row) rows.set(booking.customerId, { ...booking, laterCount: 0 });
    else row.laterCount += 1;
    if (row?.currency === booking.currency) row.paidCents += booking.paidCents;
  }
  return [...rows.values()];
}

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
      <AffectedRows bookings={oneRowEach(bookings)} />
    </Card>
  );
}
