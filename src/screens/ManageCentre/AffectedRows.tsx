import { Fragment, useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { Divider, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import type { AffectedBooking } from '../../types/api/schedule';
import { formatMoney } from '../../types/money';
import { formatDate, formatHours } from '../../types/phrases';
import { dotted } from '../Centre/wording';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

export function AffectedRows({ bookings }: { bookings: AffectedBooking[] }) {
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  const hiddenCount = bookings.length - shownCount;
  return (
    <>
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
    </>
  );
}
