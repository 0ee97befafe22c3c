// The statements behind notify.ts. Each is one, for any number of people and events.
import { sql, type SQL } from 'drizzle-orm';
import type { NotificationType } from '../../src/types/api/notifications';
import { NOTICES_PER_HOUR } from '../../src/types/rules/alerts';
import { placeholder, statement } from '../db/database';
import type { heldNotifications } from '../db/schema';
import { toUser } from '../live/hints';
import type { Write } from '../writes/write';
import { EMAILED, emailNotification } from './email';
import { pushNotification } from './push';
import { matterOf } from './rations';

type Held = typeof heldNotifications.$inferSelect;
type Stored = Pick<Held, 'userId' | 'type'> &
  Partial<Omit<Held, 'id' | 'matter' | 'ration' | 'heldUntil'>> & { ration: string | null };

/** Only the latest of these is news. */
const REPLACING: NotificationType[] = ['guests_changed', 'place_free', 'reminder', 'short_of_players'];

const rows = sql`${placeholder('rows')}::json`;
const now = sql`${placeholder('now')}::timestamptz`;
const COLUMNS = sql.raw(
  'user_id, type, booking_id, match_id, player_id, guest_count, following_count, was_start_at',
);

const isLikeGiven = sql`old.user_id = given.user_id and old.type = given.type
  and coalesce(old.match_id = given.match_id, given.match_id is null)
  and coalesce(old.player_id = given.player_id, given.player_id is null)`;

const insertNotifications = statement<{ rows: string; now: Date }>('insert_notifications')((db) =>
  db
    .with(
      db.$with('given', {}).as(sql`
        select * from rows from (json_to_recordset(${rows}) as (
          "userId" text, type text, "bookingId" text, "matchId" text, "playerId" text, "guestCount" int,
          "followingCount" int, "wasStartAt" timestamptz, matter text, ration text, behind int, "isReplacing" boolean
        )) with ordinality given (${COLUMNS}, matter, ration, behind, is_replacing, place)`),
      // The row's lock makes one mailbox's requests take turns.
      db.$with('spent', {}).as(sql`
        insert into rations (key, used, ends_at)
        select ration, count(*), ${now} + interval '1 hour' from given where ration is not null group by 1 order by 1
        on conflict (key) do update set
          used = excluded.used + case when rations.ends_at > ${now} then rations.used else 0 end,
          ends_at = case when rations.ends_at > ${now} then rations.ends_at else excluded.ends_at end
        returning *`),
      db.$with('judged', {}).as(sql`
        select given.*, ends_at as held_until,
          coalesce(used - behind > ${sql.raw(String(NOTICES_PER_HOUR))}, false) as is_held
        from given left join spent on key = ration`),
      db.$with('held', {}).as(sql`
        insert into held_notifications (${COLUMNS}, matter, ration, held_until)
        select ${COLUMNS}, matter, ration, held_until from judged where is_held order by place
        on conflict (user_id, matter) do update set (${COLUMNS}, matter, ration, held_until) =
          (select ${COLUMNS}, matter, ration, held_until from (select excluded.*) latest)`),
      db.$with('overtaken', {}).as(sql`
        delete from held_notifications old using judged
        where not is_held and old.user_id = judged.user_id and old.matter = judged.matter`),
      db.$with('replaced', {}).as(sql`
        delete from notifications old using judged given
        where not is_held and is_replacing and read_at is null and ${isLikeGiven}`),
      db.$with('sent', {}).as(sql`
        insert into notifications (${COLUMNS}, created_at)
        select ${COLUMNS}, ${now} from judged where not is_held order by place
        returning id, user_id, type`),
    )
    .select({ id: sql`id`.mapWith(Number), userId: sql<string>`user_id`, type: sql<NotificationType>`type` })
    .from(sql`sent`),
);

/** The latest of each reader's matters, in their order. `behind` counts the later ones of its ration. */
function toRows(notices: Stored[]) {
  const seen = new Set<string>();
  const counts = new Map<string | null, number>();
  return notices
    .toReversed()
    .flatMap((notice) => {
      const matter = matterOf(notice);
      const key = `${notice.userId} ${matter}`;
      if (seen.has(key)) return [];
      seen.add(key);
      const behind = counts.get(notice.ration) ?? 0;
      counts.set(notice.ration, behind + 1);
      return { guestCount: 0, ...notice, matter, behind, isReplacing: REPLACING.includes(notice.type) };
    })
    .reverse();
}

const hintReaders = (w: Write, changed: { userId: string }[]) =>
  w.hint(
    changed.map(({ userId }) => toUser(userId)),
    { topic: 'notifications' },
  );

/** Sends those that their ration covers, and holds the rest. */
export async function sendOrHold(w: Write, notices: Stored[]) {
  if (notices.length === 0) return;
  const sent = await insertNotifications(w.tx, { rows: JSON.stringify(toRows(notices)), now: w.now() });
  for (const { id: notificationId, type } of sent) {
    if (w.settings.oneSignal) w.enqueue(pushNotification, { notificationId });
    if (EMAILED.includes(type)) w.enqueue(emailNotification, { notificationId });
  }
  hintReaders(w, sent);
}

/** A user's notifications of a type, about a match, a player or both. */
export interface Like {
  userId: string;
  type: NotificationType;
  matchId?: string;
  playerId?: string;
}

const deleteUnreadLike = statement<{ rows: string }>('delete_unread_like')((db) =>
  db
    .with(
      db.$with('given', {}).as(sql`
        select "userId" as user_id, type, "matchId" as match_id, "playerId" as player_id
        from json_to_recordset(${rows}) given ("userId" text, type text, "matchId" text, "playerId" text)`),
      db.$with('held', {}).as(sql`delete from held_notifications old using given where ${isLikeGiven}`),
      db.$with('unread', {}).as(sql`
        delete from notifications old using given where read_at is null and ${isLikeGiven} returning old.user_id`),
    )
    .select({ userId: sql<string>`user_id` })
    .from(sql`unread`),
);

/** Takes back those that are unread or held. No push follows. */
export async function retractAll(w: Write, likes: Like[]) {
  if (likes.length > 0) hintReaders(w, await deleteUnreadLike(w.tx, { rows: JSON.stringify(likes) }));
}

/** Makes these unread notifications name another player, and takes back those for which there is none. */
export async function renameUnread({ tx }: Write, type: NotificationType, which: SQL, playerId: SQL) {
  const isAffected = sql`read_at is null and type = ${sql.raw(`'${type}'`)} and ${which}`;
  await tx.execute(sql`delete from notifications where ${isAffected} and ${playerId} is null`);
  await tx.execute(
    sql`update notifications set player_id = coalesce(${playerId}, player_id) where ${isAffected}`,
  );
}
