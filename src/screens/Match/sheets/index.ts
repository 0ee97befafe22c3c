export { CentreSheet } from './CentreSheet';
export { GuestNamesDialog } from './GuestNamesDialog';
export { MoreSheet } from './MoreSheet';
export { PaymentsSheet } from './organiserDialogs';
export { SameAgainSheet } from './SameAgainSheet';
