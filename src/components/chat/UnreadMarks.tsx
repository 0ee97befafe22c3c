import { useUnreadMessages, useUnreadThreads } from '../../hooks/chat/useUnreadThreads';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { formatKickOff, plural } from '../../types/wording/phrases';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/layout';
import { LinkRow } from '../primitives/LinkRow';
import { Text } from '../primitives/Text';

const newMessages = (count: number) => plural(count, 'new message');

export function ChatButton({ matchId }: { matchId: string }) {
  const navigation = useAppNavigation();
  const unread = useUnreadMessages(matchId);
  const look =
    unread > 0
      ? { label: `${unread} new`, fullLabel: `Chat, ${newMessages(unread)}` }
      : { label: 'Chat', preset: 'secondary' as const };
  return <Button {...look} isSmall icon="chat" onPress={() => navigation.navigate('Chat', { matchId })} />;
}

/** For a match's card. */
export function UnreadMark({ matchId }: { matchId: string }) {
  const unread = useUnreadMessages(matchId);
  if (unread === 0) return null;
  return (
    <Row gap="xs">
      <Icon name="chat" color="accent" size={16} isFilled />
      <Text preset="label" color="accent">
        {newMessages(unread)}
      </Text>
    </Row>
  );
}

/** The unread threads that have no card to be marked on, such as those of played matches. */
export function OtherUnreadThreads({ shown }: { shown: { id: string }[] }) {
  const navigation = useAppNavigation();
  return useUnreadThreads()
    .filter(({ matchId }) => !shown.some(({ id }) => id === matchId))
    .map((thread) => (
      <LinkRow
        key={thread.matchId}
        title={newMessages(thread.unreadCount)}
        detail={`${thread.centreName} · ${formatKickOff(thread)}`}
        onPress={() => navigation.navigate('Chat', { matchId: thread.matchId })}
      >
        <Icon name="chat" color="accent" isFilled />
      </LinkRow>
    ));
}
