// The screens of staff and admins, which a player's browser never fetches.
import { screenOnDemand } from '../components/primitives/onDemand';

const load = () => import('../screens/deskScreens');

export const DeskTab = screenOnDemand('Centre', async () => (await load()).DeskScreen);

export const staffScreens = {
  Clashes: screenOnDemand('Centre', async () => (await load()).ClashesScreen),
  Customer: screenOnDemand('Centre', async () => (await load()).CustomerScreen),
  ToRefund: screenOnDemand('Centre', async () => (await load()).ToRefundScreen),
  DeskFeed: screenOnDemand('Centre', async () => (await load()).FeedScreen),
  DeskSearch: screenOnDemand('Centre', async () => (await load()).SearchScreen),
  EditCentre: screenOnDemand('Centre', async () => (await load()).EditCentreScreen),
  EditPitch: screenOnDemand('Centre', async () => (await load()).EditPitchScreen),
  Closures: screenOnDemand('Centre', async () => (await load()).ClosuresScreen),
  Hours: screenOnDemand('Centre', async () => (await load()).HoursScreen),
  NewClosure: screenOnDemand('Centre', async () => (await load()).NewClosureScreen),
  Prices: screenOnDemand('Centre', async () => (await load()).PricesScreen),
  Report: screenOnDemand('Centre', async () => (await load()).ReportScreen),
  ManageCentre: screenOnDemand('Centre', async () => (await load()).ManageCentreScreen),
};

export const adminScreens = {
  NewCentre: screenOnDemand('Centre', async () => (await load()).NewCentreScreen),
  Staff: screenOnDemand('Centre', async () => (await load()).StaffScreen),
  Moderation: screenOnDemand('Centre', async () => (await load()).ModerationScreen),
};

export function preloadDesk() {
  for (const screen of Object.values({ DeskTab, ...staffScreens, ...adminScreens })) screen.preload();
}
