import { useCallback } from 'react';
import { SlotGrid } from '../components/booking/SlotGrid';
import { FavouriteStar } from '../components/centre/FavouriteStar';
import { DateStrip } from '../components/primitives/DateStrip';
import { Notice } from '../components/primitives/Notice';
import { Footer, Screen } from '../components/primitives/Screen';
import { Loaded } from '../components/primitives/states';
import { useBookableDay } from '../hooks/bookings/useBookableDay';
import { useBookingLimit } from '../hooks/bookings/useBookingLimit';
import { useCentre } from '../hooks/centres/useCentres';
import { useAppNavigation } from '../hooks/ui/useAppNavigation';
import type { Slot } from '../types/api/schedule';
import type { ScreenProps } from '../types/app/routes';
import { formatDate } from '../types/wording/phrases';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>) {
  const { centreId } = route.params;
  const navigation = useAppNavigation();
  const { dates, closed, chosen, date, schedule } = useBookableDay(centreId, route.params.date);
  const limit = useBookingLimit();
  const centre = useCentre(centreId) ?? schedule.data?.centre;
  // In the route, so that a reload keeps the day.
  const choose = useCallback((day: string) => navigation.setParams({ date: day }), [navigation]);
  const open = useCallback(
    (pitchId: string, { startAt, bookingId }: Slot) =>
      bookingId
        ? navigation.navigate('Booking', { bookingId })
        : navigation.navigate('BookingConfirm', { centreId, pitchId, startAt, ...(date && { date }) }),
    [navigation, centreId, date],
  );

  return (
    <Screen
      title={centre?.name ?? 'Schedule'}
      subtitle={centre && chosen && `${formatDate(chosen)} · ${centre.slotMinutes}-minute slots`}
      action={centre && <FavouriteStar centre={centre} />}
    >
      {dates.length > 0 && <DateStrip dates={dates} closed={closed} value={chosen} onValueChange={choose} />}
      <Loaded query={schedule}>{(day) => <SlotGrid key={day.date} schedule={day} onPress={open} />}</Loaded>
      {limit && (
        <Footer>
          <Notice tone="warning" message={limit} />
        </Footer>
      )}
    </Screen>
  );
}
