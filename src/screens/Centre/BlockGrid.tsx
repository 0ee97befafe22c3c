import { useCallback } from 'react';
import { SlotGrid } from '../../components/booking/SlotGrid';
import { overlap } from '../../components/format';
import { ReasonDialog } from '../../components/primitives/ReasonDialog';
import { Loaded } from '../../components/primitives/states';
import { useDialog } from '../../hooks/useDialog';
import { useBlockWrites } from '../../hooks/useReservations';
import { useSchedule } from '../../hooks/useSchedule';
import type { Times } from '../../types/api/common';
import type { ReservationDay } from '../../types/api/desk';
import type { Slot } from '../../types/api/schedule';
import { formatKickOff } from '../../types/phrases';
import { UnblockDialog } from './ReservationRow';

const isChangeable = ({ state }: Slot) => state === 'free' || state === 'taken' || state === 'blocked';

/** `day` is as it was at the tap. A booking made since then refuses the block, and is never cancelled by it. */
function SlotDialog({ day, pitchId, slot }: { day: ReservationDay; pitchId: string; slot: Slot }) {
  const { block } = useBlockWrites();
  const isInTheWay = (other: Times & { pitchId: string }) =>
    other.pitchId === pitchId && overlap(other, slot);
  const existing = day.blocks.find(isInTheWay);
  if (existing && slot.state === 'blocked') return <UnblockDialog block={existing} />;

  const booked = slot.state === 'free' ? [] : day.items.filter(isInTheWay);
  const where = `${day.pitches.find(({ id }) => id === pitchId)?.name} on ${formatKickOff(slot)}`;
  const wording =
    booked.length === 0
      ? {
          title: 'Block this slot?',
          message: `Nobody can book ${where}.`,
          hint: 'Only staff see it.',
          confirmLabel: 'Block slot',
        }
      : {
          title: 'This slot is booked',
          message: `${booked.map(({ bookedBy }) => bookedBy.displayName).join(' and ')} booked ${where}. To block it, cancel first.`,
          hint: 'The booker and the players see it.',
          confirmLabel: 'Cancel booking and block',
        };
  const { startAt, endAt } = slot;
  const cancelBookingIds = booked.map(({ id }) => id);
  return (
    <ReasonDialog
      {...wording}
      closeLabel="Leave as it is"
      isDestructive={booked.length > 0}
      onConfirm={(reason) => block(pitchId, { startAt, endAt, reason, cancelBookingIds })}
    />
  );
}

export function BlockGrid({ centreId, date, day }: { centreId: string; date?: string; day: ReservationDay }) {
  const openDialog = useDialog();
  const choose = useCallback(
    (pitchId: string, slot: Slot) => openDialog(<SlotDialog day={day} pitchId={pitchId} slot={slot} />),
    [openDialog, day],
  );
  return (
    <Loaded query={useSchedule(centreId, date)}>
      {(schedule) => (
        <SlotGrid key={schedule.date} schedule={schedule} canPress={isChangeable} onPress={choose} />
      )}
    </Loaded>
  );
}
