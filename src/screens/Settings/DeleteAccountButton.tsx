import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Notice } from '../../components/primitives/Notice';
import { useDeleteAccount } from '../../hooks/useMe';
import { isMatch, useUpcoming, type Fixture } from '../../hooks/useUpcoming';
import { formatKickOff } from '../../types/phrases';

function consequenceFor(fixture: Fixture) {
  const where = `${formatKickOff(fixture)} at ${fixture.centreName}`;
  if (!isMatch(fixture)) return `Your booking on ${where} is cancelled.`;
  return fixture.viewer === 'organiser'
    ? `Your booking and match on ${where} are cancelled, and the players are told.`
    : `Your place in the match on ${where} is given up.`;
}

/** What a deletion would cancel. */
export function Consequences() {
  const affected = useUpcoming().data?.filter(({ hasStarted }) => !hasStarted);
  if (affected?.length === 0)
    return <Notice message="You have nothing coming up, so nothing is cancelled." />;
  return affected?.map((fixture) => (
    <Notice key={fixture.id} tone="warning" icon="cancelled" message={consequenceFor(fixture)} />
  ));
}

/** `children` are shown in its dialog. */
export function DeleteAccountButton({ children }: { children?: ReactNode }) {
  const deleteAccount = useDeleteAccount();
  return (
    <DialogButton
      preset="quietDanger"
      label="Delete my account and data"
      dialog={
        <ConfirmDialog
          title="Delete your account?"
          message="Your name, email, photo and friendships are erased at once, your future bookings are cancelled and your places in matches are freed. This cannot be undone."
          confirmLabel="Delete for good"
          closeLabel="Keep my account"
          isDestructive
          onConfirm={deleteAccount}
        >
          {children}
        </ConfirmDialog>
      }
    />
  );
}
