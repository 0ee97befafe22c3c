import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Opens } from '../wording/notifications';

export type TabParams = {
  Home: undefined;
  Centres: undefined;
  Find: undefined;
  /** `date` is left out for today, and `view` for the diary. */
  Centre: { centreId?: string; date?: string; view?: string } | undefined;
  Settings: undefined;
};

export type RootParams = {
  SignIn: undefined;
  Starting: undefined;
  Suspended: undefined;
  Terms: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Schedule: { centreId: string; date?: string };
  /** `date` is left out for the first bookable day. */
  BookingConfirm: { centreId: string; date?: string; pitchId: string; startAt: string };
  Booking: { bookingId: string };
  Match: { matchId: string };
  MatchLink: { shareCode: string };
  Chat: { matchId: string };
  Notifications: undefined;
  InviteFriends: { matchId: string };
  PastMatches: undefined;
  /** The day and centre of the search that led here. */
  CanPlay: { date?: string; centreId?: string } | undefined;
  Calendar: undefined;
  Player: { userId: string };
  Friends: undefined;
  Blocked: undefined;
  EditProfile: undefined;
  ManageCentre: { centreId: string };
  NewCentre: undefined;
  EditCentre: { centreId: string };
  EditPitch: { centreId: string; pitchId?: string };
  Staff: { centreId: string };
  Clashes: { centreId: string };
  Hours: { centreId: string };
  Prices: { centreId: string };
  Closures: { centreId: string };
  NewClosure: { centreId: string };
  DeskSearch: { centreId: string };
  DeskFeed: { centreId: string };
  ToRefund: { centreId: string };
  Customer: { centreId: string; customerId: string };
  /** Without a centre it is the chain's. */
  Report: { centreId?: string; from?: string; to?: string } | undefined;
  Moderation: undefined;
};

/** The screens that a link or a push can lead to. Each only shows something, so opening one is always safe. */
export const DESTINATIONS = [
  'MatchLink',
  'Match',
  'Chat',
  'Booking',
  'Schedule',
  'Notifications',
  'Player',
  'Customer',
] as const;

export type Destination = {
  [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[(typeof DESTINATIONS)[number]];

/** Where a notification leads, from the list and from a push. */
export function destinationOf(opens: Opens): Destination {
  if ('userId' in opens) return { name: 'Player', params: opens };
  if ('customerId' in opens) return { name: 'Customer', params: opens };
  if ('bookingId' in opens) return { name: 'Booking', params: opens };
  if ('chatOfMatchId' in opens) return { name: 'Chat', params: { matchId: opens.chatOfMatchId } };
  return { name: 'Match', params: opens };
}

export interface ScreenProps<Name extends keyof RootParams> {
  route: { params: RootParams[Name] };
}
