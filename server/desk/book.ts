import { sql } from 'drizzle-orm';
import type { NewReservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { hintBookings } from '../bookings/hints';
import { readCentre, type CentreRow } from '../centres/centres';
import { lockPitches, requirePayable } from '../centres/pitches';
import { statement, together, type Db } from '../db/database';
import { newId } from '../db/ids';
import { bookings, series } from '../db/schema';
import { hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import { findOrAddCustomer, lockAddressee } from './customers';
import { deskSpan } from './hours';
import { datesOfSeries, notFree, planBookings, type Plan } from './plan';
import { readReservations } from './reservations';

/** Reads the centre after locking, to see the hours and prices that hold. */
export async function lockForBooking(tx: Db, centreId: string, pitchIds: string[]) {
  const [pitches, centre] = await together(lockPitches(tx, pitchIds), readCentre(tx, centreId));
  return { centre, pitches };
}

/** All of a plan or none, unless its clashes are to be skipped. */
export function freePartOf({ free, clashes }: Plan, skipClashes: boolean) {
  if (clashes.length > 0 && (!skipClashes || free.length === 0)) throw notFree(clashes);
  return free;
}

const { placeholder } = sql;

const insertDeskBooking = statement('insert_desk_booking', (db) =>
  db.insert(bookings).values({
    id: placeholder('id'),
    centreId: placeholder('centreId'),
    pitchId: placeholder('pitchId'),
    userId: placeholder('userId'),
    customerId: placeholder('customerId'),
    seriesId: placeholder('seriesId'),
    note: placeholder('note'),
    startAt: placeholder('startAt'),
    endAt: placeholder('endAt'),
    isOutsideHours: placeholder('isOutsideHours'),
    priceCents: placeholder('priceCents'),
    currency: placeholder('currency'),
    createdAt: placeholder('createdAt'),
    createdById: placeholder('createdById'),
    createdCount: placeholder('createdCount'),
    status: 'confirmed',
  }),
);

interface Terms {
  userId: string | null;
  customerId: string;
  seriesId: string | null;
  note: string | null;
  priceCents: number | null;
}

/** Books what was planned while its pitches were locked. */
export async function placePlanned(w: Write, staff: Me, centre: CentreRow, free: Plan['free'], terms: Terms) {
  const now = w.now();
  const rows = free.map(({ pitch, span, priceCents, isOutsideHours }, index) => ({
    ...terms,
    id: newId(now),
    centreId: centre.id,
    pitchId: pitch.id,
    startAt: new Date(span.start),
    endAt: new Date(span.end),
    isOutsideHours,
    priceCents: terms.priceCents ?? priceCents,
    currency: centre.currency,
    createdAt: now,
    createdById: staff.id,
    createdCount: index === 0 ? free.length : 0,
  }));
  hintOccupancy(w, centre.id);
  hintBookings(w, rows);
  const [, reservations] = await together(
    together(...rows.map((row) => insertDeskBooking(w.tx, row))),
    readReservations(
      w.tx,
      { centre, now },
      rows.map(({ id }) => id),
    ),
  );
  return reservations;
}

export async function bookAtDesk(w: Write, staff: Me, centreId: string, request: NewReservation) {
  requireStaffOf(staff, centreId);
  const { tx } = w;
  const { localDate, localStart, minutes, repeat, note = null, priceCents = null } = request;
  const { email, userId } = await lockAddressee(tx, request.customer.email);
  const { centre, pitches } = await lockForBooking(tx, centreId, request.pitchIds);
  const now = w.now();
  deskSpan(centre, now, request);
  if (priceCents !== null) requirePayable(priceCents, centre.currency, 'priceCents');

  const dates = repeat ? datesOfSeries(centre, now, localDate, repeat, 'repeat') : [localDate];
  const [plan, customerId] = await together(
    planBookings(tx, centre, pitches, dates, request),
    findOrAddCustomer(w, centreId, { ...request.customer, email }),
  );
  const free = freePartOf(plan, request.skipClashes);
  const regular = repeat && {
    ...repeat,
    id: newId(now),
    centreId,
    pitchIds: pitches.map(({ id }) => id),
    localStart,
    minutes,
    lastDate: dates.at(-1) ?? localDate,
    priceCents,
    currency: centre.currency,
  };
  if (regular) await tx.insert(series).values(regular);
  return placePlanned(w, staff, centre, free, {
    userId,
    customerId,
    seriesId: regular?.id ?? null,
    note,
    priceCents,
  });
}
