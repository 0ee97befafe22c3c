// What the schedule shows and a booking keeps.
import type { Pitch } from '../../src/types/api/centres';
import { coversPitch, coversTime } from '../../src/types/rules/hours';
import { roundUpToUnit } from '../../src/types/rules/money';
import type { CentreRow } from '../centres/centres';
import { localTimeOf, MINUTE_MS, openingDayAt, type Hours, type Span } from '../time';

type Pricing = Hours & Pick<CentreRow, 'currency' | 'priceBands'>;
type PricedPitch = Pick<Pitch, 'id' | 'pricePerSlotCents'>;

/** For a slot that starts at `time` in an opening day. It is rounded, since the currency may have changed under it. */
export function priceOnClock(centre: Pricing, pitch: PricedPitch, weekday: number, time: string) {
  const band = centre.priceBands.find(
    (band) => band.weekdays.includes(weekday) && coversTime(band, time) && coversPitch(band, pitch.id),
  );
  return roundUpToUnit((band ?? pitch).pricePerSlotCents, centre.currency);
}

/** `slotStart` is in epoch milliseconds. */
export function slotPriceOf(centre: Pricing, pitch: PricedPitch, slotStart: number) {
  if (centre.priceBands.length === 0) return roundUpToUnit(pitch.pricePerSlotCents, centre.currency);
  const { weekday } = openingDayAt(centre, new Date(slotStart));
  return priceOnClock(centre, pitch, weekday, localTimeOf(centre.timezone, slotStart));
}

/** Slot after slot from the span's start, each at the price at its own start, and the last pro rata. */
export function priceOfSpan(centre: Pricing, pitch: PricedPitch, { start, end }: Span) {
  const length = centre.slotMinutes * MINUTE_MS;
  let centMinutes = 0;
  for (let from = start; from < end; from += length)
    centMinutes += slotPriceOf(centre, pitch, from) * (Math.min(length, end - from) / MINUTE_MS);
  return roundUpToUnit(centMinutes / centre.slotMinutes, centre.currency);
}
