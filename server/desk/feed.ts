import { sql } from 'drizzle-orm';
import type { Page } from '../../src/types/api/common';
import type { FeedItem } from '../../src/types/api/desk';
import type { StaffRead } from '../centres/staff-read';
import { placeholder, statement } from '../db/database';
import { epochMs } from '../db/packed';
import { toPage } from '../http/paging';
import { found } from '../refusal';
import { momentOf } from '../time';
import { nameOfUser } from '../users/names';
import { AFTER_EVERY_ID, readReservations } from './reservations';

const PAGE_SIZE = 30;
const onePage = sql.raw(`limit ${PAGE_SIZE + 1}`);

const COLUMNS = { booked: 'created', cancelled: 'cancelled', left_account: 'left_account' };
const KINDS = Object.keys(COLUMNS) as FeedItem['kind'][];

function latest(kind: FeedItem['kind']) {
  const column = (name: string) => sql.raw(`${COLUMNS[kind]}_${name}`);
  const [at, count] = [column('at'), column('count')];
  const byId = kind === 'left_account' ? sql`null` : sql`coalesce(${column('by_id')}, user_id)`;
  return sql`(select id, '${sql.raw(kind)}' as kind, ${at} as at, ${count} as count,
      ${byId} as by_id
    from bookings where centre_id = ${placeholder('centreId')} and ${count} > 0
      and (${at}, id) < (${placeholder('before')}::timestamptz, ${placeholder(kind)})
    order by ${at} desc, id desc ${onePage})`;
}

const newestFirst = sql`at desc, kind desc, id desc`;

const selectEvents = statement<ReturnType<typeof boundsOf> & { centreId: string }>('select_feed')((db) =>
  db
    .select({
      bookingId: sql<string>`id`,
      kind: sql<FeedItem['kind']>`kind`,
      atMs: epochMs(sql`at`).mapWith(Number),
      count: sql<number>`count`,
      byName: nameOfUser(sql`by_id`),
    })
    .from(
      sql`(${sql.join(KINDS.map(latest), sql` union all `)}
        order by ${newestFirst} ${onePage}) events`,
    )
    .orderBy(newestFirst),
);

/** Where each kind goes on from. Within one instant, the kinds come in the reverse order of their names. */
function boundsOf(cursor?: string) {
  const [at, lastKind = '', id] = cursor?.split('.') ?? [];
  const idOf = (kind: string) => (kind === lastKind ? id : kind < lastKind ? AFTER_EVERY_ID : '');
  return {
    before: cursor ? new Date(Number(at)).toISOString() : 'infinity',
    ...Object.fromEntries(KINDS.map((kind) => [kind, idOf(kind)])),
  };
}

export async function readFeed({ db, now, centre }: StaffRead, cursor?: string): Promise<Page<FeedItem>> {
  const rows = await selectEvents(db, { centreId: centre.id, ...boundsOf(cursor) });
  const events = rows.map((row) => ({ ...row, id: `${row.atMs}.${row.kind}.${row.bookingId}` }));
  const { items, nextCursor } = toPage(events, PAGE_SIZE, ({ id }) => id);
  const reservations = await readReservations(
    db,
    { centre, now },
    items.map(({ bookingId }) => bookingId),
  );
  return {
    items: items.map((event) => {
      const reservation = found(
        reservations.find(({ id }) => id === event.bookingId),
        'booking',
      );
      return {
        ...event,
        ...momentOf(centre.timezone, new Date(event.atMs)),
        byName: event.byName ?? reservation.customer.name,
        reservation,
      };
    }),
    nextCursor,
  };
}
