export {
  CHAIN_LINK_KINDS,
  parseWorksheetAnswers,
  type ChainLink,
  type ChainLinkKind,
  type WorksheetAnswer,
  type WorksheetAnswers,
} from './answers';
export { listAddedLines, renderWorksheetBody } from './body';
export type * from './definition';
export {
  areAnswerFieldsTooLong,
  buildAnswerFields,
  buildWorksheetEdit,
  CHAIN_WORKSHEET_ID,
  createWorksheetDraft,
  hasDraftChanges,
  MISSING_LINKS_WORKSHEET_ID,
  type WorksheetDraft,
  type WorksheetSubject,
} from './drafts';
export {
  buildLinkItem,
  formatWorksheetRating,
  listAnswerItems,
  listChosenOptions,
  type AnswerItem,
} from './items';
export { pickAnswerFields, readEntryAnswers, type AnswerFields } from './readEntryAnswers';
export {
  buildResultBlocks,
  pairItems,
  type AnswersBlock,
  type ChangeBlock,
  type ResultBlock,
  type ScoreBlock,
} from './result';
export { pinnedWorksheetSchema } from './schemas';
export {
  ADDED_TEXT_STEP_ID,
  areConditionsMet,
  getAnswerLength,
  getChainLinks,
  getChosenOptionIds,
  listAbandonedSteps,
  listActiveSteps,
  listTypedTexts,
  MAX_WORKSHEET_ANSWER_LENGTH,
  MAX_WORKSHEET_ITEM_COUNT,
  MAX_WORKSHEET_RATING,
  normalizeWorksheetAnswer,
  pickFinalAnswers,
  splitLines,
} from './steps';
