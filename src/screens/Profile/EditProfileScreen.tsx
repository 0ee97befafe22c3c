import { Screen } from '../../components/primitives/Screen';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen() {
  return (
    <Screen title="Edit profile">
      <ProfileForm submitLabel="Save" onSaved={useAppNavigation().goBack} />
    </Screen>
  );
}
