// Turns the queries that an older app stored into today's.
import type { DehydratedState } from '@tanstack/react-query';
import type { Centre } from '../../types/api/centres';
import type { List } from '../../types/api/common';
import type { Match } from '../../types/api/matches';
import type { Me } from '../../types/api/users';
import { roundUpToUnit } from '../../types/rules/money';
import { serverUrl } from '../network/serverUrl';

export type StoredQuery = DehydratedState['queries'][number];

const UNCHANGED_SINCE_FORMAT_1: unknown[] = ['my-bookings', 'my-matches', 'notifications', 'unread'];
const NEW_CENTRE_FIELDS = { phone: null, info: null, hidden: false, isListed: true };

const upgradeMe = (me: Me): Me => ({
  ...me,
  photoUrl: null,
  thumbnailUrl: null,
  profileUrl: `${serverUrl}/u/${me.id}`,
  pushId: '',
  notify: { matches: true, friends: true, chat: true, email: true },
});

/** Keeps what a phone needs to start offline after the update. */
function upgradeFormat1(old: StoredQuery): StoredQuery[] {
  const query: StoredQuery = { ...old, meta: { follows: [], stored: 'always' } };
  const [kind] = query.queryKey;
  const withData = (data: unknown) => [{ ...query, state: { ...query.state, data } }];
  if (kind === 'me') return withData(upgradeMe(query.state.data as Me));
  if (kind !== 'centres') return UNCHANGED_SINCE_FORMAT_1.includes(kind) ? [query] : [];
  const items = (query.state.data as List<Centre>).items.map((centre) => ({
    ...NEW_CENTRE_FIELDS,
    ...centre,
  }));
  return withData({ items });
}

const RESHAPED_IN_FORMAT_3: unknown[] = ['reservations', 'clashes', 'sent-invites'];

const upgradeMatch = (match: Match): Match => ({
  ...match,
  pricePerHeadNowCents: roundUpToUnit(match.priceCents / match.occupied, match.currency),
  isOwnBooking: match.viewer === 'organiser',
  waitingCount: 0,
  waitingPosition: null,
  fillsFromWaitingList: true,
});

const upgradeCentre = (centre: Centre): Centre => ({
  ...centre,
  days: Array.from({ length: 7 }, () => ({ openTime: centre.openTime, closeTime: centre.closeTime })),
});

/** Matches, centres and bookings stand inside many replies, so each is known by a field that it alone has. */
function upgradePartOfFormat2(_key: string, part: unknown) {
  if (typeof part !== 'object' || !part) return part;
  if ('pricePerHeadCents' in part) return upgradeMatch(part as Match);
  if ('slotMinutes' in part) return upgradeCentre(part as Centre);
  return 'canCancel' in part && 'matchId' in part ? { ...part, countsTowardLimit: true } : part;
}

const RESHAPED_IN_FORMAT_4: unknown[] = ['reservations', 'clashes', 'desk-feed', 'report'];

/** What was paid on a booking or in a match is left unknown, which the screens allow for. */
function upgradePartOfFormat3(key: string, part: unknown) {
  // A tick had no amount, so it does not tell whether a share is covered.
  if (key === 'isPaid') return undefined;
  const isCentre = typeof part === 'object' && part && 'slotMinutes' in part;
  return isCentre ? { businessDetails: null, vatPercent: null, country: null, ...part } : part;
}

/** Drops the replies that were reshaped, and revives each part of the others. */
const upgradeParts =
  (reshaped: unknown[], revive: (key: string, part: unknown) => unknown) =>
  (query: StoredQuery): StoredQuery[] =>
    reshaped.includes(query.queryKey[0]) ? [] : [JSON.parse(JSON.stringify(query), revive)];

/** From each format to the next. */
export const UPGRADES: Record<string, (query: StoredQuery) => StoredQuery[]> = {
  1: upgradeFormat1,
  2: upgradeParts(RESHAPED_IN_FORMAT_3, upgradePartOfFormat2),
  3: upgradeParts(RESHAPED_IN_FORMAT_4, upgradePartOfFormat3),
};
