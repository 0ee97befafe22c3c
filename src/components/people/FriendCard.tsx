import { StyleSheet } from 'react-native';
import type { Standing } from '../../hooks/people/useFriends';
import type { Player } from '../../types/api/users';
import { Card } from '../primitives/layout';
import { space } from '../theme';
import { FriendshipButtons } from './FriendshipButtons';
import { PersonRow } from './PersonRow';

/** A friend, a request or someone to add, in a list. */
export const FriendCard = ({ player }: { player: Player & Standing }) => (
  <Card style={styles.card}>
    <PersonRow player={player}>
      <FriendshipButtons player={player} isSmall />
    </PersonRow>
  </Card>
);

const styles = StyleSheet.create({ card: { padding: space.m } });
