import { and, eq, sql } from 'drizzle-orm';
import type { Guests, JoinRequest } from '../../src/types/api/matches';
import type { ShownMatch } from '../../src/types/api/shown';
import type { Me } from '../../src/types/api/users';
import { JOINS_PER_MATCH_HOUR } from '../../src/types/rules/limits';
import { only, placeholder, statement, together } from '../db/database';
import { matches, matchPlayers } from '../db/schema';
import { notify } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import { HOUR_MS } from '../time';
import { lockMailboxAndAccount } from '../users/accounts';
import { apartFrom } from '../users/blocked-players';
import { mailboxHashOf } from '../users/mailboxes';
import { NAMELESS_PLAYER } from '../users/names';
import type { Write } from '../writes/write';
import { requireAccess, requireMember, requireNotApart, wasRemoved } from './access';
import { lockMatch } from './locks';
import type { Appearance, Party } from './people';
import { heldByMailbox, requireUnderPlaceLimit } from './place-limit';
import { admit, changePlace, giveUpPlace, requireNotStarted } from './places';
import { presentMatch } from './present';
import { isRemovedFrom } from './removed';
import { requireMatchAsShown } from './shown';
import { aboutMatch, entryOf, isThisMatch, waiterOf } from './view';

/** Each join tells the organiser, so coming back is limited. A first join costs no query here. */
async function countReturn({ tx, now }: Write, matchId: string, userId: string) {
  const isThisPlace = and(eq(matchPlayers.matchId, matchId), eq(matchPlayers.userId, userId));
  const place = only(await tx.select().from(matchPlayers).where(isThisPlace));
  const earlierJoins = [...(place.earlierJoins ?? []), place.joinedAt.getTime()].filter(
    (joinedAt) => joinedAt > now().getTime() - HOUR_MS,
  );
  if (earlierJoins.length >= JOINS_PER_MATCH_HOUR) {
    throw new Refusal(
      'rate_limited',
      `You have joined this match ${JOINS_PER_MATCH_HOUR} times in the last hour. Try again later.`,
    );
  }
  await tx.update(matchPlayers).set({ earlierJoins }).where(isThisPlace);
}

/** The party that a request describes. Names that it leaves out stay as they were. */
export function partyOf(user: Me, { guestCount, guestNames }: Guests, before?: Party): Party & Appearance {
  if (guestNames && guestNames.length > guestCount)
    throw invalidField('guestNames', 'Give at most one name for each guest.');
  return {
    userId: user.id,
    displayName: user.displayName ?? NAMELESS_PLAYER,
    level: user.level,
    photoUrl: user.thumbnailUrl,
    guestCount,
    guestNames: guestNames ?? before?.guestNames.slice(0, guestCount) ?? [],
  };
}

const selectStanding = statement<{ id: string; userId: string; mailboxHash: string; now: Date }>(
  'select_joiner_standing',
)((db) =>
  db
    .select({
      held: heldByMailbox,
      isApart: sql<boolean>`matches.organiser_id in ${apartFrom(placeholder('userId'))}`,
    })
    .from(matches)
    .where(isThisMatch),
);

/** Locks the user and the match, and reads what decides whether they may join it. */
export async function lockJoinable({ tx, now }: Write, user: Me, id: string) {
  const [, match, standings] = await together(
    lockMailboxAndAccount(tx, user),
    lockMatch(tx, id),
    selectStanding(tx, { id, userId: user.id, mailboxHash: mailboxHashOf(user.email), now: now() }),
  );
  return { match, ...only(standings) };
}

export type Joinable = Awaited<ReturnType<typeof lockJoinable>>;

export async function requireOpenTo(
  { tx, now }: Write,
  user: Me,
  { match, isApart }: Joinable,
  shareCode?: string,
) {
  await requireAccess(tx, match, user, now(), shareCode);
  await requireNotApart(tx, match, user, now(), isApart);
}

/** Locks a match that the user may open and wants a place in. */
export async function lockToJoin(w: Write, user: Me, id: string, shareCode?: string) {
  const joinable = await lockJoinable(w, user, id);
  await requireOpenTo(w, user, joinable, shareCode);
  return joinable;
}

export function requireMayJoin({ match, held }: Joinable, user: Me, { shown }: JoinRequest, now: Date) {
  if (isRemovedFrom(match, user)) throw wasRemoved();
  requireNotStarted(match, now);
  if (entryOf(match, user.id)?.status === 'joined')
    throw new Refusal('already_member', 'You are already in this match.');
  requireUnderPlaceLimit(held, match, user);
  requireMatchAsShown(match, shown);
}

export async function takePlace(w: Write, user: Me, joinable: Joinable, request: JoinRequest) {
  const { match } = joinable;
  requireMayJoin(joinable, user, request, w.now());
  if (entryOf(match, user.id)?.status === 'left') await countReturn(w, match.id, user.id);
  return admit(w, match, partyOf(user, request, waiterOf(match, user.id)));
}

export async function joinMatch(w: Write, user: Me, id: string, request: JoinRequest) {
  const joinable = await lockToJoin(w, user, id, request.shareCode);
  return presentMatch(w.tx, w, user, await takePlace(w, user, joinable, request));
}

export async function changeGuests(w: Write, user: Me, id: string, guests: Guests) {
  const match = await lockMatch(w.tx, id);
  const entry = requireMember(match, user);
  requireNotStarted(match, w.now());
  const { guestCount, guestNames } = partyOf(user, guests, entry);
  if (guestCount !== entry.guestCount && user.id !== match.organiserId)
    await notify(w, [match.organiserId], {
      type: 'guests_changed',
      ...aboutMatch(match),
      playerId: user.id,
      guestCount,
    });
  return presentMatch(w.tx, w, user, await changePlace(w, match, { ...entry, guestCount, guestNames }));
}

export async function leaveMatch(w: Write, user: Me, id: string, shown?: ShownMatch) {
  const match = await lockMatch(w.tx, id);
  if (entryOf(match, user.id)?.status === 'left') return;
  const entry = requireMember(match, user);
  if (match.organiserId === user.id)
    throw new Refusal('forbidden', 'An organiser cannot leave. Hand the match over, or cancel it.');
  requireNotStarted(match, w.now());
  requireMatchAsShown(match, shown, { playerId: user.id, isCaller: true });
  await giveUpPlace(w, match, entry);
}

export async function eraseGuestNames({ tx }: Write, { id }: { id: string }) {
  await tx.update(matchPlayers).set({ guestNames: [] }).where(eq(matchPlayers.userId, id));
}
