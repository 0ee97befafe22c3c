import { PersonRow } from '../../components/people/PersonRow';
import { ActionButton } from '../../components/primitives/ActionButton';
import { List } from '../../components/primitives/Content';
import { Card } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { useBlocked, useSafetyWrites } from '../../hooks/useSafety';

export function BlockedScreen() {
  const query = useBlocked();
  const { unblock } = useSafetyWrites();
  return (
    <Screen title="Blocked players">
      <Loaded query={query}>
        {(players) => (
          <List
            items={players}
            renderItem={(player) => (
              <Card>
                <PersonRow player={player} hasProfile={false}>
                  <ActionButton
                    preset="secondary"
                    isSmall
                    label="Unblock"
                    fullLabel={`Unblock ${player.displayName}`}
                    action={() => unblock(player.id)}
                  />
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
