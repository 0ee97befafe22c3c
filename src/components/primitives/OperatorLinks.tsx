import { StyleSheet } from 'react-native';
import { useAppConfig } from '../../hooks/api/useAppConfig';
import { openLink } from '../../hooks/device/openLink';
import { space, TARGET } from '../theme';
import { Row, Tap } from './layout';
import { Text } from './Text';

function Link({ label, url }: { label: string; url: string }) {
  return (
    <Tap role="link" repeats={false} onPress={() => openLink(url)} style={styles.link}>
      <Text preset="caption" color="muted" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** The terms, the privacy policy and the support address, as far as the operator has set them. */
export function OperatorLinks() {
  const { termsUrl, privacyUrl, supportEmail } = useAppConfig() ?? {};
  if (!termsUrl && !privacyUrl && !supportEmail) return null;
  return (
    <Row wraps style={styles.links}>
      {termsUrl && <Link label="Terms" url={termsUrl} />}
      {privacyUrl && <Link label="Privacy" url={privacyUrl} />}
      {supportEmail && <Link label={supportEmail} url={`mailto:${supportEmail}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
  link: { minHeight: TARGET, flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.xs },
  label: { textDecorationLine: 'underline' },
});
