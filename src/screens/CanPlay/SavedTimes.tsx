import { ActionButton } from '../../components/primitives/ActionButton';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Heading, Hint, Text } from '../../components/primitives/Text';
import { useCentres } from '../../hooks/centres/useCentres';
import { useAvailabilityWrites } from '../../hooks/matches/useAvailability';
import { useNow } from '../../hooks/ui/useNow';
import type { Availability } from '../../types/api/availability';
import { formatDate, formatHours } from '../../types/wording/phrases';

export const formatAvailability = (availability: Availability) =>
  `${formatDate(availability.localDate)}, ${formatHours(availability)}`;

export function SavedTimes({ availabilities }: { availabilities: Availability[] }) {
  const { remove } = useAvailabilityWrites();
  const centres = useCentres().data ?? [];
  // A stored list may be days old.
  const now = useNow();
  const standing = availabilities.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
  const namesOf = ({ centreIds }: Availability) =>
    centres
      .filter(({ id }) => centreIds.includes(id))
      .map(({ name }) => name)
      .join(', ');
  if (standing.length === 0) return null;
  return (
    <Card>
      <Heading>Looking for a match on</Heading>
      {standing.map((availability) => (
        <Row key={availability.id}>
          <Stack grows>
            <Text preset="figure">{formatAvailability(availability)}</Text>
            <Hint>{namesOf(availability)}</Hint>
          </Stack>
          <ActionButton
            preset="muted"
            isSmall
            label="Remove"
            fullLabel={`Remove ${formatAvailability(availability)}`}
            action={() => remove(availability.id)}
          />
        </Row>
      ))}
    </Card>
  );
}
