// A mail program cannot sign in, so the address that turns emails off is its own permission.
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Me } from '../../src/types/api/users';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import type { Services } from '../services';
import { changeAccount, lockEvenSuspended } from '../users/accounts';
import type { Write } from '../writes/write';

/** Undefined for an account that has been deleted. */
export async function readUnsubscribeUrl({ database: { db }, settings }: Services, { id }: Pick<Me, 'id'>) {
  const [user] = await db.select({ secret: users.unsubscribeId }).from(users).where(eq(users.id, id));
  return user?.secret ? `${settings.publicUrl}/api/unsubscribe/${user.secret}` : undefined;
}

export async function findSubscriber(db: Db, secret: string) {
  if (!z.guid().safeParse(secret).success) return undefined;
  return (await db.select({ id: users.id }).from(users).where(eq(users.unsubscribeId, secret)))[0];
}

/** False if the secret is nobody's. */
export async function unsubscribe(w: Write, secret: string) {
  const user = await findSubscriber(w.tx, secret);
  if (!user || !(await lockEvenSuspended(w.tx, user.id))) return false;
  await changeAccount(w, user, { notify: { email: false } });
  return true;
}
