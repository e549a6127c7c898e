import { userSchema } from '../account/schemas';
import { affirmationScheduleSchema } from '../affirmations/schemas';
import { sessionTopicSchema } from '../agenda/schemas';
import { assessmentResponseSchema } from '../assessments/schemas';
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
import { customSkillSchema } from '../skills/schemas';
import { unmergedTextSchema } from '../sync/schemas';
import { pinnedWorksheetSchema } from '../worksheets/schemas';
import type { EditableCollection } from './collections';

/** `firestore.rules` mirrors each schema. They are apart from the list of collections, which launch needs. */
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
} satisfies Record<EditableCollection, unknown>;
