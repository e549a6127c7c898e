import { array, boolean, object, type InferType } from 'yup';
import {
  copiedLabelField,
  defineEnum,
  defineInteger,
  defineText,
  idField,
  instantField,
  labelField,
  localDateField,
  orderField,
} from '../rows/fields';
import type { RowOf } from '../rows/row';
import { skillModuleField } from '../skills/schemas';

export const MAX_MOOD = 5;
export const MAX_TARGET_RATING = 5;
export const MAX_SKILL_RATING = 7;
export const MAX_ACTIVITY_MINUTES = 1440;
export const MAX_ACTED_COUNT = 999;
export const MAX_NOTE_LENGTH = 5000;
/** Active items per card section. It keeps a month of rows under Android's 2 MB value limit. */
export const MAX_CARD_SECTION_ITEM_COUNT = 75;

export const TARGET_KINDS = ['urge', 'thought', 'feeling', 'behaviour'] as const;
export const ACTIVITY_UNITS = ['toggle', 'minutes'] as const;
export const ACTIVITY_DISPLAY_UNITS = ['hours'] as const;

export type TargetKind = (typeof TARGET_KINDS)[number];
export type ActivityUnit = (typeof ACTIVITY_UNITS)[number];

export const moodField = defineInteger(0, MAX_MOOD).nullable();
const skillRatingField = defineInteger(0, MAX_SKILL_RATING);

/** The row id is `skillId`. */
export const cardSkillSchema = object({
  skillId: idField,
  order: orderField,
  active: boolean().required(),
});

const targetDetailFields = {
  label: labelField,
  kind: defineEnum(TARGET_KINDS),
  /** Life-threatening, the first rank of the target hierarchy. */
  isSafetyRelated: boolean().required(),
  /** The second rank. A target with neither flag concerns quality of life. */
  isTherapyInterfering: boolean().required(),
};

const activityDetailFields = {
  label: labelField,
  unit: defineEnum(ACTIVITY_UNITS),
  /** How a `minutes` value is entered and shown. The stored value stays in minutes. */
  displayUnit: defineEnum(ACTIVITY_DISPLAY_UNITS).nullable(),
};

export const targetSchema = object({
  ...targetDetailFields,
  active: boolean().required(),
  order: orderField,
});

export const activitySchema = object({
  ...activityDetailFields,
  active: boolean().required(),
  order: orderField,
});

/** The row id is `date`, so two offline phones cannot create two cards for one day. */
export const diaryEntrySchema = object({
  date: localDateField,
  mood: moodField,
  note: defineText(MAX_NOTE_LENGTH).nullable(),
  source: defineEnum(['app', 'voice', 'merged']),
  /** When a new card replaced a deleted one. */
  replacedAt: instantField.nullable(),
  /** Release 1.0's `replacedAt`. A phone on that release discards every earlier answer, so later ones never set it. */
  clearedAt: instantField.nullable(),
  /** True for a card that was made in another app or a spreadsheet. */
  isImported: boolean().required(),
  /** True once the user has tapped "Save card". It skips that day's diary reminder. */
  isFinished: boolean().required(),
  /** True from a merge of two phones' notes until the note's next edit. */
  hasMergedText: boolean().required(),
});

// Each answer copies its item's label and kind, so that reading a card needs no card configuration.
const entryItemFields = { entryId: localDateField, date: localDateField };

export const entryTargetSchema = object({
  ...entryItemFields,
  ...targetDetailFields,
  label: copiedLabelField,
  targetId: idField,
  rating: defineInteger(0, MAX_TARGET_RATING).nullable(),
  acted: boolean().defined().nullable(),
  /** How many times, or how many drinks. It has no meaning unless `acted` is true. */
  count: defineInteger(1, MAX_ACTED_COUNT).nullable(),
});

const voiceCheckInSchema = object({
  rating: skillRatingField,
  previousRating: skillRatingField.nullable(),
  checkedInAt: instantField,
});

export const entrySkillSchema = object({
  ...entryItemFields,
  skillId: idField,
  label: copiedLabelField,
  module: skillModuleField,
  rating: skillRatingField.nullable(),
  /** Appended by the server only, with strictly increasing `checkedInAt`. */
  voiceCheckIns: array(voiceCheckInSchema.required()).required(),
});

export const entryActivitySchema = object({
  ...entryItemFields,
  ...activityDetailFields,
  label: copiedLabelField,
  activityId: idField,
  /** Minutes, or a toggle's 1 for yes and 0 for no. */
  value: defineInteger(0, MAX_ACTIVITY_MINUTES).nullable(),
});

export type CardSkill = RowOf<typeof cardSkillSchema>;
export type Target = RowOf<typeof targetSchema>;
export type Activity = RowOf<typeof activitySchema>;
export type DiaryEntry = RowOf<typeof diaryEntrySchema>;
export type EntryTarget = RowOf<typeof entryTargetSchema>;
export type EntrySkill = RowOf<typeof entrySkillSchema>;
export type EntryActivity = RowOf<typeof entryActivitySchema>;
export type VoiceCheckIn = InferType<typeof voiceCheckInSchema>;

export type TargetDetails = Pick<Target, keyof typeof targetDetailFields>;
export type ActivityDetails = Pick<Activity, keyof typeof activityDetailFields>;

export function pickTargetDetails(target: TargetDetails): TargetDetails {
  const { label, kind, isSafetyRelated, isTherapyInterfering } = target;
  return { label, kind, isSafetyRelated, isTherapyInterfering };
}

export function pickActivityDetails({
  label,
  unit,
  displayUnit,
}: ActivityDetails): ActivityDetails {
  return { label, unit, displayUnit };
}

export function getEntryItemId(date: string, itemId: string): string {
  return `${date}_${itemId}`;
}
