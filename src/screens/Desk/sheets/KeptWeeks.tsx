import { Notice } from '../../../components/primitives/Notice';
import { useReservations } from '../../../hooks/desk/useReservations';
import { useFollowingBookings } from '../../../hooks/money/usePayments';
import type { Reservation } from '../../../types/api/desk';
import { formatKickOff } from '../../../types/wording/phrases';
import { namePitches } from '../../ManageCentre/wording';
import { dotted } from '../wording';

/** Names the later bookings that were changed alone, which "This and following" leaves as they are. */
export function KeptWeeks({
  reservation,
  of,
}: {
  reservation: Reservation;
  of: 'keptInEdit' | 'keptInMove';
}) {
  const kept = useFollowingBookings(reservation).data?.[of] ?? [];
  const pitches = useReservations(reservation.centreId).data?.pitches ?? [];
  if (kept.length === 0) return null;
  const heading =
    kept.length === 1
      ? 'This one was changed alone, and stays as it is:'
      : 'These were changed alone, and stay as they are:';
  const lines = kept.map((one) => dotted(formatKickOff(one), namePitches([one.pitchId], pitches)));
  return <Notice icon="repeat" message={[heading, ...lines].join('\n')} />;
}
