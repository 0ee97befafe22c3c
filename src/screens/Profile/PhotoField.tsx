import { StyleSheet } from 'react-native';
import { Face, photoAddress } from '../../components/people/Avatar';
import { Sheet } from '../../components/primitives/Dialog';
import { Stack, Tap } from '../../components/primitives/layout';
import { onDemand } from '../../components/primitives/onDemand';
import { Hint, Text } from '../../components/primitives/Text';
import { space } from '../../components/theme';
import { useDialog } from '../../hooks/useDialog';
import type { FieldState } from '../../hooks/useForm';
import type { Me } from '../../types/api/users';

const PhotoSources = onDemand(() => import('./PhotoSources').then((module) => module.PhotoSources));

const NO_PHOTO = 'none';

/** A form holds the photo as the address of its picture. */
export const photoText = ({ photoUrl }: Me) => (photoUrl ? photoAddress(photoUrl) : NO_PHOTO);
export const readPhoto = (text: string) => ({ value: text === NO_PHOTO ? null : text });

export function PhotoField({ name, value, onValueChange }: FieldState & { name: string }) {
  const openDialog = useDialog();
  const uri = readPhoto(value).value;
  const label = uri ? 'Change photo' : 'Add a photo';
  const open = () =>
    openDialog(
      <Sheet title="Your photo" closeLabel="Cancel">
        <PhotoSources canRemove={uri !== null} onChosen={(chosen) => onValueChange(chosen ?? NO_PHOTO)} />
      </Sheet>,
    );
  return (
    <Tap aria-label={label} onPress={open} style={styles.field}>
      <Face name={name} uri={uri} size={80} />
      <Stack grows>
        <Text preset="strong" color="accent">
          {label}
        </Text>
        <Hint>Optional. Other players see it, and know you at the pitch.</Hint>
      </Stack>
    </Tap>
  );
}

const styles = StyleSheet.create({ field: { flexDirection: 'row', alignItems: 'center', gap: space.l } });
