import { Fragment } from 'react';
import { Button } from '../../components/primitives/Button';
import { Amounts, Figure } from '../../components/primitives/Figures';
import { Card, Divider, Row, Stack } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { callCentre } from '../../hooks/contactCentre';
import type { CustomerPage } from '../../types/api/till';
import { formatMoney } from '../../types/money';
import { plural } from '../../types/phrases';

export function CustomerCard({ customer, balances }: Pick<CustomerPage, 'customer' | 'balances'>) {
  const { phone, email, userId, noShows } = customer;
  const contact = [phone, email].filter(Boolean).join('\n');
  return (
    <Card>
      <Row>
        <Stack grows gap="xs">
          {contact !== '' && <Text selectable>{contact}</Text>}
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
