import { useState } from 'react';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { Field } from '../../components/primitives/Field';
import { Stack } from '../../components/primitives/layout';
import { FailureNotice } from '../../components/primitives/Notice';
import { Hint } from '../../components/primitives/Text';
import { Toggle } from '../../components/primitives/Toggle';
import { useCustomerWrites } from '../../hooks/desk/useCustomer';
import { useKnownCustomers } from '../../hooks/desk/useReservations';
import { useAfterPause } from '../../hooks/ui/useAfterPause';
import type { Customer } from '../../types/api/desk';
import { readSearch } from '../../types/rules/desk';
import { valueOf } from '../Desk/sheets/fields';
import { lastBookingOf } from '../Desk/sheets/Suggestions';
import { dotted, noShowsOf } from '../Desk/wording';

export function MergeDialog({ centreId, customer }: { centreId: string; customer: Customer }) {
  const { merge } = useCustomerWrites();
  const [typed, setTyped] = useState(customer.name);
  const [chosenId, choose] = useState('');
  const { data, error } = useKnownCustomers(centreId, valueOf(readSearch, useAfterPause(typed)));
  const others = data?.filter(({ id, isErasable }) => isErasable && id !== customer.id);
  return (
    <ConfirmDialog
      title="Merge two customers"
      message={`The one you choose becomes part of ${customer.name}, with their bookings, no-shows, balance and details. This cannot be undone.`}
      confirmLabel={`Merge into ${customer.name}`}
      closeLabel="Close"
      isDisabled={!others?.some(({ id }) => id === chosenId)}
      onConfirm={() => merge(customer.id, chosenId)}
    >
      <Field
        label="Name, phone or email"
        value={typed}
        problem={undefined}
        onValueChange={setTyped}
        autoComplete="off"
        autoCorrect={false}
      />
      <FailureNotice failure={error ?? undefined} />
      {others?.length === 0 && <Hint>No other customer matches. Try another name or a phone.</Hint>}
      <Stack gap="s" role="radiogroup" aria-label="Customer to merge">
        {others?.map((other) => (
          <Toggle
            key={other.id}
            role="radio"
            label={dotted(other.name, other.phone)}
            hint={dotted(other.email, lastBookingOf(other), noShowsOf(other))}
            isOn={other.id === chosenId}
            onValueChange={() => choose(other.id)}
          />
        ))}
      </Stack>
    </ConfirmDialog>
  );
}
