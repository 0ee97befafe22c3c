// The players' screens that a browser fetches after its first one.
import { onDemand, screenOnDemand } from '../components/primitives/onDemand';
import { alertScreens } from './alertScreens';
import { matchScreens } from './matchScreens';

const load = () => import('../screens/peopleScreens');

export const SettingsTab = screenOnDemand('Settings', async () => (await load()).SettingsScreen);
export const ProfileSetup = onDemand(async () => (await load()).ProfileSetupScreen);

export const laterScreens = {
  ...matchScreens,
  ...alertScreens,
  Player: screenOnDemand('Player', async () => (await load()).PlayerScreen),
  Friends: screenOnDemand('Friends', async () => (await load()).FriendsScreen),
  Blocked: screenOnDemand('Blocked players', async () => (await load()).BlockedScreen),
  EditProfile: screenOnDemand('Edit profile', async () => (await load()).EditProfileScreen),
};

/** So that they open at once, and offline too. */
export function preloadLaterScreens() {
  for (const screen of Object.values({ SettingsTab, ProfileSetup, ...laterScreens }))
    if ('preload' in screen) screen.preload();
}
