import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { usePaging, type Pages } from '../../components/primitives/Content';
import { Divider } from '../../components/primitives/layout';
import { EmptyState } from '../../components/primitives/states';
import { column, space, TARGET } from '../../components/theme';
import { useMe } from '../../hooks/account/useMe';
import { useReadThread } from '../../hooks/chat/useChat';
import type { Outgoing } from '../../hooks/chat/useChatOutbox';
import type { Message } from '../../types/api/chat';
import { MessageRow, OutgoingRow, type OutgoingActions } from './MessageRow';

const RUN_WITHIN_MS = 5 * 60_000;
/** Further than this from the end, the user is reading older messages and must not be moved. */
const NEAR_END = 120;
/** Within this, the newest message is in view. The list's own `viewableItems` go stale in a browser as rows are added. */
const AT_END = space.m + TARGET / 2;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

type Item = Message | Outgoing;

export interface MessageListHandle {
  showLatest(): void;
}

interface Props {
  ref: Ref<MessageListHandle>;
  matchId: string;
  /** Newest first, as is `outgoing`. */
  messages: Message[];
  outgoing: Outgoing[];
  pages: Pages;
  actions: OutgoingActions;
  onComplain(message: Message): void;
}

const followsOn = (message: Message, before: Message | undefined) =>
  before?.userId === message.userId &&
  before.localDate === message.localDate &&
  Date.parse(message.createdAt) - Date.parse(before.createdAt) < RUN_WITHIN_MS;

export function MessageList({ ref, matchId, messages, outgoing, pages, actions, onComplain }: Props) {
  const me = useMe();
  const list = useRef<FlatList<Item>>(null);
  const paging = usePaging(pages);
  const [chosenId, setChosenId] = useState<string>();
  const latestId = messages[0]?.id;
  /** Set while the user is away from the end. */
  const [left, setLeft] = useState<{ latestId?: string }>();
  const [isAtEnd, setAtEnd] = useState(true);
  useReadThread(matchId, isAtEnd ? latestId : undefined);

  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));

  if (messages.length + outgoing.length === 0)
    return <EmptyState title="No messages yet" message="Only the players in this match can read its chat." />;

  function renderItem({ item, index }: { item: Item; index: number }) {
    if (!('id' in item)) return <OutgoingRow message={item} actions={actions} />;
    const before = messages[index - outgoing.length + 1];
    return (
      <MessageRow
        message={item}
        isOwn={item.userId === me.id}
        startsDay={before?.localDate !== item.localDate}
        startsRun={!followsOn(item, before)}
        canRemove={me.role === 'admin'}
        isChosen={item.id === chosenId}
        onChoose={setChosenId}
        onComplain={onComplain}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <Divider />
      <FlatList<Item>
        ref={list}
        inverted
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={[...outgoing, ...messages]}
        keyExtractor={(item) => ('id' in item ? (item.clientId ?? item.id) : item.clientId)}
        renderItem={renderItem}
        initialNumToRender={12}
        windowSize={9}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.content]}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setAtEnd(contentOffset.y <= AT_END);
          setLeft((before) => (contentOffset.y > NEAR_END ? (before ?? { latestId }) : undefined));
        }}
        {...paging}
      />
      {left && (
        <View style={styles.latest}>
          <Button
            isCompact
            icon="down"
            {...(left.latestId === latestId
              ? { label: 'Latest', preset: 'secondary' }
              : { label: 'New messages' })}
            onPress={showLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.m },
  latest: { position: 'absolute', bottom: space.m, alignSelf: 'center' },
});
