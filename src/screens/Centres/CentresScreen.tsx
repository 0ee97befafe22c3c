import { List } from '../../components/primitives/Content';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { useNearbyCentres } from '../../hooks/useNearbyCentres';
import { CentreCard } from './CentreCard';
import { LocationPrompt } from './LocationPrompt';

export function CentresScreen() {
  const { centres, location, askForLocation } = useNearbyCentres();
  return (
    <Screen title="Centres" subtitle={location === 'found' ? 'Nearest first' : 'By name'}>
      <Loaded query={centres}>
        {(items) => (
          <List
            items={items}
            header={
              location && location !== 'found' && items.length > 0 ? (
                <LocationPrompt location={location} ask={askForLocation} />
              ) : undefined
            }
            renderItem={({ centre, kilometres }) => <CentreCard centre={centre} kilometres={kilometres} />}
            empty={
              <EmptyState
                title="No centres yet"
                message="They will appear here as soon as the first one opens."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
