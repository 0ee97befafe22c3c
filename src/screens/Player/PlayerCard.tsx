import { StyleSheet, View } from 'react-native';
import { levelName, lookUp } from '../../components/format';
import { Avatar } from '../../components/people/Avatar';
import { Card, Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { PitchLines } from '../../components/primitives/PitchLines';
import { Hint, Text } from '../../components/primitives/Text';
import { space, useColors } from '../../components/theme';
import type { Profile } from '../../types/api/friends';

const STANDINGS = {
  friends: 'Friends',
  sent: 'Request sent',
  received: 'Wants to be your friend',
  none: undefined,
  self: undefined,
};

const Figure = ({ label, value }: { label: string; value: string }) => (
  <Stack grows accessible style={styles.centre}>
    <Text preset="heading" maxFontSizeMultiplier={1.3} style={styles.words}>
      {value}
    </Text>
    <Hint style={styles.words}>{label}</Hint>
  </Stack>
);

/** The player in the centre circle, over their name and figures. */
export function PlayerCard({ profile }: { profile: Profile }) {
  const colors = useColors();
  const { displayName, photoUrl, level, matchesPlayed, friendship } = profile;
  const standing = lookUp(STANDINGS, friendship);
  return (
    <Card style={styles.card}>
      <View style={[styles.pitch, { backgroundColor: colors.turf }]}>
        <PitchLines />
        <View style={[styles.ring, { backgroundColor: colors.onTurf }]}>
          <Avatar name={displayName} photoUrl={photoUrl} size={136} />
        </View>
      </View>
      <Stack gap="xs" style={[styles.centre, styles.name]}>
        <Text preset="title" role="heading" aria-level={2} style={styles.words}>
          {displayName}
        </Text>
        {standing && (
          <View>
            <Pill tone={friendship === 'sent' ? 'info' : 'good'} label={standing} />
          </View>
        )}
      </Stack>
      <Row style={[styles.figures, { borderColor: colors.line }]}>
        {level && <Figure label="Level" value={levelName(level)} />}
        <Figure
          label={matchesPlayed === 1 ? 'Match played' : 'Matches played'}
          value={String(matchesPlayed)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  pitch: { height: 196, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: 71 },
  centre: { alignItems: 'center' },
  name: { padding: space.l },
  words: { textAlign: 'center', maxWidth: '100%' },
  figures: { borderTopWidth: 1, padding: space.m },
});
