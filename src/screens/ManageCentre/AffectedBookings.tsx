import { Fragment, useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { Card, Divider, Stack } from '../../components/primitives/layout';
import { Notice } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { Toggle } from '../../components/primitives/Toggle';
import { asChoices, type FieldState } from '../../hooks/useForm';
import type { AffectedBooking } from '../../types/api/schedule';
import { formatMoney } from '../../types/money';
import { formatDate, formatHours, plural } from '../../types/phrases';
import { dotted, refundWarningOf } from '../Centre/wording';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

/** The field holds the ids of the bookings that staff have agreed to cancel. One that comes later takes the tick away. */
export function AffectedBookings({ bookings, ...field }: FieldState & { bookings: AffectedBooking[] }) {
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  if (bookings.length === 0) return <Notice tone="good" message="No bookings are affected." />;

  const { values, onValuesChange } = asChoices(field);
  const agreed = new Set(values);
  const untoldCount = bookings.filter(({ isToldByApp }) => !isToldByApp).length;
  const refundWarning = refundWarningOf(
    bookings.map(({ paidCents, currency }) => ({ cents: paidCents, currency })),
  );
  const hiddenCount = bookings.length - shownCount;
  return (
    <Card>
      <Toggle
        label={`Cancel ${plural(bookings.length, 'booking')}`}
        hint="Their players get the reason as your message. This cannot be undone."
        isOn={bookings.every(({ id }) => agreed.has(id))}
        onValueChange={(isOn) => onValuesChange(isOn ? bookings.map(({ id }) => id) : [])}
      />
      {refundWarning !== '' && <Notice tone="warning" icon="cash" message={refundWarning} />}
      {untoldCount > 0 && (
        <Notice
          tone="warning"
          icon="call"
          message={`The app cannot tell the customer of ${plural(untoldCount, 'booking')}. Tell them yourself.`}
        />
      )}
      {bookings.slice(0, shownCount).map((booking) => (
        <Fragment key={booking.id}>
          <Divider />
          <Stack>
            <Text preset="strong">{booking.name}</Text>
            <Hint>
              {dotted(
                `${formatDate(booking.localDate)}, ${formatHours(booking)}`,
                booking.pitchName,
                booking.paidCents > 0 && `${formatMoney(booking.paidCents, booking.currency)} paid`,
              )}
            </Hint>
            {!booking.isToldByApp && (
              <Hint color="warning" selectable>
                {booking.phone ? `Call ${booking.phone}` : 'Not in the app, and no phone number'}
              </Hint>
            )}
          </Stack>
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          preset="quiet"
          isCompact
          label={`Show ${Math.min(hiddenCount, MORE_ROWS)} more`}
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
    </Card>
  );
}
