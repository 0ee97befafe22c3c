import { CameraView, useCameraPermissions, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { FailureNotice, Notice } from '../../components/primitives/Notice';
import { useColors } from '../../components/theme';
import { isShown, useEnclosingDialog } from '../../contexts/display/dialog';
import { pickPhoto, takePhoto } from '../../hooks/device/takePhoto';
import { useAction } from '../../hooks/ui/useAction';
import { useFinishDialog } from '../../hooks/ui/useDialog';

interface CameraProps {
  isBusy: boolean;
  onShoot(camera: CameraView): void;
  onBroken(): void;
}

function Camera({ isBusy, onShoot, onBroken }: CameraProps) {
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [isReady, setReady] = useState(false);
  return (
    <>
      <View style={[styles.finder, { backgroundColor: useColors().sunken }]}>
        <CameraView
          ref={camera}
          facing={facing}
          mirror
          onCameraReady={() => setReady(true)}
          onMountError={onBroken}
          style={styles.picture}
        />
      </View>
      <Row gap="s">
        <Stack grows>
          <Button
            icon="camera"
            label="Take photo"
            isDisabled={!isReady}
            isBusy={isBusy}
            onPress={() => camera.current && onShoot(camera.current)}
          />
        </Stack>
        <IconButton
          icon="flip"
          label="Switch camera"
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </Row>
    </>
  );
}

interface Props {
  canRemove: boolean;
  /** Null removes the photo. */
  onChosen(uri: string | null): void;
}

/** What the photo's sheet holds. */
export function PhotoSources({ canRemove, onChosen }: Props) {
  const dialog = useEnclosingDialog();
  const finish = useFinishDialog();
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState<'off' | 'on' | 'refused'>('off');
  const shot = useAction();
  const pick = useAction();
  const openCamera = () => shot.run(async () => setCamera((await askForCamera()).granted ? 'on' : 'refused'));

  async function choose(uri: string | null | undefined) {
    if (uri !== undefined && isShown(dialog)) await finish(onChosen(uri));
  }

  return (
    <Stack gap="s">
      {camera === 'off' && (
        <Button
          preset="secondary"
          icon="camera"
          label="Continue to the camera"
          isBusy={shot.isBusy}
          onPress={openCamera}
        />
      )}
      {camera === 'on' && (
        <Camera
          isBusy={shot.isBusy}
          onShoot={(view) => shot.run(() => takePhoto(view).then(choose))}
          onBroken={() => setCamera('refused')}
        />
      )}
      {camera === 'refused' && (
        <Notice
          tone="warning"
          message="The camera is not available. Choose a photo from your library, or allow the camera in your device’s settings."
        />
      )}
      <FailureNotice failure={pick.failure ?? shot.failure} />
      <Button
        preset={camera === 'refused' ? 'primary' : 'secondary'}
        icon="library"
        label="Choose from library"
        isBusy={pick.isBusy}
        onPress={() => pick.run(() => pickPhoto().then(choose))}
      />
      {canRemove && camera !== 'on' && (
        <Button preset="quietDanger" label="Remove photo" onPress={() => choose(null)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  finder: { width: 240, height: 240, borderRadius: 120, overflow: 'hidden', alignSelf: 'center' },
  picture: { flex: 1 },
});
