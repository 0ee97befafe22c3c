import { InviteFriendsScreen } from '../screens/Friends/InviteFriendsScreen';

export const matchScreens = { InviteFriends: InviteFriendsScreen };
