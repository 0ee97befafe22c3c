import { StyleSheet, View } from 'react-native';
import { CANCEL_NOTICE_HOURS } from '../types/limits';
import type { Booking, Deadline, Times } from '../types/replies';
import { formatDate, formatDeadline, formatDuration, formatHours, formatMoney } from './format';
import { Card, Row, Stack } from './layout';
import { Notice } from './Notice';
import { Hint, Text } from './Text';
import { space, useColors } from './theme';

type Props = Times & Pick<Booking, 'centreName' | 'addressText' | 'pitchName' | 'priceCents' | 'currency'>;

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
        <Row wraps style={styles.spread}>
          <Text color="muted">Pay at the centre</Text>
          <Text preset="title">{formatMoney(ticket.priceCents, ticket.currency)}</Text>
        </Row>
      </Stack>
    </Card>
  );
}

export function DeadlineNotice({ deadline }: { deadline: Deadline }) {
  return deadline.canCancel ? (
    <Notice message={`You can cancel until ${formatDeadline(deadline)}.`} />
  ) : (
    <Notice
      tone="warning"
      message={`The start is less than ${CANCEL_NOTICE_HOURS} hours away, so this booking cannot be cancelled.`}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  part: { padding: space.l },
  spread: { justifyContent: 'space-between' },
});
