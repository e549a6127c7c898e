export { DateRow, DateSheet } from './DateRow';
export { DiscardChangesDialog, DiscardChangesGuard } from './DiscardChanges';
export { FormSheet } from './FormSheet';
export { TimeRow } from './TimeRow';
