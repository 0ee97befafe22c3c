import { useOpenTab } from '../../hooks/ui/useAppNavigation';
import type { Schedule } from '../../types/api/schedule';
import { weekdayName, weekdayOf } from '../../types/rules/hours';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/states';

/** Says why a day has no grid. */
export function NoSlots({ schedule: { centre, date, pitches } }: { schedule: Schedule }) {
  const weekday = weekdayOf(date);
  const openTab = useOpenTab();
  if (pitches.length === 0) {
    return (
      <EmptyState
        title="Not taking bookings"
        message="This centre has no pitch open for booking. Bookings already made stand."
      >
        <Button label="See other centres" onPress={() => openTab('Centres')} />
      </EmptyState>
    );
  }
  if (!centre.days[weekday - 1])
    return <EmptyState title={`Closed on ${weekdayName(weekday)}s`} message="Pick another day above." />;
  if (pitches.some(({ slots }) => slots.at(-1)?.state === 'past'))
    return (
      <EmptyState title="No more slots today" message="The last one has started. Pick another day above." />
    );
  return <EmptyState title="Closed on this day" message="Pick another day above." />;
}
