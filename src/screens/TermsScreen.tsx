import { Button } from '../components/primitives/Button';
import { Content } from '../components/primitives/Content';
import { Stack } from '../components/primitives/layout';
import { FailureNotice, OfflineReason } from '../components/primitives/Notice';
import { OperatorLinks } from '../components/primitives/OperatorLinks';
import { Footer, Screen } from '../components/primitives/Screen';
import { Hint, Text } from '../components/primitives/Text';
import { signOut } from '../contexts/session/firebase';
import { useAcceptTerms, useMe } from '../hooks/account/useMe';
import { openLink } from '../hooks/device/openLink';
import { useAction } from '../hooks/ui/useAction';
import { DeleteAccountButton } from './Settings/DeleteAccountButton';

export function TermsScreen() {
  const { email, terms } = useMe();
  const acceptTerms = useAcceptTerms();
  const { run, isBusy, failure } = useAction();
  if (!terms) return null;
  return (
    <Screen title="Before you play" subtitle={email} isFirst>
      <Content>
        <Text>
          Other players see your name, your photo and your messages. The terms say what may be posted here,
          and you need to accept them to go on.
        </Text>
        <Button preset="secondary" label="Read the terms" onPress={() => openLink(terms.url)} />
        <Stack gap="s">
          <Hint>If you do not accept them, you can sign out or delete your account.</Hint>
          <Stack>
            <Button preset="quiet" label="Sign out" onPress={signOut} />
            <DeleteAccountButton />
          </Stack>
        </Stack>
        <OperatorLinks />
      </Content>
      <Footer>
        <FailureNotice failure={failure} />
        <Button
          label="I accept the terms"
          writes
          isBusy={isBusy}
          onPress={() => run(() => acceptTerms(terms.url))}
        />
        <OfflineReason />
      </Footer>
    </Screen>
  );
}
