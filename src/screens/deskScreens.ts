// All that only staff and admins see. A browser fetches it as one file, so that it is whole when offline.
export { CentreScreen } from './Centre/CentreScreen';
export { ClashesScreen } from './Centre/ClashesScreen';
export { FeedScreen } from './Centre/FeedScreen';
export { SearchScreen } from './Centre/SearchScreen';
export { ToRefundScreen } from './Centre/takings/ToRefundScreen';
export { CustomerScreen } from './Customer/CustomerScreen';
export { ClosuresScreen } from './ManageCentre/ClosuresScreen';
export { HoursScreen } from './ManageCentre/HoursScreen';
export { NewClosureScreen } from './ManageCentre/NewClosureScreen';
export { PricesScreen } from './ManageCentre/PricesScreen';
export { EditCentreScreen } from './ManageCentre/EditCentreScreen';
export { EditPitchScreen } from './ManageCentre/EditPitchScreen';
export { ManageCentreScreen } from './ManageCentre/ManageCentreScreen';
export { NewCentreScreen } from './ManageCentre/NewCentreScreen';
export { StaffScreen } from './ManageCentre/StaffScreen';
export { ModerationScreen } from './Moderation/ModerationScreen';
export { ReportScreen } from './Report/ReportScreen';
