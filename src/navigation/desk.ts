import { screenOnDemand } from '../components/primitives/onDemand';

const load = () => import('../screens/deskScreens');

/** The screens of staff and admins, which a player's browser never fetches. */
export const desk = {
  Centre: screenOnDemand('Centre', async () => (await load()).CentreScreen),
  Clashes: screenOnDemand('Centre', async () => (await load()).ClashesScreen),
  EditCentre: screenOnDemand('Centre', async () => (await load()).EditCentreScreen),
  EditPitch: screenOnDemand('Centre', async () => (await load()).EditPitchScreen),
  ManageCentre: screenOnDemand('Centre', async () => (await load()).ManageCentreScreen),
  NewCentre: screenOnDemand('Centre', async () => (await load()).NewCentreScreen),
  Staff: screenOnDemand('Centre', async () => (await load()).StaffScreen),
  Moderation: screenOnDemand('Centre', async () => (await load()).ModerationScreen),
};
