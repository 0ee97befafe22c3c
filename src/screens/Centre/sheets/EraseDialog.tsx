import { ConfirmDialog } from '../../../components/primitives/Dialog';
import { Notice } from '../../../components/primitives/Notice';
import { Text } from '../../../components/primitives/Text';
import { useBalances } from '../../../hooks/useCustomer';
import { useDeskWrites } from '../../../hooks/useReservations';
import type { Customer } from '../../../types/api/desk';
import type { Balance } from '../../../types/api/till';
import { sumsByCurrency } from '../../../types/money';
import { formatAmounts } from '../wording';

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

export function EraseDialog({ centreId, customer }: { centreId: string; customer: Customer }) {
  const { eraseCustomer } = useDeskWrites();
  const { data: balances, error } = useBalances(centreId, customer.id);
  const warning = balances ? describeUnsettled(balances) : error && UNCHECKED;
  return (
    <ConfirmDialog
      title="Erase this customer?"
      confirmLabel="Erase details"
      closeLabel="Keep details"
      isDestructive
      isDisabled={!balances && !error}
      onConfirm={() => eraseCustomer(customer.id)}
    >
      {warning ? <Notice tone="warning" icon="cash" message={warning} /> : null}
      <Text color="muted">
        {`The name, phone, email and notes of ${customer.name} leave all their bookings at this centre, for good. The bookings and their prices stay.`}
      </Text>
    </ConfirmDialog>
  );
}
