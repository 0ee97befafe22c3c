import { and, eq, gt, sql } from 'drizzle-orm';
import type { Centre, Pitch } from '../../src/types/api/centres';
import type { Block } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { blocks, bookings } from '../db/schema';
import { found, Refusal } from '../refusal';
import { onSameClock, timesOf, type Span } from '../time';
import type { Write } from '../writes/write';
import { hintOccupancy } from './hints';
import { blocksInSpan, readOccupationsOfPitch, spanValues } from './occupancy';

const selectBlocks = statement('select_blocks', (db) =>
  db
    .select({
      id: blocks.id,
      pitchId: blocks.pitchId,
      startAt: blocks.startAt,
      endAt: blocks.endAt,
      bookingId: blocks.bookingId,
      reason: sql<string>`coalesce(${blocks.reason}, ${bookings.cancelReason}, 'Booking cancelled')`,
    })
    .from(blocks)
    .leftJoin(bookings, eq(bookings.id, blocks.bookingId))
    .where(blocksInSpan)
    .orderBy(blocks.startAt),
);

export async function readBlocks(db: Db, centre: Centre, span: Span): Promise<Block[]> {
  const rows = await selectBlocks(db, spanValues(centre.id, span));
  return rows.map((row) => ({ ...row, ...timesOf(centre.timezone, row.startAt, row.endAt) }));
}

const hasReason = async (db: Db, id: string, reason: string) =>
  (await db.$count(blocks, and(eq(blocks.id, id), eq(blocks.reason, reason)))) > 0;

/** Blocks time on a locked pitch. Asking again for the same time and reason returns the block that is there. */
export async function placeBlock(
  w: Write,
  pitch: Pitch,
  span: Span,
  why: { reason: string } | { bookingId: string },
) {
  const inTheWay = await readOccupationsOfPitch(w.tx, pitch, span);
  if (inTheWay.some(({ kind }) => kind === 'booking'))
    throw new Refusal('slot_taken', 'This slot is booked. Cancel the booking first, then block it.');
  const others = inTheWay.filter(({ kind }) => kind === 'block');
  const repeated = others.find(({ start, end }) => start === span.start && end === span.end);
  if (repeated && (!('reason' in why) || (await hasReason(w.tx, repeated.id, why.reason))))
    return { id: repeated.id };
  if (others.length > 0)
    throw new Refusal(
      'slot_taken',
      'Some of this time is already blocked. Free that block, or pick another time.',
    );

  const id = newId(w.now());
  const { id: pitchId, centreId } = pitch;
  await w.tx
    .insert(blocks)
    .values({ id, pitchId, centreId, startAt: new Date(span.start), endAt: new Date(span.end), ...why });
  hintOccupancy(w, centreId);
  return { id };
}

export async function removeBlock(w: Write, user: Me, id: string) {
  const [block] = await w.tx.select({ centreId: blocks.centreId }).from(blocks).where(eq(blocks.id, id));
  const { centreId } = found(block, 'block');
  requireStaffOf(user, centreId);
  await w.tx.delete(blocks).where(eq(blocks.id, id));
  hintOccupancy(w, centreId);
}

/** Staff block 18:00, not an instant, so a block stays at 18:00 when the centre's zone is corrected. */
export async function keepBlocksOnTheClock({ tx, now }: Write, centreId: string, from: string, to: string) {
  const ahead = await tx
    .select()
    .from(blocks)
    .where(and(eq(blocks.centreId, centreId), gt(blocks.endAt, now())));
  for (const { id, startAt, endAt } of ahead) {
    const { start, end } = onSameClock({ start: startAt.getTime(), end: endAt.getTime() }, from, to);
    await tx
      .update(blocks)
      .set({ startAt: new Date(start), endAt: new Date(end) })
      .where(eq(blocks.id, id));
  }
}
