import { userSchema } from '../account/schemas';
import { affirmationScheduleSchema } from '../affirmations/schemas';
import { sessionTopicSchema } from '../agenda/schemas';
import { assessmentResponseSchema, type AssessmentAssignment } from '../assessments/schemas';
import {
  activitySchema,
  cardSkillSchema,
  diaryEntrySchema,
  entryActivitySchema,
  entrySkillSchema,
  entryTargetSchema,
  targetSchema,
} from '../card/schemas';
import { crisisItemSchema, safetyPlanItemSchema } from '../crisis/schemas';
import { homeworkItemSchema } from '../homework/schemas';
import { journalEntrySchema } from '../journal/schemas';
import { meditationReferenceSchema, meditationSessionSchema } from '../meditations/schemas';
import { quizAttemptSchema } from '../quiz/schemas';
import { reminderSchema } from '../reminders/schemas';
import type { ShareGrant } from '../sharing/schemas';
import { customSkillSchema } from '../skills/schemas';
import type { Entitlement } from '../subscription/entitlement';
import { unmergedTextSchema } from '../sync/schemas';
import type { VoiceLink } from '../voice/schemas';
import { pinnedWorksheetSchema } from '../worksheets/schemas';
import type { OptionalField } from './defaults';
import type { BaseRow, RowOf } from './row';

/** The collections that a user edits through the write queue. `firestore.rules` mirrors each schema. */
export const ROW_SCHEMAS = {
  users: userSchema,
  skills: customSkillSchema,
  cardSkills: cardSkillSchema,
  targets: targetSchema,
  activities: activitySchema,
  diaryEntries: diaryEntrySchema,
  entryTargets: entryTargetSchema,
  entrySkills: entrySkillSchema,
  entryActivities: entryActivitySchema,
  journalEntries: journalEntrySchema,
  crisisItems: crisisItemSchema,
  safetyPlanItems: safetyPlanItemSchema,
  pinnedWorksheets: pinnedWorksheetSchema,
  assessmentResponses: assessmentResponseSchema,
  quizAttempts: quizAttemptSchema,
  meditationSessions: meditationSessionSchema,
  meditationFavorites: meditationReferenceSchema,
  hiddenMeditations: meditationReferenceSchema,
  homeworkItems: homeworkItemSchema,
  sessionTopics: sessionTopicSchema,
  unmergedTexts: unmergedTextSchema,
  reminders: reminderSchema,
  affirmationSchedules: affirmationScheduleSchema,
};

export type EditableCollection = keyof typeof ROW_SCHEMAS;

/** Collections that the phone pulls but never queues a write for. */
interface PullOnlyRows {
  entitlements: BaseRow & Entitlement;
  assessmentAssignments: AssessmentAssignment;
  shareGrants: ShareGrant;
  voiceLinks: VoiceLink;
}

type Rows = { [Name in EditableCollection]: RowOf<(typeof ROW_SCHEMAS)[Name]> } & PullOnlyRows;

export type CollectionName = keyof Rows;
export type Row<Name extends CollectionName> = Rows[Name];

type OwnFields<Name extends CollectionName> = Omit<Row<Name>, keyof BaseRow>;

/** The fields that a writer supplies. It may leave out those that have a default. */
export type RowFields<Name extends CollectionName> = Omit<OwnFields<Name>, OptionalField<Name>> &
  Partial<OwnFields<Name>>;

export const EDITABLE_COLLECTIONS = Object.keys(ROW_SCHEMAS) as EditableCollection[];

export const PULL_ONLY_COLLECTIONS: (keyof PullOnlyRows)[] = [
  'entitlements',
  'assessmentAssignments',
  'shareGrants',
  'voiceLinks',
];

export const COLLECTIONS: CollectionName[] = [...EDITABLE_COLLECTIONS, ...PULL_ONLY_COLLECTIONS];

export const CARD_ITEM_COLLECTIONS = ['entryTargets', 'entrySkills', 'entryActivities'] as const;
export const CARD_COLLECTIONS = ['diaryEntries', ...CARD_ITEM_COLLECTIONS] as const;
export type CardCollection = (typeof CARD_COLLECTIONS)[number];

/** Collections that grow with time. Their rows have a local `date`, and load by date range. */
export const DATED_COLLECTIONS = [
  ...CARD_COLLECTIONS,
  'journalEntries',
  'assessmentResponses',
  'quizAttempts',
  'meditationSessions',
  'homeworkItems',
] as const;

export type DatedCollection = (typeof DATED_COLLECTIONS)[number];
export type UndatedCollection = Exclude<CollectionName, DatedCollection>;

export function isDatedCollection(collection: CollectionName): collection is DatedCollection {
  return DATED_COLLECTIONS.some((name) => name === collection);
}

export function isCardCollection(collection: CollectionName): collection is CardCollection {
  return CARD_COLLECTIONS.some((name) => name === collection);
}

/** True for the user's undated collections. A commit to one also touches the user row, which tells other phones to pull. */
export function isConfigurationCollection(collection: CollectionName): boolean {
  return collection in ROW_SCHEMAS && collection !== 'users' && !isDatedCollection(collection);
}

export function getCollectionPath(uid: string, collection: CollectionName): string {
  return collection === 'users' ? 'users' : `users/${uid}/${collection}`;
}

export function getRowPath(uid: string, collection: CollectionName, id: string): string {
  return `${getCollectionPath(uid, collection)}/${id}`;
}

/** Returns a key that identifies a row within one account. */
export function getRowKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}
