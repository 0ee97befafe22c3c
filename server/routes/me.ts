import { Me, ProfileBody, TermsBody } from '../../src/types/api/users';
import { deleteAccount } from '../accounts/delete-account';
import { updateProfile } from '../accounts/profile';
import { forSuspendedToo, forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { acceptTerms } from '../users/terms';

export function meRoutes(api: Api) {
  api.get('/me', forUsers('The signed-in user', { response: replyWith(Me) }), async ({ user }) => user);

  api.put(
    '/me/terms',
    forUsers('Record that the user accepts the terms of GET /me', {
      body: TermsBody,
      response: replyWith(Me),
    }),
    ({ write, user, body }) => write((w) => acceptTerms(w, user, body.url)),
  );

  api.patch(
    '/me',
    forUsers('Change the profile', { body: ProfileBody, response: replyWith(Me) }),
    ({ write, user, body }) => write((w) => updateProfile(w, user, body)),
  );

  api.delete(
    '/me',
    forSuspendedToo('Delete the account and its data', { response: NO_REPLY }),
    ({ write, user }) => write((w) => deleteAccount(w, user)),
  );
}
