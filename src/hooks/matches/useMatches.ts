import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { watch } from '../../contexts/network/liveSocket';
import type { List, Page } from '../../types/api/common';
import type {
  Guests,
  JoinJson,
  Match,
  MatchChanges,
  MatchPlayer,
  NewMatch,
  PlayerMoney,
  Tick,
} from '../../types/api/matches';
import type { ShownMatchJson } from '../../types/api/shown';
import type { Hint } from '../../types/protocol/live';
import { HOUR_MS } from '../../types/rules/dates';
import { WAITING_CUTOFF_HOURS } from '../../types/rules/matches';
import { useMe } from '../account/useMe';
import { api, path, type Change } from '../api/client';
import { matchMoments } from '../api/moments';
import { itemsOf, seedFromLists, storeInList, usePages, useRead } from '../api/useServer';
import { shownOfMatch, shownOfPlayer } from '../api/useShown';
import { useWrite } from '../api/useWrite';
import { forgetLostThreads } from '../chat/forgetLostThreads';
import { foundKey } from './useFoundMatches';
import { waitingKey } from './useWaiting';

export type MatchAddress = { matchId: string } | { shareCode: string };

/** A player, or someone who has left, as the organiser sees their money. */
export type Payer = Pick<MatchPlayer, 'userId' | 'displayName'> & PlayerMoney;

const myMatchesKey = ['my-matches'];
const pastKey = ['past-matches'];
export const invitingKey = ['inviting-matches'];
export const matchKey = (address: MatchAddress) =>
  'matchId' in address ? ['match', address.matchId] : ['match', 'link', address.shareCode];

export const isMember = ({ viewer }: Match) => viewer === 'organiser' || viewer === 'player';

/** Players can still come and go. */
export const isAhead = ({ status, hasStarted }: Match) => !hasStarted && status !== 'cancelled';

export const hasPlace = (match: Match) => isMember(match) && isAhead(match);

export const isWaiting = ({ waitingPosition }: Match) => Boolean(waitingPosition);

/** Members and those who wait may read a match by its id, which outlives a link that the organiser replaces. */
export const needsNoLink = (match: Match) => isMember(match) || isWaiting(match);

export function useOwnPlace({ players }: Match) {
  const me = useMe();
  return players.find(({ userId }) => userId === me.id);
}

function forgetCopies(client: QueryClient, isOfKind: (match: Match) => boolean, kept: Match[]) {
  client.removeQueries({
    queryKey: ['match'],
    type: 'inactive',
    predicate: ({ state }) => {
      const match = state.data as Match | undefined;
      return match !== undefined && isOfKind(match) && !kept.some(({ id }) => id === match.id);
    },
  });
}

/** Nothing tells a visitor that a link has stopped working, so only an invite keeps an unlisted roster here. */
export const forgetVisitsExcept = (client: QueryClient, inviting: Match[]) =>
  forgetCopies(client, (match) => !isMember(match) && !match.searchPublished, inviting);

/** Only its members may read a private roster, so the copy of a match goes when the user's place does. */
function forgetMatchesExcept(client: QueryClient, own: Match[]) {
  forgetCopies(client, isMember, own);
  forgetVisitsExcept(client, client.getQueryData<List<Match>>(invitingKey)?.items ?? []);
}

export const useMyMatches = () =>
  useRead({
    queryKey: myMatchesKey,
    async queryFn({ client }) {
      const list = await api.get<List<Match>>('/me/matches');
      forgetMatchesExcept(client, list.items);
      forgetLostThreads(client, list.items);
      return list;
    },
    select: itemsOf<Match>,
    meta: { follows: [{ topic: 'my-matches' }, { topic: 'centres' }], stored: 'always', isKeptFresh: true },
    changesAt: ({ items }) => items.flatMap(matchMoments),
  });

export const usePastMatches = () =>
  usePages<Page<Match>>({
    queryKey: pastKey,
    url: '/me/matches',
    params: { past: true },
    meta: { follows: [{ topic: 'my-matches' }, { topic: 'centres' }], stored: 'recent' },
    // No hint comes when a match ends.
    staleTime: 0,
  });

const waitingMoments = (match: Match) =>
  isWaiting(match) && match.fillsFromWaitingList
    ? [Date.parse(match.startAt) - WAITING_CUTOFF_HOURS * HOUR_MS]
    : [];

const MATCH_LISTS = [myMatchesKey, foundKey, invitingKey, waitingKey, pastKey];

export function useMatch(address: MatchAddress) {
  const client = useQueryClient();
  const queryKey = matchKey(address);
  const shareCode = 'shareCode' in address ? address.shareCode : undefined;
  useFocusEffect(useCallback(() => (shareCode ? watch(`link:${shareCode}`) : undefined), [shareCode]));
  const id = 'matchId' in address ? address.matchId : undefined;
  // A link names its match once it has loaded. Asking again for a wrong one would count as guessing.
  const known = client.getQueryState<Match>(queryKey);
  const isWrongLink = !id && known?.error && !known.data;
  const follows: Hint[] = isWrongLink
    ? []
    : [{ topic: 'match', id: id ?? known?.data?.id }, { topic: 'centres' }];
  return useRead<Match>({
    queryKey,
    async queryFn() {
      if ('matchId' in address) return api.get<Match>(path`/matches/${address.matchId}`);
      const match = await api.get<Match>(path`/match-links/${address.shareCode}`);
      if (needsNoLink(match)) client.setQueryData(matchKey({ matchId: match.id }), match);
      return match;
    },
    meta: { follows, stored: 'recent' },
    changesAt: (match) => [...matchMoments(match), ...waitingMoments(match)],
    ...(id && seedFromLists<Match>(client, { queryKey, listKeys: MATCH_LISTS, id })),
  });
}

export function storeMatch(client: QueryClient, match: Match) {
  client.setQueryData(matchKey({ matchId: match.id }), match);
  if (match.shareCode) client.setQueryData(matchKey({ shareCode: match.shareCode }), match);
  const isOn = match.status !== 'cancelled' && match.status !== 'played';
  storeInList(client, myMatchesKey, match, isMember(match) && isOn);
  storeInList(client, waitingKey, match, isWaiting(match));
}

export function forgetMatchOfBooking(client: QueryClient, bookingId: string) {
  client.setQueryData<List<Match>>(
    myMatchesKey,
    (list) => list && { items: list.items.filter((match) => match.bookingId !== bookingId) },
  );
}

export const matchHints = (id?: string): Hint[] => [
  { topic: 'match', id },
  { topic: 'my-matches' },
  { topic: 'listings' },
];

export function useMatchWrites() {
  const write = useWrite();
  const change = (what: string, id: string, ...request: Change) =>
    write({ what, request, hints: matchHints(id), store: storeMatch });
  /** A booking names its match. */
  const startOrEnd = (what: string, ...request: Change) =>
    write({ what, request, hints: [...matchHints(), { topic: 'booking' }], store: storeMatch });
  const setTicked = (id: string, { userId, displayName }: Payer, tickedCents: number) =>
    change(`Your note of ${displayName}’s money`, id, 'PUT', path`/matches/${id}/players/${userId}/paid`, {
      isPaid: tickedCents !== 0,
      tickedCents: tickedCents || undefined,
    } satisfies Tick);
  return {
    createMatch: (bookingId: string, match: NewMatch) =>
      startOrEnd('Creating the match', 'POST', path`/bookings/${bookingId}/match`, match),
    cancelMatch: (match: Match) =>
      startOrEnd('Cancelling the match', 'POST', path`/matches/${match.id}/cancel`, {
        shown: shownOfMatch(match),
      }),
    join: (id: string, request: JoinJson) =>
      change('Joining the match', id, 'POST', path`/matches/${id}/join`, request),
    wait: (id: string, request: JoinJson) =>
      write<Match>({
        what: 'Joining the waiting list',
        request: ['POST', path`/matches/${id}/waitlist`, request],
        hints: matchHints(id),
        store(client, match) {
          storeMatch(client, match);
          // The reply names the link only to a member.
          if (request.shareCode) client.setQueryData(matchKey({ shareCode: request.shareCode }), match);
        },
      }),
    stopWaiting: (id: string) =>
      change('Leaving the waiting list', id, 'DELETE', path`/matches/${id}/waitlist`),
    setGuests: (id: string, guests: Guests) =>
      change('Changing your guests', id, 'PUT', path`/matches/${id}/guests`, guests),
    leave: (match: Match, own: MatchPlayer | undefined) =>
      write({
        what: 'Leaving the match',
        request: [
          'POST',
          path`/matches/${match.id}/leave`,
          { shown: { ...shownOfMatch(match), ...shownOfPlayer(own) } },
        ],
        hints: matchHints(match.id),
        store: (client) => forgetMatchOfBooking(client, match.bookingId),
      }),
    publish: (id: string) => change('Publishing the search', id, 'POST', path`/matches/${id}/publish`),
    unpublish: (id: string) => change('Stopping the search', id, 'POST', path`/matches/${id}/unpublish`),
    changeMatch: (id: string, changes: MatchChanges) =>
      change('Your change to the match', id, 'PATCH', path`/matches/${id}`, changes),
    replaceLink: (id: string) => change('Replacing the link', id, 'POST', path`/matches/${id}/link`),
    setTicked,
    /** It is for the amount that was on screen, whichever way it was owed, even if the shares have just changed. */
    settle: (id: string, payer: Payer) => setTicked(id, payer, payer.tickedCents + payer.dueCents),
    handOver: (match: Match, userId: string) =>
      change('Handing over the match', match.id, 'PUT', path`/matches/${match.id}/organiser`, {
        userId,
        shown: shownOfMatch(match),
      }),
    removePlayer: (id: string, userId: string, shown?: ShownMatchJson) =>
      change('Removing the player', id, 'DELETE', path`/matches/${id}/players/${userId}`, { shown }),
  };
}
