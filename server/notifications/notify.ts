import { groupsOf } from '../lists';
import type { Write } from '../writes/write';
import { rationOf } from './rations';
import { retractAll, sendOrHold, type Like } from './store';

export { retractAll, type Like };

type AboutMatch = { bookingId: string; matchId: string };
type AboutPlace = AboutMatch & { playerId: string; guestCount: number };

type Event =
  | ({ type: 'player_joined' | 'player_left'; startAt: Date } & AboutPlace)
  | ({ type: 'guests_changed' } & AboutPlace)
  | ({ type: 'player_removed' | 'match_cancelled' } & AboutMatch)
  | ({ type: 'place_free' | 'match_available' | 'reminder' | 'short_of_players' } & AboutMatch)
  | ({ type: 'waitlist_joined'; guestCount?: number } & AboutMatch)
  | ({ type: 'invite' | 'chat_message' | 'organiser_changed'; playerId: string } & AboutMatch)
  | { type: 'friend_request' | 'friend_accepted'; playerId: string }
  | { type: 'booking_cancelled'; bookingId: string; matchId: string | null; followingCount?: number }
  | ({ type: 'invite_cancelled'; followingCount?: number } & AboutMatch)
  | {
      type: 'customer_left' | 'booking_made' | 'booking_reassigned';
      bookingId: string;
      followingCount: number;
    }
  | {
      type: 'booking_moved';
      bookingId: string;
      matchId: string | null;
      wasStartAt?: Date;
      followingCount?: number;
    };

/** An event, and who is to hear of it. */
export type Notice = Event & { userId: string };

/** Written with their cause, so that there is never one without the other. So are the jobs that deliver them. */
export const notifyAll = (w: Write, notices: Notice[]) =>
  sendOrHold(
    w,
    notices.map((notice) => ({ ...notice, ration: rationOf(w, notice) })),
  );

export const noticesTo = (userIds: string[], event: Event): Notice[] =>
  userIds.map((userId) => ({ ...event, userId }));

/** So that everyone hears once of a series: of the first that concerns them, and of how many follow it. */
export const firstsOf = (notices: Notice[]): Notice[] =>
  groupsOf(notices, ({ type, userId }) => `${type} ${userId}`).map(([first, ...later]) =>
    later.length > 0 ? { ...first, followingCount: later.length } : first,
  );

export const notify = (w: Write, userIds: string[], event: Event) => notifyAll(w, noticesTo(userIds, event));

export const retract = (w: Write, userId: string, like: Omit<Like, 'userId'>) =>
  retractAll(w, [{ ...like, userId }]);
