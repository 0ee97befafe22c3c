import { tell } from '../../contexts/session/news';
import type { ProfileChanges } from '../../types/api/users';
import { toFailure } from '../../types/app/failure';
import { isSetUp, useMe, useSavePhoto, useSaveProfile } from './useMe';

/** `photo` is a file on this device, or null to remove the stored one. */
type Changes = ProfileChanges & { photo?: string | null };

/** The photo goes first, as saving the rest ends setup. A photo that fails does not hold setup up. */
export function useSaveProfileForm() {
  const isSetup = !isSetUp(useMe());
  const saveProfile = useSaveProfile();
  const savePhoto = useSavePhoto();
  return async ({ photo, ...changes }: Changes) => {
    let isPhotoLost = false;
    try {
      if (photo !== undefined) await savePhoto(photo);
    } catch (error) {
      if (!isSetup || toFailure(error).code === 'abandoned') throw error;
      isPhotoLost = true;
    }
    if (Object.keys(changes).length > 0) await saveProfile(changes);
    if (isPhotoLost)
      tell({
        subject: 'PUT /me/photo',
        tone: 'warning',
        message: 'Your profile was saved without the photo, which could not be sent. Add it in Settings.',
      });
  };
}
