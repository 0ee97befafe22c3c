import { eq, inArray } from 'drizzle-orm';
import { placeholder, statement, type Db } from '../db/database';
import { newSecret } from '../db/ids';
import { photos, users } from '../db/schema';
import { found } from '../refusal';
import type { Write } from '../writes/write';
import type { Jpegs } from './decode';

const selectSize = (size: keyof Jpegs) =>
  statement<{ id: string }>(`select_${size}_photo`)((db) =>
    db
      .select({ bytes: photos[size] })
      .from(photos)
      .where(eq(photos.id, placeholder('id'))),
  );
const [selectLarge, selectSmall] = [selectSize('large'), selectSize('small')];

/** `name` is the last part of a `photoUrl`. */
export async function readPhoto(db: Db, name: string) {
  const [, id = '', small] = /^([a-z\d]+)(-small)?\.jpg$/.exec(name) ?? [];
  const { bytes } = found((await (small ? selectSmall : selectLarge)(db, { id }))[0], 'photo');
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export async function erasePhoto({ tx }: Write, user: { id: string }) {
  await tx
    .delete(photos)
    .where(inArray(photos.id, tx.select({ id: users.photoId }).from(users).where(eq(users.id, user.id))));
}

/** Replaces or removes a locked account's photo. The old address dies with it. Returns the new `photoId`. */
export async function storePhoto(w: Write, user: { id: string }, jpegs: Jpegs | null) {
  await erasePhoto(w, user);
  if (!jpegs) return null;
  const id = newSecret();
  await w.tx.insert(photos).values({ id, ...jpegs });
  return id;
}
