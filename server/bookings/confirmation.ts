import { eq } from 'drizzle-orm';
import { howToCallOff } from '../../src/types/rules/centres';
import { formatMoney } from '../../src/types/rules/money';
import { formatDate, formatDeadline, formatHours, formatKickOff } from '../../src/types/wording/phrases';
import { readCentre } from '../centres/centres';
import { bookings } from '../db/schema';
import type { Job } from '../jobs/queue';
import { emailUser } from '../notifications/email';
import { readRecipient } from '../notifications/recipient';
import { EMAIL_JOB_SECONDS } from '../providers/mail';
import { selectBookings, toBooking } from './view';

export const emailConfirmation: Job<{ bookingId: string }> = {
  name: 'confirm-booking',
  limitSeconds: EMAIL_JOB_SECONDS,
  isNews: true,
  async run(services, { bookingId }) {
    const [row] = await selectBookings(services.database.db).where(eq(bookings.id, bookingId));
    if (row?.status !== 'confirmed' || row.endAt <= services.now()) return;
    const user = row.userId && (await readRecipient(services, row.userId));
    if (!user) return;
    const booking = toBooking(row, services.now());
    const lines = [
      `${formatDate(booking.localDate)}, ${formatHours(booking)}`,
      `${booking.pitchName}, ${booking.centreName}`,
      booking.addressText,
      booking.dueCents > 0
        ? `${formatMoney(booking.dueCents, booking.currency)}, to pay at the centre`
        : 'Nothing is left to pay.',
      booking.canCancel
        ? `You can cancel until ${formatDeadline(booking)}.`
        : howToCallOff(await readCentre(services.database.db, row.centreId)),
    ];
    const subject = `Booked: ${formatKickOff(booking)} at ${booking.centreName}`;
    await emailUser(services, user, {
      id: `booking.${bookingId}`,
      subject,
      lines,
      path: `/bookings/${bookingId}`,
    });
  },
};
