export { buildExcessItemEdits } from './buildExcessItemEdits';
export { mergeOperations, type MergedRow } from './merge';
export {
  applyPendingWrites,
  buildRowWrite,
  computeUpdatedAt,
  createShortId,
  type Operation,
  type RowWrite,
  type StampedOperation,
} from './operation';
export { inferRefusalReason, type RefusalReason } from './refusals';
export { unmergedTextSchema, type UnmergedText } from './schemas';
export { isTextField } from './textFields';
