import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationPrompt } from '../../components/centre/LocationPrompt';
import { List } from '../../components/primitives/Content';
import { onDemand } from '../../components/primitives/onDemand';
import { Screen } from '../../components/primitives/Screen';
import { Segments } from '../../components/primitives/Segments';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { column, space } from '../../components/theme';
import { inBatches } from '../../hooks/centres/useCentreOffer';
import { useNearbyCentres } from '../../hooks/centres/useNearbyCentres';
import { CentreCard } from './CentreCard';

const CentresMap = onDemand(async () => (await import('./CentresMap')).CentresMap);

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
];

export function CentresScreen() {
  const { centres, location, here, askForLocation } = useNearbyCentres();
  const [view, setView] = useState('list');
  const order = location === 'found' ? 'Nearest first' : 'By name';
  return (
    <Screen title="Centres" subtitle={view === 'map' ? 'Tap a pin to open it' : order}>
      <View style={[column, styles.views]}>
        <Segments label="View" options={VIEWS} value={view} onValueChange={setView} />
      </View>
      <Loaded query={centres}>
        {(items) =>
          view === 'map' && items.length > 0 ? (
            <CentresMap items={items} here={here} showList={() => setView('list')} />
          ) : (
            <List
              items={inBatches(items)}
              firstItems={4}
              header={
                location && location !== 'found' && items.length > 0 ? (
                  <LocationPrompt
                    location={location}
                    purpose="the nearest centres first"
                    ask={askForLocation}
                  />
                ) : undefined
              }
              renderItem={(item) => <CentreCard {...item} />}
              empty={
                <EmptyState
                  title="No centres yet"
                  message="They will appear here as soon as the first one opens."
                />
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.l, paddingBottom: space.s } });
