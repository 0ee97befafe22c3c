// The largest things that one request can change, put straight into the tables. For the tests and the benchmark.

/** What the hero is to the match of the booking `n`, in turn. */
export const PARTS = ['player', 'waiter', 'heir', 'alone', 'booker', 'player'] as const;

interface Crowd {
  /** With 8 pitches. Its bookings so far get a match too, which their holder organises. */
  centreId: string;
  heroId: string;
  count: number;
  /** The first of the days that it fills, 96 bookings to each. */
  fromDate: string;
}

/**
 * Bookings with full, listed matches, each with two parties waiting and an invite from its organiser.
 * An `heir` was handed the match, and so was a hero who is `alone`, whom everyone has left since.
 */
export function crowdSql({ centreId, heroId, count, fromDate }: Crowd) {
  const people = Math.max(count, 20);
  const someone = (place: string) => `'${centreId}u' || (n + ${place}) % ${people}`;
  return `
  insert into users (id, auth_id, email, display_name, level, created_at)
    select id, id, id || '@example.com', 'Player', 'beginner', now()
    from (select '${centreId}u' || n as id from generate_series(0, ${people - 1}) n) people;

  create temporary table crowd on commit drop as
    select '${centreId}b' || n as id, n::int, ('{${PARTS.join()}}'::text[])[1 + n % ${PARTS.length}] as part,
      ('${fromDate}'::date + n / 96 + make_interval(hours => 8 + n / 8 % 12)) at time zone 'UTC' as start_at
    from generate_series(0, ${count - 1}) n
    union all select id, row_number() over ()::int, 'booker', start_at from bookings where centre_id = '${centreId}';
  insert into bookings (id, pitch_id, centre_id, user_id, start_at, end_at, opening_day, status, price_cents, currency, created_at)
    select id, (array(select id from pitches where centre_id = '${centreId}' order by name))[1 + n % 8], '${centreId}',
      case part when 'booker' then '${heroId}' else ${someone('0')} end,
      start_at, start_at + interval '1 hour', start_at::date, 'confirmed', 8000, 'EUR', start_at - interval '30 days'
    from crowd where id like '${centreId}b%';
  insert into matches (id, booking_id, centre_id, organiser_id, start_at, end_at, level, listed, capacity, occupied, share_code)
    select id, id, '${centreId}', case when part in ('player', 'waiter') then ${someone('0')} else '${heroId}' end,
      start_at, start_at + interval '1 hour', 'beginner', true, 10, case part when 'alone' then 1 else 10 end, left(md5(id), 10)
    from crowd;
  insert into match_players (match_id, user_id, guest_count, status, joined_at, match_end_at)
    select id, case when place = 9 and part <> 'waiter' then '${heroId}' else ${someone('place')} end, 0,
      case when part = 'alone' and place < 9 then 'left' else 'joined' end,
      start_at - interval '29 days' + make_interval(mins => place), start_at + interval '1 hour'
    from crowd, generate_series(0, 9) place;
  insert into match_waiters (match_id, user_id, guest_count, match_start_at)
    select id, case when place = 11 and part = 'waiter' then '${heroId}' else ${someone('place')} end, 0, start_at
    from crowd, generate_series(10, 11) place where part <> 'alone' order by id, place;
  insert into invites (id, match_id, from_user_id, to_user_id, status, match_start_at)
    select id, id, organiser_id, ${someone('12')}, 'sent', matches.start_at from crowd join matches using (id);`;
}
