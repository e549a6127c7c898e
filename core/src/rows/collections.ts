import type { AssessmentAssignment } from '../assessments/schemas';
import type { ShareGrant } from '../sharing/schemas';
import type { Entitlement } from '../subscription/entitlement';
import type { VoiceLink } from '../voice/schemas';
import type { OptionalField } from './defaults';
import type { BaseRow, RowOf } from './row';
import type { ROW_SCHEMAS } from './rowSchemas';

/** The collections that a user edits through the write queue. */
export const EDITABLE_COLLECTIONS = [
  'users',
  'skills',
  'cardSkills',
  'targets',
  'activities',
  'diaryEntries',
  'entryTargets',
  'entrySkills',
  'entryActivities',
  'journalEntries',
  'crisisItems',
  'safetyPlanItems',
  'pinnedWorksheets',
  'assessmentResponses',
  'quizAttempts',
  'meditationSessions',
  'meditationFavorites',
  'hiddenMeditations',
  'homeworkItems',
  'sessionTopics',
  'unmergedTexts',
  'reminders',
  'affirmationSchedules',
] as const;

export type EditableCollection = (typeof EDITABLE_COLLECTIONS)[number];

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
  return (DATED_COLLECTIONS as readonly CollectionName[]).includes(collection);
}

export function isCardCollection(collection: CollectionName): collection is CardCollection {
  return CARD_COLLECTIONS.some((name) => name === collection);
}

/** True for the user's undated collections. A commit to one also touches the user row, which tells other phones to pull. */
export function isConfigurationCollection(collection: CollectionName): boolean {
  return (
    EDITABLE_COLLECTIONS.some((name) => name === collection) &&
    collection !== 'users' &&
    !isDatedCollection(collection)
  );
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
