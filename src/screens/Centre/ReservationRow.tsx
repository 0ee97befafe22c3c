import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LateMark } from '../../components/booking/LateMark';
import { lookUp } from '../../components/format';
import { IconButton } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Row, Stack, Tap } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { ReasonDialog } from '../../components/primitives/ReasonDialog';
import { Hint, Text } from '../../components/primitives/Text';
import { useOpenPlayer } from '../../hooks/useAppNavigation';
import { useBookingWrites } from '../../hooks/useBookings';
import { useDialog } from '../../hooks/useDialog';
import { useBlockWrites } from '../../hooks/useReservations';
import type { Times } from '../../types/api/common';
import type { Reservation } from '../../types/api/desk';
import type { Block } from '../../types/api/schedule';
import { formatMoney } from '../../types/money';
import { formatKickOff } from '../../types/phrases';

const CLASHES = { outside_hours: 'Outside opening hours', pitch_inactive: 'Pitch is closed' };

interface UnderDay {
  /** The day that the list shows, if the row does not stand under its own date. */
  openingDay?: string;
}

function TimedRow({
  times,
  openingDay,
  action,
  children,
}: UnderDay & { times: Times; action: ReactNode; children: ReactNode }) {
  return (
    <Row>
      <Stack style={styles.times}>
        <Text preset="heading">{times.localStart}</Text>
        <Hint>{times.localEnd}</Hint>
        {openingDay && <LateMark times={times} openingDay={openingDay} />}
      </Stack>
      <Stack grows>{children}</Stack>
      {action}
    </Row>
  );
}

export const ReservationRow = memo(function ReservationRow({
  reservation,
  openingDay,
}: UnderDay & { reservation: Reservation }) {
  const openDialog = useDialog();
  const openPlayer = useOpenPlayer();
  const { bookedBy, clash, localStart } = reservation;
  const name = (
    <Text preset="strong">
      {bookedBy.displayName} · {formatMoney(reservation.priceCents, reservation.currency)}
    </Text>
  );
  return (
    <TimedRow
      times={reservation}
      openingDay={openingDay}
      action={
        !reservation.hasEnded && (
          <IconButton
            icon="cancelled"
            color="danger"
            label={`Cancel ${bookedBy.displayName} at ${localStart}`}
            writes
            onPress={() => openDialog(<CancelReservationDialog reservation={reservation} />)}
          />
        )
      }
    >
      {bookedBy.email === null ? (
        name
      ) : (
        <>
          <Tap role="link" repeats={false} hitSlop={11} onPress={() => openPlayer(bookedBy.userId)}>
            {name}
          </Tap>
          <Hint selectable>{bookedBy.email}</Hint>
        </>
      )}
      {clash && <Pill tone="warning" label={lookUp(CLASHES, clash) ?? 'Clashes with the schedule'} />}
    </TimedRow>
  );
});

function CancelReservationDialog({ reservation }: { reservation: Reservation }) {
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
    />
  );
}

export function UnblockDialog({ block }: { block: Block }) {
  const { unblock } = useBlockWrites();
  return (
    <ConfirmDialog
      title="Unblock this time?"
      message={`It is blocked from ${formatKickOff(block)} until ${block.localEnd} for: ${block.reason}`}
      confirmLabel="Unblock"
      closeLabel="Keep blocked"
      onConfirm={() => unblock(block.id)}
    />
  );
}

export function BlockRow({ block, openingDay }: UnderDay & { block: Block }) {
  const openDialog = useDialog();
  return (
    <TimedRow
      times={block}
      openingDay={openingDay}
      action={
        <IconButton
          icon="unblock"
          color="muted"
          label={`Unblock ${block.localStart}`}
          writes
          onPress={() => openDialog(<UnblockDialog block={block} />)}
        />
      }
    >
      <Text preset="strong" color="warning">
        Blocked
      </Text>
      <Hint>{block.reason}</Hint>
    </TimedRow>
  );
}

const styles = StyleSheet.create({ times: { minWidth: 48 } });
