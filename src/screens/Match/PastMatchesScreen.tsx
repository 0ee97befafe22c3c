import { PlacesBar } from '../../components/match/Places';
import { List } from '../../components/primitives/Content';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Heading, Hint, Text } from '../../components/primitives/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOwnPlace, usePastMatches } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { dateParts, formatKickOff } from '../../types/phrases';
import { FindMatchesButton } from './MatchFooter';
import { describePayments } from './Payments';

const monthOf = ({ localDate }: Match) => `${dateParts(localDate).month} ${localDate.slice(0, 4)}`;

function PastMatch({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const { shareCents, isPaid } = useOwnPlace(match) ?? {};
  const isOrganiser = match.viewer === 'organiser';
  return (
    <Card onPress={() => navigation.navigate('Match', { matchId: match.id })}>
      <Stack>
        <Row>
          <Stack grows>
            <Text preset="heading">{formatKickOff(match)}</Text>
          </Stack>
          {isOrganiser ? <Pill label="Your match" /> : isPaid && <Pill tone="good" label="Paid" />}
        </Row>
        <Hint>
          {match.centreName} · {match.pitchName}
        </Hint>
      </Stack>
      <PlacesBar match={{ ...match, freePlaces: 0 }} />
      {shareCents !== undefined && (
        <Text preset="caption">
          {isOrganiser ? describePayments(match) : `Your share: ${formatMoney(shareCents, match.currency)}`}
        </Text>
      )}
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
