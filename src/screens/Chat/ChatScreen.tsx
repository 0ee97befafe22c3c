import { AboveKeyboard } from '../../components/chat/keyboard';
import { Button } from '../../components/primitives/Button';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { useChat } from '../../hooks/chat/useChat';
import { useMatch } from '../../hooks/matches/useMatches';
import { useOpenTab } from '../../hooks/ui/useAppNavigation';
import type { ScreenProps } from '../../types/app/routes';
import { formatKickOff } from '../../types/wording/phrases';
import { Conversation } from './Conversation';

function MatchChat({ matchId }: { matchId: string }) {
  const openTab = useOpenTab();
  const chat = useChat(matchId);
  const { data: match } = useMatch({ matchId });
  return (
    <Screen
      title="Chat"
      subtitle={match && `${formatKickOff(match)} · ${match.centreName}`}
      avoidsKeyboard={false}
    >
      <AboveKeyboard>
        {chat.isRefused ? (
          <EmptyState title="No access" message="Only the players in this match can use its chat.">
            <Button label="Back to Home" onPress={() => openTab('Home')} />
          </EmptyState>
        ) : (
          <Loaded query={chat}>{(data) => <Conversation matchId={matchId} {...data} />}</Loaded>
        )}
      </AboveKeyboard>
    </Screen>
  );
}

export const ChatScreen = ({ route: { params } }: ScreenProps<'Chat'>) => (
  <MatchChat key={params.matchId} matchId={params.matchId} />
);
