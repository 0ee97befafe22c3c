import { StyleSheet } from 'react-native';
import { Face, photoAddress } from '../../components/people/Avatar';
import { Button } from '../../components/primitives/Button';
import { Sheet } from '../../components/primitives/Dialog';
import { Row, Stack } from '../../components/primitives/layout';
import { onDemand } from '../../components/primitives/onDemand';
import { Hint } from '../../components/primitives/Text';
import { useDialog } from '../../hooks/ui/useDialog';
import type { FieldState } from '../../hooks/ui/useForm';
import type { Me } from '../../types/api/users';

const PhotoSources = onDemand(() => import('./PhotoSources').then((module) => module.PhotoSources));

const NO_PHOTO = 'none';

/** A form holds the photo as the address of its picture. */
export const photoText = ({ photoUrl }: Me) => (photoUrl ? photoAddress(photoUrl) : NO_PHOTO);
export const readPhoto = (text: string) => ({ value: text === NO_PHOTO ? null : text });

export function PhotoField({ name, value, onValueChange }: FieldState & { name: string }) {
  const openDialog = useDialog();
  const uri = readPhoto(value).value;
  const open = () =>
    openDialog(
      <Sheet title="Your photo" closeLabel="Cancel">
        <PhotoSources canRemove={uri !== null} onChosen={(chosen) => onValueChange(chosen ?? NO_PHOTO)} />
      </Sheet>,
    );
  return (
    <Row gap="l">
      <Face name={name} uri={uri} size={80} />
      <Stack grows gap="xs" style={styles.words}>
        <Button
          preset="secondary"
          isCompact
          icon="camera"
          label={uri ? 'Change photo' : 'Add a photo'}
          onPress={open}
        />
        <Hint>Optional. Other players see it.</Hint>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { alignItems: 'flex-start' } });
