import { MINUTE_MS, openingDayAt, type Hours, type Span } from '../time';

/** How much of a span the centre is not open for. One that never closes is open across the turn of its day. */
export function minutesOutsideHours(centre: Hours, { start, end }: Span) {
  let outside = end - start;
  for (let from = start; from < end;) {
    const day = openingDayAt(centre, new Date(from));
    outside -= Math.max(0, Math.min(end, day.open.end) - Math.max(start, day.open.start));
    from = day.end;
  }
  return Math.round(outside / MINUTE_MS);
}
