import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { signOut } from '../../contexts/firebase';
import { useMe } from '../../hooks/useMe';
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
