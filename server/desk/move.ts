import type { Pitch } from '../../src/types/api/centres';
import type { ChangedReservation, Move } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { daysBetween } from '../../src/types/dates';
import { readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { adjustBooking, relocateBookings, repriceBookings } from '../bookings/change';
import { requireAsShown } from '../bookings/shown';
import { isChangeable } from '../bookings/view';
import { readCentre, type CentreRow } from '../centres/centres';
import { lockPitches } from '../centres/pitches';
import { only, type Db } from '../db/database';
import { moveMatches, repriceMatches } from '../matches/follow-booking';
import { notifyAll, type Notice } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import { readOccupationsOfMany } from '../schedule/occupancy';
import { addDays, MINUTE_MS, type Span } from '../time';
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
import { readReservations } from './reservations';
import {
  changeSeries,
  dateOfWeek,
  lockSeries,
  markOwnTerms,
  placeInSeries,
  readSeries,
  type SeriesRow,
} from './series-terms';

interface Target {
  booking: HeldBooking;
  pitch: Pitch;
  localDate: string;
  /** Undefined if a clock change skips the start. */
  span: Span | undefined;
}
type FreeTarget = Target & { span: Span };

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

/** The series as it is once this booking's new place is the rule. Its other pitches keep theirs. */
function seriesAfter(row: SeriesRow, first: HeldBooking, to: Move): SeriesRow {
  const { week, lane } = placeInSeries(first);
  if (row.pitchIds.some((pitchId, index) => pitchId === to.pitchId && index !== lane))
    throw invalidField('pitchId', 'The series already has this pitch. Pick another.');
  const shift = daysBetween(dateOfWeek(row, week), to.localDate);
  return {
    ...row,
    ...(to.priceCents !== undefined && { priceCents: to.priceCents, currency: first.currency }),
    pitchIds: row.pitchIds.with(lane, to.pitchId),
    localStart: to.localStart,
    minutes: to.minutes,
    lastDate: addDays(row.lastDate, shift),
    until: addDays(row.until, shift),
  };
}

function placeByRule(row: SeriesRow, booking: HeldBooking) {
  const { week, lane } = placeInSeries(booking);
  const { localStart, minutes } = row;
  return { pitchId: row.pitchIds[lane], localDate: dateOfWeek(row, week), localStart, minutes };
}

const isThereAlready = ({ booking, pitch, span }: Target) =>
  pitch.id === booking.pitchId &&
  span?.start === booking.startAt.getTime() &&
  span.end === booking.endAt.getTime();

async function freeAmong(tx: Db, centreId: string, targets: Target[]) {
  const possible = targets.filter((target): target is FreeTarget => !!target.span && target.pitch.active);
  const spans = new Map(possible.map(({ span }) => [span.start, { ...span, centreId }]));
  const taken = await readOccupationsOfMany(tx, [...spans.values()]);
  return possible.filter(
    ({ booking, pitch, span }) =>
      !taken.some(
        ({ id, pitchId, start, end }) =>
          pitchId === pitch.id && start < span.end && span.start < end && id !== booking.id,
      ),
  );
}

/** Everyone concerned hears once, of the first of theirs and of how many follow it. */
async function relocateAndTell(w: Write, staff: Me, centre: CentreRow, targets: FreeTarget[]) {
  const now = w.now().getTime();
  if (targets.some(({ booking, span }) => booking.matchId && span.end <= now))
    throw invalidField('localStart', 'This booking has a match, so pick a time that is not over.');
  await relocateBookings(w, centre, targets);
  for (const { booking, span } of targets)
    if (booking.isNoShow && span.start > now) await adjustBooking(w, staff, booking, 'no_show_undone');
  const peopleOf = await moveMatches(
    w,
    targets.map(({ booking }) => booking),
  );

  const news = new Map<string, HeldBooking[]>();
  for (const { booking, span } of targets.toSorted((a, b) => a.span.start - b.span.start)) {
    if (booking.endAt.getTime() <= now && span.end <= now) continue;
    for (const userId of new Set([booking.userId, ...(peopleOf.get(booking.id) ?? [])]))
      if (userId && userId !== staff.id) news.set(userId, [...(news.get(userId) ?? []), booking]);
  }
  const notices = [...news].map(([userId, theirs]): Notice => {
    const { id: bookingId, matchId, startAt: wasStartAt } = only(theirs);
    return {
      userId,
      type: 'booking_moved',
      bookingId,
      matchId,
      wasStartAt,
      followingCount: theirs.length - 1,
    };
  });
  await notifyAll(w, notices);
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
