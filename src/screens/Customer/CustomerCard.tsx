import { Fragment } from 'react';
import { Button } from '../../components/primitives/Button';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Amounts, Figure } from '../../components/primitives/Figures';
import { Card, Divider, Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { callCentre } from '../../hooks/centres/contactCentre';
import { useCustomerRecord } from '../../hooks/desk/useCustomer';
import type { CustomerPage } from '../../types/api/till';
import { formatMoney } from '../../types/rules/money';
import { plural } from '../../types/wording/phrases';
import { EraseDialog } from '../Desk/sheets/EraseDialog';
import { DetailsDialog } from './DetailsDialog';
import { MergeDialog } from './MergeDialog';

type Props = Pick<CustomerPage, 'customer' | 'balances'> & { centreId: string };

export function CustomerCard({ centreId, customer, balances }: Props) {
  const { phone, email, userId, noShows } = customer;
  const contact = [phone, email].filter(Boolean).join('\n');
  const { data: record } = useCustomerRecord(centreId, customer);
  const others = record && customer.isErasable ? [...record.otherNames, ...record.otherPhones] : [];
  const about = { centreId, customer };
  return (
    <Card>
      <Row>
        <Stack grows gap="xs">
          {contact !== '' && <Text selectable>{contact}</Text>}
          {others.length > 0 && <Hint>{`Also typed: ${others.join(', ')}`}</Hint>}
          <Hint>{userId ? 'Has an account in the app.' : 'Not reached by the app.'}</Hint>
          <Pill tone={noShows > 0 ? 'danger' : 'info'} label={plural(noShows, 'no-show')} />
        </Stack>
        {phone && (
          <Button
            preset="secondary"
            isCompact
            icon="call"
            label="Call"
            onPress={() => void callCentre(phone)}
          />
        )}
      </Row>
      {customer.isErasable && (
        <Row gap="s" wraps>
          <DialogButton
            preset="secondary"
            isCompact
            label="Edit details"
            dialog={<DetailsDialog {...about} />}
          />
          <DialogButton preset="secondary" isCompact label="Merge" dialog={<MergeDialog {...about} />} />
          <DialogButton preset="quietDanger" isCompact label="Erase" dialog={<EraseDialog {...about} />} />
        </Row>
      )}
      {balances.map(({ currency, owedCents, comingCents, toRefundCents }) => (
        <Fragment key={currency}>
          <Divider />
          <Figure label="Owes now" value={formatMoney(owedCents, currency)} />
          <Amounts
            currency={currency}
            amounts={[
              ['Due on coming bookings', comingCents],
              toRefundCents > 0 && ['To refund', toRefundCents],
            ]}
          />
        </Fragment>
      ))}
    </Card>
  );
}
