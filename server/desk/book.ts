import type { NewReservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { checkPrice } from '../../src/types/readers';
import { requireStaffOf } from '../auth/roles';
import { hintBookings } from '../bookings/hints';
import { readCentre, type CentreRow } from '../centres/centres';
import { lockPitches } from '../centres/pitches';
import { newId } from '../db/ids';
import { bookings, series } from '../db/schema';
import { invalidField } from '../refusal';
import { hintOccupancy } from '../schedule/hints';
import type { Write } from '../writes/write';
import { findOrAddCustomer, lockAddressee } from './customers';
import { deskSpan } from './hours';
import { datesOfSeries, notFree, planBookings, type Plan } from './plan';
import { readReservations } from './reservations';

export function requirePayable(priceCents: number, currency: string) {
  const reading = checkPrice(priceCents, currency);
  if ('problem' in reading) throw invalidField('priceCents', reading.problem);
}

/** All of a plan or none, unless its clashes are to be skipped. */
export function freePartOf({ free, clashes }: Plan, skipClashes: boolean) {
  if (clashes.length > 0 && (!skipClashes || free.length === 0)) throw notFree(clashes);
  return free;
}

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
    status: 'confirmed' as const,
    priceCents: terms.priceCents ?? priceCents,
    currency: centre.currency,
    createdAt: now,
    createdById: staff.id,
    createdCount: index === 0 ? free.length : 0,
  }));
  await w.tx.insert(bookings).values(rows);
  hintOccupancy(w, centre.id);
  hintBookings(w, rows);
  return readReservations(
    w.tx,
    { centre, now },
    rows.map(({ id }) => id),
  );
}

export async function bookAtDesk(w: Write, staff: Me, centreId: string, request: NewReservation) {
  requireStaffOf(staff, centreId);
  const { tx } = w;
  const { localDate, localStart, minutes, repeat, note = null, priceCents = null } = request;
  const { email, userId } = await lockAddressee(tx, request.customer.email);
  const pitches = await lockPitches(tx, request.pitchIds);
  const centre = await readCentre(tx, centreId);
  const now = w.now();
  deskSpan(centre, now, request);
  if (priceCents !== null) requirePayable(priceCents, centre.currency);

  const dates = repeat ? datesOfSeries(centre, now, localDate, repeat, 'repeat') : [localDate];
  const free = freePartOf(await planBookings(tx, centre, pitches, dates, request), request.skipClashes);
  const customerId = await findOrAddCustomer(w, centreId, { ...request.customer, email });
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
