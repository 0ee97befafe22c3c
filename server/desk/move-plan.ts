// What a move comes to. The preview and the move itself share it.
import type { Pitch } from '../../src/types/api/centres';
import type { Move } from '../../src/types/api/desk';
import type { MovePreview, MovePreviewRequest } from '../../src/types/api/move';
import type { Caller } from '../auth/roles';
import { readBookingAsStaff, type HeldBooking } from '../bookings/access';
import { placeByRule, readSeries, seriesAfter, type SeriesRow } from '../bookings/series';
import { isChangeable } from '../bookings/view';
import { readVenue } from '../centres/catalogue';
import type { CentreRow } from '../centres/centres';
import type { Db } from '../db/database';
import { soonestFirst } from '../lists';
import { found, Refusal } from '../refusal';
import type { Services } from '../services';
import { minutesOf } from '../time';
import { goesWith, MOVED_TERMS, nameBooking, readFollowing, sortOut } from './following';
import { deskSpan, spanAt, type When } from './hours';
import { priceMove } from './move-prices';
import { requireBookable } from './plan';
import { isThereAlready, sortByRoom, type Target } from './relocate';

interface Subject {
  centre: CentreRow;
  pitches: Pitch[];
  row: SeriesRow | undefined;
  first: HeldBooking;
  rest: HeldBooking[];
}

export async function planMove(db: Db, now: Date, { centre, pitches, row, first, rest }: Subject, to: Move) {
  const pitchOf = (wanted?: string) =>
    found(
      pitches.find(({ id }) => id === wanted),
      'pitch',
    );
  if (!isChangeable(first, now)) {
    const why = first.status === 'confirmed' ? 'is over' : 'was cancelled';
    throw new Refusal('too_late', `This booking ${why} and cannot be moved.`);
  }
  requireBookable(centre.id, pitchOf(to.pitchId));
  deskSpan(centre, now, to, minutesOf(first));

  const rule = row && to.following ? seriesAfter(row, first, to) : undefined;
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
  const { free, left, clashes } = await sortByRoom(db, centre.id, targets);

  const followers = following.filter((one) => !left.includes(one));
  const { seriesPrice, ...pricing } = priceMove({ centre, pitchOf }, { first, followers, row, rule }, to);
  return { rule: rule && { ...rule, ...seriesPrice }, free, left, clashes, kept, ...pricing };
}

export async function previewMove(
  services: Services,
  caller: Caller,
  id: string,
  to: MovePreviewRequest,
): Promise<MovePreview> {
  const { db } = services.database;
  const { centreId, seriesId } = await readBookingAsStaff(db, caller.user, id);
  const venue = await readVenue(services, caller, centreId);
  const row = seriesId === null ? undefined : await readSeries(db, seriesId);
  const subject = { ...venue, row, ...(await readFollowing(db, id)) };
  const plan = await planMove(db, services.now(), subject, { ...to, following: true });
  return {
    movedCount: plan.free.length,
    pitchIds: plan.rule?.pitchIds ?? [to.pitchId],
    clashes: plan.clashes,
    prices: plan.prices.map(({ booking, priceCents }) => ({ ...booking, priceCents })),
    keptPrices: soonestFirst(plan.keptPrices).map((one) => ({
      ...nameBooking(venue.centre.timezone, one),
      priceCents: one.priceCents,
      currency: one.currency,
    })),
  };
}
