import { StyleSheet } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Field } from '../../components/primitives/Field';
import { Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Heading, Text } from '../../components/primitives/Text';
import { DISPLAY_FONT } from '../../components/theme';
import { showToast } from '../../contexts/display/toast';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { abandonCode, requestCode, useSubmitCode } from '../../hooks/useSignIn';
import { CODE_LIFETIME_MINUTES } from '../../types/limits';
import { readCode } from '../../types/readers';

export function CodeStep({ email }: { email: string }) {
  const submitCode = useSubmitCode(email);
  const form = useForm({ code: readCode }, { code: '' }, ({ code }) => submitCode(code));
  const resend = useAction();
  const field = form.field('code');
  const isWrong = form.failure?.code === 'code_invalid';

  async function onValueChange(text: string) {
    await field.onValueChange(text);
    if ('value' in readCode(text)) form.submit();
  }

  async function sendAgain() {
    await requestCode(email);
    form.reset();
    showToast('A new code is on its way.');
  }

  return (
    <>
      <Stack gap="xs">
        <Heading>Check your email</Heading>
        <Text color="muted">
          We sent a code to {email}. It works for {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </Stack>
      <Field
        label="Code"
        {...field}
        onValueChange={onValueChange}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        onSubmitEditing={form.submit}
        style={styles.code}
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
});
