import { sql, type SQL } from 'drizzle-orm';

/** The ids of the weeks that went to stand-ins with the series' note on them, which is about the regular. */
export const selectLentNotes = (whichSeries: SQL) => sql`select lent.id from series
  join bookings lent on lent.series_id = series.id and lent.customer_id <> series.customer_id
  where ${whichSeries} and lent.note is not null
    and ('note' <> all(lent.own_terms) or strpos(lent.note, series.note) > 0)`;
