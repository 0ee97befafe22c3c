import { Dialog } from '../../components/primitives/Dialog';
import { Row, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useCustomer } from '../../hooks/desk/useCustomer';
import { usePayBalance } from '../../hooks/money/usePayments';
import { useFinishDialog } from '../../hooks/ui/useDialog';
import type { List } from '../../types/api/common';
import type { Reservation } from '../../types/api/desk';
import type { Balance, CustomerPage } from '../../types/api/till';
import { formatMoney } from '../../types/rules/money';
import { spreadOver } from '../../types/rules/till';
import { formatKickOff, plural } from '../../types/wording/phrases';
import { EntryFields, useEntryForm } from '../Desk/sheets/money/entryForm';
import { dotted } from '../Desk/wording';

const MAX_NAMED = 8;

/** Which bookings an amount would go to. The last is always named, since it may be paid in part. */
function Spread({ unpaid, cents }: { unpaid: CustomerPage['unpaid']; cents: number }) {
  const parts = spreadOver(unpaid, cents);
  const unnamed = parts.length - MAX_NAMED;
  const rows = parts.map(({ booking, amountCents }) => {
    const money = (amount: number) => formatMoney(amount, booking.currency);
    return (
      <Row key={booking.id}>
        <Stack grows>
          <Hint>{dotted(formatKickOff(booking), booking.pitchName)}</Hint>
        </Stack>
        <Text preset="label">
          {money(amountCents) + (amountCents < booking.dueCents ? ` of ${money(booking.dueCents)}` : '')}
        </Text>
      </Row>
    );
  });
  if (unnamed > 0) rows.splice(MAX_NAMED - 1, unnamed, <Hint key="more">{`and ${unnamed} more, then`}</Hint>);
  return (
    <Stack gap="xs">
      <Text preset="label">{`Goes to ${plural(parts.length, 'booking')}, oldest first`}</Text>
      {rows}
    </Stack>
  );
}

interface Props {
  centreId: string;
  page: CustomerPage;
  balance: Balance;
}

/** It starts with what is owed, or else with the next booking. What that settles follows colleagues' payments. */
export function PayBalanceDialog({ centreId, page, balance: opened }: Props) {
  const { currency } = opened;
  const { customer } = page;
  const now = useCustomer(centreId, customer.id).data ?? page;
  const isInCurrency = (money: { currency: string }) => money.currency === currency;
  const { owedCents, comingCents } = now.balances.find(isInCurrency) ?? opened;
  const dueCents = owedCents + comingCents;
  const usualCents = opened.owedCents || (page.unpaid.find(isInCurrency)?.dueCents ?? 0);

  const takePayment = usePayBalance(centreId, customer.id);
  const finish = useFinishDialog(({ items }: List<Reservation>) =>
    showToast(`Payment taken for ${plural(items.length, 'booking')}.`),
  );
  const form = useEntryForm({
    currency,
    payers: [],
    propose: () => ({ amountCents: usualCents, method: 'cash' }),
    save: ({ amountCents, method }) => finish(takePayment({ amountCents, method, currency })),
  });
  const cents = form.amountCents;
  return (
    <Dialog
      title="Take a payment"
      message={`${customer.name} has ${formatMoney(dueCents, currency)} to pay in all.`}
      confirmLabel={cents === undefined ? 'Take payment' : `Take ${formatMoney(cents, currency)}`}
      closeLabel="Close"
      hasUnsavedText={form.hasTypedAmount}
      submission={form}
    >
      <EntryFields form={form} payerLabel="Paid by" describePayer={({ name }) => name} />
      {cents !== undefined && cents <= dueCents && (
        <Spread unpaid={now.unpaid.filter(isInCurrency)} cents={cents} />
      )}
    </Dialog>
  );
}
