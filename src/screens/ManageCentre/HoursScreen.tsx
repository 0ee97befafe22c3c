import { Button } from '../../components/primitives/Button';
import { Form } from '../../components/primitives/Form';
import { Card } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { Hint } from '../../components/primitives/Text';
import { useCentreQuery, useCentreWrites } from '../../hooks/centres/useCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { refuseFields, useForm } from '../../hooks/ui/useForm';
import type { Centre } from '../../types/api/centres';
import type { ScreenProps } from '../../types/app/routes';
import { problemInWeek, weekdayName, WEEKDAYS } from '../../types/rules/hours';
import { DayRow, fromDayText, readDay, toDayText } from './DayRow';

const byWeekday = <Value,>(valueOf: (weekday: number) => Value) =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekdayName(weekday), valueOf(weekday)]));

function HoursForm({ centre }: { centre: Centre }) {
  const navigation = useAppNavigation();
  const { setHours } = useCentreWrites();
  const stored = byWeekday((weekday) => {
    const hours = centre.days[weekday - 1];
    return toDayText({ ...(hours ?? centre), isOpen: Boolean(hours) });
  });
  const form = useForm(
    byWeekday(() => readDay),
    stored,
    (days) => {
      const week = WEEKDAYS.map((weekday) => days[weekdayName(weekday)] ?? null);
      refuseFields(byWeekday((weekday) => problemInWeek(week, weekday, centre.slotMinutes)));
      return setHours(centre.id, week);
    },
  );

  const rows = WEEKDAYS.map((weekday) => ({ weekday, ...form.field(weekdayName(weekday)) }));
  const [model, ...otherOpenDays] = rows.filter(({ value }) => fromDayText(value).isOpen);
  return (
    <Form form={form} submitLabel="Save" onSaved={navigation.goBack}>
      <Card>
        {rows.map((row) => (
          <DayRow key={row.weekday} {...row} />
        ))}
      </Card>
      {model && otherOpenDays.some(({ value }) => value !== model.value) && (
        <Button
          preset="secondary"
          icon="copy"
          label={`Copy ${weekdayName(model.weekday)} to the open days`}
          onPress={() => otherOpenDays.forEach((row) => row.onValueChange(model.value))}
        />
      )}
      <Hint>
        A closing time at or before opening is on the next day. Bookings already made stand, and you are shown
        any that now clash.
      </Hint>
    </Form>
  );
}

export function HoursScreen({ route }: ScreenProps<'Hours'>) {
  const centre = useCentreQuery(route.params.centreId);
  return (
    <Screen title="Hours by weekday" subtitle={centre.data?.name}>
      <Loaded query={centre}>{(loaded) => <HoursForm centre={loaded} />}</Loaded>
    </Screen>
  );
}
