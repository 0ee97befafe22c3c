import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { formatDate } from '../../types/wording/phrases';
import { RADIUS, space, useColors } from '../theme';
import { Button } from './Button';
import type { DateChoosing } from './DatePicker';
import { useBoxStyle } from './Field';
import { Icon } from './Icon';
import { Row, Tap } from './layout';
import { Text } from './Text';

// The platform's calendar takes instants, and shows them on the phone's own clock.
const onPhoneClock = (date: string, time = '12:00') => new Date(`${date}T${time}:00`);
const dateOnPhone = (instant: Date) =>
  new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())).toISOString().slice(0, 10);

function calendarOf({ value, min, max }: DateChoosing) {
  const wanted = value || dateOnPhone(new Date());
  const shown = min && wanted < min ? min : max && wanted > max ? max : wanted;
  return {
    value: onPhoneClock(shown),
    minimumDate: min ? onPhoneClock(min, '00:00') : undefined,
    maximumDate: max ? onPhoneClock(max, '23:59') : undefined,
  };
}

/** iOS has a calendar but no dialog for it. It reports turning to another year too, so a choice is confirmed. */
function CalendarSheet({ onClose, ...choosing }: DateChoosing & { onClose(): void }) {
  const colors = useColors();
  const calendar = calendarOf(choosing);
  const [chosen, setChosen] = useState(calendar.value);
  const confirm = () => {
    onClose();
    choosing.onValueChange(dateOnPhone(chosen));
  };
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <DateTimePicker
            {...calendar}
            value={chosen}
            display="inline"
            accentColor={colors.accent}
            onValueChange={(_event, date) => setChosen(date)}
          />
          <Row style={styles.actions}>
            <Button preset="quiet" label="Cancel" onPress={onClose} />
            <Button label="Done" onPress={confirm} />
          </Row>
        </View>
      </View>
    </Modal>
  );
}

export function DateBox(choosing: DateChoosing) {
  const { label, value, problem, onValueChange } = choosing;
  const [isOpen, setOpen] = useState(false);
  const spelled = value ? `${formatDate(value)} ${value.slice(0, 4)}` : 'Choose';
  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setOpen(true);
    DateTimePickerAndroid.open({
      ...calendarOf(choosing),
      onValueChange: (_event, date) => onValueChange(dateOnPhone(date)),
    });
  }
  return (
    <>
      <Tap aria-label={`${label}: ${spelled}`} onPress={open} style={[useBoxStyle(problem), styles.box]}>
        <Text color={value ? 'text' : 'muted'} style={styles.date}>
          {spelled}
        </Text>
        <Icon name="calendar" color="muted" size={20} />
      </Tap>
      {isOpen && <CalendarSheet {...choosing} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.s },
  date: { flexShrink: 1 },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { borderRadius: RADIUS },
  actions: { justifyContent: 'flex-end', padding: space.m },
});
