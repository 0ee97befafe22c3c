import { ComplaintDialog } from '../../components/people/ComplaintDialog';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Stack } from '../../components/primitives/layout';
import { useFriendWrites } from '../../hooks/people/useFriends';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Profile } from '../../types/api/friends';
import { BlockPlayerDialog } from './BlockPlayerDialog';
import { ComplainButton } from './ComplainButton';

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
      <ComplainButton dialog={<ComplaintDialog player={profile} />} />
      <DialogButton
        preset="muted"
        icon="block"
        label="Block player"
        dialog={<BlockPlayerDialog player={profile} onDone={navigation.goBack} />}
      />
    </Stack>
  );
}
