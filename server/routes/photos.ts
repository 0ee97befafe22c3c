import { z } from 'zod';
import { RefusalReply } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { Me } from '../../src/types/api/users';
import { PHOTO, PHOTOS_PER_HOUR } from '../../src/types/rules/limits';
import { changePhoto, removePhotoOf } from '../accounts/profile';
import { spendAllowances } from '../auth/allowances';
import { forAdmins, forAnyone, forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { toJpegs } from '../photos/decode';
import { readPhoto } from '../photos/photos';
import type { Services } from '../services';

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

export function photoRoutes(api: Api, services: Services) {
  const { db } = services.database;

  api.get(
    '/photos/:name',
    forAnyone('The JPEG of a photoUrl. Its address cannot be guessed, and ends with the photo', {
      params: z.object({ name: z.string() }),
      response: { 200: z.unknown(), default: RefusalReply },
    }),
    async ({ params }, reply) => {
      const jpeg = await readPhoto(db, params.name);
      // Private, so that no proxy goes on serving a photo that was removed.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=604800, immutable')
        .send(jpeg);
    },
  );

  void api.register(async (uploads) => uploadRoute(uploads, services));

  api.delete('/me/photo', forUsers('Remove the photo', { response: replyWith(Me) }), ({ write, user }) =>
    write((w) => changePhoto(w, user, null)),
  );

  api.delete(
    '/users/:id/photo',
    forAdmins('Remove a player’s photo', { params: IdParams, response: NO_REPLY }),
    ({ write, params }) => write((w) => removePhotoOf(w, params.id)),
  );
}
