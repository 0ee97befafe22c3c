import { useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { EMAIL_INPUT, Field } from '../../components/primitives/Field';
import { Loaded } from '../../components/primitives/states';
import { useAccount } from '../../hooks/people/useModeration';
import { useForm } from '../../hooks/ui/useForm';
import { readEmail } from '../../types/rules/readers';
import { AccountCard } from './AccountCard';

const Found = ({ email }: { email: string }) => (
  <Loaded query={useAccount(email)}>{(account) => <AccountCard account={account} />}</Loaded>
);

export function FindAccount() {
  const [search, setSearch] = useState<{ email: string; at: number }>();
  const form = useForm({ email: readEmail }, { email: '' }, async ({ email }) =>
    setSearch({ email, at: Date.now() }),
  );
  return (
    <Content isForm>
      <Field
        label="Email"
        hint="The whole address that the player signs in with."
        {...EMAIL_INPUT}
        autoComplete="off"
        {...form.field('email')}
        enterKeyHint="search"
        onSubmitEditing={form.submit}
      />
      <Button preset="secondary" icon="search" label="Find account" onPress={form.submit} />
      {search && <Found key={search.at} email={search.email} />}
    </Content>
  );
}
