import { listOf } from '../../src/types/api/common';
import { PlayerBody } from '../../src/types/api/friends';
import { IdParams, UserParams } from '../../src/types/api/inputs';
import {
  FindMatchesQuery,
  FoundMatches,
  GuestsBody,
  JoinBody,
  Match,
  MatchChangesBody,
  MyMatches,
  MyMatchesQuery,
  NewMatchBody,
  PaidBody,
  ShareCodeParams,
  StopWaitingBody,
} from '../../src/types/api/matches';
import { OwedBack } from '../../src/types/api/owed';
import { ShownMatch, ShownMatchBody } from '../../src/types/api/shown';
import { NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { showMatch } from './access';
import { createMatch } from './create';
import { findMatches } from './find';
import { handOver } from './hand-over';
import { countWrongLink, openLink } from './links';
import { listAwaitedMatches, listPastMatches, listUpcomingMatches } from './lists';
import { changeGuests, joinMatch, leaveMatch } from './membership';
import { cancelMatch, changeMatch, removePlayer, replaceLink, setListed } from './organise';
import { listOwedBack } from './owed-back';
import { tickPlayer } from './ticks';
import { readMatch } from './view';
import { stopWaiting, waitForPlaces } from './waiting';

export function matchRoutes(api: Api, services: Services) {
  const oneMatch = { params: IdParams, response: replyWith(Match) };

  api.get(
    '/me/matches',
    {
      schema: {
        summary: 'The user’s matches that have not ended, or else those played',
        querystring: MyMatchesQuery,
        response: replyWith(MyMatches),
      },
    },
    ({ user, query }) =>
      query.past ? listPastMatches(services, user, query.cursor) : listUpcomingMatches(services, user),
  );

  api.get(
    '/me/waiting',
    { schema: { summary: 'The matches that the user waits for', response: replyWith(listOf(Match)) } },
    ({ user }) => listAwaitedMatches(services, user),
  );

  api.get(
    '/me/owed-back',
    {
      schema: {
        summary: 'Money that the user is to get back, or as an organiser to give back',
        response: replyWith(listOf(OwedBack)),
      },
    },
    async ({ user }) => ({ items: await listOwedBack(services, user) }),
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
    ({ write, user, params, body }) => write((w) => createMatch(w, user, params.id, body)),
  );

  api.get('/matches/:id', { schema: { summary: 'One match', ...oneMatch } }, async ({ user, params }) =>
    showMatch(services, user, await readMatch(services.database.db, params.id)),
  );

  api.get(
    '/match-links/:shareCode',
    { schema: { summary: 'The match of a share link', ...oneMatch, params: ShareCodeParams } },
    ({ user, ip, params }) => openLink(services, user, ip, params.shareCode),
  );

  api.post(
    '/matches/:id/join',
    { schema: { summary: 'Join a match', ...oneMatch, body: JoinBody } },
    async ({ write, user, ip, params, body }) => {
      if (body.shareCode) await countWrongLink(services, user, ip, body.shareCode);
      return write((w) => joinMatch(w, user, params.id, body));
    },
  );

  api.post(
    '/matches/:id/waitlist',
    {
      schema: {
        summary: 'Wait for places, or change the waiting party. A new party that fits joins',
        ...oneMatch,
        body: JoinBody,
      },
    },
    async ({ write, user, ip, params, body }) => {
      if (body.shareCode) await countWrongLink(services, user, ip, body.shareCode);
      return write((w) => waitForPlaces(w, user, params.id, body));
    },
  );

  api.delete(
    '/matches/:id/waitlist',
    { schema: { summary: 'Leave the waiting list', ...oneMatch, body: StopWaitingBody } },
    async ({ write, user, ip, params, body }) => {
      if (body?.shareCode) await countWrongLink(services, user, ip, body.shareCode);
      return write((w) => stopWaiting(w, user, params.id, body?.shareCode));
    },
  );

  api.put(
    '/matches/:id/guests',
    { schema: { summary: 'Change the number of guests, or their names', ...oneMatch, body: GuestsBody } },
    ({ write, user, params, body }) => write((w) => changeGuests(w, user, params.id, body)),
  );

  api.post(
    '/matches/:id/leave',
    { schema: { summary: 'Leave a match', params: IdParams, body: ShownMatchBody, response: NO_REPLY } },
    ({ write, user, params, body }) => write((w) => leaveMatch(w, user, params.id, body?.shown)),
  );

  api.patch(
    '/matches/:id',
    { schema: { summary: 'Change the level', ...oneMatch, body: MatchChangesBody } },
    ({ write, user, params, body }) => write((w) => changeMatch(w, user, params.id, body)),
  );

  api.post(
    '/matches/:id/link',
    { schema: { summary: 'Replace the share link, so that the old one opens nothing', ...oneMatch } },
    ({ write, user, params }) => write((w) => replaceLink(w, user, params.id)),
  );

  api.post(
    '/matches/:id/publish',
    { schema: { summary: 'Publish a search for players', ...oneMatch } },
    ({ write, user, params }) => write((w) => setListed(w, user, params.id, true)),
  );

  api.post(
    '/matches/:id/unpublish',
    { schema: { summary: 'Stop the search', ...oneMatch } },
    ({ write, user, params }) => write((w) => setListed(w, user, params.id, false)),
  );

  api.post(
    '/matches/:id/cancel',
    { schema: { summary: 'Cancel a match and keep its booking', ...oneMatch, body: ShownMatchBody } },
    ({ write, user, params, body }) => write((w) => cancelMatch(w, user, params.id, body?.shown)),
  );

  api.put(
    '/matches/:id/organiser',
    {
      schema: {
        summary: 'Hand the match to another member. The booking stays whose it was',
        ...oneMatch,
        body: PlayerBody.extend({ shown: ShownMatch.optional() }),
      },
    },
    ({ write, user, params, body }) => write((w) => handOver(w, user, params.id, body.userId, body.shown)),
  );

  api.put(
    '/matches/:id/players/:userId/paid',
    {
      schema: {
        summary: 'Tick what a player has paid the organiser, or has been given back',
        ...oneMatch,
        params: UserParams,
        body: PaidBody,
      },
    },
    ({ write, user, params, body }) => write((w) => tickPlayer(w, user, params.id, params.userId, body)),
  );

  api.delete(
    '/matches/:id/players/:userId',
    { schema: { summary: 'Remove a player', ...oneMatch, params: UserParams, body: ShownMatchBody } },
    ({ write, user, params, body }) =>
      write((w) => removePlayer(w, user, params.id, params.userId, body?.shown)),
  );
}
