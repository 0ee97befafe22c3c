import type { Me } from '../../src/types/api/users';
import { eraseCancelReasons } from '../bookings/erase';
import { eraseNotifications } from '../notifications/erase';
import { eraseSignInRecords } from '../sign-in/codes';
import { lockAccount } from '../users/accounts';
import { eraseAccount } from '../users/erase';
import type { Write } from '../writes/write';
import { hintAppearance } from './profile';
import { withdrawFromFuture } from './withdraw';

type Leaver = Pick<Me, 'id' | 'email' | 'staffCentreId'>;

/** Each feature erases its own part of a user. */
const ERASERS: ((w: Write, user: Leaver) => Promise<void>)[] = [
  eraseCancelReasons,
  eraseNotifications,
  ({ tx }, { email }) => eraseSignInRecords(tx, email),
];

/** Takes effect at once. Jobs then remove the user from the outside services. */
export async function deleteAccount(w: Write, user: Leaver) {
  const { authId } = await lockAccount(w.tx, user);
  await withdrawFromFuture(w, user.id);
  await hintAppearance(w, user);
  for (const erase of ERASERS) await erase(w, user);
  await eraseAccount(w, user, authId);
}
