import { isMatch, useUpcoming } from '../../hooks/bookings/useUpcoming';
import type { Times } from '../../types/api/common';
import { formatHours } from '../../types/wording/phrases';
import { overlap } from '../format';
import { Notice } from '../primitives/Notice';

/** Warns that the user is due on another pitch at these times. */
export function OverlapNotice({ times, pitchId }: { times: Times; pitchId: string }) {
  const other = useUpcoming().data?.find((fixture) => overlap(fixture, times) && fixture.pitchId !== pitchId);
  if (!other) return null;
  return (
    <Notice
      tone="warning"
      message={`You already have a ${isMatch(other) ? 'match' : 'booking'} at this time: ${formatHours(other)}, ${other.centreName}.`}
    />
  );
}
