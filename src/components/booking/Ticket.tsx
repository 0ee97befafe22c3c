import { StyleSheet, View } from 'react-native';
import { canCancelAt } from '../../hooks/api/moments';
import { useCentre } from '../../hooks/centres/useCentres';
import { useNow } from '../../hooks/ui/useNow';
import type { Booking } from '../../types/api/bookings';
import type { Deadline, Times } from '../../types/api/common';
import { howToCallOff } from '../../types/rules/centres';
import { CANCEL_NOTICE_HOURS } from '../../types/rules/limits';
import { formatDate, formatDeadline, formatHours } from '../../types/wording/phrases';
import { formatDuration, sentences } from '../format';
import { Card, Stack } from '../primitives/layout';
import { Notice } from '../primitives/Notice';
import { Hint, Text } from '../primitives/Text';
import { space, useColors } from '../theme';
import type { Balance } from './balance';
import { TicketMoney } from './TicketMoney';

type Props = Times & Balance & Pick<Booking, 'centreName' | 'addressText' | 'pitchName'>;

/** When, where and how much: the same before and after booking. */
export function Ticket(ticket: Props) {
  return (
    <Card style={styles.card}>
      <View style={[styles.part, { backgroundColor: useColors().turf }]}>
        <Text preset="strong" color="onTurfMuted">
          {formatDate(ticket.localDate)} · {formatDuration(ticket)}
        </Text>
        <Text preset="display" color="onTurf" maxFontSizeMultiplier={1.3}>
          {formatHours(ticket)}
        </Text>
      </View>
      <Stack gap="m" style={styles.part}>
        <View>
          <Text preset="strong">
            {ticket.pitchName} · {ticket.centreName}
          </Text>
          <Hint>{ticket.addressText}</Hint>
        </View>
        <TicketMoney {...ticket} />
      </Stack>
    </Card>
  );
}

function TooLateNotice({ centreId }: { centreId: string }) {
  const centre = useCentre(centreId);
  return (
    <Notice
      tone="warning"
      message={sentences(
        `The start is less than ${CANCEL_NOTICE_HOURS} hours away, so this booking cannot be cancelled.`,
        centre && howToCallOff(centre),
      )}
    />
  );
}

export function DeadlineNotice({ deadline, centreId }: { deadline: Deadline; centreId: string }) {
  return canCancelAt(useNow(), deadline) ? (
    <Notice message={`You can cancel until ${formatDeadline(deadline)}.`} />
  ) : (
    <TooLateNotice centreId={centreId} />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  part: { padding: space.l },
});
