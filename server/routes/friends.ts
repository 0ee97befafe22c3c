import { listOf } from '../../src/types/api/common';
import { Friendship, PlayerBody, Profile } from '../../src/types/api/friends';
import { IdParams } from '../../src/types/api/inputs';
import { Player } from '../../src/types/api/users';
import {
  acceptFriendship,
  declineFriendship,
  removeFriendship,
  requestFriendship,
} from '../friends/friendships';
import { listFriendships, listTeammates, showProfile } from '../friends/view';
import { forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function friendRoutes(api: Api, services: Services) {
  api.get(
    '/users/:id',
    forUsers('A player’s profile', { params: IdParams, response: replyWith(Profile) }),
    ({ user, params }) => showProfile(services, user, params.id),
  );

  api.get(
    '/me/teammates',
    forUsers('People from recent matches who could be friends', { response: replyWith(listOf(Player)) }),
    async ({ user }) => ({ items: await listTeammates(services, user) }),
  );

  api.get(
    '/friendships',
    forUsers('Friends and requests both ways, by name', { response: replyWith(listOf(Friendship)) }),
    async ({ user }) => ({ items: await listFriendships(services, user) }),
  );

  api.post(
    '/friendships',
    forUsers('Send a friend request', { body: PlayerBody, response: replyWith(Friendship) }),
    ({ write, user, body }) => write((w) => requestFriendship(w, user, body.userId)),
  );

  api.post(
    '/friendships/:id/accept',
    forUsers('Accept a friend request', { params: IdParams, response: replyWith(Friendship) }),
    ({ write, user, params }) => write((w) => acceptFriendship(w, user, params.id)),
  );

  api.post(
    '/friendships/:id/decline',
    forUsers('Decline a friend request, without telling its sender', {
      params: IdParams,
      response: NO_REPLY,
    }),
    ({ write, user, params }) => write((w) => declineFriendship(w, user, params.id)),
  );

  api.delete(
    '/friendships/:id',
    forUsers('Remove a friend, or withdraw a request', { params: IdParams, response: NO_REPLY }),
    ({ write, user, params }) => write((w) => removeFriendship(w, user, params.id)),
  );
}
