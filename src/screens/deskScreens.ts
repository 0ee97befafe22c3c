// All that only staff and admins see. A browser fetches it as one file, so that it is whole when offline.
export { DeskScreen } from './Desk/DeskScreen';
export { ClashesScreen } from './Desk/ClashesScreen';
export { FeedScreen } from './Desk/FeedScreen';
export { SearchScreen } from './Desk/SearchScreen';
export { ToRefundScreen } from './Desk/takings/ToRefundScreen';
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
