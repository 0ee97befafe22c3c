import { useState } from 'react';
import { CentreContact } from '../../components/centre/CentreContact';
import { ChatButton } from '../../components/chat/UnreadMarks';
import { PlacesOnPitch, PlacesSummary } from '../../components/match/Places';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { BelowTheFold } from '../../components/primitives/firstFrame';
import { Card, Stack } from '../../components/primitives/layout';
import { Notice } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { ShareBar } from '../../components/primitives/ShareBar';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint } from '../../components/primitives/Text';
import { PushOffer } from '../../components/push/PushOffer';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { isMember, useMatch, type MatchAddress } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { formatKickOff } from '../../types/phrases';
import type { ScreenProps } from '../../types/routes';
import { DeclineInviteButton, InvitedNotice, SentInvites } from './Invites';
import { JoinBar } from './JoinBar';
import { MatchHeader } from './MatchHeader';
import { OrganiserTools } from './OrganiserTools';
import { PlayerList } from './PlayerList';
import { SearchCard } from './SearchCard';
import { YourPlace } from './YourPlace';

function cancellation({ cancelledBy, cancelReason, viewer }: Match) {
  if (cancelledBy === 'centre') return `The centre cancelled it${cancelReason ? `: ${cancelReason}` : '.'}`;
  if (cancelledBy !== 'organiser') return '';
  return viewer === 'organiser' ? 'You called it off.' : 'The organiser called it off.';
}

/** Why there is nothing more for this user to do with the match, if so. */
function closedReason(match: Match) {
  if (match.status === 'cancelled') return `This match was cancelled. ${cancellation(match)}`.trim();
  if (match.status === 'played') return 'This match has been played.';
  if (match.hasStarted) return 'This match has already kicked off.';
  if (match.viewer === 'removed') return 'The organiser removed you from this match.';
  if (isMember(match) || match.status === 'open') return undefined;
  return match.status === 'full' ? 'This match is full.' : 'This match is not open to join.';
}

function FindMatchesButton() {
  const openTab = useOpenTab();
  return <Button label="Find matches" onPress={() => openTab('Find')} />;
}

function MatchDetail({ match, shareCode }: { match: Match; shareCode?: string }) {
  const closed = closedReason(match);
  const isOrganiser = match.viewer === 'organiser';
  return (
    <>
      <Content>
        {match.inviteId && <InvitedNotice matchId={match.id} />}
        <MatchHeader match={match} />
        {match.status !== 'cancelled' && (
          <Card>
            <PlacesOnPitch match={match} />
            <Stack>
              <PlacesSummary match={match} />
              <Hint>
                The pitch costs {formatMoney(match.priceCents, match.currency)}, paid at the centre.
              </Hint>
            </Stack>
          </Card>
        )}
        <PlayerList match={match} canRemove={isOrganiser && !closed}>
          <BelowTheFold>{isMember(match) && !closed && <SentInvites match={match} />}</BelowTheFold>
        </PlayerList>
        <BelowTheFold>
          {isMember(match) && !closed && <YourPlace match={match} />}
          {isOrganiser && !closed && <SearchCard match={match} />}
          <CentreContact centreId={match.centreId} />
          {isOrganiser && <OrganiserTools match={match} isClosed={closed !== undefined} />}
        </BelowTheFold>
      </Content>
      {isMember(match) && !closed && <PushOffer />}
      <Footer>
        {closed ? (
          <>
            <Notice tone="warning" message={closed} />
            <FindMatchesButton />
            {match.inviteId && <DeclineInviteButton matchId={match.id} inviteId={match.inviteId} />}
          </>
        ) : match.shareUrl ? (
          <ShareBar
            label="Share link"
            invitation={`Football at ${match.centreName}, ${formatKickOff(match)}. Join here:`}
            url={match.shareUrl}
          />
        ) : (
          <JoinBar match={match} shareCode={shareCode} />
        )}
      </Footer>
    </>
  );
}

/** Once its user is in, a match is read by its id, which outlives a link that the organiser replaces. */
function useOpenedMatch(address: MatchAddress) {
  const [joinedId, setJoinedId] = useState<string>();
  const query = useMatch(joinedId ? { matchId: joinedId } : address);
  const { data, error } = query;
  if (!joinedId && 'shareCode' in address && data && !error && isMember(data)) setJoinedId(data.id);
  return query;
}

function OpenedMatch({ params }: { params: MatchAddress }) {
  const query = useOpenedMatch(params);
  const { error } = query;
  const shareCode = 'shareCode' in params ? params.shareCode : undefined;
  const isUnknown = error?.code === 'not_found' || error?.code === 'invalid_input';
  const own = !error?.isFinal && query.data && isMember(query.data) && query.data;
  return (
    <Screen title="Match" action={own && <ChatButton matchId={own.id} />}>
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
