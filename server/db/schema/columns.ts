import { bigint, customType, numeric, text, timestamp } from 'drizzle-orm/pg-core';

// Keys compare byte by byte, which is faster than by language and the same on every server.
export const key = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
export const instant = (name: string) => timestamp(name, { withTimezone: true });
export const span = () => ({ startAt: instant('start_at').notNull(), endAt: instant('end_at').notNull() });
export const money = (name: string) => bigint(name, { mode: 'number' });
export const percent = (name: string) => numeric(name, { precision: 5, scale: 2, mode: 'number' });
export const cipher = () =>
  text('cipher', { enum: ['aes-256-gcm', 'aes-256-ctr'] })
    .notNull()
    .default('aes-256-gcm');
/** The customers who had a booking or a series before, with its note, so that erasing one of them clears the note. */
export const notedForIds = () => text('noted_for_ids').array();
export const serialId = () => bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity();
