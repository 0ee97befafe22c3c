import { Card, Stack } from '../../components/primitives/layout';
import { BarePicker, centreOptions } from '../../components/primitives/Picker';
import { Text } from '../../components/primitives/Text';
import { Toggle } from '../../components/primitives/Toggle';
import type { Centre } from '../../types/api/centres';
import { MAX_AVAILABILITY_CENTRES } from '../../types/rules/alerts';

const SHOWN_UNASKED = 4;

interface Props {
  /** The likeliest first. */
  centres: Centre[];
  chosenIds: string[];
  onChange(chosenIds: string[]): void;
}

/** Ticks for the first few and the chosen ones, and a menu for the rest of a large chain. */
export function CentreChoice({ centres, chosenIds, onChange }: Props) {
  const isShown = ({ id }: Centre, index: number) => index < SHOWN_UNASKED || chosenIds.includes(id);
  const others = centres.filter((centre, index) => !isShown(centre, index));
  const hasRoom = chosenIds.length < MAX_AVAILABILITY_CENTRES;
  const choose = (id: string, isOn = true) =>
    onChange(isOn ? [...chosenIds, id] : chosenIds.filter((other) => other !== id));
  return (
    <Stack gap="xs">
      <Text preset="label">{hasRoom ? 'Centres' : `Centres (at most ${MAX_AVAILABILITY_CENTRES})`}</Text>
      <Card role="group" aria-label="Centres">
        {centres.filter(isShown).map(({ id, name, addressText }) => (
          <Toggle
            key={id}
            label={name}
            hint={addressText}
            isOn={chosenIds.includes(id)}
            isDisabled={!hasRoom && !chosenIds.includes(id)}
            onValueChange={(isOn) => choose(id, isOn)}
          />
        ))}
        {hasRoom && others.length > 0 && (
          <BarePicker
            key={chosenIds.length}
            label="Another centre"
            options={[{ value: '', label: 'Add another centre' }, ...centreOptions(others)]}
            value=""
            onValueChange={(id) => id && choose(id)}
          />
        )}
      </Card>
    </Stack>
  );
}
