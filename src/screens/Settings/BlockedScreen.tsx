import { ComplaintDialog } from '../../components/people/ComplaintDialog';
import { PersonRow } from '../../components/people/PersonRow';
import { ActionButton } from '../../components/primitives/ActionButton';
import { List } from '../../components/primitives/Content';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Card, Row } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { useBlockedPlayers, useBlockWrites } from '../../hooks/people/useBlockedPlayers';
import { DELETED_PLAYER } from '../../types/rules/limits';

export function BlockedScreen() {
  const query = useBlockedPlayers();
  const { unblock } = useBlockWrites();
  return (
    <Screen title="Blocked players">
      <Loaded query={query}>
        {(players) => (
          <List
            items={players}
            renderItem={(player) => (
              <Card>
                <PersonRow player={player} hasProfile={false}>
                  <Row gap="xs">
                    {player.displayName !== DELETED_PLAYER && (
                      <DialogButton
                        preset="muted"
                        isSmall
                        label="Report"
                        fullLabel={`Report ${player.displayName}`}
                        dialog={<ComplaintDialog player={player} />}
                      />
                    )}
                    <ActionButton
                      preset="secondary"
                      isSmall
                      label="Unblock"
                      fullLabel={`Unblock ${player.displayName}`}
                      action={() => unblock(player.id)}
                    />
                  </Row>
                </PersonRow>
              </Card>
            )}
            empty={
              <EmptyState title="Nobody is blocked" message="You can block a player from their profile." />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
