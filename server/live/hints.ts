import { sql } from 'drizzle-orm';
import type { Hint, Watch } from '../../src/types/live';
import { statement, type Db } from '../db/database';

export const CHANNEL = 'hints';

export const EVERYONE = 'everyone';
export const ADMINS = 'admins';

export type Audience = typeof EVERYONE | typeof ADMINS | `user:${string}` | `staff:${string}` | Watch;

export const toUser = (id: string): Audience => `user:${id}`;
export const toStaffOf = (centreId: string): Audience[] => [`staff:${centreId}`, ADMINS];

export interface Announcement {
  to: Audience[];
  hints: Hint[];
}

// NOTIFY takes less than 8,000 bytes, and an audience or a hint at most about 90.
const PARTS_PER_PAYLOAD = 80;

const notifyAll = statement('send_hints', (db) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)::text` })
    .from(sql`json_array_elements_text(${sql.placeholder('payloads')}) payload`),
);

/** Packs announcements into as few payloads as fit. */
function toPayloads(announcements: Announcement[]) {
  let current: Announcement[] = [];
  const payloads = [current];
  let room = PARTS_PER_PAYLOAD;
  for (const { to, hints } of announcements) {
    for (let sent = 0; sent < to.length;) {
      if (room <= hints.length) {
        payloads.push((current = []));
        room = PARTS_PER_PAYLOAD;
      }
      const some = to.slice(sent, sent + Math.max(1, room - hints.length));
      current.push({ to: some, hints });
      sent += some.length;
      room -= some.length + hints.length;
    }
  }
  return payloads.map((payload) => JSON.stringify(payload));
}

/** The database delivers them to every process if the transaction commits, even if this process then dies. */
export const sendOnCommit = (tx: Db, announcements: Announcement[]) =>
  notifyAll(tx, { payloads: JSON.stringify(toPayloads(announcements)) });
