import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { RootParams } from '../types/app/routes';
import { readShareCode } from '../types/rules/readers';

/** A chat app may have stuck anything to the code. */
function cleanShareCode(text: string) {
  const reading = readShareCode(text);
  return 'value' in reading ? reading.value : text;
}

/** The address of each screen, in a browser and in a link. */
export const addresses: LinkingOptions<RootParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    SignIn: 'sign-in',
    Starting: 'starting',
    Suspended: 'suspended',
    Terms: 'terms',
    ProfileSetup: 'welcome',
    Tabs: { screens: { Home: '', Centres: 'centres', Find: 'find', Centre: 'desk', Settings: 'settings' } },
    Schedule: 'centres/:centreId',
    BookingConfirm: 'centres/:centreId/book',
    Booking: 'bookings/:bookingId',
    Match: 'matches/:matchId',
    Chat: 'matches/:matchId/chat',
    MatchLink: { path: 'm/:shareCode', parse: { shareCode: cleanShareCode } },
    Notifications: 'notifications',
    InviteFriends: 'matches/:matchId/invite',
    Player: 'u/:userId',
    PastMatches: 'past-matches',
    CanPlay: 'can-play',
    Friends: 'friends',
    Blocked: 'settings/blocked',
    Calendar: 'settings/calendar',
    EditProfile: 'settings/profile',
    Moderation: 'desk/reports',
    Report: 'desk/takings',
    NewCentre: 'desk/new',
    ManageCentre: 'desk/:centreId',
    EditCentre: 'desk/:centreId/details',
    EditPitch: 'desk/:centreId/pitch',
    Staff: 'desk/:centreId/staff',
    Clashes: 'desk/:centreId/clashes',
    Hours: 'desk/:centreId/hours',
    Prices: 'desk/:centreId/prices',
    Closures: 'desk/:centreId/closures',
    NewClosure: 'desk/:centreId/closures/new',
    DeskSearch: 'desk/:centreId/search',
    DeskFeed: 'desk/:centreId/feed',
    ToRefund: 'desk/:centreId/refunds',
    Customer: 'desk/:centreId/customers/:customerId',
  },
};

// No address holds anything else before its query.
const PATH = /^[a-z\d/-]*[a-z\d]/i;
const QUERY = /\?[^#]*/;

/** Drops what a chat app has stuck to a path, which may not even decode. */
export function stateOfAddress(address: string): ReturnType<typeof getStateFromPath> {
  const path = PATH.exec(address)?.[0] ?? '';
  const state = getStateFromPath(path + (QUERY.exec(address)?.[0] ?? ''), addresses);
  const screen = state?.routes[1];
  if (!screen || !path.startsWith('/desk/')) return state;

  // Back from a screen of the desk leads to its centre's diary.
  const { centreId }: { centreId?: string } = screen.params ?? {};
  const diary = { name: 'Centre', ...(centreId && { params: { centreId } }) };
  return { ...state, routes: [{ name: 'Tabs', state: { routes: [diary] } }, screen] };
}
