export * from './assemble';
export * from './builtInItems';
export * from './edits';
export { needsCardReconciliation, reconcileCardRow } from './merge';
export * from './noteDraft';
export * from './ratings';
export * from './schemas';
export * from './starterEdits';
export * from './targetGroups';
