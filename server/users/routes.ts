import { z } from 'zod';
import { listOf, RefusalReply } from '../../src/types/api/common';
import { PlayerParams } from '../../src/types/api/friends';
import { Me, Player, TermsBody } from '../../src/types/api/users';
import { NO_REPLY, PUBLIC, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { listBlocked, removeBlock } from './blocking';
import { readPhoto } from './photos';
import { acceptTerms } from './terms';

export function userRoutes(api: Api, { database: { db } }: Services) {
  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: replyWith(Me) } },
    async ({ user }) => user,
  );

  api.put(
    '/me/terms',
    {
      schema: {
        summary: 'Record that the user accepts the terms of GET /me',
        body: TermsBody,
        response: replyWith(Me),
      },
    },
    ({ write, user, body }) => write((w) => acceptTerms(w, user, body.url)),
  );

  api.get(
    '/photos/:name',
    {
      config: PUBLIC,
      schema: {
        summary: 'The JPEG of a photoUrl. Its address cannot be guessed, and ends with the photo',
        params: z.object({ name: z.string() }),
        response: { 200: z.unknown(), default: RefusalReply },
      },
    },
    async ({ params }, reply) => {
      const jpeg = await readPhoto(db, params.name);
      // Private, so that no proxy goes on serving a photo that was removed.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=604800, immutable')
        .send(jpeg);
    },
  );

  api.get(
    '/me/blocked',
    { schema: { summary: 'The players whom the user has blocked', response: replyWith(listOf(Player)) } },
    async ({ user }) => ({ items: await listBlocked(db, user.id) }),
  );

  api.delete(
    '/me/blocked/:userId',
    { schema: { summary: 'Unblock a player', params: PlayerParams, response: NO_REPLY } },
    ({ write, user, params }) => write((w) => removeBlock(w, user.id, params.userId)),
  );
}
