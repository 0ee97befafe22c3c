import { addDays } from '../../src/types/rules/dates';
import { reserve } from './desk';

export const view = (app, name) => app.role('radio', name).click();

/** In a form of a payment or a refund. */
export async function enterAmount(app, amount, method) {
  await app.field('Amount, in EUR').fill(amount);
  await app.role('radio', method).click();
}

/** A league that plays on Pitch B each week, from tomorrow on. */
export async function bookLeague(staff, centre, weeks) {
  const tomorrow = (await centre.schedule()).dates[1];
  return reserve(staff, centre, 'Evening league', {
    daysAhead: 1,
    pitch: 1,
    customer: { phone: '06 12 34 56 78' },
    repeat: { everyWeeks: 1, until: addDays(tomorrow, 7 * (weeks - 1)) },
  });
}

/** A booking that was paid in cash and then cancelled. */
export async function leaveToRefund(staff, centre, name, fields?) {
  const booking = await reserve(staff, centre, name, fields);
  await staff.post(`/bookings/${booking.id}/payments`, { amountCents: booking.priceCents, method: 'cash' });
  await staff.post(`/bookings/${booking.id}/cancel`, { reason: 'Called off' });
  return booking;
}
