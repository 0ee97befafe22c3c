// From the camera or the library to a small JPEG on this device. Each result is that file's address.
import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Failure } from '../../types/app/failure';
import { PHOTO } from '../../types/rules/limits';

/** Encoding it anew also leaves behind where and when it was taken. */
async function shrink({ uri, width, height }: { uri: string; width: number; height: number }) {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO.side)
    editor.resize(width > height ? { width: PHOTO.side } : { height: PHOTO.side });
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

const failWith = (message: string) => () => Promise.reject(new Failure({ code: 'invalid_input', message }));

/** Undefined if the user closed the library. A browser opens it only straight from a tap. */
export const pickPhoto = () =>
  launchImageLibraryAsync({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] })
    .then(({ assets }) => assets?.[0] && shrink(assets[0]))
    .catch(failWith('That file could not be read as a photo. Choose another.'));

/** A browser calls its camera ready before the first frame has come. */
async function shoot(camera: CameraView, triesLeft = 30): Promise<CameraCapturedPicture> {
  try {
    return await camera.takePictureAsync();
  } catch (error) {
    const isEarly = error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return shoot(camera, triesLeft - 1);
  }
}

export const takePhoto = (camera: CameraView) =>
  shoot(camera).then(shrink).catch(failWith('The camera gave no picture. Try again.'));
