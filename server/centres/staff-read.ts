import { requireStaffOf, type Caller } from '../auth/roles';
import type { Services } from '../services';
import { readVenue } from './catalogue';

/** What a read starts from, once the caller is known to be staff of the centre in the request's address. */
export async function readAsStaff(services: Services, request: Caller & { params: { id: string } }) {
  requireStaffOf(request.user, request.params.id);
  const venue = await readVenue(services, request, request.params.id);
  return { db: services.database.db, now: services.now(), ...venue };
}

export type StaffRead = Awaited<ReturnType<typeof readAsStaff>>;
