import { listOf } from '../../src/types/api/common';
import { IdParams, UserParams } from '../../src/types/api/inputs';
import {
  FindMatchesQuery,
  FoundMatches,
  GuestsBody,
  JoinBody,
  Match,
  NewMatchBody,
  ShareCodeParams,
} from '../../src/types/api/matches';
import { NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { createMatch } from './create';
import { findMatches } from './find';
import { openLink } from './links';
import { changeGuests, joinMatch, leaveMatch } from './membership';
import { cancelMatch, removePlayer, setListed } from './organise';
import { listUpcomingMatches, showMatch } from './view';

export function matchRoutes(api: Api, services: Services) {
  const oneMatch = { params: IdParams, response: replyWith(Match) };

  api.get(
    '/me/matches',
    { schema: { summary: 'The user’s matches that have not ended', response: replyWith(listOf(Match)) } },
    async ({ user }) => ({ items: await listUpcomingMatches(services, user) }),
  );

  api.get(
    '/matches',
    {
      schema: {
        summary: 'Listed matches with free places',
        querystring: FindMatchesQuery,
        response: replyWith(FoundMatches),
      },
    },
    (request) => findMatches(services, request, request.query),
  );

  api.post(
    '/bookings/:id/match',
    { schema: { summary: 'Create the match of a booking', ...oneMatch, body: NewMatchBody } },
    ({ user, params, body }) => createMatch(services, user, params.id, body),
  );

  api.get('/matches/:id', { schema: { summary: 'One match', ...oneMatch } }, ({ user, params }) =>
    showMatch(services, user, params.id),
  );

  api.get(
    '/match-links/:shareCode',
    { schema: { summary: 'The match of a share link', ...oneMatch, params: ShareCodeParams } },
    ({ user, ip, params }) => openLink(services, user, ip, params.shareCode),
  );

  api.post(
    '/matches/:id/join',
    { schema: { summary: 'Join a match', ...oneMatch, body: JoinBody } },
    ({ user, ip, params, body }) => joinMatch(services, user, ip, params.id, body),
  );

  api.put(
    '/matches/:id/guests',
    { schema: { summary: 'Change the number of guests', ...oneMatch, body: GuestsBody } },
    ({ user, params, body }) => changeGuests(services, user, params.id, body.guestCount),
  );

  api.post(
    '/matches/:id/leave',
    { schema: { summary: 'Leave a match', params: IdParams, response: NO_REPLY } },
    async ({ user, params }, reply) => {
      await leaveMatch(services, user, params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/matches/:id/publish',
    { schema: { summary: 'Publish a search for players', ...oneMatch } },
    ({ user, params }) => setListed(services, user, params.id, true),
  );

  api.post(
    '/matches/:id/unpublish',
    { schema: { summary: 'Stop the search', ...oneMatch } },
    ({ user, params }) => setListed(services, user, params.id, false),
  );

  api.post(
    '/matches/:id/cancel',
    { schema: { summary: 'Cancel a match and keep its booking', ...oneMatch } },
    ({ user, params }) => cancelMatch(services, user, params.id),
  );

  api.delete(
    '/matches/:id/players/:userId',
    { schema: { summary: 'Remove a player', ...oneMatch, params: UserParams } },
    ({ user, params }) => removePlayer(services, user, params.id, params.userId),
  );
}
