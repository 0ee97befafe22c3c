// What no visit starts with. A browser fetches it as one file, once the first screen is up.
export { FriendsScreen } from './Friends/FriendsScreen';
export { PlayerScreen } from './Player/PlayerScreen';
export { EditProfileScreen } from './Profile/EditProfileScreen';
export { ProfileSetupScreen } from './Profile/ProfileSetupScreen';
export { BlockedScreen } from './Settings/BlockedScreen';
export { SettingsScreen } from './Settings/SettingsScreen';
export { TermsScreen } from './TermsScreen';
