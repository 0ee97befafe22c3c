import { screenOnDemand } from '../components/primitives/onDemand';
import { InviteFriendsScreen } from '../screens/Friends/InviteFriendsScreen';

export const matchScreens = {
  InviteFriends: InviteFriendsScreen,
  PastMatches: screenOnDemand(
    'Past matches',
    async () => (await import('../screens/Match/PastMatchesScreen')).PastMatchesScreen,
  ),
};
