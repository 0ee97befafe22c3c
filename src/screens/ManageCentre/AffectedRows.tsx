import { Fragment, useState } from 'react';
import { Button } from '../../components/primitives/Button';
import { Divider, Stack } from '../../components/primitives/layout';
import { Hint, Text } from '../../components/primitives/Text';
import type { AffectedBooking } from '../../types/api/schedule';
import { formatMoney } from '../../types/rules/money';
import { formatDate, formatHours, plural } from '../../types/wording/phrases';
import { dotted } from '../Desk/wording';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

const howToTell = ({ phone, email }: AffectedBooking) =>
  phone ? `Call ${phone}` : email ? `Email ${email}` : 'Not in the app, and no phone or email';

/** A row may stand for later bookings of its customer too. */
export type AffectedRow = AffectedBooking & { laterCount?: number };

export function AffectedRows({ bookings }: { bookings: AffectedRow[] }) {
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
                !!booking.laterCount && `and ${plural(booking.laterCount, 'more booking')}`,
                booking.paidCents > 0 && `${formatMoney(booking.paidCents, booking.currency)} paid`,
              )}
            </Hint>
            {!booking.isToldByApp && (
              <Hint color="warning" selectable>
                {howToTell(booking)}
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
