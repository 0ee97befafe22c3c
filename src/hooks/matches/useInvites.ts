import type { List } from '../../types/api/common';
import type { Invite, ReceivedInvite, SentInvite, Uninvitable } from '../../types/api/invites';
import type { JoinJson, Match } from '../../types/api/matches';
import type { Player } from '../../types/api/users';
import type { Hint } from '../../types/protocol/live';
import { api, path } from '../api/client';
import { matchMoments } from '../api/moments';
import { dropFromList, itemsOf, storeInList, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { forgetVisitsExcept, invitingKey, matchHints, matchKey, storeMatch } from './useMatches';

export const INVITES: Hint = { topic: 'invites' };
const sentKey = (matchId: string) => ['sent-invites', matchId];

type InvitingMatch = Match & { invitedBy: Player };

/** Several friends may invite to one match, and one answer goes to them all. */
const onePerMatch = (invites: ReceivedInvite[]): InvitingMatch[] =>
  invites
    .filter((invite) => invite === invites.find(({ matchId }) => matchId === invite.matchId))
    .map(({ match, from }) => ({ ...match, invitedBy: from }));

/** The matches that wait for the user's answer. */
export const useInvitingMatches = () =>
  useRead({
    queryKey: invitingKey,
    async queryFn({ client }) {
      const items = onePerMatch(itemsOf(await api.get<List<ReceivedInvite>>('/me/invites')));
      forgetVisitsExcept(client, items);
      return { items };
    },
    select: itemsOf<InvitingMatch>,
    meta: { follows: [INVITES, { topic: 'centres' }], stored: 'always' },
    changesAt: ({ items }) => items.flatMap(matchMoments),
  });

/** Several members may have invited one player. */
const onePerPlayer = ({ items }: List<SentInvite>) =>
  items.filter((invite) => invite === items.findLast(({ toUserId }) => toUserId === invite.toUserId));

/** A member's own invites, and all of them for the organiser. */
export const useSentInvites = (matchId: string) =>
  useRead({
    queryKey: sentKey(matchId),
    queryFn: () => api.get<List<SentInvite>>(path`/matches/${matchId}/invites`),
    select: onePerPlayer,
    meta: { follows: [INVITES, { topic: 'match', id: matchId }], stored: 'recent' },
  });

/** The friends who cannot be invited to each of the user's coming matches. An old answer is never used. */
export function useUninvitable() {
  const query = useRead({
    queryKey: ['uninvitable'],
    queryFn: () => api.get<List<Uninvitable>>('/me/uninvitable'),
    select: itemsOf<Uninvitable>,
    meta: { follows: [INVITES, { topic: 'my-matches' }, { topic: 'friends' }] },
    gcTime: 0,
  });
  const isUninvitable = (match: Match, friend: Player) =>
    query.data?.some(({ matchId, userId }) => matchId === match.id && userId === friend.id);
  return { query, isUninvitable };
}

/** Inviting someone who has declined sends nothing: the server answers with their old invite. */
export const wasDeclined = ({ status }: Invite) => status === 'declined';

export function useInviteWrites() {
  const write = useWrite();
  return {
    invite: (matchId: string, friend: Player) =>
      write<Invite>({
        what: `Your invite to ${friend.displayName}`,
        request: ['POST', path`/matches/${matchId}/invites`, { userId: friend.id }],
        hints: [INVITES],
        store: (client, invite) =>
          storeInList<SentInvite>(client, sentKey(matchId), {
            ...invite,
            to: friend,
            answer: wasDeclined(invite) ? 'out' : 'none',
          }),
      }),
    accept: (matchId: string, inviteId: string, request: JoinJson) =>
      write<Match>({
        what: 'Accepting the invite',
        request: ['POST', path`/invites/${inviteId}/accept`, request],
        hints: [INVITES, ...matchHints(matchId)],
        store(client, match) {
          storeMatch(client, match);
          dropFromList(client, invitingKey, matchId);
        },
      }),
    decline: (matchId: string, inviteId: string) =>
      write({
        what: 'Declining the invite',
        request: ['POST', path`/invites/${inviteId}/decline`],
        hints: [INVITES, { topic: 'match', id: matchId }],
        store(client) {
          dropFromList(client, invitingKey, matchId);
          // The invite may have been all that opened it.
          client
            .getQueryCache()
            .find({ queryKey: matchKey({ matchId }) })
            ?.setState({ data: undefined });
        },
      }),
  };
}
