import { NearestMatches } from '../../components/match/NearestMatches';
import { Button } from '../../components/primitives/Button';
import { Stack } from '../../components/primitives/layout';
import { EmptyState } from '../../components/primitives/states';
import { Heading, Hint } from '../../components/primitives/Text';
import { useOpenSchedule } from '../../hooks/bookings/useOpenSchedule';
import { useNearestMatches, type MatchFilter } from '../../hooks/matches/useFoundMatches';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Centre } from '../../types/api/centres';

interface Props {
  centres: Centre[];
  /** Left out when all centres were searched. */
  centre: Centre | undefined;
  filter: MatchFilter;
  clearFilters: (() => void) | undefined;
}

export function NothingFound({ centres, centre, filter, clearFilters }: Props) {
  const navigation = useAppNavigation();
  const openSchedule = useOpenSchedule();
  const others = centre ? centres.filter((other) => other !== centre) : [];
  const elsewhere = useNearestMatches(others, centre, filter);
  const actions = (
    <>
      {clearFilters && <Button label="Clear filters" onPress={clearFilters} />}
      <Button
        preset={clearFilters ? 'secondary' : 'primary'}
        icon="bell"
        label="Tell me of a place"
        onPress={() => navigation.navigate('CanPlay', { date: filter.date, centreId: centre?.id })}
      />
      <Button preset="quiet" label="Book a pitch" writes onPress={() => openSchedule(centre?.id)} />
    </>
  );
  if (elsewhere.length === 0) {
    const advice = clearFilters ? 'Try another day or level' : 'Say when you can play';
    return (
      <EmptyState title="No open matches" message={`${advice}, or book a pitch and start your own.`}>
        {actions}
      </EmptyState>
    );
  }
  return (
    <Stack gap="m">
      <Stack>
        <Heading>No open matches</Heading>
        <Hint>None at {centre?.name}. These are the nearest elsewhere.</Hint>
      </Stack>
      <NearestMatches items={elsewhere} origin={centre} />
      <Stack gap="s">{actions}</Stack>
    </Stack>
  );
}
