import { inArray } from 'drizzle-orm';
import type { AgainOffer, AgainPitch, AgainRequest } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { BOOKABLE_DAYS } from '../../src/types/rules/limits';
import type { Caller } from '../auth/roles';
import { readRefusalAtLimit } from '../bookings/limit';
import { bookSlot, lockSlot } from '../bookings/policy';
import { differs, refuseChanges } from '../bookings/shown';
import { listUpcomingBookings } from '../bookings/view';
import { readVenue } from '../centres/catalogue';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { insertMatch, joinRun } from '../matches/create';
import { hintRun } from '../matches/hints';
import { lockMatch } from '../matches/locks';
import { mayOpen, presentMatch, readNextMatches } from '../matches/present';
import { memberIdsOf, readMatch, type MatchRow } from '../matches/view';
import { invalidField, Refusal } from '../refusal';
import { readSchedule } from '../schedule/schedule';
import type { Services } from '../services';
import { DAY_MS, deadlineOf, openingDayAt, sameClockWeeksLater, timesOf } from '../time';
import { lockAccount } from '../users/accounts';
import { lockMailbox } from '../users/mailboxes';
import type { Write } from '../writes/write';
import { countInvitable } from './invitable';
import { inviteSquad } from './invites';

/** The booker may have handed over this week's match alone. */
function requireMayRepeat(match: MatchRow, user: Me) {
  if (user.id !== match.organiserId && user.id !== match.bookerId)
    throw new Refusal('forbidden', 'Only the organiser can do that.');
  if (match.cancelledBy) throw new Refusal('match_closed', 'This match was cancelled.');
}

/** The same weekday and local time a week later, or for an old match the first that is still ahead. */
function nextStartOf({ timezone, startAt }: MatchRow, now: Date) {
  const weeksSince = Math.floor((now.getTime() - startAt.getTime()) / (7 * DAY_MS));
  for (let weeks = Math.max(1, weeksSince); ; weeks++) {
    const start = sameClockWeeksLater(timezone, startAt.getTime(), weeks);
    if (start !== undefined && start > now.getTime()) return new Date(start);
    if (start === undefined && weeks > weeksSince)
      throw new Refusal(
        'slot_unavailable',
        'The clocks go forward past this time that day. Book another slot.',
      );
  }
}

async function readAlreadyMade(db: Db, match: MatchRow, user: Me, now: Date) {
  const [next] = await readNextMatches(db, [match], now);
  if (next && !(await mayOpen(db, next, user, now)))
    throw new Refusal('forbidden', 'Someone else has already made the next match.');
  return next;
}

async function readFreePitches(services: Services, caller: Caller, centreId: string, startAt: Date) {
  const { centre } = await readVenue(services, caller, centreId);
  const { date } = openingDayAt(centre, startAt);
  const { dates, pitches } = await readSchedule(services, caller, centreId, date);
  if (!dates.includes(date))
    return { free: [], problem: `You can book up to ${BOOKABLE_DAYS} days ahead. Come back nearer the day.` };
  const atLimit = await readRefusalAtLimit(services.database.db, caller.user, services.now());
  if (atLimit) return { free: [], problem: atLimit.message };
  if (centre.hidden) return { free: [], problem: 'This centre is not taking bookings. Pick another one.' };
  const then = pitches.flatMap(({ id: pitchId, name: pitchName, slots }) =>
    slots
      .filter((slot) => slot.startAt === startAt.toISOString())
      .map((slot) => ({ ...slot, pitchId, pitchName, currency: centre.currency, isHeld: false })),
  );
  const why = then.length > 0 ? 'No pitch is free at this time.' : 'No slot starts at this time that day.';
  return { free: then.filter(({ state }) => state === 'free'), problem: `${why} Book another slot.` };
}

async function readPitches(services: Services, caller: Caller, match: MatchRow, startAt: Date) {
  const isOwn = ({ pitchId }: { pitchId: string }) => pitchId === match.pitchId;
  const held = (await listUpcomingBookings(services, caller.user))
    .filter((booking) => booking.centreId === match.centreId && booking.startAt === startAt.toISOString())
    // A match on another of the caller's pitches is another game.
    .filter((booking) => !booking.matchId || isOwn(booking))
    .map((booking): AgainPitch => ({ ...booking, isHeld: true }));
  const { free, problem } = await readFreePitches(services, caller, match.centreId, startAt);
  const pitches = [held, free].flatMap((some) => some.sort((a, b) => Number(isOwn(b)) - Number(isOwn(a))));
  return { pitches, problem: pitches.length > 0 ? undefined : problem };
}

export async function offerAgain(services: Services, caller: Caller, id: string): Promise<AgainOffer> {
  const { db } = services.database;
  const now = services.now();
  const match = await readMatch(db, id);
  requireMayRepeat(match, caller.user);
  const made = await readAlreadyMade(db, match, caller.user, now);
  const startAt = made?.startAt ?? nextStartOf(match, now);
  const { localDate, localStart } = timesOf(match.timezone, startAt, startAt);
  if (made) return { localDate, localStart, pitches: [], inviteCount: 0, nextMatchId: made.id };
  return {
    localDate,
    localStart,
    deadline: deadlineOf(match.timezone, startAt.getTime(), now),
    inviteCount: await countInvitable(db, caller.user, memberIdsOf(match)),
    ...(await readPitches(services, caller, match, startAt)),
  };
}

/** So that nobody is invited while being deleted, and the organiser and the booker take turns. */
async function lockSquad(tx: Db, user: Me, match: MatchRow) {
  await lockMailbox(tx, user.email);
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, [user.id, ...memberIdsOf(match)]))
    .orderBy(users.id)
    .for('no key update');
  await lockAccount(tx, user);
}

/** The new match is unlisted, so that the squad has the first call. Asking again returns it. */
export async function playAgain(w: Write, user: Me, id: string, request: AgainRequest) {
  const { tx } = w;
  const seen = await readMatch(tx, id);
  requireMayRepeat(seen, user);
  await lockSquad(tx, user, seen);
  const made = await readAlreadyMade(tx, await readMatch(tx, id), user, w.now());
  if (made) return presentMatch(tx, w, user, made);

  const wanted = {
    ...request,
    pitchId: request.pitchId ?? seen.pitchId,
    startAt: nextStartOf(seen, w.now()),
  };
  const slot = await lockSlot(w, user, wanted);
  const { pitch } = slot;
  if (pitch.centreId !== seen.centreId) throw invalidField('pitchId', 'Choose a pitch of the same centre.');
  refuseChanges([differs(request.startAt, wanted.startAt) && 'The next match would now be at another time.']);
  const booking = await bookSlot(w, user, slot, wanted);
  const match = await lockMatch(tx, id);
  requireMayRepeat(match, user);
  const next = await lockMatch(
    tx,
    booking.matchId ??
      (await insertMatch(w, user, booking, pitch.capacity, { isPublic: false, level: match.level })),
  );

  await joinRun(tx, match, next);
  if (next.organiserId === user.id) await inviteSquad(w, user, next, memberIdsOf(match));
  hintRun(w, match);
  return presentMatch(tx, w, user, await readMatch(tx, next.id));
}
