export {
  assembleCards,
  assembleDeletedCards,
  countRestoreDaysLeft,
  isActivityAnswered,
  isSkillAnswered,
  isTargetAnswered,
  type CardRows,
  type DiaryCard,
} from './assemble';
export {
  hasBuiltInLabel,
  matchesBuiltInItem,
  type BuiltInActivity,
  type BuiltInItem,
  type BuiltInTarget,
} from './builtInItems';
export {
  findLatestMissedDate,
  getEveningDate,
  getEveningDateAt,
  getOpenCardDate,
  type CardDateContext,
} from './cardDate';
export { listDayItems, type DayItem } from './dayItems';
export {
  buildAnswerEdits,
  buildCardCopyEdits,
  buildCardDeleteEdits,
  buildCardReplaceEdits,
  buildCardRestoreEdits,
  buildEmptyEntryFields,
  buildEmptySkillFields,
  listItemAnswers,
  type ActivityItem,
  type CardAnswer,
  type SkillItem,
  type TargetItem,
} from './edits';
export {
  buildItemAddEdits,
  createOwnItem,
  getItemAllowance,
  isCustomization,
  ITEM_SECTIONS,
  listMissingStandardItems,
  listUnusedBuiltInItems,
  pickItemDetails,
  type CardItem,
  type ItemDetails,
  type ItemSection,
  type ItemSectionState,
} from './itemEdits';
export { isCardReplaced, needsCardReconciliation, reconcileCardRow } from './merge';
export type { LastRaise } from './mergeRatingRaise';
export { buildNoteEdits, type NoteDraft } from './noteDraft';
export { getNextStep, parseCount, parseHoursAsMinutes, parseMinutes } from './quantities';
export {
  isSkillHelpful,
  isSkillUsed,
  isStrongRating,
  mergeSkillRating,
  MIN_STRONG_RATING,
  shouldOfferCrisisHelp,
} from './ratings';
export {
  ACTIVITY_DISPLAY_UNITS,
  ACTIVITY_UNITS,
  activitySchema,
  cardSkillSchema,
  diaryEntrySchema,
  entryActivitySchema,
  entrySkillSchema,
  entryTargetSchema,
  getEntryItemId,
  MAX_ACTED_COUNT,
  MAX_ACTIVITY_MINUTES,
  MAX_CARD_SECTION_ITEM_COUNT,
  MAX_MOOD,
  MAX_NOTE_LENGTH,
  MAX_SKILL_RATING,
  MAX_TARGET_RATING,
  moodField,
  pickActivityDetails,
  pickTargetDetails,
  TARGET_KINDS,
  targetSchema,
  type Activity,
  type ActivityDetails,
  type ActivityUnit,
  type CardSkill,
  type DiaryEntry,
  type EntryActivity,
  type EntrySkill,
  type EntryTarget,
  type Target,
  type TargetDetails,
  type TargetKind,
  type VoiceCheckIn,
} from './schemas';
export { getTargetGroup, TARGET_GROUPS, type TargetGroup } from './targetGroups';
