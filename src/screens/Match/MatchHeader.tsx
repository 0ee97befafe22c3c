import { levelName } from '../../components/format';
import { Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { isMember } from '../../hooks/useMatches';
import type { Match } from '../../types/api/matches';
import { formatDate, formatHours } from '../../types/phrases';

export function MatchHeader({ match }: { match: Match }) {
  const isOn = match.status !== 'cancelled';
  return (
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
        <Pill label={levelName(match.level)} />
        {isOn && <Pill label={match.searchPublished ? 'Public' : 'Private'} />}
        {isOn && isMember(match) && (
          <Pill tone="good" label={match.viewer === 'organiser' ? 'Your match' : 'You are in'} />
        )}
      </Row>
    </Stack>
  );
}
