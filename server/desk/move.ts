import type { ChangedReservation, Move } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { repriceBookings } from '../bookings/change';
import { requireAsShown } from '../bookings/shown';
import { isChangeable } from '../bookings/view';
import { readCentre } from '../centres/centres';
import { lockPitches } from '../centres/pitches';
import { only, type Db } from '../db/database';
import { repriceMatches } from '../matches/follow-booking';
import { Refusal } from '../refusal';
import { MINUTE_MS } from '../time';
import type { Write } from '../writes/write';
import {
  goesWith,
  lockFollowing,
  MOVED_TERMS,
  nameKept,
  passesPriceInMove,
  readFollowing,
  sortOut,
  takingPriceOf,
} from './following';
import { deskSpan, spanAt, type When } from './hours';
import { notFree, requireBookable } from './plan';
import { freeAmong, isThereAlready, relocateAndTell, type Target } from './relocate';
import { readReservations } from './reservations';
import {
  changeSeries,
  lockSeries,
  markOwnTerms,
  placeByRule,
  readSeries,
  seriesAfter,
  type SeriesRow,
} from './series-terms';

/** The pitches that they leave too, or a block or closure there could cancel a booking that has just left. */
async function lockForMove(tx: Db, staff: Me, id: string, to: Move) {
  const { seriesId, pitchId } = await readBookingAsStaff(tx, staff, id);
  const isWithRest = seriesId !== null && to.following === true;
  const pitchesOf = (some: HeldBooking[], row?: SeriesRow) => [
    ...some.map((one) => one.pitchId),
    ...(isWithRest && row ? row.pitchIds : []),
  ];
  const seen = isWithRest
    ? pitchesOf((await readFollowing(tx, id)).rest, await readSeries(tx, seriesId))
    : [];
  const pitchIds = [pitchId, to.pitchId, ...seen];
  const pitches = await lockPitches(tx, pitchIds);
  const row = seriesId === null ? undefined : await lockSeries(tx, seriesId);
  const { first, rest } = await lockFollowing(tx, id, isWithRest);
  const areAllLocked = pitchesOf([first, ...rest], row).every((one) => pitchIds.includes(one));
  return areAllLocked ? { pitches, row, first, rest, isWithRest } : undefined;
}

/** Keeps each booking's match and payments, and its price unless another is given. Moving it to where it is changes nothing. */
export async function moveBooking(w: Write, staff: Me, id: string, asked: Move): Promise<ChangedReservation> {
  const { tx } = w;
  const locked = await lockForMove(tx, staff, id, asked);
  if (!locked) return moveBooking(w, staff, id, asked);
  if (asked.shown) requireAsShown(await readBookingAsStaff(tx, staff, id), asked.shown);

  const { first, rest, row, isWithRest } = locked;
  const { centreId } = first;
  const ownCents = isWithRest && passesPriceInMove(first) ? first.priceCents : undefined;
  const to = { ...asked, priceCents: asked.priceCents ?? ownCents };
  const pitchOf = (wanted?: string) => only(locked.pitches.filter((one) => one.id === wanted));
  const centre = await readCentre(tx, centreId);
  const now = w.now();
  if (!isChangeable(first, now)) {
    const why = first.status === 'confirmed' ? 'is over' : 'was cancelled';
    throw new Refusal('too_late', `This booking ${why} and cannot be moved.`);
  }
  requireBookable(centreId, pitchOf(to.pitchId));
  const ownMinutes = (first.endAt.getTime() - first.startAt.getTime()) / MINUTE_MS;
  deskSpan(centre, now, to, ownMinutes);

  const rule = row && isWithRest ? seriesAfter(row, first, to) : undefined;
  const { following, kept } = sortOut(
    rest.filter((one) => goesWith(first, one, now)),
    MOVED_TERMS,
  );
  const targetOf = (booking: HeldBooking, place: When & { pitchId?: string }): Target => ({
    booking,
    pitch: pitchOf(place.pitchId),
    localDate: place.localDate,
    span: spanAt(centre, place),
  });
  const targets = [
    targetOf(first, to),
    ...(rule ? following.map((booking) => targetOf(booking, placeByRule(rule, booking))) : []),
  ].filter((target) => !isThereAlready(target));
  const free = await freeAmong(tx, centreId, targets);
  const clashing = targets.filter((target) => !free.some(({ booking }) => booking === target.booking));
  const left = clashing.map(({ booking }) => booking);
  if (left.includes(first) || (left.length > 0 && !to.skipClashes))
    throw notFree(clashing.map(({ pitch, localDate }) => ({ pitchId: pitch.id, localDate })));

  const followers = following.filter((one) => !left.includes(one));
  if (to.priceCents !== undefined)
    await repriceMatches(w, await repriceBookings(w, staff, takingPriceOf(first, followers), to.priceCents));
  if (free.length > 0) await relocateAndTell(w, staff, centre, free);

  if (rule) await changeSeries(tx, rule.id, rule);
  const terms = rule ?? row;
  if (terms) {
    const isPriced = to.priceCents !== undefined && (isWithRest || to.priceCents !== first.priceCents);
    await markOwnTerms(tx, left, { time: true });
    await markOwnTerms(tx, [first], {
      time: Object.entries(placeByRule(terms, first)).some(([key, value]) => to[key as keyof Move] !== value),
      price: isPriced ? to.priceCents !== terms.priceCents : undefined,
    });
  }
  const reservation = only(await readReservations(tx, { centre, now }, [id]));
  return { ...reservation, kept: nameKept(centre.timezone, [...kept, ...left]) };
}
