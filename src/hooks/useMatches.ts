import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import type { List } from '../types/api/common';
import type { FoundMatches, JoinRequest, Match, MatchChanges, NewMatch } from '../types/api/matches';
import type { Level } from '../types/limits';
import { api, path } from './api';
import { LIVE, PAGED, storeInList, useList, useRead, useWrite } from './useServer';

export type MatchAddress = { matchId: string } | { shareCode: string };

const myMatchesKey = ['my-matches'];
const foundKey = ['found-matches'];
const matchKey = (address: MatchAddress) =>
  'matchId' in address ? ['match', address.matchId] : ['match', 'link', address.shareCode];

export const isMember = ({ viewer }: Match) => viewer === 'organiser' || viewer === 'player';

export const useMyMatches = () => useList<Match>(myMatchesKey, '/me/matches');

export function useFoundMatches(centreId: string, date?: string, levels: Level[] = []) {
  const filters = { centreId, date, level: levels.join(',') || undefined };
  return useInfiniteQuery({
    queryKey: [...foundKey, filters],
    queryFn: ({ pageParam }) => api.get<FoundMatches>('/matches', { ...filters, cursor: pageParam }),
    subscribed: useIsFocused(),
    ...PAGED,
  });
}

function matchInLists(client: QueryClient, id: string) {
  const found = client
    .getQueriesData<InfiniteData<FoundMatches>>({ queryKey: foundKey })
    .flatMap(([, data]) => data?.pages ?? []);
  const lists = [client.getQueryData<List<Match>>(myMatchesKey), ...found];
  return lists.flatMap((list) => list?.items ?? []).find((match) => match.id === id);
}

export function useMatch(address: MatchAddress) {
  const client = useQueryClient();
  return useRead({
    queryKey: matchKey(address),
    queryFn: () =>
      api.get<Match>(
        'matchId' in address ? path`/matches/${address.matchId}` : path`/match-links/${address.shareCode}`,
      ),
    initialData: () => ('matchId' in address ? matchInLists(client, address.matchId) : undefined),
    initialDataUpdatedAt: 0,
    // Polling a wrong link would count as guessing.
    refetchInterval: ({ state }) => !state.error?.isFinal && LIVE.refetchInterval,
  });
}

function storeMatch(client: QueryClient, match: Match) {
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

export function useMatchWrites() {
  const write = useWrite();
  const writeMatch = (request: Promise<Match>) => write(request, storeMatch);
  return {
    createMatch: (bookingId: string, match: NewMatch) =>
      writeMatch(api.post(path`/bookings/${bookingId}/match`, match)),
    join: (id: string, request: JoinRequest) => writeMatch(api.post(path`/matches/${id}/join`, request)),
    setGuests: (id: string, guestCount: number) =>
      writeMatch(api.put(path`/matches/${id}/guests`, { guestCount })),
    leave: ({ id, bookingId }: Match) =>
      write(api.post(path`/matches/${id}/leave`), (client) => forgetMatchOfBooking(client, bookingId)),
    publish: (id: string) => writeMatch(api.post(path`/matches/${id}/publish`)),
    unpublish: (id: string) => writeMatch(api.post(path`/matches/${id}/unpublish`)),
    cancelMatch: (id: string) => writeMatch(api.post(path`/matches/${id}/cancel`)),
    changeMatch: (id: string, changes: MatchChanges) => writeMatch(api.patch(path`/matches/${id}`, changes)),
    replaceLink: (id: string) => writeMatch(api.post(path`/matches/${id}/link`)),
    removePlayer: (id: string, userId: string) =>
      writeMatch(api.delete(path`/matches/${id}/players/${userId}`)),
  };
}
