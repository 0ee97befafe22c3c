import { DialogButton } from '../../components/primitives/DialogButton';
import { LongContent } from '../../components/primitives/LongContent';
import { OfflineReason } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { Loaded } from '../../components/primitives/states';
import { Heading, Hint } from '../../components/primitives/Text';
import { useCustomer } from '../../hooks/desk/useCustomer';
import type { CustomerLine, CustomerPage } from '../../types/api/till';
import type { ScreenProps } from '../../types/app/routes';
import { BookingLine } from './BookingLine';
import { CustomerCard } from './CustomerCard';
import { PayBalanceDialog } from './PayBalanceDialog';

const rowsOf = (lines: CustomerLine[]) =>
  lines.map((line) => <BookingLine key={line.reservation.id} line={line} />);

function CustomerBody({ centreId, page }: { centreId: string; page: CustomerPage }) {
  const { customer, balances, coming, past, hasEarlier } = page;
  const payable = balances.filter(({ owedCents, comingCents }) => owedCents + comingCents > 0);
  return (
    <>
      <LongContent>
        <CustomerCard centreId={centreId} customer={customer} balances={balances} />
        <Heading>Coming</Heading>
        {coming.length === 0 && <Hint>Nothing is booked.</Hint>}
        {rowsOf(coming)}
        <Heading>Past and cancelled</Heading>
        {past.length === 0 && <Hint>Nothing yet.</Hint>}
        {rowsOf(past)}
        {hasEarlier && <Hint>Search bookings finds the earlier ones.</Hint>}
      </LongContent>
      {payable.length > 0 && (
        <Footer>
          {payable.map((balance) => (
            <DialogButton
              key={balance.currency}
              label={payable.length > 1 ? `Take a payment in ${balance.currency}` : 'Take a payment'}
              dialog={<PayBalanceDialog centreId={centreId} page={page} balance={balance} />}
            />
          ))}
          <OfflineReason />
        </Footer>
      )}
    </>
  );
}

export function CustomerScreen({ route }: ScreenProps<'Customer'>) {
  const { centreId, customerId } = route.params;
  const query = useCustomer(centreId, customerId);
  const name = query.error?.isFinal ? undefined : query.data?.customer.name;
  return (
    <Screen title={name ?? 'Customer'}>
      <Loaded query={query}>{(page) => <CustomerBody centreId={centreId} page={page} />}</Loaded>
    </Screen>
  );
}
