import { listOf } from '../../src/types/api/common';
import { PlayerBody } from '../../src/types/api/friends';
import { IdParams, UserParams } from '../../src/types/api/inputs';
import { GuestsBody, JoinBody, Match, PaidBody, StopWaitingBody } from '../../src/types/api/matches';
import { OwedBack } from '../../src/types/api/owed';
import { ShownMatch, ShownMatchBody } from '../../src/types/api/shown';
import { forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { handOver } from '../matches/hand-over';
import { countWrongLink } from '../matches/links';
import { listAwaitedMatches } from '../matches/lists';
import { changeGuests, joinMatch, leaveMatch } from '../matches/membership';
import { removePlayer } from '../matches/organise';
import { listOwedBack } from '../matches/owed-back';
import { tickPlayer } from '../matches/ticks';
import { stopWaiting, waitForPlaces } from '../matches/waiting';
import type { Services } from '../services';

export function matchPlayerRoutes(api: Api, services: Services) {
  const oneMatch = { params: IdParams, response: replyWith(Match) };

  api.get(
    '/me/waiting',
    forUsers('The matches that the user waits for', { response: replyWith(listOf(Match)) }),
    ({ user }) => listAwaitedMatches(services, user),
  );

  api.get(
    '/me/owed-back',
    forUsers('Money that the user is to get back, or as an organiser to give back', {
      response: replyWith(listOf(OwedBack)),
    }),
    async ({ user }) => ({ items: await listOwedBack(services, user) }),
  );

  api.post(
    '/matches/:id/join',
    forUsers('Join a match', { ...oneMatch, body: JoinBody }),
    async ({ write, user, ip, params, body }) => {
      if (body.shareCode) await countWrongLink(services, user, ip, body.shareCode);
      return write((w) => joinMatch(w, user, params.id, body));
    },
  );

  api.post(
    '/matches/:id/waitlist',
    forUsers('Wait for places, or change the waiting party. A new party that fits joins', {
      ...oneMatch,
      body: JoinBody,
    }),
    async ({ write, user, ip, params, body }) => {
      if (body.shareCode) await countWrongLink(services, user, ip, body.shareCode);
      return write((w) => waitForPlaces(w, user, params.id, body));
    },
  );

  api.delete(
    '/matches/:id/waitlist',
    forUsers('Leave the waiting list', { ...oneMatch, body: StopWaitingBody }),
    async ({ write, user, ip, params, body }) => {
      if (body?.shareCode) await countWrongLink(services, user, ip, body.shareCode);
      return write((w) => stopWaiting(w, user, params.id, body?.shareCode));
    },
  );

  api.put(
    '/matches/:id/guests',
    forUsers('Change the number of guests, or their names', { ...oneMatch, body: GuestsBody }),
    ({ write, user, params, body }) => write((w) => changeGuests(w, user, params.id, body)),
  );

  api.post(
    '/matches/:id/leave',
    forUsers('Leave a match', { params: IdParams, body: ShownMatchBody, response: NO_REPLY }),
    ({ write, user, params, body }) => write((w) => leaveMatch(w, user, params.id, body?.shown)),
  );

  api.put(
    '/matches/:id/organiser',
    forUsers('Hand the match to another member. The booking stays whose it was', {
      ...oneMatch,
      body: PlayerBody.extend({ shown: ShownMatch.optional() }),
    }),
    ({ write, user, params, body }) => write((w) => handOver(w, user, params.id, body.userId, body.shown)),
  );

  api.put(
    '/matches/:id/players/:userId/paid',
    forUsers('Tick what a player has paid the organiser, or has been given back', {
      ...oneMatch,
      params: UserParams,
      body: PaidBody,
    }),
    ({ write, user, params, body }) => write((w) => tickPlayer(w, user, params.id, params.userId, body)),
  );

  api.delete(
    '/matches/:id/players/:userId',
    forUsers('Remove a player', { ...oneMatch, params: UserParams, body: ShownMatchBody }),
    ({ write, user, params, body }) =>
      write((w) => removePlayer(w, user, params.id, params.userId, body?.shown)),
  );
}
