import { LEVEL_NAMES } from '../../components/format';
import { PlacesOnPitch, PlacesSummary } from '../../components/match/Places';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Notice, Pill } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { isMember, useMatch } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { formatDate, formatHours } from '../../types/phrases';
import type { ScreenProps } from '../../types/routes';
import { JoinBar } from './JoinBar';
import { OrganiserTools } from './OrganiserTools';
import { PlayerList } from './PlayerList';
import { ShareBar } from './ShareBar';
import { YourPlace } from './YourPlace';

/** Why there is nothing more for this user to do with the match, if so. */
function closedReason(match: Match) {
  if (match.status === 'cancelled') return 'This match was cancelled.';
  if (match.status === 'played') return 'This match has been played.';
  if (match.hasStarted) return 'This match has already kicked off.';
  if (match.viewer === 'removed') return 'The organiser removed you from this match.';
  if (match.status === 'full' && !isMember(match)) return 'This match is full.';
  return undefined;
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
        <Stack gap="xs">
          <Text preset="title">
            {formatDate(match.localDate)} · {formatHours(match)}
          </Text>
          <Stack>
            <Text preset="strong">
              {match.pitchName} · {match.centreName}
            </Text>
            <Hint>{match.addressText}</Hint>
          </Stack>
          <Row wraps gap="s">
            <Pill label={LEVEL_NAMES[match.level]} />
            <Pill label={match.searchPublished ? 'Public' : 'Private'} />
            {isMember(match) && match.status !== 'cancelled' && (
              <Pill tone="good" label={isOrganiser ? 'Your match' : 'You are in'} />
            )}
          </Row>
        </Stack>
        <Card>
          <PlacesOnPitch match={match} />
          <Stack>
            <PlacesSummary match={match} />
            <Hint>The pitch costs {formatMoney(match.priceCents, match.currency)}, paid at the centre.</Hint>
          </Stack>
        </Card>
        <PlayerList match={match} canRemove={isOrganiser && !closed} />
        {isMember(match) && !closed && <YourPlace match={match} />}
        {isOrganiser && <OrganiserTools match={match} isClosed={closed !== undefined} />}
      </Content>
      <Footer>
        {closed ? (
          <>
            <Notice tone="warning" message={closed} />
            <FindMatchesButton />
          </>
        ) : match.shareUrl ? (
          <ShareBar match={match} url={match.shareUrl} />
        ) : (
          <JoinBar match={match} shareCode={shareCode} />
        )}
      </Footer>
    </>
  );
}

export function MatchScreen({ route: { params } }: ScreenProps<'Match' | 'MatchLink'>) {
  const query = useMatch(params);
  const { error } = query;
  const shareCode = 'shareCode' in params ? params.shareCode : undefined;
  const isUnknown = error?.code === 'not_found' || error?.code === 'invalid_input';
  return (
    <Screen title="Match">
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
