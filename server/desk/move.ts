import type { Move } from '../../src/types/api/desk';
import type { MovedReservation } from '../../src/types/api/move';
import type { Me } from '../../src/types/api/users';
import { readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { repriceEach } from '../bookings/change';
import {
  changeSeries,
  lockSeries,
  markOwnTerms,
  placeByRule,
  readSeries,
  type SeriesRow,
} from '../bookings/series';
import { requireAsShown } from '../bookings/shown';
import { readCentre } from '../centres/centres';
import { lockPitches } from '../centres/pitches';
import { only, type Db } from '../db/database';
import { repriceMatches } from '../matches/follow-booking';
import type { Write } from '../writes/write';
import { lockFollowing, nameKept, readFollowing } from './following';
import { planMove } from './move-plan';
import { notFree } from './plan';
import { relocateAndTell } from './relocate';
import { readReservations } from './reservations';

/** The pitches that they leave too, or a blackout or closure there could cancel a booking that has just left. */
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
  return areAllLocked ? { pitches, row, first, rest } : undefined;
}

/** Keeps each booking's match and payments, and its price unless asked otherwise. Moving it to where it is changes nothing. */
export async function moveBooking(w: Write, staff: Me, id: string, to: Move): Promise<MovedReservation> {
  const { tx } = w;
  const locked = await lockForMove(tx, staff, id, to);
  if (!locked) return moveBooking(w, staff, id, to);
  if (to.shown) requireAsShown(await readBookingAsStaff(tx, staff, id), to.shown);

  const { first, row } = locked;
  const centre = await readCentre(tx, first.centreId);
  const now = w.now();
  const plan = await planMove(tx, now, { ...locked, centre }, to);
  const { rule, free, left } = plan;
  if (left.includes(first) || (left.length > 0 && !to.skipClashes)) throw notFree(plan.clashes);

  if (plan.prices.length > 0) await repriceMatches(w, await repriceEach(w, staff, plan.prices));
  if (free.length > 0) await relocateAndTell(w, staff, centre, free);

  if (rule) await changeSeries(tx, rule.id, rule);
  const terms = rule ?? row;
  if (terms) {
    await markOwnTerms(tx, left, { time: true });
    await markOwnTerms(tx, [first], {
      time: Object.entries(placeByRule(terms, first)).some(([key, value]) => to[key as keyof Move] !== value),
      price: plan.isOwnPrice,
    });
  }
  const reservation = only(await readReservations(tx, { centre, now }, [id]));
  return {
    ...reservation,
    kept: nameKept(centre.timezone, [...plan.kept, ...left]),
    movedCount: free.length,
  };
}
