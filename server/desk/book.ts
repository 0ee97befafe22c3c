import type { NewReservation } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { draftBookings, placeBookings } from '../bookings/place';
import { addSeries, weekOfDate, type SeriesRow } from '../bookings/series';
import { readCentre, type CentreRow } from '../centres/centres';
import { lockPitches, requirePayable } from '../centres/pitches';
import { lockAddressee, lockMeant, saveCustomer } from '../customers/find-or-add';
import type { Holder } from '../customers/rows';
import { tellOfBooked } from '../customers/tell';
import { together, type Db } from '../db/database';
import { newId } from '../db/ids';
import type { Write } from '../writes/write';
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

interface Terms extends Pick<SeriesRow, 'note' | 'priceCents'>, Holder {
  /** How much of each may lie outside the hours without being a clash. Without it, all that does now. */
  chosenOutside?: number;
}

/** Books what was planned while its pitches were locked. Without a price, each gets its own proposal. */
export async function placePlanned(
  w: Write,
  staff: Me,
  centre: CentreRow,
  free: Plan['free'],
  { userId, customerId, gained = [], note, priceCents, chosenOutside = Infinity }: Terms,
  regular?: SeriesRow | null,
) {
  const now = w.now();
  const wanted = free.map((one) => ({
    ...one,
    priceCents: priceCents ?? one.priceCents,
    ...(regular && {
      seriesWeek: weekOfDate(regular, one.localDate),
      seriesLane: regular.pitchIds.indexOf(one.pitch.id),
    }),
  }));
  const holder = { userId, customerId, note, seriesId: regular?.id, createdById: staff.id };
  const drafts = draftBookings(now, centre, holder, wanted).map((draft) => ({
    ...draft,
    outsideMinutes: Math.min(draft.outsideMinutes, chosenOutside),
  }));
  const ids = drafts.map(({ id }) => id);
  const [, reservations] = await together(
    placeBookings(w, drafts),
    readReservations(w.tx, { centre, now }, ids),
  );
  await tellOfBooked(w, userId, [...drafts, ...gained]);
  return reservations;
}

export async function bookAtDesk(w: Write, staff: Me, centreId: string, request: NewReservation) {
  requireStaffOf(staff, centreId);
  const { tx } = w;
  const { localDate, localStart, minutes, repeat, note = null, priceCents = null } = request;
  const addressee = await lockAddressee(tx, request.customer.email);
  const { centre, pitches } = await lockForBooking(tx, centreId, request.pitchIds);
  const now = w.now();
  deskSpan(centre, now, request);
  if (priceCents !== null) requirePayable(priceCents, centre.currency, 'priceCents');

  const dates = repeat ? datesOfSeries(centre, now, localDate, repeat, 'repeat') : [localDate];
  const typed = { ...request.customer, ...addressee };
  const [plan, known] = await together(
    planBookings(tx, centre, pitches, dates, request),
    lockMeant(tx, centre, typed, { pickedId: request.customerId, ruledOutIds: [request.otherThanId] }),
  );
  const free = freePartOf(plan, request.skipClashes);
  const holder = await saveCustomer(w, centre, typed, known);
  const terms = { customerId: holder.customerId, note, priceCents };
  const regular = repeat && {
    ...repeat,
    ...terms,
    id: newId(now),
    centreId,
    pitchIds: pitches.map(({ id }) => id),
    localStart,
    minutes,
    lastDate: dates.at(-1) ?? localDate,
    lastWeek: dates.length - 1,
    currency: centre.currency,
    isLetGo: false,
  };
  if (regular) await addSeries(tx, regular);
  return placePlanned(w, staff, centre, free, { ...terms, ...holder }, regular);
}
