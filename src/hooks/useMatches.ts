import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { watch } from '../contexts/network/liveSocket';
import type { List } from '../types/api/common';
import type { JoinRequest, Match, MatchChanges, NewMatch } from '../types/api/matches';
import type { Hint } from '../types/live';
import { api, path, type Change } from './api';
import { forgetLostThreads } from './forgetLostThreads';
import { matchMoments } from './moments';
import { foundKey } from './useFoundMatches';
import { itemsOf, seedFromLists, storeInList, useRead } from './useServer';
import { useWrite } from './useWrite';

export type MatchAddress = { matchId: string } | { shareCode: string };

const myMatchesKey = ['my-matches'];
export const invitingKey = ['inviting-matches'];
export const matchKey = (address: MatchAddress) =>
  'matchId' in address ? ['match', address.matchId] : ['match', 'link', address.shareCode];

export const isMember = ({ viewer }: Match) => viewer === 'organiser' || viewer === 'player';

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
      // A member goes on to read it by its id.
      if (isMember(match)) client.setQueryData(matchKey({ matchId: match.id }), match);
      return match;
    },
    meta: { follows, stored: 'recent' },
    changesAt: matchMoments,
    ...(id &&
      seedFromLists<Match>(client, { queryKey, listKeys: [myMatchesKey, foundKey, invitingKey], id })),
  });
}

export function storeMatch(client: QueryClient, match: Match) {
  client.setQueryData(matchKey({ matchId: match.id }), match);
  if (match.shareCode) client.setQueryData(matchKey({ shareCode: match.shareCode }), match);
  storeInList(client, myMatchesKey, match, isMember(match) && match.status !== 'cancelled');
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
  return {
    createMatch: (bookingId: string, match: NewMatch) =>
      startOrEnd('Creating the match', 'POST', path`/bookings/${bookingId}/match`, match),
    cancelMatch: (id: string) => startOrEnd('Cancelling the match', 'POST', path`/matches/${id}/cancel`),
    join: (id: string, request: JoinRequest) =>
      change('Joining the match', id, 'POST', path`/matches/${id}/join`, request),
    setGuests: (id: string, guestCount: number) =>
      change('Changing your guests', id, 'PUT', path`/matches/${id}/guests`, { guestCount }),
    leave: ({ id, bookingId }: Match) =>
      write({
        what: 'Leaving the match',
        request: ['POST', path`/matches/${id}/leave`],
        hints: matchHints(id),
        store: (client) => forgetMatchOfBooking(client, bookingId),
      }),
    publish: (id: string) => change('Publishing the search', id, 'POST', path`/matches/${id}/publish`),
    unpublish: (id: string) => change('Stopping the search', id, 'POST', path`/matches/${id}/unpublish`),
    changeMatch: (id: string, changes: MatchChanges) =>
      change('Your change to the match', id, 'PATCH', path`/matches/${id}`, changes),
    replaceLink: (id: string) => change('Replacing the link', id, 'POST', path`/matches/${id}/link`),
    removePlayer: (id: string, userId: string) =>
      change('Removing the player', id, 'DELETE', path`/matches/${id}/players/${userId}`),
  };
}
