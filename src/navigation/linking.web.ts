import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from '../types/routes';
import { cleanShareCode } from './shareLinks';

/** Gives each screen an address, so that the browser's Back and Reload work. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Starting: 'starting',
      ProfileSetup: 'welcome',
      Tabs: { screens: { Home: '', Centres: 'centres', Find: 'find', Centre: 'desk', Settings: 'settings' } },
      Schedule: 'centres/:centreId',
      BookingConfirm: 'centres/:centreId/book',
      Booking: 'bookings/:bookingId',
      Match: 'matches/:matchId',
      MatchLink: { path: 'm/:shareCode', parse: { shareCode: cleanShareCode } },
      Notifications: 'notifications',
      EditProfile: 'settings/profile',
      NewCentre: 'desk/new',
      ManageCentre: 'desk/:centreId',
      EditCentre: 'desk/:centreId/details',
      EditPitch: 'desk/:centreId/pitch',
      Staff: 'desk/:centreId/staff',
      Clashes: 'desk/:centreId/clashes',
    },
  },
};
