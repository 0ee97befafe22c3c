import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { useBookingWrites } from '../../hooks/useBookings';
import { useBlockWrites } from '../../hooks/useReservations';
import type { Times } from '../../types/api/common';
import type { Reservation } from '../../types/api/desk';
import type { Block } from '../../types/api/schedule';
import { formatMoney } from '../../types/money';
import { formatKickOff } from '../../types/phrases';
import { ReasonDialog } from './ReasonDialog';

const CLASHES = { outside_hours: 'Outside opening hours', pitch_inactive: 'Pitch is closed' };

function TimedRow({ times, action, children }: { times: Times; action: ReactNode; children: ReactNode }) {
  return (
    <Row>
      <Stack style={styles.times}>
        <Text preset="heading">{times.localStart}</Text>
        <Hint>{times.localEnd}</Hint>
      </Stack>
      <Stack grows>{children}</Stack>
      {action}
    </Row>
  );
}

export const ReservationRow = memo(function ReservationRow({ reservation }: { reservation: Reservation }) {
  const [isCancelling, setCancelling] = useState(false);
  const { bookedBy, clash, localStart } = reservation;
  return (
    <TimedRow
      times={reservation}
      action={
        !reservation.hasEnded && (
          <IconButton
            icon="cancelled"
            color="danger"
            label={`Cancel ${bookedBy.displayName} at ${localStart}`}
            writes
            onPress={() => setCancelling(true)}
          />
        )
      }
    >
      <Text preset="strong">
        {bookedBy.displayName} · {formatMoney(reservation.priceCents, reservation.currency)}
      </Text>
      {bookedBy.email !== null && <Hint selectable>{bookedBy.email}</Hint>}
      {clash && <Pill tone="warning" label={CLASHES[clash]} />}
      {isCancelling && (
        <CancelReservationDialog reservation={reservation} onClose={() => setCancelling(false)} />
      )}
    </TimedRow>
  );
});

function CancelReservationDialog({ reservation, onClose }: { reservation: Reservation; onClose(): void }) {
  const { cancelBooking } = useBookingWrites();
  return (
    <ReasonDialog
      title="Cancel this reservation?"
      message={`${reservation.bookedBy.displayName} loses ${reservation.pitchName} on ${formatKickOff(reservation)}.`}
      hint="The booker and the players see it."
      confirmLabel="Cancel reservation"
      closeLabel="Keep reservation"
      isDestructive
      onConfirm={(reason) => cancelBooking(reservation.id, reason)}
      onClose={onClose}
    />
  );
}

export function UnblockDialog({ block, onClose }: { block: Block; onClose(): void }) {
  const { unblock } = useBlockWrites();
  return (
    <ConfirmDialog
      title="Unblock this time?"
      message={`It is blocked from ${formatKickOff(block)} until ${block.localEnd} for: ${block.reason}`}
      confirmLabel="Unblock"
      closeLabel="Keep blocked"
      onConfirm={() => unblock(block.id)}
      onClose={onClose}
    />
  );
}

export function BlockRow({ block }: { block: Block }) {
  const [isUnblocking, setUnblocking] = useState(false);
  return (
    <TimedRow
      times={block}
      action={
        <IconButton
          icon="unblock"
          color="muted"
          label={`Unblock ${block.localStart}`}
          writes
          onPress={() => setUnblocking(true)}
        />
      }
    >
      <Text preset="strong" color="warning">
        Blocked
      </Text>
      <Hint>{block.reason}</Hint>
      {isUnblocking && <UnblockDialog block={block} onClose={() => setUnblocking(false)} />}
    </TimedRow>
  );
}

const styles = StyleSheet.create({ times: { minWidth: 48 } });
