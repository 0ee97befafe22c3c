import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Icon } from '../../../components/primitives/Icon';
import { Row, Stack } from '../../../components/primitives/layout';
import { Text } from '../../../components/primitives/Text';
import { TARGET } from '../../../components/theme';
import type { FieldState } from '../../../hooks/ui/useForm';
import type { Suggestion } from '../../../types/api/customers';
import { dotted, noShowsOf } from '../wording';
import { ContactFields, NameField } from './fields';
import { Suggestions } from './Suggestions';

const CONTACTS = ['phone', 'email'] as const;

/** A suggestion that staff have tapped, and the fields that it filled in. */
interface Picked {
  customer: Suggestion;
  filled: (typeof CONTACTS)[number][];
}

/** The suggestion that staff have picked or ruled out, and how a request says so. */
export function useCustomerChoice() {
  const [picked, onPick] = useState<Picked>();
  const [otherThanId, onRuleOut] = useState<string>();
  // A player who has only booked in the app is no customer yet, and their email finds their account.
  const customerId = picked?.customer.isErasable ? picked.customer.id : null;
  return { picked, onPick, onRuleOut, said: { customerId, otherThanId } };
}

interface Props {
  centreId: string;
  form: { field(name: 'name' | 'phone' | 'email'): FieldState; submit(): void };
  choice: ReturnType<typeof useCustomerChoice>;
  autoFocus?: boolean;
}

/** Whom a booking is for. A suggestion fills in only what is empty, and takes that back if it is dropped. */
export function CustomerFields({ centreId, form: { field, submit }, choice, autoFocus }: Props) {
  const { picked, onPick, onRuleOut } = choice;

  function pick(customer: Suggestion) {
    const filled = CONTACTS.filter((name) => field(name).value.trim() === '');
    field('name').onValueChange(customer.name);
    for (const name of filled) field(name).onValueChange(customer[name] ?? '');
    onPick({ customer, filled });
  }

  function drop() {
    for (const name of picked?.filled ?? [])
      if (field(name).value === picked?.customer[name]) field(name).onValueChange('');
    onPick(undefined);
  }

  function ruleOut() {
    onRuleOut(picked?.customer.id);
    drop();
  }

  function rename(name: string) {
    drop();
    field('name').onValueChange(name);
  }

  return (
    <>
      <Stack gap="xs">
        <NameField autoFocus={autoFocus} {...field('name')} onValueChange={rename} onSubmitEditing={submit} />
        {picked ? (
          <Row gap="xs" style={styles.picked}>
            <Icon name="check" color="accent" size={18} />
            <Stack grows>
              <Text preset="label">{dotted('Known customer', noShowsOf(picked.customer))}</Text>
            </Stack>
            <Button preset="quiet" isCompact label="Not them" onPress={ruleOut} />
          </Row>
        ) : (
          <Suggestions
            centreId={centreId}
            name={field('name').value}
            phone={field('phone').value}
            onChoose={pick}
          />
        )}
      </Stack>
      <ContactFields phone={field('phone')} email={field('email')} />
    </>
  );
}

const styles = StyleSheet.create({ picked: { minHeight: TARGET } });
