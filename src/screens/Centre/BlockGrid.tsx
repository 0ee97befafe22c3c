import { useCallback, useState } from 'react';
import { SlotGrid } from '../../components/booking/SlotGrid';
import { Loaded } from '../../components/primitives/states';
import { useBookingWrites } from '../../hooks/useBookings';
import { useBlockWrites } from '../../hooks/useReservations';
import { useSchedule } from '../../hooks/useSchedule';
import type { Times } from '../../types/api/common';
import type { ReservationDay } from '../../types/api/desk';
import type { Slot } from '../../types/api/schedule';
import { formatKickOff } from '../../types/phrases';
import { ReasonDialog } from './ReasonDialog';
import { UnblockDialog } from './ReservationRow';

interface Choice {
  pitchId: string;
  slot: Slot;
}

const isNotPast = ({ state }: Slot) => state !== 'past';

/** What it offers follows the day's data, so it turns to "cancel first" if someone books while it is open. */
function SlotDialog({ day, pitchId, slot, onClose }: Choice & { day: ReservationDay; onClose(): void }) {
  const { block } = useBlockWrites();
  const { cancelBooking } = useBookingWrites();
  const overlaps = (other: Times & { pitchId: string }) =>
    other.pitchId === pitchId && other.startAt < slot.endAt && other.endAt > slot.startAt;
  const existing = day.blocks.find(overlaps);
  if (existing && slot.state === 'blocked') return <UnblockDialog block={existing} onClose={onClose} />;

  const booked = day.items.filter(overlaps);
  const where = `${day.pitches.find(({ id }) => id === pitchId)?.name} on ${formatKickOff(slot)}`;
  async function cancelAndBlock(reason: string) {
    for (const { id } of booked) await cancelBooking(id, reason);
    await block(pitchId, { startAt: slot.startAt, endAt: slot.endAt, reason });
  }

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
  return (
    <ReasonDialog
      {...wording}
      closeLabel="Leave as it is"
      isDestructive={booked.length > 0}
      onConfirm={cancelAndBlock}
      onClose={onClose}
    />
  );
}

export function BlockGrid({ centreId, date, day }: { centreId: string; date?: string; day: ReservationDay }) {
  const [choice, setChoice] = useState<Choice>();
  const choose = useCallback((pitchId: string, slot: Slot) => setChoice({ pitchId, slot }), []);
  return (
    <>
      <Loaded query={useSchedule(centreId, date)}>
        {(schedule) => (
          <SlotGrid key={schedule.date} schedule={schedule} canPress={isNotPast} onPress={choose} />
        )}
      </Loaded>
      {choice && <SlotDialog {...choice} day={day} onClose={() => setChoice(undefined)} />}
    </>
  );
}
