import { NearestMatches } from '../../components/match/NearestMatches';
import { useMe } from '../../hooks/account/useMe';
import { useCentres } from '../../hooks/centres/useCentres';
import { levelsNear, useNearestMatches } from '../../hooks/matches/useFoundMatches';
import { Section } from './Section';

/** For a player with no game of their own: what there is at and around their centre. */
export function OpenMatches() {
  const { level, favouriteCentreId } = useMe();
  const centres = useCentres().data?.filter(({ isListed }) => isListed) ?? [];
  const favourite = centres.find(({ id }) => id === favouriteCentreId);
  const items = useNearestMatches(centres, favourite, { levels: levelsNear(level) });
  return (
    items.length > 0 && (
      <Section title="Open matches">
        <NearestMatches items={items} origin={favourite} />
      </Section>
    )
  );
}
