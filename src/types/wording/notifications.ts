// What a notification says and where it leads, for the list, a push and an email alike.
import type { Notification } from '../api/notifications';
import { formatMoney } from '../rules/money';
import { formatDate, formatDeadline, formatHours, formatKickOff, plural } from './phrases';

interface Wording {
  headline: string;
  details: string[];
  /** What a tap opens. */
  opens?: Opens;
}

export type Opens =
  | { matchId: string }
  | { bookingId: string }
  | { chatOfMatchId: string }
  | { userId: string }
  | { centreId: string; customerId: string };

/** What a push carries beside its text. */
export interface PushData {
  type: Notification['type'];
  matchId?: string;
  opens?: Opens;
}

type PayloadOf<Type, Of = Notification> = Of extends { type: infer Types; payload: infer Payload }
  ? Type extends Types
    ? Payload
    : never
  : never;
type AboutBooking = PayloadOf<'booking_cancelled'>;

const whenAndWhere = (payload: AboutBooking) => `${formatKickOff(payload)} · ${payload.centreName}`;

const withGuests = (count: number) => (count > 0 ? ` with ${plural(count, 'guest')}` : '');

const aboutMatch = (
  payload: AboutBooking & { matchId: string },
  headline: string,
  ...more: string[]
): Wording => ({
  headline,
  details: [whenAndWhere(payload), ...more],
  opens: { matchId: payload.matchId },
});

const aboutPlayer = ({ playerId }: { playerId: string }, headline: string): Wording => ({
  headline,
  details: [],
  opens: { userId: playerId },
});

const andFollowing = (done: string, { followingCount }: AboutBooking) =>
  followingCount ? [`Also ${done}: ${plural(followingCount, 'more booking')}`] : [];

/** One that has gone to someone else no longer opens. */
const ownBooking = ({ isOwnBooking, bookingId }: AboutBooking) => (isOwnBooking ? { bookingId } : undefined);

const bookingMade = (payload: AboutBooking): Wording => ({
  headline: 'The centre booked a pitch for you',
  details: [
    `${formatDate(payload.localDate)}, ${formatHours(payload)}`,
    `${payload.pitchName} · ${payload.centreName}`,
    ...andFollowing('booked', payload),
  ],
  opens: ownBooking(payload),
});

const bookingReassigned = (payload: AboutBooking): Wording => ({
  headline: 'The centre took a booking out of your account',
  details: [
    whenAndWhere(payload),
    ...andFollowing('taken out', payload),
    'If this is a surprise, ask the centre.',
  ],
});

const alsoCancelled = (count?: number) =>
  count ? [`Also cancelled: ${plural(count, 'later booking')} of the series`] : [];

function bookingCancelled(payload: AboutBooking): Wording {
  const { isOwnBooking, reason, matchId, followingCount } = payload;
  return {
    headline: isOwnBooking
      ? 'The centre cancelled your booking'
      : 'Your match is off: its booking was cancelled',
    details: [
      ...(reason ? [`Reason: ${reason}`] : []),
      whenAndWhere(payload),
      ...alsoCancelled(followingCount),
    ],
    opens: matchId && !isOwnBooking ? { matchId } : ownBooking(payload),
  };
}

function bookingMoved(payload: PayloadOf<'booking_moved'>): Wording {
  const { matchId, localDate, localStart, was, price } = payload;
  const before = (old: NonNullable<typeof was>) =>
    old.localDate === localDate && old.localStart === localStart
      ? 'Same kick-off as before'
      : `Was ${formatKickOff(old)}`;
  return {
    // Not "your match", as the waiting list hears it too.
    headline: matchId ? 'The centre moved the match' : 'The centre moved your booking',
    details: [
      `Now ${formatDate(localDate)}, ${formatHours(payload)}`,
      [payload.pitchName, payload.pitchFormat, payload.centreName].filter(Boolean).join(' · '),
      ...(was ? [before(was)] : []),
      ...(price ? [`The pitch costs ${formatMoney(price.cents, price.currency)}`] : []),
      ...andFollowing('moved', payload).map((line) => `${line}. Prices may differ, so check each`),
      ...(payload.deadline ? [`Free cancellation ends ${formatDeadline(payload.deadline)}`] : []),
    ],
    opens: matchId ? { matchId } : ownBooking(payload),
  };
}

function customerLeft(payload: PayloadOf<'customer_left'>): Wording {
  const { centreId, customerId, followingCount = 0 } = payload;
  return {
    headline: 'A desk customer can no longer be reached through the app',
    details: [
      `${plural(followingCount + 1, 'booking stands', 'bookings stand')}. Ring them about any change.`,
      whenAndWhere(payload),
    ],
    opens: { centreId, customerId },
  };
}

export function wordingOf({ type, payload }: Notification): Wording {
  switch (type) {
    case 'player_joined':
      return aboutMatch(payload, `${payload.playerName} joined${withGuests(payload.guestCount)}`);
    case 'player_left':
      return aboutMatch(payload, `${payload.playerName} left${withGuests(payload.guestCount)}`);
    case 'guests_changed': {
      const guests = payload.guestCount > 0 ? plural(payload.guestCount, 'guest') : 'no guests';
      return aboutMatch(payload, `${payload.playerName} now brings ${guests}`);
    }
    case 'player_removed':
      return aboutMatch(payload, 'The organiser removed you from a match');
    case 'match_cancelled':
      return aboutMatch(payload, 'The organiser cancelled your match');
    case 'booking_made':
      return bookingMade(payload);
    case 'booking_reassigned':
      return bookingReassigned(payload);
    case 'booking_cancelled':
      return bookingCancelled(payload);
    case 'booking_moved':
      return bookingMoved(payload);
    case 'customer_left':
      return customerLeft(payload);
    case 'waitlist_joined':
      return aboutMatch(
        payload,
        `A place came free: you are in${withGuests(payload.guestCount)}`,
        'If you can no longer play, leave so that someone else can.',
      );
    case 'place_free':
      return aboutMatch(payload, 'A place came free: the first to join has it');
    case 'organiser_changed':
      return aboutMatch(
        payload,
        payload.isYou ? 'You are now the organiser' : `${payload.playerName} is now the organiser`,
      );
    case 'match_available':
      return aboutMatch(payload, 'A match has a place when you can play');
    case 'reminder':
      return aboutMatch(payload, `Reminder: you play at ${payload.localStart} on ${payload.pitchName}`);
    case 'short_of_players':
      return aboutMatch(
        payload,
        'Your match is short of players',
        `Free cancellation ends ${formatDeadline(payload)}`,
      );
    case 'invite':
      return aboutMatch(payload, `${payload.playerName} invited you to a match`);
    case 'invite_cancelled':
      // It opens nothing, as a private match is closed to them from now on.
      return {
        headline: 'A match that you were invited to is off',
        details: [whenAndWhere(payload), ...alsoCancelled(payload.followingCount)],
      };
    case 'chat_message':
      return {
        ...aboutMatch(payload, `${payload.playerName} wrote in the match chat`),
        opens: { chatOfMatchId: payload.matchId },
      };
    case 'friend_request':
      return aboutPlayer(payload, `${payload.playerName} wants to be your friend`);
    case 'friend_accepted':
      return aboutPlayer(payload, `${payload.playerName} is now your friend`);
    default:
      // A newer server sends types that this app has never heard of.
      return { headline: 'Something new happened', details: ['Update the app to see what.'] };
  }
}

type ByPlayer = Extract<Notification, { payload: { matchId: string; playerId: string } }>;

/** One line of the list. `notification` is the newest that it stands for. */
export interface Entry extends Wording {
  id: string;
  notification: Notification;
}

const isJoin = (notification: Notification): notification is ByPlayer =>
  notification.type === 'player_joined';

function wordingOfJoins({ payload }: ByPlayer, earlier: ByPlayer[]): Wording {
  const [second, ...others] = earlier.map((join) => join.payload.playerName);
  const names =
    others.length > 0
      ? `${payload.playerName}, ${second} and ${plural(others.length, 'other')}`
      : `${payload.playerName} and ${second}`;
  const guests = earlier.reduce((sum, join) => sum + join.payload.guestCount, payload.guestCount);
  return aboutMatch(payload, `${names} joined${withGuests(guests)}`);
}

/** Words a list, newest first. A run of joins to one match becomes one entry. */
export function entriesOf(notifications: Notification[]): Entry[] {
  const runs: { newest: Notification; earlier: ByPlayer[] }[] = [];
  for (const next of notifications) {
    const run = runs.at(-1);
    if (run && isJoin(run.newest) && isJoin(next) && next.payload.matchId === run.newest.payload.matchId)
      run.earlier.push(next);
    else runs.push({ newest: next, earlier: [] });
  }
  return runs.map(({ newest, earlier }) => ({
    id: newest.id,
    notification: newest,
    ...(isJoin(newest) && earlier.length > 0 ? wordingOfJoins(newest, earlier) : wordingOf(newest)),
  }));
}
