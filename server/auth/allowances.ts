// Rate limits that every API process shares, counted in the database over a sliding window.
import { hash } from 'node:crypto';
import { and, count, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { only, placeholder, statement, type Db } from '../db/database';
import { attempts } from '../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { DAY_MS, HOUR_MS } from '../time';

interface Allowance {
  /** Who is counted and for what. Only its hash is stored. */
  subject: string;
  limit: number;
  /** An hour, if left out. */
  withinMs?: number;
  message: string;
}

export const fingerprintOf = (text: string) => hash('sha256', text, 'base64url');

/** An IPv6 client can pick any address of its /64, so that network counts as one client. */
export function networkOf(ip: string) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

const countAttempts = statement<{ subjectHash: string; now: Date }>('count_attempts')((db) =>
  db
    .select({ used: count() })
    .from(attempts)
    .where(
      and(eq(attempts.subjectHash, placeholder('subjectHash')), gt(attempts.expiresAt, placeholder('now'))),
    ),
);

export const countUses = async (db: Db, subject: string, now: Date) =>
  only(await countAttempts(db, { subjectHash: fingerprintOf(subject), now })).used;

export const recordUse = (db: Db, subject: string, expiresAt: Date) =>
  db.insert(attempts).values({ subjectHash: fingerprintOf(subject), expiresAt });

export const forgetUses = (db: Db, subject: string) =>
  db.delete(attempts).where(eq(attempts.subjectHash, fingerprintOf(subject)));

/** Makes the transactions that count one subject take turns. */
export const lockSubject = (tx: Db, subjectHash: string) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subjectHash}, 0))`);

export async function checkAllowances(db: Db, allowances: Allowance[], now: Date, times = 1) {
  for (const { subject, limit, message } of allowances) {
    if ((await countUses(db, subject, now)) + times > limit) throw new Refusal('rate_limited', message);
  }
}

async function spend(tx: Db, allowances: Allowance[], now: Date, times = 1) {
  const uses = allowances.map(({ subject, withinMs = HOUR_MS }) => ({
    subjectHash: fingerprintOf(subject),
    expiresAt: new Date(now.getTime() + withinMs),
  }));
  for (const subjectHash of uses.map((use) => use.subjectHash).sort()) await lockSubject(tx, subjectHash);
  await checkAllowances(tx, allowances, now, times);
  return tx
    .insert(attempts)
    .values(Array.from({ length: times }, () => uses).flat())
    .returning({ id: attempts.id });
}

/** Counts one attempt against every allowance or none. Returns a way to take it back. */
export async function spendAllowances({ database, now }: Services, allowances: Allowance[]) {
  const ids = (await database.transaction((tx) => spend(tx, allowances, now()))).map(({ id }) => id);
  return () => database.db.delete(attempts).where(inArray(attempts.id, ids));
}

/** Counts something that a user sends, in the transaction that sends it. */
export async function spendDaily(
  { tx, now }: { tx: Db; now(): Date },
  subject: string,
  limit: number,
  things: string,
  times = 1,
) {
  if (times === 0) return;
  const message = `You can send ${limit} ${things} a day. Try again tomorrow.`;
  await spend(tx, [{ subject, limit, message, withinMs: DAY_MS }], now(), times);
}

export async function forgetOldAttempts({ database, now }: Services) {
  await database.db.delete(attempts).where(lte(attempts.expiresAt, now()));
}
