import { ReportDialog } from '../../components/people/ReportDialog';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Stack } from '../../components/primitives/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFriendWrites } from '../../hooks/useFriends';
import type { Profile } from '../../types/api/friends';
import { BlockDialog } from './BlockDialog';
import { ReportButton } from './ReportButton';

export function PlayerTools({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  const { remove } = useFriendWrites(profile);
  return (
    <Stack>
      {profile.friendship === 'friends' && (
        <DialogButton
          preset="muted"
          icon="left"
          label="Remove friend"
          dialog={
            <ConfirmDialog
              title={`Remove ${profile.displayName}?`}
              message="They are not told. Open invites between you end."
              confirmLabel="Yes, remove friend"
              closeLabel="Stay friends"
              isDestructive
              onConfirm={remove}
            />
          }
        />
      )}
      <ReportButton dialog={<ReportDialog player={profile} />} />
      <DialogButton
        preset="muted"
        icon="block"
        label="Block player"
        dialog={<BlockDialog player={profile} onDone={navigation.goBack} />}
      />
    </Stack>
  );
}
