import { eq } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { toMe } from '../auth/callers';
import { users } from '../db/schema';
import { toUser } from '../live/hints';
import { invalidField, Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { lockAccount } from './accounts';

/** `shownUrl` is that of the terms which the user saw. Accepting them again keeps the first time. */
export async function acceptTerms({ tx, settings, now, hint }: Write, user: Me, shownUrl: string) {
  if (!settings.termsUrl) throw new Refusal('not_found', 'There are no terms to accept.');
  if (shownUrl !== settings.termsUrl) throw invalidField('url', 'The terms have changed. Read them again.');
  const account = await lockAccount(tx, user);
  if (account.termsUrl === shownUrl) return toMe(account, settings);
  const consent = { termsUrl: shownUrl, termsAcceptedAt: now() };
  await tx.update(users).set(consent).where(eq(users.id, user.id));
  hint([toUser(user.id)], { topic: 'me' });
  return toMe({ ...account, ...consent }, settings);
}
