import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatHour, levelName } from '../../components/format';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { DateStrip } from '../../components/primitives/DateStrip';
import { Row, Stack } from '../../components/primitives/layout';
import { FailureNotice, OfflineReason } from '../../components/primitives/Notice';
import { Picker, type Option } from '../../components/primitives/Picker';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { PushOffNotice } from '../../components/push/PushOffNotice';
import { space } from '../../components/theme';
import { showToast } from '../../contexts/display/toast';
import { useMe } from '../../hooks/account/useMe';
import { useNearbyCentres } from '../../hooks/centres/useNearbyCentres';
import { useAvailabilities, useAvailabilityWrites } from '../../hooks/matches/useAvailability';
import { useAction } from '../../hooks/ui/useAction';
import type { Availabilities } from '../../types/api/availability';
import type { Centre } from '../../types/api/centres';
import type { ScreenProps } from '../../types/app/routes';
import { CentreChoice } from './CentreChoice';
import { formatAvailability, SavedTimes } from './SavedTimes';

/** Hours count on from the day's midnight, so 26 is 02:00 of the night after. */
const HOURS = { firstStart: 6, lastStart: 23, lastEnd: 30 };
const EVENING = { from: 18, until: 22 };

const hourOptions = (first: number, last: number): Option[] =>
  Array.from({ length: last - first + 1 }, (_, step) => ({
    value: String(first + step),
    label: formatHour(first + step),
  }));

interface Props {
  saved: Availabilities;
  /** The first is ticked to begin with. */
  centres: Centre[];
  searchedDate: string | undefined;
}

function CanPlay({ saved: { items, dates }, centres, searchedDate }: Props) {
  const { level } = useMe();
  const { add } = useAvailabilityWrites();
  const [pickedDate, setDate] = useState(searchedDate);
  const [{ from, until }, setHours] = useState(EVENING);
  const [centreIds, setCentreIds] = useState(centres.slice(0, 1).map(({ id }) => id));
  const localDate = dates.find((date) => date === pickedDate) ?? dates[0] ?? '';
  const { run, isBusy, failure } = useAction([localDate, from, until, centreIds.join(), items.length]);

  async function save() {
    const saved = await add({
      localDate,
      localStart: formatHour(from),
      localEnd: formatHour(until),
      centreIds,
    });
    showToast(`Saved: ${formatAvailability(saved)}`);
  }

  return (
    <>
      <Content isForm>
        <SavedTimes availabilities={items} />
        <Text color="muted">
          {`Say when and where. You are told when a listed ${level ? `${levelName(level).toLowerCase()} ` : ''}match within those hours has a place.`}
        </Text>
        <PushOffNotice />
        <Stack>
          <Text preset="label">Day</Text>
          <Stack style={styles.edgeToEdge}>
            <DateStrip dates={dates} value={localDate} onValueChange={setDate} />
          </Stack>
        </Stack>
        <Row>
          <Stack grows>
            <Picker
              label="From"
              options={hourOptions(HOURS.firstStart, HOURS.lastStart)}
              value={String(from)}
              onValueChange={(hour) =>
                setHours({ from: Number(hour), until: Math.max(until, Number(hour) + 1) })
              }
            />
          </Stack>
          <Stack grows>
            <Picker
              label="Until"
              options={hourOptions(from + 1, HOURS.lastEnd)}
              value={String(until)}
              onValueChange={(hour) => setHours({ from, until: Number(hour) })}
            />
          </Stack>
        </Row>
        <CentreChoice centres={centres} chosenIds={centreIds} onChange={setCentreIds} />
      </Content>
      <Footer>
        <FailureNotice failure={failure} />
        {centreIds.length === 0 && <Hint>Tick at least one centre.</Hint>}
        <Button
          icon="bell"
          label="Tell me of a place"
          writes
          isBusy={isBusy}
          isDisabled={centreIds.length === 0}
          onPress={() => run(save)}
        />
        <OfflineReason />
      </Footer>
    </>
  );
}

export function CanPlayScreen({ route: { params } }: ScreenProps<'CanPlay'>) {
  const { favouriteCentreId } = useMe();
  const availabilities = useAvailabilities();
  const { centres: nearby } = useNearbyCentres();
  const rankOf = ({ id }: Centre) => [favouriteCentreId, params?.centreId].lastIndexOf(id);
  return (
    <Screen title="I can play">
      <Loaded query={nearby}>
        {(byDistance) => {
          const centres = byDistance.map(({ centre }) => centre).sort((a, b) => rankOf(b) - rankOf(a));
          return centres.length > 0 ? (
            <Loaded query={availabilities}>
              {(saved) => <CanPlay saved={saved} centres={centres} searchedDate={params?.date} />}
            </Loaded>
          ) : (
            <EmptyState title="No centres yet" message="Come back once the first centre opens." />
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.l } });
