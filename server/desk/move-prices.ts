// What a move makes of the prices of its bookings, and of their series.
import type { Pitch } from '../../src/types/api/centres';
import type { Move } from '../../src/types/api/desk';
import { resizedPrice, type Priced } from '../../src/types/rules/moves';
import type { HeldBooking } from '../bookings/access';
import type { NewPrice } from '../bookings/change';
import { placeByRule, type SeriesRow } from '../bookings/series';
import type { CentreRow } from '../centres/centres';
import { priceOfSpan } from '../schedule/prices';
import { minutesOf, spanOf, type Span } from '../time';
import { passesPriceInMove, takingPriceOf } from './following';
import { spanAt, type When } from './hours';

export interface Venue {
  centre: CentreRow;
  pitchOf(id: string | undefined): Pitch;
}

type Place = When & { pitchId: string | undefined };

function sizeOf({ centre, pitchOf }: Venue, pitchId: string | undefined, minutes: number, span?: Span) {
  return { minutes, listCents: span && priceOfSpan(centre, pitchOf(pitchId), span) };
}
type Size = ReturnType<typeof sizeOf>;

const sizeAt = (venue: Venue, place: Place) =>
  sizeOf(venue, place.pitchId, place.minutes, spanAt(venue.centre, place));

const sizeNow = (venue: Venue, booking: HeldBooking) =>
  sizeOf(venue, booking.pitchId, minutesOf(booking), spanOf(booking));

const resize = ({ centre }: Venue, priced: Priced, from: Size, to: Size) =>
  resizedPrice(priced, priced.currency === centre.currency ? from : { ...from, listCents: undefined }, to);

/** Whether its price is only what its series' rate comes to at its own length. */
function isAtSeriesRate(venue: Venue, row: SeriesRow, booking: HeldBooking) {
  const { priceCents, currency } = row;
  const size = sizeNow(venue, booking);
  const atRate =
    priceCents === null
      ? size.listCents
      : resize(venue, { priceCents, currency }, sizeAt(venue, placeByRule(row, booking)), size);
  return booking.priceCents === atRate;
}

/** A series has one price for all its pitches, so where they would part, the length alone scales it. */
function resizeSeries(venue: Venue, row: SeriesRow, rule: SeriesRow, first: HeldBooking) {
  const { priceCents, currency } = row;
  if (priceCents === null) return null;
  const priced = { priceCents, currency };
  const sizeIn = (terms: SeriesRow, seriesLane: number) =>
    sizeAt(venue, placeByRule(terms, { ...first, seriesLane }));
  const [cents, other] = new Set(
    row.pitchIds.map((_, lane) => resize(venue, priced, sizeIn(row, lane), sizeIn(rule, lane))),
  );
  if (cents !== undefined && other === undefined) return cents;
  const byLength = ({ minutes }: SeriesRow) => ({ minutes, listCents: undefined });
  return resizedPrice(priced, byLength(row), byLength(rule));
}

interface Moving {
  first: HeldBooking;
  followers: HeldBooking[];
  /** The series as it is and, if it moves too, as it will be. */
  row: SeriesRow | undefined;
  rule: SeriesRow | undefined;
}

interface Pricing {
  prices: NewPrice<HeldBooking>[];
  /** Followers that would have had a new price, but for their own. */
  keptPrices: HeldBooking[];
  seriesPrice?: Partial<SeriesRow>;
  /** Whether the first has a price of its own afterwards. Undefined if that stays as it is. */
  isOwnPrice?: boolean;
}

function atOnePrice({ first, followers, row, rule }: Moving, priceCents: number): Pricing {
  const taking = takingPriceOf(first, followers);
  return {
    prices: taking.map((booking) => ({ booking, priceCents })),
    keptPrices: followers.filter((one) => !taking.includes(one)),
    seriesPrice: { priceCents, currency: first.currency },
    isOwnPrice: rule ? false : priceCents === first.priceCents ? undefined : priceCents !== row?.priceCents,
  };
}

function atOwnRates(venue: Venue, { first, followers, row, rule }: Moving, to: Move): Pricing {
  const isResized = (booking: HeldBooking) => minutesOf(booking) !== to.minutes;
  const hasOwnPrice = ({ ownTerms }: HeldBooking) => ownTerms.includes('price');
  const prices = [first, ...followers.filter((one) => !hasOwnPrice(one))].filter(isResized).map((booking) => {
    const size = sizeAt(venue, rule ? placeByRule(rule, booking) : to);
    return { booking, priceCents: resize(venue, booking, sizeNow(venue, booking), size) };
  });
  const keptPrices = followers.filter(hasOwnPrice).filter(isResized);
  if (!row || !rule) return { prices, keptPrices, isOwnPrice: isResized(first) || undefined };
  return {
    prices,
    keptPrices,
    seriesPrice: { priceCents: resizeSeries(venue, row, rule, first) },
    isOwnPrice: hasOwnPrice(first) && !isAtSeriesRate(venue, row, first),
  };
}

export function priceMove(venue: Venue, moving: Moving, to: Move): Pricing {
  const { first, row, rule } = moving;
  if (to.priceCents !== undefined) return atOnePrice(moving, to.priceCents);
  if (row && rule && passesPriceInMove(first)) {
    const isAgreed = minutesOf(first) === to.minutes && !isAtSeriesRate(venue, row, first);
    if (isAgreed || !to.scalesPrices) return atOnePrice(moving, first.priceCents);
  }
  return to.scalesPrices ? atOwnRates(venue, moving, to) : { prices: [], keptPrices: [] };
}
