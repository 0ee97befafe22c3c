import { useCallback } from 'react';
import { DateStrip } from '../components/DateStrip';
import { FavouriteStar } from '../components/FavouriteStar';
import { formatDate } from '../components/format';
import { Screen } from '../components/Screen';
import { SlotGrid } from '../components/SlotGrid';
import { Loaded } from '../components/states';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCentre } from '../hooks/useCentres';
import { useBookableDay } from '../hooks/useSchedule';
import type { Slot } from '../types/replies';
import type { ScreenProps } from '../types/routes';

const isFree = ({ state }: Slot) => state === 'free';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>) {
  const { centreId } = route.params;
  const navigation = useAppNavigation();
  const { dates, chosen, choose, date, schedule } = useBookableDay(centreId);
  const centre = useCentre(centreId) ?? schedule.data?.centre;
  const confirm = useCallback(
    (pitchId: string, { startAt }: Slot) =>
      navigation.navigate('BookingConfirm', { centreId, pitchId, startAt, ...(date && { date }) }),
    [navigation, centreId, date],
  );

  return (
    <Screen
      title={centre?.name ?? 'Schedule'}
      subtitle={centre && chosen && `${formatDate(chosen)} · ${centre.slotMinutes}-minute slots`}
      action={centre && <FavouriteStar centre={centre} />}
    >
      {dates.length > 0 && <DateStrip dates={dates} value={chosen} onValueChange={choose} />}
      <Loaded query={schedule}>
        {(day) => <SlotGrid key={day.date} schedule={day} canPress={isFree} onPress={confirm} />}
      </Loaded>
    </Screen>
  );
}
