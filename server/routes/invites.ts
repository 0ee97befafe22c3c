import { listOf } from '../../src/types/api/common';
import { PlayerBody } from '../../src/types/api/friends';
import { IdParams } from '../../src/types/api/inputs';
import {
  AcceptInviteBody,
  Invite,
  ReceivedInvite,
  SentInvite,
  Uninvitable,
} from '../../src/types/api/invites';
import { Match } from '../../src/types/api/matches';
import { forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { listUninvitable } from '../inviting/invitable';
import { acceptInvite, declineInvite, sendInvite } from '../inviting/invites';
import { listReceivedInvites, listSentInvites } from '../inviting/view';
import type { Services } from '../services';

export function inviteRoutes(api: Api, services: Services) {
  api.get(
    '/me/invites',
    forUsers('The invites that the user can still answer', { response: replyWith(listOf(ReceivedInvite)) }),
    async ({ user }) => ({ items: await listReceivedInvites(services, user) }),
  );

  api.get(
    '/me/uninvitable',
    forUsers('For each of the user’s coming matches, the friends who cannot be invited to it', {
      response: replyWith(listOf(Uninvitable)),
    }),
    async ({ user }) => ({ items: await listUninvitable(services, user) }),
  );

  api.get(
    '/matches/:id/invites',
    forUsers(
      'The invites that the user sent for a match, or all of them for its organiser, with their answers',
      { params: IdParams, response: replyWith(listOf(SentInvite)) },
    ),
    async ({ user, params }) => ({ items: await listSentInvites(services, user, params.id) }),
  );

  api.post(
    '/matches/:id/invites',
    forUsers('Invite a friend', { params: IdParams, body: PlayerBody, response: replyWith(Invite) }),
    ({ write, user, params, body }) => write((w) => sendInvite(w, user, params.id, body.userId)),
  );

  api.post(
    '/invites/:id/accept',
    forUsers('Accept an invite, and so join', {
      params: IdParams,
      body: AcceptInviteBody,
      response: replyWith(Match),
    }),
    ({ write, user, params, body }) =>
      write((w) => acceptInvite(w, user, params.id, body ?? { guestCount: 0 })),
  );

  api.post(
    '/invites/:id/decline',
    forUsers('Decline an invite', { params: IdParams, response: NO_REPLY }),
    ({ write, user, params }) => write((w) => declineInvite(w, user, params.id)),
  );
}
