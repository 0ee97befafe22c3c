import { ConfirmDialog } from '../../components/primitives/Dialog';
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

export function DeleteAccountDialog() {
  const deleteAccount = useDeleteAccount();
  const affected = useUpcoming().data?.filter(({ hasStarted }) => !hasStarted);
  return (
    <ConfirmDialog
      title="Delete your account?"
      message="Your name and email are erased at once, your future bookings are cancelled and your places in matches are freed. This cannot be undone."
      confirmLabel="Delete for good"
      closeLabel="Keep my account"
      isDestructive
      onConfirm={deleteAccount}
    >
      {affected?.map((fixture) => (
        <Notice key={fixture.id} tone="warning" icon="cancelled" message={consequenceFor(fixture)} />
      ))}
      {affected?.length === 0 && <Notice message="You have nothing coming up, so nothing is cancelled." />}
    </ConfirmDialog>
  );
}
