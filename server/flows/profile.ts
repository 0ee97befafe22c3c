import type { Me, ProfileChanges } from '../../src/types/api/users';
import { hintDesksOf } from '../bookings/hints';
import { hasCentre } from '../centres/centres';
import { ADMINS } from '../live/hints';
import { hintMatchesOf } from '../matches/hints';
import { invalidField } from '../refusal';
import { changeAccount, lockAccount } from '../users/accounts';
import type { Write } from '../writes/write';

/** Tells everyone whose screen may show this person. */
export async function hintAppearance(w: Write, user: Pick<Me, 'id' | 'staffCentreId'>) {
  await hintMatchesOf(w, user.id);
  await hintDesksOf(w, user.id);
  if (user.staffCentreId) w.hint([ADMINS], { topic: 'staff', id: user.staffCentreId });
}

export async function updateProfile(w: Write, user: Me, changes: ProfileChanges) {
  if (Object.keys(changes).length === 0) return user;
  await lockAccount(w.tx, user);
  if (changes.favouriteCentreId && !(await hasCentre(w.tx, changes.favouriteCentreId)))
    throw invalidField('favouriteCentreId', 'This centre does not exist. Choose another.');
  if (changes.displayName ?? changes.level) await hintAppearance(w, user);
  return changeAccount(w, user, changes);
}
