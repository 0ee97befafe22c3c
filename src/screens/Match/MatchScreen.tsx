import { useState } from 'react';
import { ChatButton } from '../../components/chat/UnreadMarks';
import { describePayments, totalOf } from '../../components/match/shares';
import { Content } from '../../components/primitives/Content';
import { BelowTheFold } from '../../components/primitives/firstFrame';
import { Card } from '../../components/primitives/layout';
import { LinkRow } from '../../components/primitives/LinkRow';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Heading } from '../../components/primitives/Text';
import { PushOffer } from '../../components/push/PushOffer';
import {
  hasPlace,
  isAhead,
  isMember,
  isWaiting,
  needsNoLink,
  useMatch,
  type MatchAddress,
} from '../../hooks/matches/useMatches';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useDialog } from '../../hooks/ui/useDialog';
import type { Match } from '../../types/api/matches';
import type { ScreenProps } from '../../types/app/routes';
import { formatKickOff } from '../../types/wording/phrases';
import { CancelledMoney } from './CancelledMoney';
import { InvitedNotice } from './Invites';
import { mainActionOf, nextWeekActionOf } from './mainAction';
import { FindMatchesButton, MatchFooter } from './MatchFooter';
import { MatchSummary } from './MatchSummary';
import { Payments } from './Payments';
import { PlayerList } from './PlayerList';
import { SearchCard } from './SearchCard';
import { PaymentsSheet, PreloadSheets, SameAgainSheet } from './sheetsOnDemand';
import { WaitingNotice } from './Waiting';
import { YourPlace } from './YourPlace';

const NEXT_WEEK_ROWS = {
  again: { title: 'Same again', detail: 'Book a week later and invite these players' },
  next: { title: 'Next match', detail: 'This game is on again' },
};

function MatchDetail({ match, shareCode }: { match: Match; shareCode?: string }) {
  const navigation = useAppNavigation();
  // Held here, since its button moves between the list and the footer as the match fills.
  const openDialog = useDialog();
  const goToNextWeek = () =>
    match.nextMatchId
      ? navigation.push('Match', { matchId: match.nextMatchId })
      : openDialog(<SameAgainSheet match={match} />);
  const nextWeek = nextWeekActionOf(match);
  const isOrganiser = match.viewer === 'organiser';
  const hasTakenMoneyAhead =
    hasPlace(match) && isOrganiser && totalOf(match, ({ paidCents }) => paidCents) > 0;
  return (
    <>
      <Content>
        {isWaiting(match) ? (
          <WaitingNotice match={match} />
        ) : (
          match.inviteId && <InvitedNotice matchId={match.id} />
        )}
        <MatchSummary match={match} />
        {match.status === 'cancelled' && <CancelledMoney match={match} />}
        {hasTakenMoneyAhead && (
          <LinkRow
            title="Who has paid"
            detail={describePayments(match) ?? ''}
            onPress={() => openDialog(<PaymentsSheet matchId={match.id} />)}
          />
        )}
        {nextWeek && nextWeek !== mainActionOf(match) && (
          <LinkRow {...NEXT_WEEK_ROWS[nextWeek]} onPress={goToNextWeek} />
        )}
        {isOrganiser && match.hasStarted && match.status !== 'cancelled' ? (
          <Card>
            <Heading>Who has paid</Heading>
            <Payments match={match} />
          </Card>
        ) : (
          <PlayerList match={match} />
        )}
        <BelowTheFold>
          {hasPlace(match) && isOrganiser && <SearchCard match={match} />}
          {hasPlace(match) && <YourPlace match={match} />}
          {needsNoLink(match) && isAhead(match) && <PushOffer />}
          <PreloadSheets />
        </BelowTheFold>
      </Content>
      <MatchFooter match={match} shareCode={shareCode} onNextWeek={goToNextWeek} />
    </>
  );
}

function useOpenedMatch(address: MatchAddress) {
  const [ownId, setOwnId] = useState<string>();
  const query = useMatch(ownId ? { matchId: ownId } : address);
  const { data, error } = query;
  if (!ownId && 'shareCode' in address && data && !error && needsNoLink(data)) setOwnId(data.id);
  return query;
}

function OpenedMatch({ params }: { params: MatchAddress }) {
  const query = useOpenedMatch(params);
  const { error } = query;
  const shareCode = 'shareCode' in params ? params.shareCode : undefined;
  const isUnknown = error?.code === 'not_found' || error?.code === 'invalid_input';
  const shown = error?.isFinal ? undefined : query.data;
  return (
    <Screen
      title={shown ? formatKickOff(shown) : 'Match'}
      action={shown && isMember(shown) && <ChatButton matchId={shown.id} />}
    >
      {error && (error.isFinal || isUnknown) ? (
        <EmptyState
          title={isUnknown ? 'Match not found' : 'You are not in this match'}
          message={error.message}
        >
          <FindMatchesButton />
        </EmptyState>
      ) : (
        <Loaded query={query}>
          {(match) => <MatchDetail key={match.id} match={match} shareCode={shareCode} />}
        </Loaded>
      )}
    </Screen>
  );
}

export const MatchScreen = ({ route: { params } }: ScreenProps<'Match' | 'MatchLink'>) => (
  <OpenedMatch key={JSON.stringify(params)} params={params} />
);
