import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Notice } from '../../components/primitives/Notice';
import { useDeleteAccount } from '../../hooks/useMe';
import { isMatch, useUpcoming, type Fixture } from '../../hooks/useUpcoming';
import { formatKickOff, plural } from '../../types/phrases';

/** A regular may hold a year of bookings. */
const MOST_LISTED = 8;

function consequenceFor(fixture: Fixture) {
  const where = `${formatKickOff(fixture)} at ${fixture.centreName}`;
  if (!isMatch(fixture) && !fixture.matchId) return `Your booking on ${where} is cancelled.`;
  if (!isMatch(fixture) || fixture.isOwnBooking)
    return `Your booking and match on ${where} are cancelled, and the players are told.`;
  if (fixture.viewer !== 'organiser') return `Your place in the match on ${where} is given up.`;
  return `Your match on ${where} ${fixture.players.length > 1 ? 'passes to another player' : 'is cancelled'}.`;
}

/** What a deletion would cancel. */
export function Consequences() {
  const affected = useUpcoming().data?.filter(({ hasStarted }) => !hasStarted);
  if (!affected) return null;
  if (affected.length === 0) return <Notice message="You have nothing coming up, so nothing is cancelled." />;
  const unlisted = affected.length - MOST_LISTED;
  return (
    <>
      {affected.slice(0, MOST_LISTED).map((fixture) => (
        <Notice key={fixture.id} tone="warning" icon="cancelled" message={consequenceFor(fixture)} />
      ))}
      {unlisted > 0 && (
        <Notice
          tone="warning"
          icon="cancelled"
          message={`You also give up ${plural(unlisted, 'later game')}.`}
        />
      )}
    </>
  );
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
          message="Your name, email, photo and friendships are erased at once, your future bookings are cancelled and your places in matches and on waiting lists are freed. This cannot be undone."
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
