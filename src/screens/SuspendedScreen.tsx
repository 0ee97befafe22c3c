import { useEffect } from 'react';
import { BareScreen } from '../components/primitives/BareScreen';
import { Button } from '../components/primitives/Button';
import { Stack } from '../components/primitives/layout';
import { OfflineReason } from '../components/primitives/Notice';
import { OperatorLinks } from '../components/primitives/OperatorLinks';
import { EmptyState } from '../components/primitives/states';
import { signOut } from '../contexts/session/firebase';
import { useSession } from '../contexts/session/session';
import { useMeQuery } from '../hooks/account/useMe';
import { DeleteAccountButton } from './Settings/DeleteAccountButton';

export function SuspendedScreen() {
  const message = useSession(({ suspension }) => suspension) ?? '';
  // A refused read is tried again and again, and the one that succeeds ends this screen.
  const { refetch } = useMeQuery();
  useEffect(() => void refetch(), [refetch]);
  return (
    <BareScreen>
      <EmptyState title="Account suspended" message={message}>
        <OperatorLinks />
        <Button preset="secondary" label="Sign out" onPress={signOut} />
        <Stack>
          <DeleteAccountButton isSuspended />
          <OfflineReason />
        </Stack>
      </EmptyState>
    </BareScreen>
  );
}
