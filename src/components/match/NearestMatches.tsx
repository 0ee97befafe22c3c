import type { useNearestMatches } from '../../hooks/matches/useFoundMatches';
import type { Centre } from '../../types/api/centres';
import { formatDistance } from '../format';
import { FixtureCard } from './FixtureCard';

interface Props {
  items: ReturnType<typeof useNearestMatches>;
  origin: Centre | undefined;
}

export const NearestMatches = ({ items, origin }: Props) =>
  items.map(({ match, kilometres }) => (
    <FixtureCard
      key={match.id}
      fixture={match}
      distance={origin && kilometres ? `${formatDistance(kilometres)} from ${origin.name}` : undefined}
    />
  ));
