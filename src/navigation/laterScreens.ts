// The players' screens that a browser fetches after its first one.
import { onDemand, screenOnDemand } from '../components/primitives/onDemand';

const load = () => import('../screens/peopleScreens');

export const SettingsTab = screenOnDemand('Settings', async () => (await load()).SettingsScreen);
export const ProfileSetup = onDemand(async () => (await load()).ProfileSetupScreen);
export const Terms = onDemand(async () => (await load()).TermsScreen);

export const laterScreens = {
  InviteFriends: screenOnDemand(
    'Invite friends',
    async () => (await import('../screens/Friends/InviteFriendsScreen')).InviteFriendsScreen,
  ),
  PastMatches: screenOnDemand(
    'Past matches',
    async () => (await import('../screens/Match/PastMatchesScreen')).PastMatchesScreen,
  ),
  Notifications: screenOnDemand(
    'Notifications',
    async () => (await import('../screens/Notifications/NotificationsScreen')).NotificationsScreen,
  ),
  CanPlay: screenOnDemand(
    'I can play',
    async () => (await import('../screens/CanPlay/CanPlayScreen')).CanPlayScreen,
  ),
  Calendar: screenOnDemand(
    'Calendar',
    async () => (await import('../screens/Settings/CalendarScreen')).CalendarScreen,
  ),
  Player: screenOnDemand('Player', async () => (await load()).PlayerScreen),
  Friends: screenOnDemand('Friends', async () => (await load()).FriendsScreen),
  Blocked: screenOnDemand('Blocked players', async () => (await load()).BlockedScreen),
  EditProfile: screenOnDemand('Edit profile', async () => (await load()).EditProfileScreen),
};

/** So that they open at once, and offline too. */
export function preloadLaterScreens() {
  for (const screen of Object.values({ SettingsTab, ProfileSetup, Terms, ...laterScreens })) screen.preload();
}
