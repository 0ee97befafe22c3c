import { useFocusEffect } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { watch } from '../../contexts/network/liveSocket';
import type { List } from '../../types/api/common';
import type { Friendship, Profile } from '../../types/api/friends';
import type { Player } from '../../types/api/users';
import type { Hint } from '../../types/protocol/live';
import { useMe } from '../account/useMe';
import { api, path, type Change } from '../api/client';
import { dropFromList, storeInList, useList, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';

const FRIENDS: Hint = { topic: 'friends' };
const friendshipsKey = ['friendships'];
const teammatesKey = ['teammates'];
export const profileKey = (userId: string) => ['player', userId];

/** Where the user stands with another player. */
export type Standing = Pick<Profile, 'friendship' | 'friendshipId'>;
export const STRANGERS: Standing = { friendship: 'none', friendshipId: null };

function standingIn({ id, status, requesterId }: Friendship, myId: string): Standing {
  const pending = requesterId === myId ? 'sent' : 'received';
  return { friendship: status === 'accepted' ? 'friends' : pending, friendshipId: id };
}

export function useProfile(userId: string) {
  useFocusEffect(useCallback(() => watch(`player:${userId}`), [userId]));
  return useRead({
    queryKey: profileKey(userId),
    queryFn: () => api.get<Profile>(path`/users/${userId}`),
    meta: { follows: [{ topic: 'player', id: userId }, FRIENDS], stored: 'recent' },
  });
}

/** The user's friends and the other side of each request, by name. */
export function useFriendships() {
  const me = useMe();
  const { data, error, refetch } = useList<Friendship>({
    queryKey: friendshipsKey,
    url: '/friendships',
    meta: { follows: [FRIENDS], stored: 'always' },
  });
  const people = data?.map((each) => ({ ...each.player, ...standingIn(each, me.id) }));
  return { data: people, error, refetch };
}

export const useTeammates = () =>
  useList<Player>({
    queryKey: teammatesKey,
    url: '/me/teammates',
    meta: { follows: [FRIENDS, { topic: 'my-matches' }], stored: 'recent' },
  });

function storeStanding(client: QueryClient, userId: string, standing: Standing) {
  client.setQueryData<Profile>(profileKey(userId), (profile) => profile && { ...profile, ...standing });
  dropFromList(client, teammatesKey, userId);
}

export function forgetFriendshipWith(client: QueryClient, userId: string) {
  client.setQueryData<List<Friendship>>(
    friendshipsKey,
    (list) => list && { items: list.items.filter(({ player }) => player.id !== userId) },
  );
  storeStanding(client, userId, STRANGERS);
}

export function useFriendWrites({ id: userId, friendshipId }: Player & Standing) {
  const write = useWrite();
  const me = useMe();
  const address = path`/friendships/${friendshipId ?? ''}`;
  const make = (what: string, ...request: Change) =>
    write<Friendship>({
      what,
      request,
      hints: [FRIENDS],
      store(client, friendship) {
        storeInList(client, friendshipsKey, friendship);
        storeStanding(client, userId, standingIn(friendship, me.id));
      },
    });
  const end = (what: string, ...request: Change) =>
    write({
      what,
      request,
      hints: [FRIENDS, { topic: 'invites' }],
      store: (client) => forgetFriendshipWith(client, userId),
    });
  return {
    ask: () => make('Your friend request', 'POST', '/friendships', { userId }),
    accept: () => make('Accepting the request', 'POST', `${address}/accept`),
    decline: () => end('Declining the request', 'POST', `${address}/decline`),
    withdraw: () => end('Withdrawing your request', 'DELETE', address),
    remove: () => end('Removing your friend', 'DELETE', address),
  };
}
