import { ConfirmDialog } from '../../components/primitives/Dialog';
import { useCentre, usePitches } from '../../hooks/useCentres';
import { useClosures, useClosureWrites } from '../../hooks/useClosures';
import type { Pitch } from '../../types/api/centres';
import type { Closure, Closures } from '../../types/api/schedule';
import { addDays, daysBetween } from '../../types/dates';
import { coversPitch } from '../../types/hours-rules';

/** What players can do once a closure has gone, given whatever else keeps its days closed. */
function describeOutcome(closure: Closure, { items, today }: Closures, pitches: Pitch[]) {
  const freed = pitches.filter(({ id, active }) => active && coversPitch(closure, id));
  if (freed.length === 0)
    return 'Players still cannot book, since none of these pitches is open for booking.';

  const first = closure.fromDate < today ? today : closure.fromDate;
  const dates = Array.from({ length: daysBetween(first, closure.toDate) + 1 }, (_, days) =>
    addDays(first, days),
  );
  const others = items.filter(({ id }) => id !== closure.id);
  const closedBy = dates.flatMap((date) => {
    const onTheDay = others.filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
    return freed.map(({ id }) => onTheDay.find((other) => coversPitch(other, id)));
  });
  const reasons = [...new Set(closedBy.flatMap((other) => (other ? `“${other.reason}”` : [])))].join(', ');
  if (reasons === '') return 'Players can book again at once.';
  return closedBy.every(Boolean)
    ? `Players still cannot book, since another closure applies: ${reasons}.`
    : `Players can book again, except where another closure applies: ${reasons}.`;
}

interface Props {
  centreId: string;
  closure: Closure;
  /** Its days and pitches, in words. */
  what: string;
}

/** It follows the other closures while it is open, since a colleague may add one. */
export function ReopenDialog({ centreId, closure, what }: Props) {
  const { reopen } = useClosureWrites(centreId);
  const [closures, pitches] = [useClosures(centreId).data, usePitches(centreId).data];
  const outcome = useCentre(centreId)?.hidden
    ? 'Players still cannot book, since the centre is hidden.'
    : closures && pitches && describeOutcome(closure, closures, pitches);
  return (
    <ConfirmDialog
      title="Reopen these days?"
      message={[`${what}.`, outcome, 'Cancelled bookings do not come back.'].filter(Boolean).join(' ')}
      confirmLabel="Reopen"
      closeLabel="Keep closed"
      onConfirm={() => reopen(closure.id)}
    />
  );
}
