// What a desk booking or a series comes to. The quote and the booking itself share it.
import { eq } from 'drizzle-orm';
import type { Pitch } from '../../src/types/api/centres';
import type { Quote, QuoteRequest } from '../../src/types/api/desk';
import { MAX_BOOKINGS_AT_ONCE } from '../../src/types/rules/desk';
import { formatDate } from '../../src/types/wording/phrases';
import type { CentreRow } from '../centres/centres';
import type { StaffRead } from '../centres/staff-read';
import { together, type Db } from '../db/database';
import { bookings } from '../db/schema';
import { found, invalidField, notFound, Refusal } from '../refusal';
import { readOccupations } from '../schedule/occupancy';
import { minutesOutsideHours } from '../schedule/outside-hours';
import { priceOfSpan } from '../schedule/prices';
import { addDays, spanOf, timesOf, type Hours, type Span } from '../time';
import { deskSpan, requireWithinAYear, spanAt, type When } from './hours';

type DeskCentre = Hours & Pick<CentreRow, 'id' | 'currency' | 'priceBands'>;

export interface Plan {
  free: { pitch: Pitch; localDate: string; span: Span; priceCents: number }[];
  clashes: Quote['clashes'];
}

export function requireBookable(centreId: string, pitch: Pitch) {
  if (pitch.centreId !== centreId) throw notFound('pitch');
  if (!pitch.active) throw new Refusal('slot_unavailable', `${pitch.name} is closed. Pick another pitch.`);
}

interface Repeat {
  everyWeeks: number;
  until: string;
}

/** `field` names where `until` was typed. */
export function datesOfSeries(centre: Hours, now: Date, first: string, repeat: Repeat, field: string) {
  requireWithinAYear(centre, now, repeat.until, field);
  if (repeat.until < first) throw invalidField(field, `Pick ${formatDate(first)} or a later date.`);
  const dates = [];
  for (let date = first; date <= repeat.until; date = addDays(date, 7 * repeat.everyWeeks)) dates.push(date);
  return dates;
}

export async function planBookings(
  db: Db,
  centre: DeskCentre,
  pitches: Pitch[],
  dates: string[],
  { localStart, minutes, movingId }: Omit<When, 'localDate'> & { movingId?: string },
): Promise<Plan> {
  for (const pitch of pitches) requireBookable(centre.id, pitch);
  if (pitches.length * dates.length > MAX_BOOKINGS_AT_ONCE)
    throw invalidField(
      'pitchIds',
      `Make at most ${MAX_BOOKINGS_AT_ONCE} bookings at once. Pick fewer pitches or dates.`,
    );

  const days = await together(
    ...dates.map(async (localDate) => {
      const span = spanAt(centre, { localDate, localStart, minutes });
      return { localDate, span, taken: span ? await readOccupations(db, centre.id, span) : [] };
    }),
  );
  const plan: Plan = { free: [], clashes: [] };
  for (const { localDate, span, taken } of days) {
    for (const pitch of pitches) {
      const inTheWay = taken.find(({ id, pitchId }) => pitchId === pitch.id && id !== movingId);
      if (span && !inTheWay)
        plan.free.push({ pitch, localDate, span, priceCents: priceOfSpan(centre, pitch, span) });
      else plan.clashes.push({ pitchId: pitch.id, localDate, cause: inTheWay?.kind ?? 'clock_change' });
    }
  }
  return plan;
}

const DATES_NAMED = 4;

export function notFree(clashes: { pitchId: string; localDate: string }[]) {
  const dates = [...new Set(clashes.map(({ localDate }) => localDate))];
  const more = dates.length > DATES_NAMED ? ` and ${dates.length - DATES_NAMED} more` : '';
  return new Refusal(
    'slot_taken',
    `This time is not free on ${dates.slice(0, DATES_NAMED).map(formatDate).join(', ')}${more}. Pick another time or pitch.`,
    { clashes: clashes.map(({ pitchId, localDate }) => ({ pitchId, localDate })) },
  );
}

/** Undefined unless the booking is on one of these pitches. */
async function listPriceOfBooking(db: Db, centre: DeskCentre, pitches: Pitch[], bookingId: string) {
  const [booking] = await db
    .select({ pitchId: bookings.pitchId, startAt: bookings.startAt, endAt: bookings.endAt })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  const pitch = pitches.find(({ id }) => id === booking?.pitchId);
  if (!booking || !pitch) return undefined;
  return priceOfSpan(centre, pitch, spanOf(booking));
}

export async function quote(
  { db, now, centre, pitches }: StaffRead,
  { pitchIds, everyWeeks = 1, until, ...when }: QuoteRequest,
): Promise<Quote> {
  const chosen = pitchIds.map((pitchId) =>
    found(
      pitches.find(({ id }) => id === pitchId),
      'pitch',
    ),
  );
  deskSpan(centre, now, when);
  const dates = until
    ? datesOfSeries(centre, now, when.localDate, { everyWeeks, until }, 'until')
    : [when.localDate];
  const { free, clashes } = await planBookings(db, centre, chosen, dates, when);
  return {
    currency: centre.currency,
    items: free.map(({ pitch, span, priceCents }) => ({
      ...timesOf(centre.timezone, new Date(span.start), new Date(span.end)),
      pitchId: pitch.id,
      priceCents,
    })),
    clashes,
    isOutsideHours: free.some(({ span }) => minutesOutsideHours(centre, span) > 0),
    movingListCents: when.movingId ? await listPriceOfBooking(db, centre, pitches, when.movingId) : undefined,
  };
}
