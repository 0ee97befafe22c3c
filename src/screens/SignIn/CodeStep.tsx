import { StyleSheet } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Field } from '../../components/primitives/Field';
import { Stack } from '../../components/primitives/layout';
import { FailureNotice, Notice } from '../../components/primitives/Notice';
import { Heading, Text } from '../../components/primitives/Text';
import { DISPLAY_FONT } from '../../components/theme';
import { showToast } from '../../contexts/display/toast';
import type { CodeRequest } from '../../contexts/session/session';
import { abandonCode, requestCode, submitCode } from '../../hooks/account/useSignIn';
import { useAction } from '../../hooks/ui/useAction';
import { useForm } from '../../hooks/ui/useForm';
import { CODE_LIFETIME_MINUTES, LONG_CODE_DIGITS } from '../../types/rules/limits';
import { readCode } from '../../types/rules/readers';

/** As many as fit the field of a small phone in the large type. */
const ROOMY_CHARACTERS = 7;

export function CodeStep({ request }: { request: CodeRequest }) {
  const { email, digits, doubt } = request;
  const form = useForm({ code: readCode }, { code: '' }, ({ code }) => submitCode(request, code));
  const resend = useAction();
  const field = form.field('code');
  const isLong = digits === LONG_CODE_DIGITS || field.value.length > ROOMY_CHARACTERS;
  const isWrong = form.failure?.code === 'code_invalid';

  async function onValueChange(text: string) {
    await field.onValueChange(text);
    const reading = readCode(text);
    // Six digits may be the start of a long code, and sending them would spend a try.
    if ('value' in reading && reading.value.length >= (digits ?? LONG_CODE_DIGITS)) form.submit();
  }

  async function sendAgain() {
    if (!(await requestCode(email))) return;
    form.reset();
    showToast('A new code is on its way.');
  }

  return (
    <>
      <Stack gap="xs">
        <Heading>Check your email</Heading>
        <Text color="muted">
          {doubt ? `If you have a code for ${email}, enter it here.` : `We sent a code to ${email}.`} It works
          for {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </Stack>
      {doubt !== undefined && <Notice tone="warning" message={doubt} />}
      <Field
        label="Code"
        {...field}
        onValueChange={onValueChange}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        onSubmitEditing={form.submit}
        style={[styles.code, isLong && styles.longCode]}
      />
      <FailureNotice failure={resend.failure ?? (form.isDirty ? form.failure : undefined)} />
      <Button
        label={form.failure && !isWrong ? 'Try again' : 'Sign in'}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
      <Stack>
        <Button
          preset="quiet"
          label="Send a new code"
          isBusy={resend.isBusy}
          onPress={() => resend.run(sendAgain)}
        />
        <Button preset="quiet" label="Use another email" onPress={abandonCode} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: DISPLAY_FONT, fontSize: 34, letterSpacing: 10, textAlign: 'center', minHeight: 64 },
  longCode: { fontSize: 30, letterSpacing: 3 },
});
