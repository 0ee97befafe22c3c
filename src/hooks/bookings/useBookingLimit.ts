import { problemAtBookingLimit } from '../../types/rules/limits';
import { useNow } from '../ui/useNow';
import { useMyBookings } from './useBookings';

/** Says that the user can book nothing more, if so. The server has the last word. */
export function useBookingLimit() {
  const now = useNow();
  const ahead = useMyBookings().data?.filter(
    ({ countsTowardLimit, hasStarted, startAt }) =>
      countsTowardLimit && !hasStarted && Date.parse(startAt) > now,
  );
  return problemAtBookingLimit(ahead?.length ?? 0);
}
