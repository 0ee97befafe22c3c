import type { CentreReport, ChainReport, HeatCell, RangeQuery } from '../../src/types/api/report';
import { sumOf } from '../../src/types/rules/money';
import type { DateRange } from '../../src/types/rules/reports';
import type { Caller } from '../auth/roles';
import { readCatalogue, type Venue } from '../centres/catalogue';
import type { StaffRead } from '../centres/staff-read';
import { only, type Db } from '../db/database';
import { totalsOf, type Amounts } from '../ledger/totals';
import { readClosures } from '../schedule/closures';
import type { Services } from '../services';
import { heatMapOf, mergeCells } from './heat-map';
import { readOpenings } from './openings';
import { checkedRange, periodOf } from './range';
import { readSold } from './sold';

/** Of the 6 connections for reading, the chain's report leaves the rest to other requests. */
const CENTRES_AT_ONCE = 3;

interface Tally extends Amounts {
  heatMap: HeatCell[];
}

async function tally(db: Db, venue: Venue, range: DateRange): Promise<Tally> {
  const period = periodOf(venue.centre, range);
  const openings = await readOpenings(db, venue, period);
  const closures = await readClosures(db, venue.centre.id, period.span);
  const { weeklySpans, ...amounts } = await readSold(db, period);
  return { ...amounts, heatMap: heatMapOf(period, openings, closures, weeklySpans) };
}

const figuresOf = ({ heatMap, ...amounts }: Tally, ownCurrency?: string) => ({
  bookedMinutes: sumOf(heatMap, ({ bookedMinutes }) => bookedMinutes),
  openMinutes: sumOf(heatMap, ({ openMinutes }) => openMinutes),
  bookings: sumOf(amounts.sold, ({ bookings }) => bookings),
  noShows: sumOf(amounts.sold, ({ noShows }) => noShows),
  currencies: totalsOf(amounts, ownCurrency),
});

export async function readCentreReport(
  { db, now, centre, pitches }: StaffRead,
  query: RangeQuery,
): Promise<CentreReport> {
  const range = checkedRange(query, centre, now);
  const own = await tally(db, { centre, pitches }, range);
  const figures = figuresOf(own, centre.currency);
  const { currency, bookedCents, collectedCents } = only(figures.currencies);
  return { ...range, ...figures, currency, bookedCents, collectedCents, heatMap: own.heatMap };
}

export async function readChainReport(
  services: Services,
  caller: Caller,
  query: RangeQuery,
): Promise<ChainReport> {
  const venues = [...(await readCatalogue(services, caller)).venues.values()];
  const range = checkedRange(query, venues[0]?.centre, services.now());
  const tallies = [];
  while (venues.length > 0) {
    const some = venues
      .splice(0, CENTRES_AT_ONCE)
      .map(async (venue) => ({ centre: venue.centre, ...(await tally(services.database.db, venue, range)) }));
    tallies.push(...(await Promise.all(some)));
  }
  const heatMap = mergeCells(tallies.flatMap((own) => own.heatMap));
  return {
    ...range,
    ...figuresOf({
      taken: tallies.flatMap(({ taken }) => taken),
      sold: tallies.flatMap(({ sold }) => sold),
      heatMap,
    }),
    heatMap,
    centres: tallies.map(({ centre, ...own }) => ({
      centreId: centre.id,
      centreName: centre.name,
      ...figuresOf(own, centre.currency),
    })),
  };
}
