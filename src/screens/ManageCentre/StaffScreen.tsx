import { useEffect } from 'react';
import { PersonRow } from '../../components/people/PersonRow';
import { Button, IconButton } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { EMAIL_INPUT, Field } from '../../components/primitives/Field';
import { Card } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { Heading, Hint } from '../../components/primitives/Text';
import { useCentre } from '../../hooks/centres/useCentres';
import { useStaff, useStaffWrites } from '../../hooks/centres/useStaff';
import { useDialog } from '../../hooks/ui/useDialog';
import { useForm } from '../../hooks/ui/useForm';
import type { StaffMember } from '../../types/api/users';
import type { ScreenProps } from '../../types/app/routes';
import { readEmail } from '../../types/rules/readers';

function RemoveButton({ centreId, member }: { centreId: string; member: StaffMember }) {
  const { removeStaff } = useStaffWrites();
  const openDialog = useDialog();
  const ask = () =>
    openDialog(
      <ConfirmDialog
        title={`Remove ${member.displayName}?`}
        message={
          member.hasSignedIn
            ? 'They lose access to this centre’s bookings at once, and keep their player account.'
            : 'Their address is forgotten. If they sign in later, it is as a player.'
        }
        confirmLabel="Remove from staff"
        closeLabel="Keep on staff"
        isDestructive
        onConfirm={() => removeStaff(centreId, member.userId)}
      />,
    );
  return <IconButton icon="left" color="muted" label={`Remove ${member.displayName}`} writes onPress={ask} />;
}

export function StaffScreen({ route }: ScreenProps<'Staff'>) {
  const { centreId } = route.params;
  const staff = useStaff(centreId);
  const { assignStaff } = useStaffWrites();
  const form = useForm({ email: readEmail }, { email: '' }, ({ email }) => assignStaff(centreId, email));
  const { saved, reset } = form;
  useEffect(() => saved && reset(), [saved, reset]);

  return (
    <Screen title="Staff" subtitle={useCentre(centreId)?.name}>
      <Content>
        <Card>
          <Field
            label="Email"
            hint="They get access when they sign in with it. Staff of another centre move to this one."
            {...EMAIL_INPUT}
            autoComplete="off"
            {...form.field('email')}
            onSubmitEditing={form.submit}
          />
          <FailureNotice failure={form.failure} />
          <Button label="Add to staff" writes isBusy={form.isBusy} onPress={form.submit} />
        </Card>
        <Heading>At this centre</Heading>
        <Loaded query={staff}>
          {(members) => (
            <Card>
              {members.length === 0 && <Hint>Nobody yet. Add someone by their email.</Hint>}
              {members.map((member) => (
                <PersonRow
                  key={member.userId}
                  player={{ ...member, id: member.userId, level: null }}
                  detail={member.hasSignedIn ? (member.email ?? undefined) : 'Has not signed in yet'}
                  hasProfile={member.hasSignedIn}
                >
                  <RemoveButton centreId={centreId} member={member} />
                </PersonRow>
              ))}
            </Card>
          )}
        </Loaded>
      </Content>
    </Screen>
  );
}
