import type { StaffMember } from '../../types/api/users';
import type { Hint } from '../../types/protocol/live';
import { path } from '../api/client';
import { useList } from '../api/useServer';
import { useWrite } from '../api/useWrite';

// Whoever is assigned leaves the centre that they worked at.
const STAFF: Hint[] = [{ topic: 'staff' }, { topic: 'me' }];

export const useStaff = (centreId: string) =>
  useList<StaffMember>({
    queryKey: ['staff', centreId],
    url: path`/centres/${centreId}/staff`,
    meta: { follows: [{ topic: 'staff', id: centreId }], needs: 'admin' },
  });

export function useStaffWrites() {
  const write = useWrite();
  return {
    assignStaff: (centreId: string, email: string) =>
      write<StaffMember>({
        what: 'Adding the member of staff',
        request: ['POST', path`/centres/${centreId}/staff`, { email }],
        hints: STAFF,
      }),
    removeStaff: (centreId: string, userId: string) =>
      write({
        what: 'Removing the member of staff',
        request: ['DELETE', path`/centres/${centreId}/staff/${userId}`],
        hints: STAFF,
      }),
  };
}
