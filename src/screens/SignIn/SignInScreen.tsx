import { useState } from 'react';
import { Content } from '../../components/primitives/Content';
import { Screen } from '../../components/primitives/Screen';
import { useSession } from '../../contexts/session/session';
import { CODE_LIFETIME_MINUTES } from '../../types/limits';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const codeRequest = useSession((session) => session.codeRequest);
  const [openedAt] = useState(Date.now);
  const [lastEmail, setLastEmail] = useState('');
  if (codeRequest && codeRequest.email !== lastEmail) setLastEmail(codeRequest.email);
  const isCodeAlive = codeRequest && openedAt - codeRequest.sentAt < CODE_LIFETIME_MINUTES * 60_000;

  return (
    <Screen title="Indoor Football" isFirst>
      <Content isForm>
        {isCodeAlive ? <CodeStep request={codeRequest} /> : <EmailStep initialEmail={lastEmail} />}
      </Content>
    </Screen>
  );
}
