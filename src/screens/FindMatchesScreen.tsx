import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FixtureCard } from '../components/match/FixtureCard';
import { LEVEL_OPTIONS } from '../components/match/levelOptions';
import { Button } from '../components/primitives/Button';
import { List } from '../components/primitives/Content';
import { ANY_DAY, DateStrip } from '../components/primitives/DateStrip';
import { Row, Stack } from '../components/primitives/layout';
import { BarePicker, centreOptions } from '../components/primitives/Picker';
import { Screen } from '../components/primitives/Screen';
import { EmptyState, Loaded } from '../components/primitives/states';
import { column, space } from '../components/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCentres } from '../hooks/useCentres';
import { useFoundMatches } from '../hooks/useFoundMatches';
import { useMe } from '../hooks/useMe';
import { useNow } from '../hooks/useNow';
import type { Centre } from '../types/api/centres';
import { LEVELS, type Level } from '../types/limits';

const LEVEL_FILTERS = [
  { value: 'near', label: 'Near my level' },
  { value: 'any', label: 'Any level' },
  ...LEVEL_OPTIONS,
];

function levelsFor(filter: string, own: Level | null): Level[] {
  if (filter === 'near' && own && LEVELS.includes(own))
    return LEVELS.filter((_, step) => Math.abs(step - LEVELS.indexOf(own)) <= 1);
  return LEVELS.filter((level) => level === filter);
}

function Search({ centres, firstCentreId }: { centres: Centre[]; firstCentreId: string }) {
  const navigation = useAppNavigation();
  const me = useMe();
  const [chosenCentreId, setCentreId] = useState<string>();
  const [levelFilter, setLevelFilter] = useState('near');
  const [date, setDate] = useState(ANY_DAY);
  const centreId =
    [chosenCentreId, me.favouriteCentreId].find((wanted) => centres.some(({ id }) => id === wanted)) ??
    firstCentreId;
  const levels = levelsFor(levelFilter, me.level);
  const query = useFoundMatches(centreId, date === ANY_DAY ? undefined : date, levels);
  // A stored list may be days old.
  const now = useNow();

  // The strip stays while another filter loads.
  const [dates, setDates] = useState<string[]>([]);
  const loadedDates = query.data?.pages[0]?.dates;
  if (loadedDates && loadedDates[0] !== dates[0]) setDates(loadedDates);
  if (date !== ANY_DAY && !dates.includes(date)) setDate(ANY_DAY);

  const isFiltered = date !== ANY_DAY || (levels.length > 0 && levels.length < LEVELS.length);
  function clearFilters() {
    setDate(ANY_DAY);
    setLevelFilter('any');
  }

  return (
    <>
      <Row wraps gap="s" style={[column, styles.filters]}>
        <Stack style={styles.filter}>
          <BarePicker
            label="Centre"
            options={centreOptions(centres)}
            value={centreId}
            onValueChange={setCentreId}
          />
        </Stack>
        <Stack style={styles.filter}>
          <BarePicker
            label="Level"
            options={LEVEL_FILTERS}
            value={levelFilter}
            onValueChange={setLevelFilter}
          />
        </Stack>
      </Row>
      <DateStrip dates={[ANY_DAY, ...dates]} value={date} onValueChange={setDate} />
      <Loaded query={query}>
        {({ pages }) => (
          <List
            items={pages.flatMap(({ items }) => items).filter(({ startAt }) => Date.parse(startAt) > now)}
            pages={query}
            firstItems={4}
            renderItem={(match) => <FixtureCard fixture={match} />}
            empty={
              <EmptyState
                title="No open matches"
                message={`Try another ${isFiltered ? 'day or level' : 'centre'}, or book a pitch and start your own.`}
              >
                {isFiltered && <Button label="Clear filters" onPress={clearFilters} />}
                <Button
                  preset="secondary"
                  label="Book a pitch"
                  writes
                  onPress={() => navigation.navigate('Schedule', { centreId })}
                />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </>
  );
}

export function FindMatchesScreen() {
  return (
    <Screen title="Find matches">
      <Loaded query={useCentres()}>
        {(all) => {
          const centres = all.filter(({ isListed }) => isListed);
          return centres[0] ? (
            <Search centres={centres} firstCentreId={centres[0].id} />
          ) : (
            <EmptyState
              title="No open matches"
              message="They will appear here once the first centre opens."
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.l, paddingTop: space.xs },
  filter: { flexGrow: 1, flexBasis: 140 },
});
