export * from './DateRow';
export * from './DiscardChanges';
export * from './FormSheet';
export * from './TimeRow';
