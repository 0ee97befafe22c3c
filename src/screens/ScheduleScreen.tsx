import { useCallback } from 'react';
import { SlotGrid } from '../components/booking/SlotGrid';
import { FavouriteStar } from '../components/centre/FavouriteStar';
import { DateStrip } from '../components/primitives/DateStrip';
import { Screen } from '../components/primitives/Screen';
import { Loaded } from '../components/primitives/states';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useBookableDay } from '../hooks/useBookableDay';
import { useCentre } from '../hooks/useCentres';
import type { Slot } from '../types/api/schedule';
import { formatDate } from '../types/phrases';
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
