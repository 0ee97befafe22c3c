import { useState } from 'react';
import { Content } from '../../components/primitives/Content';
import { Notice } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { useSession } from '../../contexts/session/session';
import { useLinkPreview } from '../../hooks/matches/useLinkPreview';
import { MINUTE_MS } from '../../types/rules/dates';
import { CODE_LIFETIME_MINUTES } from '../../types/rules/limits';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Logo } from './Logo';
import { MatchPoster, WelcomePoster } from './Poster';

export function SignInScreen() {
  const codeRequest = useSession((session) => session.codeRequest);
  const { data: preview, error } = useLinkPreview();
  const [openedAt] = useState(Date.now);
  const [lastEmail, setLastEmail] = useState('');
  if (codeRequest && codeRequest.email !== lastEmail) setLastEmail(codeRequest.email);
  const isCodeAlive = codeRequest && openedAt - codeRequest.sentAt < CODE_LIFETIME_MINUTES * MINUTE_MS;
  const isLinkDead = error?.code === 'not_found';

  return (
    <Screen title="Indoor Football" logo={<Logo />} isFirst>
      <Content isForm>
        {preview ? <MatchPoster preview={preview} /> : !isCodeAlive && <WelcomePoster />}
        {isLinkDead && <Notice tone="warning" message={error.message} />}
        {isCodeAlive ? (
          <CodeStep request={codeRequest} />
        ) : (
          <EmailStep initialEmail={lastEmail} isLinkDead={isLinkDead} />
        )}
      </Content>
    </Screen>
  );
}
