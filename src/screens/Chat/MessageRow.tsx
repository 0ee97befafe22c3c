import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoveMessageButton } from '../../components/chat/RemoveMessageButton';
import { Avatar } from '../../components/people/Avatar';
import { Button, IconButton } from '../../components/primitives/Button';
import { Divider, Row, Stack, Tap } from '../../components/primitives/layout';
import { Text } from '../../components/primitives/Text';
import { space, TARGET } from '../../components/theme';
import type { Outgoing } from '../../hooks/chat/useChatOutbox';
import { useOpenPlayer } from '../../hooks/ui/useAppNavigation';
import type { Message } from '../../types/api/chat';
import { DELETED_PLAYER } from '../../types/rules/limits';
import { formatDate } from '../../types/wording/phrases';
import { Bubble } from './Bubble';
import { hasLinks } from './links';

const DayMark = ({ date }: { date: string }) => (
  <Row style={styles.day}>
    <Stack grows>
      <Divider />
    </Stack>
    <Text preset="figure" color="muted" role="heading" aria-level={2}>
      {formatDate(date)}
    </Text>
    <Stack grows>
      <Divider />
    </Stack>
  </Row>
);

function Sender({ message: { userId, displayName, photoUrl } }: { message: Message }) {
  const openPlayer = useOpenPlayer();
  return (
    <Tap style={styles.faceTarget} onPress={() => openPlayer(userId)}>
      <View role="img" aria-label={`Profile of ${displayName}`}>
        <Avatar name={displayName} photoUrl={photoUrl} />
      </View>
    </Tap>
  );
}

interface Props {
  message: Message;
  isOwn: boolean;
  startsDay: boolean;
  /** The first of several in a row by one player, which alone carries the name and the face. */
  startsRun: boolean;
  canRemove: boolean;
  isChosen: boolean;
  onChoose(id: string | undefined): void;
  onComplain(message: Message): void;
}

function TheirMessage({ message, startsRun, canRemove, isChosen, onChoose, onComplain }: Props) {
  const { id, displayName, text, localTime } = message;
  const toggle = () => onChoose(isChosen ? undefined : id);
  const isDeleted = displayName === DELETED_PLAYER;
  const isErased = isDeleted || message.isRemoved;
  const face = isDeleted ? <Avatar name={displayName} /> : <Sender message={message} />;
  const bubble = (
    <View role="group" aria-label={`${displayName}: ${text}, ${localTime}`} style={styles.within}>
      <Bubble
        look={isErased ? 'erased' : 'theirs'}
        author={startsRun ? displayName : undefined}
        text={text}
        note={localTime}
      />
    </View>
  );
  return (
    <Row gap="xs" style={styles.theirs}>
      <View style={styles.face}>{startsRun && face}</View>
      <Stack grows style={styles.start}>
        {/* A tap on a link opens it, and a screen reader cannot reach one inside a button. */}
        {hasLinks(text) ? (
          <View style={styles.withOptions}>
            {bubble}
            <IconButton
              icon="report"
              color="muted"
              label={`Options for the message of ${displayName}`}
              repeats
              onPress={toggle}
            />
          </View>
        ) : (
          <Tap
            aria-expanded={isChosen}
            disabled={isErased}
            repeats
            onPress={toggle}
            onLongPress={toggle}
            style={styles.within}
          >
            {bubble}
          </Tap>
        )}
        {isChosen && !isErased && (
          <>
            <Button
              preset="quietDanger"
              isCompact
              writes
              icon="report"
              label="Report message"
              onPress={() => onComplain(message)}
            />
            {canRemove && <RemoveMessageButton messageId={id} preset="quietDanger" isCompact icon="remove" />}
          </>
        )}
      </Stack>
    </Row>
  );
}

export const MessageRow = memo(function MessageRow(props: Props) {
  const { text, localDate, localTime, isRemoved } = props.message;
  return (
    <View style={props.startsRun ? styles.apart : styles.close}>
      {props.startsDay && <DayMark date={localDate} />}
      {props.isOwn ? (
        <View
          accessible={!hasLinks(text)}
          role="group"
          aria-label={`You: ${text}, ${localTime}`}
          style={styles.own}
        >
          <Bubble look={isRemoved ? 'erased' : 'own'} text={text} note={localTime} />
        </View>
      ) : (
        <TheirMessage {...props} />
      )}
    </View>
  );
});

export interface OutgoingActions {
  canSend: boolean;
  sendAgain(message: Outgoing): void;
  discard(message: Outgoing): void;
}

export function OutgoingRow({ message, actions }: { message: Outgoing; actions: OutgoingActions }) {
  const { text, hasFailed, isSent, isOutcomeUnknown, problem } = message;
  if (!hasFailed) {
    return (
      <View style={[styles.own, styles.close]}>
        <Bubble look="own" text={text} note={isSent ? 'Sent' : 'Sending'} />
      </View>
    );
  }
  return (
    <Stack gap="xs" style={[styles.own, styles.apart]}>
      <Bubble look="failed" text={text} note={isOutcomeUnknown ? 'May not have been sent' : 'Not sent'} />
      {problem !== undefined && (
        <Text preset="caption" color="danger" role="alert" style={styles.problem}>
          {problem}
        </Text>
      )}
      <Row wraps gap="xs" style={styles.end}>
        <Button
          preset="quietDanger"
          isCompact
          label={isOutcomeUnknown ? 'Delete my copy' : 'Delete'}
          onPress={() => actions.discard(message)}
        />
        <Button
          preset="secondary"
          isCompact
          label="Send again"
          isDisabled={!actions.canSend}
          onPress={() => actions.sendAgain(message)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  apart: { paddingTop: space.m },
  close: { paddingTop: space.xs },
  day: { paddingBottom: space.m },
  own: { alignItems: 'flex-end', paddingLeft: TARGET + space.xs },
  theirs: { alignItems: 'flex-start', paddingRight: space.xl },
  face: { width: TARGET },
  faceTarget: { minHeight: TARGET },
  start: { alignItems: 'flex-start' },
  end: { justifyContent: 'flex-end' },
  within: { maxWidth: '100%', flexShrink: 1 },
  withOptions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  problem: { textAlign: 'right' },
});
