import type { Me } from '../../src/types/api/users';
import { Refusal } from '../refusal';

/** What is read from the database for every signed-in request. */
export interface Caller {
  user: Me;
  catalogueRevision: string;
}

export const isStaffOf = (user: Me, centreId: string) =>
  user.role === 'admin' || user.staffCentreId === centreId;

export const staffOnly = () => new Refusal('forbidden', 'Only the staff of this centre can do that.');

export function requireStaffOf(user: Me, centreId: string) {
  if (!isStaffOf(user, centreId)) throw staffOnly();
}

export const suspended = (reason: string) =>
  new Refusal('suspended', `Your account is suspended. Reason: ${reason}`);
