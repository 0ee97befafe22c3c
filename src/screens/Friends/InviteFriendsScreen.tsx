import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { INVITE_ANSWERS, lookUp } from '../../components/format';
import { PersonRow } from '../../components/people/PersonRow';
import { Button } from '../../components/primitives/Button';
import { List } from '../../components/primitives/Content';
import { Card, Row } from '../../components/primitives/layout';
import { FailureNotice, Notice, OfflineReason, Pill } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint } from '../../components/primitives/Text';
import { TickRow } from '../../components/primitives/Toggle';
import { space } from '../../components/theme';
import { showToast } from '../../contexts/display/toast';
import { useInviteWrites, useSentInvites, useUninvitable, wasDeclined } from '../../hooks/matches/useInvites';
import { useMatch } from '../../hooks/matches/useMatches';
import { useFriendships } from '../../hooks/people/useFriends';
import { useAction } from '../../hooks/ui/useAction';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Match } from '../../types/api/matches';
import type { Player } from '../../types/api/users';
import { toFailure } from '../../types/app/failure';
import type { ScreenProps } from '../../types/app/routes';
import { formatKickOff, plural } from '../../types/wording/phrases';

/** These concern one friend, so the others are still invited. */
const ABOUT_THE_FRIEND: string[] = ['already_member', 'forbidden', 'not_friends', 'not_found'];

function FriendChoices({ match, friends }: { match: Match; friends: Player[] }) {
  const navigation = useAppNavigation();
  const sent = useSentInvites(match.id).data;
  const { isUninvitable } = useUninvitable();
  const { invite } = useInviteWrites();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [refusals, setRefusals] = useState<Record<string, string>>({});
  const { run, isBusy, failure } = useAction();

  /** Why this friend gets no invite, if so. */
  function stateOf(friend: Player) {
    const { id } = friend;
    if (match.players.some(({ userId }) => userId === id)) return 'In the match';
    if (isUninvitable(match, friend)) return 'Cannot be invited';
    const earlier = sent?.find(({ toUserId }) => toUserId === id);
    // Whoever accepted and then left can be asked again.
    return earlier && earlier.status !== 'accepted' ? lookUp(INVITE_ANSWERS, earlier.answer) : undefined;
  }
  const chosen = friends.filter((friend) => tickedIds.includes(friend.id) && !stateOf(friend));
  const tick = ({ id }: Player, isOn: boolean) =>
    setTickedIds((ids) => (isOn ? [...ids, id] : ids.filter((other) => other !== id)));

  async function refusalOfInviting(friend: Player) {
    try {
      const isDeclined = wasDeclined(await invite(match.id, friend));
      return isDeclined ? `${friend.displayName} has already declined this match.` : undefined;
    } catch (error) {
      const { code, message } = toFailure(error);
      if (!ABOUT_THE_FRIEND.includes(code)) throw error;
      return message;
    }
  }

  async function inviteChosen() {
    const refused: typeof refusals = {};
    setRefusals({});
    for (const friend of chosen) {
      const refusal = await refusalOfInviting(friend);
      if (!refusal) continue;
      refused[friend.id] = refusal;
      setRefusals({ ...refused });
    }
    setTickedIds([]);
    const invited = chosen.filter(({ id }) => !refused[id]).length;
    if (invited > 0) showToast(`You invited ${plural(invited, 'friend')}.`);
    if (invited === chosen.length && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <List
        items={friends}
        firstItems={10}
        header={
          friends.length > 0 ? (
            <Hint>An invite holds no place. The first to accept get the free ones.</Hint>
          ) : undefined
        }
        renderItem={(friend) => {
          const state = stateOf(friend);
          const refusal = refusals[friend.id];
          return (
            <Card style={styles.card}>
              <PersonRow player={friend}>
                {state ? (
                  <Row>
                    <Pill label={state} />
                  </Row>
                ) : (
                  <TickRow
                    label={friend.displayName}
                    isOn={tickedIds.includes(friend.id)}
                    isDisabled={isBusy}
                    onValueChange={(isOn) => tick(friend, isOn)}
                  />
                )}
              </PersonRow>
              {refusal && <Notice tone="danger" message={refusal} />}
            </Card>
          );
        }}
        empty={
          <EmptyState
            title="No friends yet"
            message="Add the people you play with, then invite them from here."
          >
            <Button label="Add friends" onPress={() => navigation.navigate('Friends')} />
          </EmptyState>
        }
      />
      {friends.length > 0 && (
        <Footer>
          <FailureNotice failure={failure} />
          <Button
            label={chosen.length > 0 ? `Invite ${plural(chosen.length, 'friend')}` : 'Invite'}
            writes
            isDisabled={chosen.length === 0 && !isBusy}
            isBusy={isBusy}
            onPress={() => run(inviteChosen)}
          />
          <OfflineReason />
        </Footer>
      )}
    </>
  );
}

export function InviteFriendsScreen({ route: { params } }: ScreenProps<'InviteFriends'>) {
  const query = useMatch({ matchId: params.matchId });
  const friendships = useFriendships();
  return (
    <Screen
      title="Invite friends"
      subtitle={query.data && `${formatKickOff(query.data)} · ${query.data.centreName}`}
    >
      <Loaded query={query}>
        {(match) => (
          <Loaded query={friendships}>
            {(people) => (
              <FriendChoices
                match={match}
                friends={people.filter(({ friendship }) => friendship === 'friends')}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: space.m } });
