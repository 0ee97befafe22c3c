import { useCallback, useRef, useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { Notice, OfflineReason } from '../../components/primitives/Notice';
import { Footer } from '../../components/primitives/Screen';
import { Hint } from '../../components/primitives/Text';
import { useAnnouncement } from '../../contexts/display/announcer';
import { useIsOffline } from '../../contexts/network/connectivity';
import { useMe } from '../../hooks/account/useMe';
import { useChatHistory, type Messages } from '../../hooks/chat/useChat';
import { useChatOutbox } from '../../hooks/chat/useChatOutbox';
import { useChatTransport, type Transport } from '../../hooks/chat/useChatTransport';
import { useDialog } from '../../hooks/ui/useDialog';
import type { Message, Thread } from '../../types/api/chat';
import { Composer } from './Composer';
import { MessageComplaintDialog } from './MessageComplaintDialog';
import { MessageList, type MessageListHandle } from './MessageList';

const OUTAGES = {
  replaced: { message: 'Chat is open on another device.', action: 'Use here' },
  failed: { message: 'Could not connect to chat.', action: 'Try again' },
};

/** Says why nothing can be sent. */
function TransportNotice({ transport: { state, reconnect } }: { transport: Transport }) {
  if (state === 'ready') return null;
  if (state !== 'replaced' && state !== 'failed') return <Hint role="status">Connecting to chat…</Hint>;
  return (
    <Notice tone="warning" message={OUTAGES[state].message}>
      <Button preset="quiet" isCompact label={OUTAGES[state].action} onPress={reconnect} />
    </Notice>
  );
}

/** Speaks what others write while the thread is open. */
function useSpokenArrivals(latest: Message | undefined) {
  const me = useMe();
  const [openedAtId] = useState(latest?.id);
  const isNews = latest && latest.id !== openedAtId && latest.userId !== me.id && !latest.isRemoved;
  useAnnouncement(isNews ? `${latest.displayName}: ${latest.text}` : undefined);
}

interface Props {
  matchId: string;
  thread: Thread;
  newest: Messages;
}

export function Conversation({ matchId, thread, newest }: Props) {
  const list = useRef<MessageListHandle>(null);
  const openDialog = useDialog();
  const isOffline = useIsOffline();
  const transport = useChatTransport(matchId, thread);
  const { shown, pages } = useChatHistory(matchId, newest);
  const { outgoing, draft, saveDraft, send, sendAgain, discard } = useChatOutbox(matchId, shown, transport);
  useSpokenArrivals(shown.items[0]);
  useAnnouncement(outgoing.some(({ hasFailed }) => hasFailed) ? 'A message was not sent.' : undefined);

  const canSend = thread.isOpen && !isOffline && transport.state === 'ready';
  const complain = useCallback(
    (message: Message) => openDialog(<MessageComplaintDialog matchId={matchId} message={message} />),
    [openDialog, matchId],
  );

  return (
    <>
      <MessageList
        ref={list}
        matchId={matchId}
        messages={shown.items}
        outgoing={outgoing}
        pages={pages}
        actions={{ canSend, sendAgain, discard }}
        onComplain={complain}
      />
      <Footer>
        {thread.isOpen ? (
          <>
            {isOffline ? <OfflineReason /> : <TransportNotice transport={transport} />}
            <Composer
              draft={draft}
              isDisabled={!canSend}
              onDraft={saveDraft}
              onSend={(text) => {
                send(text);
                list.current?.showLatest();
              }}
            />
          </>
        ) : (
          <Notice message="This chat has closed. You can still read it." />
        )}
      </Footer>
    </>
  );
}
