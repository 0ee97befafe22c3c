import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { placeholder, statement, type Db } from '../db/database';
import { adjustments } from '../db/schema';
import { nameOfUser } from '../users/names';
import type { Write } from '../writes/write';

type NewAdjustment = Pick<typeof adjustments.$inferInsert, 'bookingId' | 'kind' | 'fromCents' | 'cents'>;

export async function recordAdjustments({ tx, now }: Write, staff: Me, made: NewAdjustment[]) {
  await tx.insert(adjustments).values(made.map((one) => ({ ...one, madeAt: now(), madeById: staff.id })));
}

const selectOfBooking = statement<{ bookingId: string }>('select_adjustments')((db) =>
  db
    .select({ ...getTableColumns(adjustments), byName: nameOfUser(sql`adjustments.made_by_id`) })
    .from(adjustments)
    .where(eq(adjustments.bookingId, placeholder('bookingId')))
    .orderBy(adjustments.id),
);

/** Oldest first. */
export const readAdjustmentsOf = (db: Db, bookingId: string) => selectOfBooking(db, { bookingId });
