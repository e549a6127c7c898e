export * from './assemble';
export * from './edits';
export { needsCardReconciliation, reconcileCardRow } from './merge';
export * from './noteDraft';
export * from './ratings';
export * from './schemas';
export * from './starterEdits';
