import { Image, StyleSheet, View } from 'react-native';
import { serverUrl } from '../../contexts/network/serverUrl';
import { initialsOf } from '../format';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useColors } from '../theme';

export const photoAddress = (photoUrl: string) => serverUrl + photoUrl;

interface Props {
  name: string;
  /** Stands in for the name's own. */
  initials?: string;
  size?: number;
  /** On a drawn pitch a face is white in both themes, so that it never reads as an empty ring. */
  isOnTurf?: boolean;
}

/** The initials lie under the picture, so they stand in while it loads and when it cannot. */
export function Face({
  name,
  initials = initialsOf(name),
  uri,
  size = 40,
  isOnTurf,
}: Props & { uri: string | null }) {
  const [fill, ink] = isOnTurf ? (['onTurf', 'turf'] as const) : (['accentSoft', 'accent'] as const);
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: useColors()[fill] };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      {initials ? (
        <Text
          preset="figure"
          color={ink}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" color={ink} size={size / 2} />
      )}
      {uri && (
        <Image key={uri} source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** `photoUrl` is as the server sends it. */
export const Avatar = ({ photoUrl, ...face }: Props & { photoUrl?: string | null }) => (
  <Face {...face} uri={photoUrl ? photoAddress(photoUrl) : null} />
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
