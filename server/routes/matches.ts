import { IdParams } from '../../src/types/api/inputs';
import {
  AgainBody,
  AgainOffer,
  FindMatchesQuery,
  FoundMatches,
  Match,
  MatchChangesBody,
  MyMatches,
  MyMatchesQuery,
  NewMatchBody,
  ShareCodeParams,
} from '../../src/types/api/matches';
import { ShownMatchBody } from '../../src/types/api/shown';
import { forUsers, replyWith, type Api } from '../http/api';
import { offerAgain, playAgain } from '../inviting/same-again';
import { showMatch } from '../matches/access';
import { createMatch } from '../matches/create';
import { findMatches } from '../matches/find';
import { openLink } from '../matches/links';
import { listPastMatches, listUpcomingMatches } from '../matches/lists';
import { cancelMatch, changeMatch, replaceLink, setListed } from '../matches/organise';
import { readMatch } from '../matches/view';
import type { Services } from '../services';

export function matchRoutes(api: Api, services: Services) {
  const oneMatch = { params: IdParams, response: replyWith(Match) };

  api.get(
    '/me/matches',
    forUsers('The user’s matches that have not ended, or else those played', {
      querystring: MyMatchesQuery,
      response: replyWith(MyMatches),
    }),
    ({ user, query }) =>
      query.past ? listPastMatches(services, user, query.cursor) : listUpcomingMatches(services, user),
  );

  api.get(
    '/matches',
    forUsers('Listed matches with free places', {
      querystring: FindMatchesQuery,
      response: replyWith(FoundMatches),
    }),
    (request) => findMatches(services, request, request.query),
  );

  api.get('/matches/:id', forUsers('One match', oneMatch), async ({ user, params }) =>
    showMatch(services, user, await readMatch(services.database.db, params.id)),
  );

  api.get(
    '/match-links/:shareCode',
    forUsers('The match of a share link', { ...oneMatch, params: ShareCodeParams }),
    ({ user, ip, params }) => openLink(services, user, ip, params.shareCode),
  );

  api.get(
    '/matches/:id/again',
    forUsers('The time, pitches and prices for the same match a week later', {
      params: IdParams,
      response: replyWith(AgainOffer),
    }),
    (request) => offerAgain(services, request, request.params.id),
  );

  api.post(
    '/bookings/:id/match',
    forUsers('Create the match of a booking', { ...oneMatch, body: NewMatchBody }),
    ({ write, user, params, body }) => write((w) => createMatch(w, user, params.id, body)),
  );

  api.patch(
    '/matches/:id',
    forUsers('Change the level', { ...oneMatch, body: MatchChangesBody }),
    ({ write, user, params, body }) => write((w) => changeMatch(w, user, params.id, body)),
  );

  api.post(
    '/matches/:id/link',
    forUsers('Replace the share link, so that the old one opens nothing', oneMatch),
    ({ write, user, params }) => write((w) => replaceLink(w, user, params.id)),
  );

  api.post(
    '/matches/:id/publish',
    forUsers('Publish a search for players', oneMatch),
    ({ write, user, params }) => write((w) => setListed(w, user, params.id, true)),
  );

  api.post('/matches/:id/unpublish', forUsers('Stop the search', oneMatch), ({ write, user, params }) =>
    write((w) => setListed(w, user, params.id, false)),
  );

  api.post(
    '/matches/:id/cancel',
    forUsers('Cancel a match and keep its booking', { ...oneMatch, body: ShownMatchBody }),
    ({ write, user, params, body }) => write((w) => cancelMatch(w, user, params.id, body?.shown)),
  );

  api.post(
    '/matches/:id/again',
    forUsers('Book the same time a week later, make its match and invite the players', {
      params: IdParams,
      body: AgainBody,
      response: replyWith(Match),
    }),
    ({ write, user, params, body }) => write((w) => playAgain(w, user, params.id, body ?? {})),
  );
}
