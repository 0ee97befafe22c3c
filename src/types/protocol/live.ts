// The protocol of the WebSocket at /api/live.

/** What can change. Where a comment names an id, a hint without one means all of that kind. */
export type Topic =
  | 'me'
  /** Any centre or pitch, and so whatever shows their names, hours or prices. */
  | 'centres'
  /** The slots of the centre `id`. */
  | 'schedule'
  /** The bookings, blackouts and clashes of the centre `id`. */
  | 'desk'
  /** A caller was erased, so stored copies must go. */
  | 'erasures'
  /** Who works at the centre `id`. */
  | 'staff'
  /** The booking `id`, and the user's list of bookings. */
  | 'booking'
  /** The match `id`. */
  | 'match'
  | 'my-matches'
  /** The listed matches of the centre `id`. */
  | 'listings'
  | 'notifications'
  /** When the user has said that they can play. */
  | 'availability'
  /** The address of the user's calendar feed. */
  | 'calendar'
  /** The profile of the player `id`. */
  | 'player'
  /** The user's friends, requests and blocked players, and so each profile's `friendship`. */
  | 'friends'
  /** The invites that the user has received or sent. */
  | 'invites'
  /** For admins: reports and suspensions. */
  | 'moderation'
  /** The messages of the match `id`, and the user's unread threads. */
  | 'chat';

/** Says that something changed, and never how. */
export interface Hint {
  topic: Topic;
  id?: string;
}

/** The first message is the token. Each `watch` after it replaces the one before. */
export type ClientMessage = { token: string } | { watch: Watch[] };

/** What someone may read only because they hold its key, so that the server cannot know of their interest. */
export type Watch = `link:${string}` | `player:${string}`;

/** `ready` comes once, and every later change is hinted. Empty hints are the heartbeat. */
export type ServerMessage = { type: 'ready' } | { type: 'hints'; hints: Hint[] };

export const HEARTBEAT_MS = 25_000;
export const MAX_WATCHES = 8;

/** The close code for a token that is missing, refused or expired, or whose account is gone. */
export const CLOSED_UNAUTHENTICATED = 4401;
