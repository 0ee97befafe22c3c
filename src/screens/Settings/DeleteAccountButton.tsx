import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Hint, Text } from '../../components/primitives/Text';
import { useDeleteAccount } from '../../hooks/account/useMe';
import { COMPLAINT_DAYS_AFTER_DELETION } from '../../types/rules/moderation';
import { Consequences } from './Consequences';
import { Unsettled } from './Unsettled';

const DeskTerms = () => (
  <Hint>
    Bookings that a centre’s desk made for you stand, without your account, and its staff are told. The name
    and phone that the desk typed stay until the last has ended and nothing is to refund, and are then erased.
  </Hint>
);

const WhileActive = () => (
  <>
    <Unsettled />
    <Text color="muted">
      Your name, email, photo and friendships are erased at once, the future bookings that you made in the app
      are cancelled and your places in matches and on waiting lists are freed. This cannot be undone.
    </Text>
    <Consequences />
  </>
);

/** A suspended account has lost its games already, and may not read what it is owed. */
const WhileSuspended = () => (
  <Text color="muted">
    If you paid for a booking that the suspension cancelled, the centre is to refund it, so ask there first.
    Your name, email, photo and friendships are erased at once. This cannot be undone.
  </Text>
);

export function DeleteAccountButton({ isSuspended = false }: { isSuspended?: boolean }) {
  const deleteAccount = useDeleteAccount();
  return (
    <DialogButton
      preset="quietDanger"
      label="Delete my account and data"
      dialog={
        <ConfirmDialog
          title="Delete your account?"
          confirmLabel="Delete for good"
          closeLabel="Keep my account"
          isDestructive
          onConfirm={deleteAccount}
        >
          {isSuspended ? <WhileSuspended /> : <WhileActive />}
          <DeskTerms />
          <Hint>{`If an open report is about you, admins keep it for up to ${COMPLAINT_DAYS_AFTER_DELETION} days, and can suspend your address.`}</Hint>
        </ConfirmDialog>
      }
    />
  );
}
