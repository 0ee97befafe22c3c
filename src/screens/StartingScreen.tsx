import { Button } from '../components/Button';
import { Footer, Screen } from '../components/Screen';
import { Pending } from '../components/states';
import { signOut } from '../contexts/firebase';
import { useMeQuery } from '../hooks/useMe';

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
