import { Chips } from '../../components/primitives/Chips';
import { Labelled } from '../../components/primitives/Field';
import { Stack } from '../../components/primitives/layout';
import { Segments } from '../../components/primitives/Segments';
import { asChoices, type FieldState } from '../../hooks/ui/useForm';
import type { Pitch } from '../../types/api/centres';
import type { Reader } from '../../types/rules/readers';

/** In a form's text. Anything else is a list of ids. */
export const ALL_PITCHES = '*';

export const readPitchIds: Reader<string[] | undefined> = (typed) =>
  typed === ''
    ? { problem: 'Choose at least one pitch.' }
    : { value: typed === ALL_PITCHES ? undefined : typed.split(',') };

const SCOPES = [
  { value: 'all', label: 'All pitches' },
  { value: 'some', label: 'Some pitches' },
];

export function PitchChoice({ pitches, ...field }: FieldState & { pitches: Pitch[] }) {
  const scope = field.value === ALL_PITCHES ? 'all' : 'some';
  return (
    <Labelled label="Pitches" problem={field.problem}>
      <Stack gap="s">
        <Segments
          label="Pitches"
          options={SCOPES}
          value={scope}
          onValueChange={(chosen) =>
            chosen !== scope && field.onValueChange(chosen === 'all' ? ALL_PITCHES : '')
          }
        />
        {scope === 'some' && (
          <Chips
            label="Which pitches"
            options={pitches.map(({ id, name }) => ({ value: id, label: name }))}
            {...asChoices(field)}
          />
        )}
      </Stack>
    </Labelled>
  );
}
