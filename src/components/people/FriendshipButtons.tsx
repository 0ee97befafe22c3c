import { useFriendWrites, type Standing } from '../../hooks/people/useFriends';
import type { Player } from '../../types/api/users';
import { ActionButton } from '../primitives/ActionButton';
import { DialogButton } from '../primitives/DialogButton';
import { Row, Stack } from '../primitives/layout';
import { NextMatchDialog } from './NextMatchDialog';

interface Props {
  player: Player & Standing;
  /** In a list, beside the player's name. */
  isSmall?: boolean;
}

/** The next step with a player: ask, answer, withdraw or invite. */
export function FriendshipButtons({ player, isSmall = false }: Props) {
  const { ask, accept, decline, withdraw } = useFriendWrites(player);
  const named = (label: string) => ({
    label,
    fullLabel: isSmall ? `${label}: ${player.displayName}` : label,
    isSmall,
  });
  const main = isSmall ? 'secondary' : 'primary';
  switch (player.friendship) {
    case 'none':
      return <ActionButton key="ask" preset={main} {...named('Add friend')} action={ask} />;
    case 'sent':
      return <ActionButton key="sent" preset="quiet" {...named('Withdraw request')} action={withdraw} />;
    case 'received':
      return (
        <Row gap="xs">
          <Stack grows={!isSmall}>
            <ActionButton preset="quiet" {...named('Decline')} action={decline} />
          </Stack>
          <Stack grows={!isSmall}>
            <ActionButton {...named('Accept')} action={accept} />
          </Stack>
        </Row>
      );
    case 'friends':
      return (
        <DialogButton
          preset={main}
          {...named('Invite to next match')}
          dialog={<NextMatchDialog friend={player} />}
        />
      );
    case 'self':
    default:
      return null;
  }
}
