import { buildNewUserFields } from '@midpath/core';

export const OWNER_UID = 'owner';
export const ROW_DATE = '2026-03-09';
export const ROW_TIME = Date.parse('2026-03-09T20:00:00Z');

const entryItem = { entryId: ROW_DATE, date: ROW_DATE };

const VALID_FIELDS = {
  users: { id: OWNER_UID, ...buildNewUserFields(OWNER_UID) },
  skills: {
    module: 'mindfulness',
    name: 'Walk break',
    explanation: '',
    practiceIdeas: ['After lunch'],
    isCustom: true,
    ownerId: OWNER_UID,
    archived: false,
  },
  cardSkills: { id: 'wise-mind', skillId: 'wise-mind', order: 0, active: true },
  targets: { kind: 'urge', label: 'Self-harm urge', isSafetyRelated: true, active: true, order: 0 },
  activities: { label: 'Walk', unit: 'minutes', active: true, order: 0 },
  diaryEntries: {
    id: ROW_DATE,
    date: ROW_DATE,
    mood: 3,
    note: 'A note',
    source: 'app',
    clearedAt: null,
  },
  entryTargets: {
    ...entryItem,
    id: `${ROW_DATE}_shame`,
    targetId: 'shame',
    label: 'Shame',
    kind: 'feeling',
    isSafetyRelated: false,
    rating: 2,
    acted: null,
  },
  entrySkills: {
    ...entryItem,
    id: `${ROW_DATE}_stop`,
    skillId: 'stop',
    label: 'STOP',
    module: 'distressTolerance',
    rating: 5,
    voiceCheckIns: [],
  },
  entryActivities: {
    ...entryItem,
    id: `${ROW_DATE}_walk`,
    activityId: 'walk',
    label: 'Walk',
    unit: 'minutes',
    value: 20,
  },
  journalEntries: {
    date: ROW_DATE,
    kind: 'freeText',
    title: 'Title',
    body: '<div>Body</div>',
    mood: null,
  },
  crisisItems: {
    title: 'Call my sister',
    steps: '',
    contact: '202 555 0142',
    builtIn: false,
    order: 0,
  },
  safetyPlanItems: { step: 'supporters', text: 'My sister', contact: null, order: 0 },
  assessmentResponses: {
    date: ROW_DATE,
    assessmentId: 'gad-7',
    answers: [0, 1, 2, 3, 0, 1, 2],
    total: 9,
    difficulty: null,
    assignedBy: null,
    assignmentId: null,
    completedAt: ROW_TIME,
  },
  quizAttempts: {
    date: ROW_DATE,
    module: 'mindfulness',
    score: 7,
    questionIds: Array(10).fill('question'),
    answers: Array(10).fill(1),
    takenAt: ROW_TIME,
  },
  meditationSessions: {
    date: ROW_DATE,
    meditationId: 'breath',
    title: 'Breath',
    durationSec: 120,
    startedAt: ROW_TIME,
    completed: true,
  },
  meditationFavorites: { id: 'breath', meditationId: 'breath' },
  hiddenMeditations: { id: 'breath', meditationId: 'breath' },
  homeworkItems: {
    date: ROW_DATE,
    kind: 'worksheet',
    contentId: 'check-the-facts',
    title: 'Check the Facts',
    dueDate: '2026-03-12',
    completedDate: null,
    journalEntryId: null,
  },
  pinnedWorksheets: { entryDate: '2024-05-13' },
  sessionTopics: { text: 'Sunday evenings', sourceDate: null, journalEntryId: null },
  unmergedTexts: { source: 'diaryEntries', sourceDate: ROW_DATE, text: 'A note', isHtml: false },
  reminders: { type: 'diary', time: '20:00', days: [0, 6], message: null, enabled: true },
  affirmationSchedules: {
    id: 'current',
    perDay: 2,
    windowStart: '09:00',
    windowEnd: '21:00',
    quietDays: [],
  },
};

/** Returns a row of an editable collection that the rules accept, without its optional fields. */
export function buildValidRow(collection, overrides = {}) {
  const baseRow = {
    id: 'row-1',
    userId: OWNER_UID,
    createdAt: ROW_TIME,
    updatedAt: ROW_TIME,
    deletedAt: null,
    fieldUpdatedAt: {},
  };
  return { ...baseRow, ...VALID_FIELDS[collection], ...overrides };
}
