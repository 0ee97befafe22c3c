import { eq } from 'drizzle-orm';
import type { NewPitch, Pitch, PitchChanges } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { MAX_PITCHES, PLACES_BY_FORMAT } from '../../src/types/rules/limits';
import { checkPrice } from '../../src/types/rules/readers';
import { requireStaffOf } from '../auth/roles';
import { placeholder, statement, together, type Db } from '../db/database';
import { newId } from '../db/ids';
import { pitches } from '../db/schema';
import { found, invalidField, Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { hintCentres, lockCentre } from './centres';
import { keepEarlierOpening } from './earlier-openings';

type PitchRow = typeof pitches.$inferSelect;

export const toPitch = (row: PitchRow): Pitch => ({ ...row, capacity: PLACES_BY_FORMAT[row.format] });

const lockPitchRow = statement<{ id: string }>('lock_pitch')((db) =>
  db
    .select()
    .from(pitches)
    .where(eq(pitches.id, placeholder('id')))
    .for('no key update'),
);

/** Whatever takes time on a pitch, a booking or a blackout, holds this lock. */
export const lockPitch = async (tx: Db, id: string) =>
  toPitch(found((await lockPitchRow(tx, { id }))[0], 'pitch'));

/** Locks several pitches, in the order of their ids. */
export const lockPitches = (tx: Db, ids: string[]) =>
  together(...[...new Set(ids)].sort().map((id) => lockPitch(tx, id)));

export function requirePayable(priceCents: number, currency: string, field = 'pricePerSlotCents') {
  const reading = checkPrice(priceCents, currency);
  if ('problem' in reading) throw invalidField(field, reading.problem);
}

const ignoringAccents = new Intl.Collator('en', { sensitivity: 'base' });
const heedingAccents = new Intl.Collator('en', { sensitivity: 'accent' });
const ASCII = /^\p{ASCII}*$/u;

/** Accents may be left off a name, but other accents make other words, as in Đỏ and Đô, or か and が. */
function isSameName(first: string, second: string) {
  const [a, b] = [first.replace(/\s/g, ''), second.replace(/\s/g, '')];
  return (ASCII.test(a) || ASCII.test(b) ? ignoringAccents : heedingAccents).compare(a, b) === 0;
}

/** Needs the centre locked. A closed pitch keeps its name, since its bookings still show it. */
async function requireFreeName(tx: Db, centreId: string, name: string) {
  const others = await tx.select({ name: pitches.name }).from(pitches).where(eq(pitches.centreId, centreId));
  const twin = others.find((other) => isSameName(other.name, name));
  if (twin)
    throw invalidField('name', `This centre already has a pitch called ${twin.name}. Choose another name.`);
}

export async function createPitch(w: Write, user: Me, centreId: string, fields: NewPitch) {
  requireStaffOf(user, centreId);
  const { currency } = await lockCentre(w.tx, centreId);
  requirePayable(fields.pricePerSlotCents, currency);
  if ((await w.tx.$count(pitches, eq(pitches.centreId, centreId))) >= MAX_PITCHES) {
    throw new Refusal(
      'pitch_limit',
      `A centre can have at most ${MAX_PITCHES} pitches. Rename and reopen a closed one instead.`,
    );
  }
  await requireFreeName(w.tx, centreId, fields.name);
  const pitch = { id: newId(w.now()), centreId, ...fields };
  await keepEarlierOpening(w, centreId);
  await w.tx.insert(pitches).values(pitch);
  hintCentres(w);
  return toPitch(pitch);
}

export async function updatePitch(w: Write, user: Me, id: string, changes: PitchChanges) {
  const { centreId } = found((await w.tx.select().from(pitches).where(eq(pitches.id, id)))[0], 'pitch');
  requireStaffOf(user, centreId);
  const { currency } = await lockCentre(w.tx, centreId);
  const pitch = await lockPitch(w.tx, id);
  if (Object.keys(changes).length === 0) return pitch;
  const { name = pitch.name, pricePerSlotCents, active } = changes;
  if (!isSameName(name, pitch.name)) await requireFreeName(w.tx, centreId, name);
  if (pricePerSlotCents !== undefined) requirePayable(pricePerSlotCents, currency);
  if (active !== undefined) await keepEarlierOpening(w, centreId, active ? [] : [id]);
  await w.tx.update(pitches).set(changes).where(eq(pitches.id, id));
  hintCentres(w);
  return toPitch({ ...pitch, ...changes });
}
