import { Button } from '../../components/primitives/Button';
import { EMAIL_INPUT, Field } from '../../components/primitives/Field';
import { FailureNotice, Notice } from '../../components/primitives/Notice';
import { OperatorLinks } from '../../components/primitives/OperatorLinks';
import { useSession } from '../../contexts/session/session';
import { requestCode } from '../../hooks/account/useSignIn';
import { useForm } from '../../hooks/ui/useForm';
import type { Destination } from '../../types/app/routes';
import { readEmail } from '../../types/rules/readers';

const SHARED: Partial<Record<Destination['name'], string>> = {
  MatchLink: 'the match',
  Player: 'the profile that was shared with you',
};

export function EmailStep({ initialEmail, isLinkDead }: { initialEmail: string; isLinkDead: boolean }) {
  const destination = useSession(({ pendingDestination }) => pendingDestination?.name);
  const form = useForm({ email: readEmail }, { email: initialEmail }, ({ email }) => requestCode(email));
  return (
    <>
      {destination && !isLinkDead && (
        <Notice tone="good" icon="info" message={`Sign in to open ${SHARED[destination] ?? 'your link'}.`} />
      )}
      <Field
        label="Email"
        hint="We send you a code. There is no password."
        {...EMAIL_INPUT}
        {...form.field('email')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FailureNotice failure={form.failure} />
      <Button label="Send code" isBusy={form.isBusy} onPress={form.submit} />
      <OperatorLinks />
    </>
  );
}
