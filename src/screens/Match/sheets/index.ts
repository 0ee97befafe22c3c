export { CentreSheet } from './CentreSheet';
export { GuestNamesDialog } from './GuestNamesDialog';
export { MoreSheet } from './MoreSheet';
export { SameAgainSheet } from './SameAgainSheet';
