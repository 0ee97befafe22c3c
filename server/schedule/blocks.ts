import { eq } from 'drizzle-orm';
import type { NewBlock } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { lockPitch } from '../centres/pitches';
import { newId } from '../db/ids';
import { blocks } from '../db/schema';
import { found, invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { readOccupationsOfPitch } from './occupancy';

export function createBlock({ database, now }: Services, user: Me, pitchId: string, block: NewBlock) {
  const span = { start: block.startAt.getTime(), end: block.endAt.getTime() };
  return database.transaction(async (tx) => {
    const pitch = await lockPitch(tx, pitchId);
    const { centreId } = pitch;
    requireStaffOf(user, centreId);
    if (span.end <= span.start) throw invalidField('endAt', 'A block must end after it starts.');

    const inTheWay = await readOccupationsOfPitch(tx, pitch, span);
    if (inTheWay.some(({ userId }) => userId !== null)) {
      throw new Refusal('slot_taken', 'This slot is booked. Cancel the booking first, then block it.');
    }
    const repeatedId = inTheWay.find(({ start, end }) => start === span.start && end === span.end)?.blockId;
    if (repeatedId) return { id: repeatedId };

    const id = newId(now());
    await tx.insert(blocks).values({ id, pitchId, centreId, ...block });
    return { id };
  });
}

export async function removeBlock({ database: { db } }: Services, user: Me, id: string) {
  const [block] = await db.select({ centreId: blocks.centreId }).from(blocks).where(eq(blocks.id, id));
  requireStaffOf(user, found(block, 'block').centreId);
  await db.delete(blocks).where(eq(blocks.id, id));
}
