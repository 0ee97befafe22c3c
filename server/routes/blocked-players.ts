import { listOf } from '../../src/types/api/common';
import { PlayerParams } from '../../src/types/api/friends';
import { Player } from '../../src/types/api/users';
import { blockPlayer } from '../accounts/block-player';
import { forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { listBlocked, removeBlock } from '../users/blocked-players';

export function blockedPlayerRoutes(api: Api, services: Services) {
  const { db } = services.database;

  api.get(
    '/me/blocked',
    forUsers('The players whom the user has blocked', { response: replyWith(listOf(Player)) }),
    async ({ user }) => ({ items: await listBlocked(db, user.id) }),
  );

  api.delete(
    '/me/blocked/:userId',
    forUsers('Unblock a player', { params: PlayerParams, response: NO_REPLY }),
    ({ write, user, params }) => write((w) => removeBlock(w, user.id, params.userId)),
  );

  api.put(
    '/me/blocked/:userId',
    forUsers('Block a player', { params: PlayerParams, response: NO_REPLY }),
    ({ write, user, params }) => write((w) => blockPlayer(w, user, params.userId)),
  );
}
