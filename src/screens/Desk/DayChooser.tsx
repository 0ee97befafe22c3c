import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/primitives/Button';
import { BareDatePicker, DatePicker } from '../../components/primitives/DatePicker';
import { DateStrip } from '../../components/primitives/DateStrip';
import { Dialog } from '../../components/primitives/Dialog';
import { Row, Stack } from '../../components/primitives/layout';
import { useDialog, useFinishDialog } from '../../hooks/ui/useDialog';
import { useForm } from '../../hooks/ui/useForm';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { addDays, daysBetween, readDate } from '../../types/rules/dates';
import { BOOKABLE_DAYS } from '../../types/rules/limits';

const PAST_DAYS = 7;
const PAGE_DAYS = PAST_DAYS + BOOKABLE_DAYS;

interface Props {
  today: string;
  date: string;
  onChoose(date: string): void;
}

function GoToDateDialog({ date, onChoose }: Omit<Props, 'today'>) {
  const finish = useFinishDialog(onChoose);
  const form = useForm({ date: readDate }, { date }, (values) => finish(values.date));
  return (
    <Dialog title="Go to a date" confirmLabel="Show day" closeLabel="Close" isLocal submission={form}>
      <DatePicker label="Date" {...form.field('date')} />
    </Dialog>
  );
}

/** Three weeks to tap, and a calendar for any other date. */
export function DayChooser({ today, date, onChoose }: Props) {
  const openDialog = useDialog();
  const isWide = useIsWide();
  const page = Math.floor((daysBetween(today, date) + PAST_DAYS) / PAGE_DAYS);
  const dates = Array.from({ length: PAGE_DAYS }, (_, index) =>
    addDays(today, page * PAGE_DAYS - PAST_DAYS + index),
  );
  // The strip scrolls to the chosen day as it is drawn anew, which it must not do under a finger.
  const [jumps, setJumps] = useState(0);
  const jump = (to: string) => {
    setJumps(jumps + 1);
    onChoose(to);
  };
  return (
    <Row gap="xs" grows>
      {isWide ? (
        <>
          <Button preset="quiet" isCompact label="Today" onPress={() => jump(today)} />
          <BareDatePicker label="Go to a date" value={date} onValueChange={jump} />
        </>
      ) : (
        <IconButton
          icon="calendar"
          label="Go to a date"
          onPress={() => openDialog(<GoToDateDialog date={date} onChoose={jump} />)}
        />
      )}
      <Stack grows style={styles.strip}>
        <DateStrip key={`${page} ${jumps}`} dates={dates} value={date} onValueChange={onChoose} />
      </Stack>
      {!isWide && page !== 0 && <Button preset="quiet" isSmall label="Today" onPress={() => jump(today)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { minWidth: 0 } });
