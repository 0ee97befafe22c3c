import { parse } from 'csv-parse/sync';
import { deskOf } from './desk';

/** Monday 1 March, 10:00 in Paris. */
export const MONDAY_MORNING = '2027-03-01T09:00:00Z';

export const inMarch = (day) => `2027-03-${String(day).padStart(2, '0')}`;

export const moneyOf = ({ paidCents, dueCents }) => [paidCents, dueCents];

/** A new centre at 80.00 an hour, with its desk and what its books say. */
export async function openTill({ admin, addCentre }, fields = {}) {
  const centre = await addCentre(fields);
  const at = `/centres/${centre.id}`;
  const desk = deskOf(admin, centre);
  const range = (from, to) => `from=${inMarch(from)}&to=${inMarch(to)}`;
  return {
    ...desk,
    centre,
    at,
    bookOn: (day, more = {}) => desk.book({ localDate: inMarch(day), ...more }),
    totalsOn: async (day) => (await desk.takings(inMarch(day))).totals[0],
    report: (from, to = from) => admin.get(`${at}/report?${range(from, to)}`),
    async file(from, to = from) {
      const { text } = await admin.call('GET', `${at}/payments.csv?${range(from, to)}`);
      return parse(text, { columns: true, bom: true });
    },
  };
}
