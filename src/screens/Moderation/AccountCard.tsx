import type { ReactNode } from 'react';
import { PersonRow } from '../../components/people/PersonRow';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Card, Row } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { ReasonDialog } from '../../components/primitives/ReasonDialog';
import { Hint } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useModerationWrites } from '../../hooks/people/useModeration';
import type { Account } from '../../types/api/moderation';

interface Props {
  account: Account;
  /** Buttons that stand before the account's own. */
  action?: ReactNode;
  children?: ReactNode;
}

const SUSPENDING = {
  account: {
    message:
      'Their places and the future bookings that they made in the app are cancelled, and what was paid on those is to refund. Desk bookings stand without the account, and staff are told. The reports about them are closed. It holds for a new account at this address too, until you lift it.',
    hint: 'They see this.',
    confirmLabel: 'Suspend account',
  },
  address: {
    message:
      'Any account that it has now is suspended, and loses its places and the future bookings that it made in the app. So is any that it makes later, until you lift it. The reports about it are closed.',
    hint: 'They see this when they sign in.',
    confirmLabel: 'Suspend address',
  },
};

/** An account, and what an admin can do to it. */
export function AccountCard({ account, action, children }: Props) {
  const { removePhoto, suspend, lift } = useModerationWrites();
  const { userId, displayName: name, email, photoUrl, suspensionId } = account;
  const named = (label: string) => ({ label, fullLabel: `${label}: ${name}`, isSmall: true });
  return (
    <Card>
      <PersonRow
        player={{ id: userId, displayName: name, level: null, photoUrl }}
        faceSize={photoUrl ? 88 : 48}
        hasProfile={!suspensionId}
      >
        {suspensionId && (
          <Row>
            <Pill tone="danger" label="Suspended" />
          </Row>
        )}
      </PersonRow>
      {email && <Hint selectable>{email}</Hint>}
      {children}
      <Row wraps gap="s">
        {action}
        {photoUrl && (
          <DialogButton
            preset="danger"
            {...named('Remove photo')}
            dialog={
              <ConfirmDialog
                title={`Remove the photo of ${name}?`}
                message="It is erased for good. They can add another."
                confirmLabel="Yes, remove photo"
                closeLabel="Keep photo"
                isDestructive
                onConfirm={() => removePhoto(userId).then(() => showToast('The photo was removed.'))}
              />
            }
          />
        )}
        {suspensionId && (
          <DialogButton
            preset="secondary"
            {...named('Lift suspension')}
            dialog={
              <ConfirmDialog
                title={`Let ${name} back in?`}
                message="They can use the app again. What was cancelled stays cancelled, and desk bookings do not return to the account."
                confirmLabel="Yes, lift suspension"
                closeLabel="Keep suspended"
                onConfirm={() => lift(suspensionId).then(() => showToast('The suspension was lifted.'))}
              />
            }
          />
        )}
        {!suspensionId && (
          <DialogButton
            preset="danger"
            {...named('Suspend')}
            dialog={
              <ReasonDialog
                title={email ? `Suspend ${name}?` : 'Suspend the address of this deleted account?'}
                {...SUSPENDING[email ? 'account' : 'address']}
                closeLabel="Do not suspend"
                isDestructive
                onConfirm={(reason) =>
                  suspend(userId, reason).then(() =>
                    showToast(`${email ? name : 'The address'} is suspended.`),
                  )
                }
              />
            }
          />
        )}
      </Row>
    </Card>
  );
}
