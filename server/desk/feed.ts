import { sql } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { FeedItem } from '../../src/types/api/desk';
import { requireStaffOf, type Caller } from '../auth/roles';
import { readVenue } from '../centres/catalogue';
import { statement } from '../db/database';
import { epochMs } from '../db/packed';
import { toPage } from '../http/paging';
import { found } from '../refusal';
import type { Services } from '../services';
import { timesOf } from '../time';
import { nameOfUser } from './holders';
import { AFTER_EVERY_ID, readReservations } from './reservations';

const { placeholder } = sql;
const PAGE_SIZE = 30;
const onePage = sql.raw(`limit ${PAGE_SIZE + 1}`);

function latest(kind: FeedItem['kind'], columns: 'created' | 'cancelled') {
  const column = (name: string) => sql.raw(`${columns}_${name}`);
  const [at, count] = [column('at'), column('count')];
  return sql`(select id, '${sql.raw(kind)}' as kind, ${at} as at, ${count} as count,
      coalesce(${column('by_id')}, user_id) as by_id
    from bookings where centre_id = ${placeholder('centreId')} and ${count} > 0
      and (${at}, id) < (${placeholder('before')}::timestamptz, ${placeholder(kind)})
    order by ${at} desc, id desc ${onePage})`;
}

const newestFirst = sql`at desc, kind desc, id desc`;

const selectEvents = statement('select_feed', (db) =>
  db
    .select({
      bookingId: sql<string>`id`,
      kind: sql<FeedItem['kind']>`kind`,
      atMs: epochMs(sql`at`).mapWith(Number),
      count: sql<number>`count`,
      byName: nameOfUser(sql`by_id`),
    })
    .from(
      sql`(${latest('booked', 'created')} union all ${latest('cancelled', 'cancelled')}
        order by ${newestFirst} ${onePage}) events`,
    )
    .orderBy(newestFirst),
);

/** Where each kind goes on from. Within one instant, cancellations come first. */
function boundsOf(cursor?: string) {
  if (!cursor) return { before: 'infinity', booked: '', cancelled: '' };
  const [at, kind, id] = cursor.split('.');
  const before = new Date(Number(at)).toISOString();
  return kind === 'booked'
    ? { before, booked: id, cancelled: '' }
    : { before, booked: AFTER_EVERY_ID, cancelled: id };
}

export async function readFeed(
  services: Services,
  caller: Caller,
  centreId: string,
  cursor?: string,
): Promise<Page<FeedItem>> {
  requireStaffOf(caller.user, centreId);
  const { db } = services.database;
  const { centre } = await readVenue(services, caller, centreId);
  const rows = await selectEvents(db, { centreId, ...boundsOf(cursor) });
  const events = rows.map((row) => ({ ...row, id: `${row.atMs}.${row.kind}.${row.bookingId}` }));
  const { items, nextCursor } = toPage(events, PAGE_SIZE, ({ id }) => id);
  const reservations = await readReservations(
    db,
    { centre, now: services.now() },
    items.map(({ bookingId }) => bookingId),
  );
  return {
    items: items.map((event) => {
      const at = new Date(event.atMs);
      const { startAt, localDate, localStart } = timesOf(centre.timezone, at, at);
      const reservation = found(
        reservations.find(({ id }) => id === event.bookingId),
        'booking',
      );
      return { ...event, at: startAt, localDate, localTime: localStart, reservation };
    }),
    nextCursor,
  };
}
