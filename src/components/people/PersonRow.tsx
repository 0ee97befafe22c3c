import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenPlayer } from '../../hooks/ui/useAppNavigation';
import type { Player } from '../../types/api/users';
import { DELETED_PLAYER } from '../../types/rules/limits';
import { levelName } from '../format';
import { Row, Stack, Tap } from '../primitives/layout';
import { Hint, Text } from '../primitives/Text';
import { space, TARGET } from '../theme';
import { Avatar } from './Avatar';

interface Props {
  player: Player;
  /** The second line. Without one it is the level. */
  detail?: string;
  faceSize?: number;
}

function Person({ player: { displayName, photoUrl, level }, detail, faceSize }: Props) {
  const line = detail ?? (level && levelName(level));
  return (
    <>
      <Avatar name={displayName} photoUrl={photoUrl} size={faceSize} />
      <Stack grows>
        <Text preset="strong">{displayName}</Text>
        {line ? <Hint>{line}</Hint> : null}
      </Stack>
    </>
  );
}

interface RowProps extends Props {
  hasProfile?: boolean;
  /** Buttons. They move under the name when there is no room beside it. */
  children?: ReactNode;
}

/** A face and a name that open the player's profile. */
export function PersonRow({ hasProfile = true, children, ...person }: RowProps) {
  const openPlayer = useOpenPlayer();
  const { id, displayName } = person.player;
  return (
    <Row wraps gap="s" style={styles.row}>
      {hasProfile && displayName !== DELETED_PLAYER ? (
        <Tap role="link" repeats={false} onPress={() => openPlayer(id)} style={styles.person}>
          <Person {...person} />
        </Tap>
      ) : (
        <Row style={styles.person}>
          <Person {...person} />
        </Row>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
});
