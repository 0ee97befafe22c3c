import { useState } from 'react';
import { ConfirmDialog } from '../../../components/primitives/Dialog';
import { Stack } from '../../../components/primitives/layout';
import { FailureNotice, Notice } from '../../../components/primitives/Notice';
import { Hint, Text } from '../../../components/primitives/Text';
import { Toggle } from '../../../components/primitives/Toggle';
import { useBalances, useCustomerRecord, useCustomerWrites } from '../../../hooks/desk/useCustomer';
import type { Namesake } from '../../../types/api/customers';
import type { Customer } from '../../../types/api/desk';
import type { Balance } from '../../../types/api/till';
import { sumsByCurrency } from '../../../types/rules/money';
import { plural } from '../../../types/wording/phrases';
import { dotted, formatAmounts } from '../wording';
import { lastBookingOf } from './Suggestions';

const UNCHECKED = 'Whether any money is owed or to refund could not be checked.';

function describeUnsettled(balances: Balance[]) {
  const say = (amountOf: (balance: Balance) => number, meaning: string) => {
    const amounts = formatAmounts(sumsByCurrency(balances, amountOf));
    return amounts && `${amounts} ${meaning}. `;
  };
  const unsettled = [
    say(({ toRefundCents }) => toRefundCents, 'is to refund'),
    say(({ owedCents }) => owedCents, 'is owed now'),
    say(({ comingCents }) => comingCents, 'is due on coming bookings'),
  ].join('');
  return (
    unsettled && `${unsettled}Settle it first: an erased customer has no name or phone to reach them by.`
  );
}

function UnsettledNotice({ data: balances, error }: ReturnType<typeof useBalances>) {
  const warning = balances ? describeUnsettled(balances) : error && UNCHECKED;
  return warning ? <Notice tone="warning" icon="cash" message={warning} /> : null;
}

function WhatGoes({ record }: { record: Namesake }) {
  const lines = [
    ['Name', [record.name, ...record.otherNames].join(', ')],
    ['Phone', [record.phone, ...record.otherPhones].filter(Boolean).join(', ')],
    ['Email', record.email],
    ['Notes and reasons', record.noteCount > 0 && `on ${plural(record.noteCount, 'booking')}`],
  ];
  return (
    <Stack gap="xs">
      {lines
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Text key={String(label)}>{`${label}: ${value}`}</Text>
        ))}
    </Stack>
  );
}

function ChosenNamesake({ centreId, namesake }: { centreId: string; namesake: Namesake }) {
  return (
    <>
      <WhatGoes record={namesake} />
      <UnsettledNotice {...useBalances(centreId, namesake.id)} />
    </>
  );
}

export function EraseDialog({ centreId, customer }: { centreId: string; customer: Customer }) {
  const { erase } = useCustomerWrites();
  const balances = useBalances(centreId, customer.id);
  const { data: record, error } = useCustomerRecord(centreId, customer);
  const [isTicked, setTicked] = useState<Record<string, boolean>>({});
  const namesakes = record?.namesakes ?? [];
  const alsoIds = namesakes.map(({ id }) => id).filter((id) => isTicked[id]);
  return (
    <ConfirmDialog
      title="Erase this customer?"
      message={
        record &&
        `These details leave their ${plural(record.bookingCount, 'booking')} at this centre, for good. The bookings and their prices stay.`
      }
      confirmLabel={alsoIds.length > 0 ? `Erase ${alsoIds.length + 1} customers` : 'Erase details'}
      closeLabel="Keep details"
      isDestructive
      isDisabled={!record || (!balances.data && !balances.error)}
      onConfirm={() => erase(customer.id, alsoIds)}
    >
      {record ? <WhatGoes record={record} /> : <FailureNotice failure={error ?? undefined} />}
      <UnsettledNotice {...balances} />
      {namesakes.length > 0 && <Hint>Others have the same name. Tick any who are the same person.</Hint>}
      {namesakes.map((namesake) => (
        <Stack key={namesake.id} gap="xs">
          <Toggle
            label={dotted(namesake.name, namesake.phone ?? namesake.email)}
            hint={dotted(plural(namesake.bookingCount, 'booking'), lastBookingOf(namesake))}
            isOn={isTicked[namesake.id] ?? false}
            onValueChange={(isOn) => setTicked({ ...isTicked, [namesake.id]: isOn })}
          />
          {isTicked[namesake.id] && <ChosenNamesake centreId={centreId} namesake={namesake} />}
        </Stack>
      ))}
    </ConfirmDialog>
  );
}
