import { Card } from '../../components/primitives/layout';
import { Notice } from '../../components/primitives/Notice';
import { Toggle } from '../../components/primitives/Toggle';
import { asChoices, type FieldState } from '../../hooks/ui/useForm';
import type { AffectedBooking } from '../../types/api/schedule';
import { plural } from '../../types/wording/phrases';
import { refundWarningOf } from '../Desk/wording';
import { AffectedRows } from './AffectedRows';

/** The field holds the ids of the bookings that staff have agreed to cancel. One that comes later takes the tick away. */
export function AffectedBookings({ bookings, ...field }: FieldState & { bookings: AffectedBooking[] }) {
  if (bookings.length === 0) return <Notice tone="good" message="No bookings are affected." />;

  const { values, onValuesChange } = asChoices(field);
  const agreed = new Set(values);
  const untold = bookings.filter(({ isToldByApp }) => !isToldByApp);
  const isOneCustomer = new Set(untold.map(({ id, customerId }) => customerId ?? id)).size === 1;
  const refundWarning = refundWarningOf(
    bookings.map(({ paidCents, currency }) => ({ cents: paidCents, currency })),
  );
  return (
    <Card>
      <Toggle
        label={`Cancel ${plural(bookings.length, 'booking')}`}
        hint="Their players get the reason as your message. This cannot be undone."
        isOn={bookings.every(({ id }) => agreed.has(id))}
        onValueChange={(isOn) => onValuesChange(isOn ? bookings.map(({ id }) => id) : [])}
      />
      {refundWarning !== '' && <Notice tone="warning" icon="cash" message={refundWarning} />}
      {untold.length > 0 && (
        <Notice
          tone="warning"
          icon="call"
          message={`The app cannot tell the ${isOneCustomer ? 'customer' : 'customers'} of ${plural(untold.length, 'booking')}. Tell them yourself: they stay listed under Closures.`}
        />
      )}
      <AffectedRows bookings={bookings} />
    </Card>
  );
}
