import { z } from 'zod';
import { PlayerParams } from '../../src/types/api/friends';
import { IdParams } from '../../src/types/api/inputs';
import { ReasonBody } from '../../src/types/api/moderation';
import { Me, ProfileBody } from '../../src/types/api/users';
import { PHOTO, PHOTOS_PER_HOUR } from '../../src/types/limits';
import { spendAllowances } from '../auth/allowances';
import { ADMIN, EVEN_SUSPENDED, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { toJpegs } from '../users/images';
import { blockPlayer } from './block-player';
import { deleteAccount } from './delete-account';
import { changePhoto, removePhotoOf, updateProfile } from './profile';
import { reinstate, suspendAccount } from './suspend';

function uploadRoute(api: Api, services: Services) {
  // The bytes say what the picture is, whatever its label claims.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  api.put(
    '/me/photo',
    {
      bodyLimit: PHOTO.maxBytes,
      schema: {
        summary: 'Set the photo',
        consumes: ['image/jpeg', 'image/png', 'image/webp'],
        body: z.unknown().meta({ type: 'string', format: 'binary' }),
        response: replyWith(Me),
      },
    },
    async ({ write, user, body }) => {
      const message = `You can send ${PHOTOS_PER_HOUR} photos an hour. Try again later.`;
      await spendAllowances(services, [{ subject: `photos by ${user.id}`, limit: PHOTOS_PER_HOUR, message }]);
      const jpegs = await toJpegs(user.id, Buffer.isBuffer(body) ? body : Buffer.alloc(0));
      return write((w) => changePhoto(w, user, jpegs));
    },
  );
}

export function peopleFlowRoutes(api: Api, services: Services) {
  void api.register(async (uploads) => uploadRoute(uploads, services));

  api.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: ProfileBody, response: replyWith(Me) } },
    ({ write, user, body }) => write((w) => updateProfile(w, user, body)),
  );

  api.delete(
    '/me',
    { config: EVEN_SUSPENDED, schema: { summary: 'Delete the account and its data', response: NO_REPLY } },
    ({ write, user }) => write((w) => deleteAccount(w, user)),
  );

  api.delete(
    '/me/photo',
    { schema: { summary: 'Remove the photo', response: replyWith(Me) } },
    ({ write, user }) => write((w) => changePhoto(w, user, null)),
  );

  api.put(
    '/me/blocked/:userId',
    { schema: { summary: 'Block a player', params: PlayerParams, response: NO_REPLY } },
    ({ write, user, params }) => write((w) => blockPlayer(w, user, params.userId)),
  );

  api.delete(
    '/users/:id/photo',
    { config: ADMIN, schema: { summary: 'Remove a player’s photo', params: IdParams, response: NO_REPLY } },
    ({ write, params }) => write((w) => removePhotoOf(w, params.id)),
  );

  api.post(
    '/users/:id/suspend',
    {
      config: ADMIN,
      schema: {
        summary:
          'Suspend an account’s mailbox, a deleted one’s too while it is reported, and close the reports',
        params: IdParams,
        body: ReasonBody,
        response: NO_REPLY,
      },
    },
    ({ write, user, params, body }) => write((w) => suspendAccount(w, user, params.id, body.reason)),
  );

  api.delete(
    '/suspensions/:id',
    { config: ADMIN, schema: { summary: 'Lift a suspension', params: IdParams, response: NO_REPLY } },
    ({ write, params }) => write((w) => reinstate(w, params.id)),
  );
}
