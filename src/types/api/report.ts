import { z } from 'zod';
import { MAX_REPORT_DAYS, USUAL_REPORT_DAYS } from '../rules/reports';
import { clockText, count, text } from './common';
import { Totals } from './desk';
import { date } from './inputs';

export const RangeQuery = z.object({
  from: date.optional().describe(`The first opening day. Without it, ${USUAL_REPORT_DAYS} days are covered`),
  to: date.optional().describe(`The last, or else today. A range has at most ${MAX_REPORT_DAYS} days`),
});
export type RangeQuery = z.output<typeof RangeQuery>;

export const CsvQuery = RangeQuery.extend({
  separator: z
    .enum(['comma', 'semicolon'], 'Choose comma or semicolon.')
    .default('comma')
    .describe('With semicolons, amounts have a decimal comma'),
});
export type Separator = z.output<typeof CsvQuery>['separator'];

const Usage = z.object({
  bookedMinutes: count.describe('Of the confirmed bookings that start on these days'),
  openMinutes: count.describe('Of each pitch, by the hours that held on each day, less closures'),
});
export type Usage = z.infer<typeof Usage>;

const HeatCell = Usage.extend({
  weekday: count.describe('1 (Monday) to 7, of the day that opened'),
  hour: count.describe('On the centre’s clock. From 24 on, it is after midnight'),
});
export type HeatCell = z.infer<typeof HeatCell>;

const Figures = Usage.extend({
  bookings: count,
  noShows: count,
  currencies: z.array(Totals).describe('Each currency apart'),
});
export type Figures = z.infer<typeof Figures>;

const Report = Figures.extend({
  from: clockText,
  to: clockText,
  today: clockText,
  heatMap: z.array(HeatCell).describe('Only the hours that were open or booked'),
});

export const CentreReport = Report.extend({
  currency: text.describe('The centre’s own, which the two amounts beside it are in'),
  bookedCents: count,
  collectedCents: count.describe('Payments less refunds made on these days'),
});
export type CentreReport = z.infer<typeof CentreReport>;

export const ChainReport = Report.extend({
  centres: z.array(Figures.extend({ centreId: text, centreName: text })),
});
export type ChainReport = z.infer<typeof ChainReport>;
