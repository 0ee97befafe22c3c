import { sentences } from '../../components/format';
import { PlacesBar } from '../../components/match/Places';
import { chargedShareOf, describeOwnDue, describePayments } from '../../components/match/shares';
import { List } from '../../components/primitives/Content';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Heading, Hint, Text } from '../../components/primitives/Text';
import { useOwnPlace, usePastMatches } from '../../hooks/matches/useMatches';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { formatMoney } from '../../types/rules/money';
import { dateParts, formatKickOff } from '../../types/wording/phrases';
import { FindMatchesButton } from './MatchFooter';
import { PaidMark } from './YourShare';

const monthOf = ({ localDate }: Match) => `${dateParts(localDate).month} ${localDate.slice(0, 4)}`;

const describeShare = (match: Match, own: MatchPlayer | undefined) =>
  own?.shareCents !== undefined &&
  sentences(
    `Your share: ${formatMoney(chargedShareOf(own) ?? 0, match.currency)}.`,
    describeOwnDue(match, own),
  );

function PastMatch({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const own = useOwnPlace(match);
  const money = describePayments(match) ?? describeShare(match, own);
  const isOrganiser = match.viewer === 'organiser';
  return (
    <Card onPress={() => navigation.navigate('Match', { matchId: match.id })}>
      <Stack>
        <Row>
          <Stack grows>
            <Text preset="heading">{formatKickOff(match)}</Text>
          </Stack>
          {isOrganiser ? <Pill label="Your match" /> : <PaidMark player={own} />}
        </Row>
        <Hint>
          {match.centreName} · {match.pitchName}
        </Hint>
      </Stack>
      <PlacesBar match={{ ...match, freePlaces: 0 }} />
      {money ? <Text preset="caption">{money}</Text> : null}
    </Card>
  );
}

export function PastMatchesScreen() {
  const query = usePastMatches();
  return (
    <Screen title="Past matches">
      <Loaded query={query}>
        {({ pages }) => {
          const matches = pages.flatMap(({ items }) => items);
          const firstOfMonth = new Map(matches.map((match) => [monthOf(match), match] as const).reverse());
          return (
            <List
              items={matches}
              pages={query}
              firstItems={4}
              renderItem={(match) => (
                <Stack gap="s">
                  {firstOfMonth.get(monthOf(match)) === match && <Heading>{monthOf(match)}</Heading>}
                  <PastMatch match={match} />
                </Stack>
              )}
              empty={
                <EmptyState
                  title="Nothing played yet"
                  message="Each match that you play is kept here, with its players and your share."
                >
                  <FindMatchesButton />
                </EmptyState>
              }
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
