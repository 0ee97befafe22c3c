import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Home: undefined;
  Centres: undefined;
  Find: undefined;
  Centre: { centreId?: string } | undefined;
  Settings: undefined;
};

export type RootParams = {
  SignIn: undefined;
  Starting: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Schedule: { centreId: string; date?: string };
  /** `date` is left out for the first bookable day. */
  BookingConfirm: { centreId: string; date?: string; pitchId: string; startAt: string };
  Booking: { bookingId: string };
  Match: { matchId: string };
  MatchLink: { shareCode: string };
  Notifications: undefined;
  EditProfile: undefined;
  ManageCentre: { centreId: string };
  NewCentre: undefined;
  EditCentre: { centreId: string };
  EditPitch: { centreId: string; pitchId?: string };
  Staff: { centreId: string };
  Clashes: { centreId: string };
};

/** The screens that a link or a push can lead to. Each only shows something, so opening one is always safe. */
export const DESTINATIONS = ['MatchLink', 'Match', 'Booking', 'Schedule', 'Notifications'] as const;

export type Destination = {
  [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[(typeof DESTINATIONS)[number]];

export interface ScreenProps<Name extends keyof RootParams> {
  route: { params: RootParams[Name] };
}
