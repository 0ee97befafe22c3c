import { Button } from '../components/primitives/Button';
import { Footer, Screen } from '../components/primitives/Screen';
import { Pending } from '../components/primitives/states';
import { signOut } from '../contexts/session/firebase';
import { useMeQuery } from '../hooks/account/useMe';

/** Signed in, but the account could not be loaded and none is stored. */
export function StartingScreen() {
  const me = useMeQuery();
  return (
    <Screen title="Indoor Football" isFirst>
      <Pending query={me} />
      {(me.isError || me.isPaused) && (
        <Footer>
          <Button preset="quiet" label="Sign out" onPress={signOut} />
        </Footer>
      )}
    </Screen>
  );
}
