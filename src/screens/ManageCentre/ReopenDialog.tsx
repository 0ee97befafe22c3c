import { ConfirmDialog } from '../../components/primitives/Dialog';
import { useCentre, usePitches } from '../../hooks/centres/useCentres';
import { useClosures, useClosureWrites } from '../../hooks/centres/useClosures';
import type { Centre, Pitch } from '../../types/api/centres';
import type { Closure, Closures } from '../../types/api/schedule';
import { addDays, daysBetween } from '../../types/rules/dates';
import { coversPitch, weekdayName, weekdayOf } from '../../types/rules/hours';

/** What players can do once a closure has gone, given whatever else keeps its days closed. */
function describeOutcome(closure: Closure, { items, today }: Closures, centre: Centre, pitches: Pitch[]) {
  if (centre.hidden) return 'Players still cannot book, since the centre is hidden.';
  const freed = pitches.filter(({ id, active }) => active && coversPitch(closure, id));
  if (freed.length === 0)
    return 'Players still cannot book, since none of these pitches is open for booking.';

  const first = closure.fromDate < today ? today : closure.fromDate;
  const dates = Array.from({ length: daysBetween(first, closure.toDate) + 1 }, (_, days) =>
    addDays(first, days),
  );
  const openDates = dates.filter((date) => centre.days[weekdayOf(date) - 1]);
  if (openDates.length === 0) {
    const weekdays = new Set(dates.map((date) => `${weekdayName(weekdayOf(date))}s`));
    return `Players still cannot book, since the centre is closed on ${[...weekdays].join(' and ')}.`;
  }

  const others = items.filter(({ id }) => id !== closure.id);
  const closedBy = openDates.flatMap((date) => {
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
  const centre = useCentre(centreId);
  const outcome = closures && centre && pitches && describeOutcome(closure, closures, centre, pitches);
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
