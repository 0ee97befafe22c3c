import type { Me } from '../../src/types/api/users';
import { eraseAvailabilities } from '../availability/availabilities';
import { eraseCalendarFeed } from '../calendar/address';
import { eraseChat } from '../chat/erase';
import { eraseDeskDetails } from '../customers/departed';
import { eraseFriendships } from '../friends/friendships';
import { eraseInvites } from '../invites/store';
import { eraseGuestNames } from '../matches/membership';
import { eraseComplaints } from '../moderation/complaints';
import { eraseNotifications } from '../notifications/erase';
import { erasePhoto } from '../photos/photos';
import { signInAgain } from '../refusal';
import { eraseSignInRecords } from '../sign-in/codes';
import { lockEvenSuspended } from '../users/accounts';
import { eraseBlocks } from '../users/blocked-players';
import { eraseAccount } from '../users/erase';
import type { Write } from '../writes/write';
import { hintAppearance } from './profile';
import { withdrawFromFuture } from './withdraw';

/** Each feature erases its own part of a user. */
const ERASERS: ((w: Write, user: Pick<Me, 'id' | 'email' | 'pushId'>) => Promise<void>)[] = [
  eraseChat,
  eraseCalendarFeed,
  eraseAvailabilities,
  eraseInvites,
  eraseGuestNames,
  eraseFriendships,
  eraseComplaints,
  eraseDeskDetails,
  eraseNotifications,
  ({ tx }, { email }) => eraseSignInRecords(tx, email),
  eraseBlocks,
  erasePhoto,
];

/** Takes effect at once. Jobs then remove the user from the outside services. */
export async function deleteAccount(w: Write, { id }: Pick<Me, 'id'>) {
  const account = await lockEvenSuspended(w.tx, id);
  if (!account) throw signInAgain();
  await withdrawFromFuture(w, [account], { actorId: id });
  await hintAppearance(w, account);
  for (const erase of ERASERS) await erase(w, account);
  await eraseAccount(w, account, account.authId);
}
