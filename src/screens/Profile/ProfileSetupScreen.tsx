import { Button } from '../../components/primitives/Button';
import { Screen } from '../../components/primitives/Screen';
import { signOut } from '../../contexts/session/firebase';
import { useMe } from '../../hooks/account/useMe';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen() {
  return (
    <Screen title="Set up your profile" subtitle={useMe().email} isFirst>
      <ProfileForm submitLabel="Continue">
        <Button preset="quiet" label="Not you? Sign out" onPress={signOut} />
      </ProfileForm>
    </Screen>
  );
}
