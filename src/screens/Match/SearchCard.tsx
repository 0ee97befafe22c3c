import { Button } from '../../components/primitives/Button';
import { Card, Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { useMatchWrites } from '../../hooks/matches/useMatches';
import { useAction } from '../../hooks/ui/useAction';
import type { Match } from '../../types/api/matches';

export function SearchCard({ match: { id, searchPublished, freePlaces } }: { match: Match }) {
  const { publish, unpublish } = useMatchWrites();
  const { run, isBusy, failure } = useAction([searchPublished]);
  return (
    <Card>
      <Stack>
        <Text preset="strong">
          {searchPublished
            ? 'Your search is published'
            : freePlaces > 0
              ? 'Short of players?'
              : 'In case someone drops out'}
        </Text>
        <Hint>
          {searchPublished
            ? 'The match shows in Find matches while it has free places.'
            : 'Publish a search, and anyone can find this match and join.'}
        </Hint>
      </Stack>
      <FailureNotice failure={failure} />
      <Button
        preset="secondary"
        label={searchPublished ? 'Stop search' : 'Publish search'}
        isCompact
        writes
        isBusy={isBusy}
        onPress={() => run(() => (searchPublished ? unpublish(id) : publish(id)))}
      />
    </Card>
  );
}
