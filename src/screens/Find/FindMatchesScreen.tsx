import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LocationPrompt } from '../../components/centre/LocationPrompt';
import { formatDistance } from '../../components/format';
import { FixtureCard } from '../../components/match/FixtureCard';
import { LEVEL_OPTIONS } from '../../components/match/levelOptions';
import { Button } from '../../components/primitives/Button';
import { List } from '../../components/primitives/Content';
import { ANY_DAY, DateStrip } from '../../components/primitives/DateStrip';
import { Row, Stack } from '../../components/primitives/layout';
import { BarePicker, centreOptions } from '../../components/primitives/Picker';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Heading } from '../../components/primitives/Text';
import { column, space } from '../../components/theme';
import { useMe } from '../../hooks/account/useMe';
import { useNearbyCentres, type NearbyCentre } from '../../hooks/centres/useNearbyCentres';
import { levelsNear, useFoundMatches } from '../../hooks/matches/useFoundMatches';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { useNow } from '../../hooks/ui/useNow';
import { LEVELS } from '../../types/rules/limits';
import { nameDay } from '../../types/wording/phrases';
import { NothingFound } from './NothingFound';

const ALL_CENTRES = { value: 'all', label: 'All centres' };
const LEVEL_FILTERS = [
  { value: 'near', label: 'Near my level' },
  { value: 'any', label: 'Any level' },
  ...LEVEL_OPTIONS,
];

type Props = Omit<ReturnType<typeof useNearbyCentres>, 'centres'> & { nearby: NearbyCentre[] };

function Search({ nearby, location, askForLocation }: Props) {
  const me = useMe();
  const [chosenCentreId, setCentreId] = useState<string>();
  const [levelFilter, setLevelFilter] = useState('near');
  const [date, setDate] = useState(ANY_DAY);
  const centres = nearby.map(({ centre }) => centre);
  const centre = centres.find(({ id }) => id === (chosenCentreId ?? me.favouriteCentreId));
  const levels =
    levelFilter === 'near' ? levelsNear(me.level) : LEVELS.filter((level) => level === levelFilter);
  const filter = { date: date === ANY_DAY ? undefined : date, levels };
  const query = useFoundMatches(centre?.id, filter);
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

  function distanceTo(centreId: string) {
    const kilometres = nearby.find(({ id }) => id === centreId)?.kilometres;
    return kilometres === undefined ? undefined : formatDistance(kilometres);
  }

  return (
    <>
      <Row wraps gap="s" style={[column, styles.filters]}>
        <Stack style={styles.filter}>
          <BarePicker
            label="Centre"
            options={[ALL_CENTRES, ...centreOptions(centres)]}
            value={centre?.id ?? ALL_CENTRES.value}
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
        {({ pages }) => {
          const matches = pages
            .flatMap(({ items }) => items)
            .filter(({ startAt }) => Date.parse(startAt) > now);
          const opensADay = new Set(
            matches.filter((match, n) => match.localDate !== matches[n - 1]?.localDate),
          );
          const asksForLocation = !centre && matches.length > 0 && location && location !== 'found';
          return (
            <List
              items={matches}
              pages={query}
              firstItems={3}
              header={
                asksForLocation ? (
                  <LocationPrompt location={location} purpose="how far each match is" ask={askForLocation} />
                ) : undefined
              }
              renderItem={(match) => (
                <Stack gap="s">
                  {opensADay.has(match) && <Heading>{nameDay(match, now)}</Heading>}
                  <FixtureCard fixture={match} hasDate={false} distance={distanceTo(match.centreId)} />
                </Stack>
              )}
              empty={
                <NothingFound
                  centres={centres}
                  centre={centre}
                  filter={filter}
                  clearFilters={isFiltered ? clearFilters : undefined}
                />
              }
            />
          );
        }}
      </Loaded>
    </>
  );
}

export function FindMatchesScreen() {
  const navigation = useAppNavigation();
  const { centres, ...whereabouts } = useNearbyCentres();
  return (
    <Screen
      title="Find matches"
      action={
        <Button preset="quiet" isSmall label="I can play" onPress={() => navigation.navigate('CanPlay')} />
      }
    >
      <Loaded query={centres}>
        {(nearby) =>
          nearby.length > 0 ? (
            <Search nearby={nearby} {...whereabouts} />
          ) : (
            <EmptyState
              title="No open matches"
              message="They will appear here once the first centre opens."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.l, paddingTop: space.xs },
  filter: { flexGrow: 1, flexBasis: 140 },
});
