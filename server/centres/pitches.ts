import { eq, sql } from 'drizzle-orm';
import type { NewPitch, Pitch, PitchChanges } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { PLACES_BY_FORMAT } from '../../src/types/limits';
import { requireStaffOf } from '../auth/roles';
import { statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { pitches } from '../db/schema';
import { found } from '../refusal';
import type { Services } from '../services';
import { lockCentre } from './centres';

type PitchRow = typeof pitches.$inferSelect;

export const toPitch = (row: PitchRow): Pitch => ({ ...row, capacity: PLACES_BY_FORMAT[row.format] });

const lockPitchRow = statement('lock_pitch', (db) =>
  db
    .select()
    .from(pitches)
    .where(eq(pitches.id, sql.placeholder('id')))
    .for('no key update'),
);

/** Whatever takes time on a pitch, a booking or a block, holds this lock. */
export const lockPitch = async (tx: Db, id: string) =>
  toPitch(found((await lockPitchRow(tx, { id }))[0], 'pitch'));

export function createPitch({ database, now }: Services, user: Me, centreId: string, fields: NewPitch) {
  requireStaffOf(user, centreId);
  return database.transaction(async (tx) => {
    await lockCentre(tx, centreId);
    const pitch = { id: newId(now()), centreId, ...fields };
    await tx.insert(pitches).values(pitch);
    return toPitch(pitch);
  });
}

export function updatePitch({ database }: Services, user: Me, id: string, changes: PitchChanges) {
  return database.transaction(async (tx) => {
    const pitch = await lockPitch(tx, id);
    requireStaffOf(user, pitch.centreId);
    if (Object.keys(changes).length > 0) await tx.update(pitches).set(changes).where(eq(pitches.id, id));
    return toPitch({ ...pitch, ...changes });
  });
}
