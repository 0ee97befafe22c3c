import type { Me, ProfileChanges } from '../../src/types/api/users';
import { announceMatchesTo } from '../availability/announce';
import { hintDesksOf } from '../bookings/hints';
import { hasCentre } from '../centres/centres';
import { hintFriendsOf } from '../friends/friendships';
import { ADMINS, toUser } from '../live/hints';
import { hintMatchesOf } from '../matches/hints';
import { hintModeration } from '../moderation/complaints';
import type { Jpegs } from '../photos/decode';
import { storePhoto } from '../photos/photos';
import { found, invalidField } from '../refusal';
import { renewTerms } from '../search-index/terms';
import { changeAccount, lockAccount, lockEvenSuspended } from '../users/accounts';
import type { Write } from '../writes/write';

/** Tells everyone whose screen may show this person. */
export async function hintAppearance(w: Write, user: Pick<Me, 'id' | 'staffCentreId'>) {
  await hintMatchesOf(w, user.id);
  await hintDesksOf(w, user.id);
  await hintFriendsOf(w, user.id);
  w.hint([`player:${user.id}`, toUser(user.id)], { topic: 'player', id: user.id });
  hintModeration(w);
  if (user.staffCentreId) w.hint([ADMINS], { topic: 'staff', id: user.staffCentreId });
}

export async function updateProfile(w: Write, user: Me, changes: ProfileChanges) {
  if (Object.keys(changes).length === 0) return user;
  await lockAccount(w.tx, user);
  if (changes.favouriteCentreId && !(await hasCentre(w.tx, changes.favouriteCentreId)))
    throw invalidField('favouriteCentreId', 'This centre does not exist. Choose another.');
  if (changes.displayName ?? changes.level) await hintAppearance(w, user);
  if (changes.level && changes.level !== user.level) announceMatchesTo(w, user.id);
  const changed = await changeAccount(w, user, changes);
  if (changes.displayName) await renewTerms(w.tx, [changed]);
  return changed;
}

async function setPhoto(w: Write, account: Pick<Me, 'id' | 'staffCentreId'>, jpegs: Jpegs | null) {
  await hintAppearance(w, account);
  return changeAccount(w, account, { photoId: await storePhoto(w, account, jpegs) });
}

export const changePhoto = async (w: Write, user: Me, jpegs: Jpegs | null) =>
  setPhoto(w, await lockAccount(w.tx, user), jpegs);

export async function removePhotoOf(w: Write, userId: string) {
  await setPhoto(w, found(await lockEvenSuspended(w.tx, userId), 'player'), null);
}
