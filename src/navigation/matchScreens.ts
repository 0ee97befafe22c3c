import { screenOnDemand } from '../components/primitives/onDemand';

export const matchScreens = {
  InviteFriends: screenOnDemand(
    'Invite friends',
    async () => (await import('../screens/Friends/InviteFriendsScreen')).InviteFriendsScreen,
  ),
  PastMatches: screenOnDemand(
    'Past matches',
    async () => (await import('../screens/Match/PastMatchesScreen')).PastMatchesScreen,
  ),
};
