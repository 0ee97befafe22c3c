import { StyleSheet, Text } from 'react-native';
import { openLink } from '../../hooks/device/openLink';

/** A link inside a run of text, whose size and colour it takes. */
export const TextLink = ({ href, children }: { href: string; children: string }) => (
  <Text role="link" style={styles.link} onPress={() => openLink(href)}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
