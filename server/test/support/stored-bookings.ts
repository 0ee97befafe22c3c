import { openingDayAt } from '../../time';

/** Puts the admin's bookings on every pitch straight into the table, since they are many. */
export function storeBookings(world, centre, spans) {
  const dated = spans.map((span) => ({ ...span, day: openingDayAt(centre, new Date(span.start)).date }));
  return world.rows(`insert into bookings (id, pitch_id, centre_id, user_id, start_at, end_at, opening_day, status, price_cents, currency, created_at)
    select md5(pitches.id || start), pitches.id, centre_id, '${world.admin.id}', to_timestamp(start / 1000), to_timestamp("end" / 1000),
      day, 'confirmed', 8000, 'EUR', now()
    from pitches, json_to_recordset('${JSON.stringify(dated)}') spans (start bigint, "end" bigint, day date) where centre_id = '${centre.id}'`);
}
