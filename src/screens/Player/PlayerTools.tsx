import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Stack } from '../../components/primitives/layout';
import { ReasonDialog } from '../../components/primitives/ReasonDialog';
import { showToast } from '../../contexts/display/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFriendWrites } from '../../hooks/useFriends';
import { useSafetyWrites } from '../../hooks/useSafety';
import type { Profile } from '../../types/api/friends';

export function PlayerTools({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  const { remove } = useFriendWrites(profile);
  const { block, report } = useSafetyWrites();
  const { id, displayName: name } = profile;
  return (
    <Stack>
      {profile.friendship === 'friends' && (
        <DialogButton
          preset="muted"
          icon="left"
          label="Remove friend"
          dialog={
            <ConfirmDialog
              title={`Remove ${name}?`}
              message="They are not told. Open invites between you end."
              confirmLabel="Yes, remove friend"
              closeLabel="Stay friends"
              isDestructive
              onConfirm={remove}
            />
          }
        />
      )}
      <DialogButton
        preset="muted"
        icon="report"
        label="Report player"
        dialog={
          <ReasonDialog
            title={`Report ${name}`}
            message="An admin reads your report. The player does not see it."
            hint="Say what happened, or what is wrong with the name or photo."
            confirmLabel="Send report"
            closeLabel="Cancel"
            onConfirm={(reason) => report(id, reason).then(() => showToast('Your report was sent.'))}
          />
        }
      />
      <DialogButton
        preset="muted"
        icon="block"
        label="Block player"
        dialog={
          <ConfirmDialog
            title={`Block ${name}?`}
            message="You no longer see each other’s profile, messages or listed matches. Neither can befriend or invite the other, or join the other’s matches. Places already taken stay. They are not told."
            confirmLabel="Yes, block"
            closeLabel="Do not block"
            isDestructive
            onConfirm={() => block(id).then(() => showToast(`${name} is blocked. Undo it in Settings.`))}
            onDone={navigation.goBack}
          />
        }
      />
    </Stack>
  );
}
