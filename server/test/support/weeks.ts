// Generates a centre's hours for the property tests.
import fc from 'fast-check';

/** Often in the small hours, where clocks change and days meet. */
export const clockTime = fc
  .tuple(
    fc.oneof(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 0, max: 23 })),
    fc.constantFrom('00', '15', '30', '50'),
  )
  .map(([hour, minutes]) => `${String(hour).padStart(2, '0')}:${minutes}`);

/** A day that would run into the next one closes as that opens. */
export const anyWeek = fc
  .array(fc.option(fc.record({ openTime: clockTime, closeTime: clockTime })), { minLength: 7, maxLength: 7 })
  .map((days) =>
    days.map((day, index) => {
      const next = days[(index + 1) % 7];
      const runsOn = day && next && day.closeTime <= day.openTime && day.closeTime > next.openTime;
      return day && { ...day, closeTime: runsOn ? next.openTime : day.closeTime };
    }),
  );

/** The centre's clock by another road than the code under test. */
export function wallClockOf(timeZone) {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (instant) => format.format(instant);
}
