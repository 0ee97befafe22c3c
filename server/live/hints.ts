import { sql } from 'drizzle-orm';
import type { Hint, Topic, Watch } from '../../src/types/protocol/live';
import { placeholder, statement, type Db } from '../db/database';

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
const MAX_PAYLOAD_BYTES = 7900;
const MOST_AT_ONCE = { audiences: 60, hints: 20 };
// Beyond so many of one topic, a hint names none, which stands for all.
const MOST_IDS = 8;

const notifyAll = statement<{ payloads: string }>('send_hints')((db) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)::text` })
    .from(sql`json_array_elements_text(${placeholder('payloads')}) payload`),
);

/** Each audience hears each hint once, and those who hear the same share an announcement. */
function merge(announcements: Announcement[]) {
  const heard = new Map<Audience, Map<Topic, Set<string | undefined>>>();
  for (const { to, hints } of announcements) {
    for (const audience of to) {
      const topics = entryOf(heard, audience, () => new Map<Topic, Set<string | undefined>>());
      for (const { topic, id } of hints) entryOf(topics, topic, () => new Set()).add(id);
    }
  }
  const merged = new Map<string, Announcement>();
  for (const [audience, topics] of heard) {
    const hints = [...topics].flatMap(([topic, ids]): Hint[] =>
      ids.size > MOST_IDS ? [{ topic }] : [...ids].map((id) => ({ topic, id })),
    );
    entryOf(merged, JSON.stringify(hints), () => ({ to: [], hints })).to.push(audience);
  }
  return [...merged.values()];
}

function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, make: () => NoInfer<Value>) {
  const value = map.get(key) ?? make();
  map.set(key, value);
  return value;
}

const piecesOf = <Item>(items: Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));

/** Packs announcements into as few payloads as fit. */
function toPayloads(announcements: Announcement[]) {
  const parts = merge(announcements).flatMap((whole) =>
    piecesOf(whole.to, MOST_AT_ONCE.audiences).flatMap((to) =>
      piecesOf(whole.hints, MOST_AT_ONCE.hints).map((hints) => JSON.stringify({ to, hints })),
    ),
  );
  const payloads: string[][] = [];
  let room = 0;
  for (const part of parts) {
    const bytes = Buffer.byteLength(part) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(part);
    room -= bytes;
  }
  return payloads.map((payload) => `[${payload.join()}]`);
}

/** The database delivers them to every process if the transaction commits, even if this process then dies. */
export const sendOnCommit = (tx: Db, announcements: Announcement[]) =>
  notifyAll(tx, { payloads: JSON.stringify(toPayloads(announcements)) });
