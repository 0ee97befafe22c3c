import { listOf } from '../../src/types/api/common';
import { IdParams, UserParams } from '../../src/types/api/inputs';
import { EmailBody } from '../../src/types/api/sign-in';
import { StaffMember } from '../../src/types/api/users';
import { forAdmins, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { assignStaff, listStaff, removeStaff } from '../staff/staff';

export function staffRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/staff',
    forAdmins('The staff of a centre', { params: IdParams, response: replyWith(listOf(StaffMember)) }),
    async ({ params }) => ({ items: await listStaff(services, params.id) }),
  );

  api.post(
    '/centres/:id/staff',
    forAdmins('Assign staff by email, also before their first sign-in', {
      params: IdParams,
      body: EmailBody,
      response: replyWith(StaffMember),
    }),
    ({ write, params, body }) => write((w) => assignStaff(w, params.id, body.email)),
  );

  api.delete(
    '/centres/:id/staff/:userId',
    forAdmins('Remove staff', { params: UserParams, response: NO_REPLY }),
    ({ write, params }) => write((w) => removeStaff(w, params.id, params.userId)),
  );
}
