import type { ReactNode } from 'react';
import { describeLevel, LEVEL_OPTIONS } from '../../components/match/levelOptions';
import { Field } from '../../components/primitives/Field';
import { Form } from '../../components/primitives/Form';
import { centreOptions, Picker } from '../../components/primitives/Picker';
import { useMe } from '../../hooks/account/useMe';
import { useSaveProfileForm } from '../../hooks/account/useSaveProfileForm';
import { useCentre, useCentres } from '../../hooks/centres/useCentres';
import { readChoice, useForm } from '../../hooks/ui/useForm';
import { LEVELS } from '../../types/rules/limits';
import { readDisplayName } from '../../types/rules/readers';
import { PhotoField, photoText, readPhoto } from './PhotoField';

const NO_CENTRE = { value: 'none', label: 'No favourite' };

const READERS = {
  photo: readPhoto,
  displayName: readDisplayName,
  level: readChoice(LEVELS, 'Choose your level.'),
  favouriteCentreId: (chosen: string) => ({ value: chosen === NO_CENTRE.value ? null : chosen }),
};

interface Props {
  submitLabel: string;
  onSaved?(): void;
  children?: ReactNode;
}

export function ProfileForm({ submitLabel, onSaved, children }: Props) {
  const me = useMe();
  const listed = useCentres().data?.filter(({ isListed }) => isListed) ?? [];
  const favourite = useCentre(me.favouriteCentreId);
  const centres = favourite && !favourite.isListed ? [favourite, ...listed] : listed;
  const saveProfile = useSaveProfileForm();
  const form = useForm(
    READERS,
    {
      photo: photoText(me),
      displayName: me.displayName ?? '',
      level: me.level ?? '',
      favouriteCentreId: me.favouriteCentreId ?? NO_CENTRE.value,
    },
    (_, changes) => saveProfile(changes),
  );
  return (
    <Form form={form} submitLabel={submitLabel} onSaved={onSaved}>
      <PhotoField name={form.field('displayName').value} {...form.field('photo')} />
      <Field
        label="Name"
        hint="Other players see this, never your email."
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <Picker
        label="Level"
        hint={describeLevel(form.field('level').value) ?? 'It helps you find matches that suit you.'}
        options={LEVEL_OPTIONS}
        {...form.field('level')}
      />
      {centres.length > 0 && (
        <Picker
          label="Favourite centre"
          hint="Its schedule is then one tap from Home."
          options={[NO_CENTRE, ...centreOptions(centres)]}
          {...form.field('favouriteCentreId')}
        />
      )}
      {children}
    </Form>
  );
}
