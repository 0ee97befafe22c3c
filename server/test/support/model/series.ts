// The model keeps each series' terms by itself, and each booking's week, pitch of the series and own terms.
import assert from 'node:assert/strict';
import { addDays } from './clock';

const dateOfWeek = ({ firstDate, everyWeeks }, week) => addDays(firstDate, 7 * everyWeeks * week);

export const placeByRule = ({ series, week, lane }) => ({
  pitchId: series.pitchIds[lane],
  localDate: dateOfWeek(series, week),
  localStart: series.localStart,
  minutes: series.minutes,
});

export const isAt = (shown, place) => Object.entries(place).every(([field, value]) => shown[field] === value);

/** Finds a new booking's week and pitch, which the series' terms must account for. */
export function enrol(booking, series, reply) {
  const week =
    (Date.parse(reply.localDate) - Date.parse(series.firstDate)) / (series.everyWeeks * 7 * 86_400_000);
  Object.assign(booking, { series, week, lane: series.pitchIds.indexOf(reply.pitchId), own: new Set() });
  assert.ok(
    Number.isInteger(week) && isAt(reply, placeByRule(booking)),
    `${reply.id} is on its series’ terms`,
  );
}

/** The standing bookings of its series from its night on, and the rest of its week. */
export const followingOf = (scene, { series, week, date }) =>
  scene.bookings.filter(
    (one) => one.series === series && one.isStanding && (one.date >= date || one.week === week),
  );

const setOwn = (booking, term, isOwn) => booking.own?.[isOwn ? 'add' : 'delete'](term);

export function noteMovedAlone(booking, reply) {
  if (booking.series) setOwn(booking, 'time', !isAt(reply, placeByRule(booking)));
}

export function repriceAlone(booking, priceCents) {
  if (priceCents === undefined || priceCents === booking.priceCents) return;
  booking.priceCents = priceCents;
  setOwn(booking, 'price', priceCents !== booking.series?.priceCents);
}

export function repriceSeries(first, following, priceCents) {
  for (const one of following)
    if (one.currency === first.currency && !one.own.has('price')) one.priceCents = priceCents;
  first.priceCents = priceCents;
  first.own.delete('price');
  Object.assign(first.series, { priceCents, currency: first.currency });
}
