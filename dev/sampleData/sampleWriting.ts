import { addDays, DAY_MS, type RowFields } from '@midpath/core';
import { buildSeedRow, type SeedContext, type SeedRow } from './seedRow';

const JOURNAL_ENTRIES = [
  {
    daysAgo: 1,
    mood: 4,
    title: 'I went anyway',
    body: '<div>Every part of me wanted to cancel dinner. I checked the facts, and nobody there had ever been unkind to me. I stayed two hours and laughed more than once.</div>',
  },
  {
    daysAgo: 4,
    mood: 1,
    title: 'After the phone call',
    body: '<div>The old story came back: that I’m too much. I named it as <b>shame</b> and sat on the kitchen floor until it eased. It did ease. I want to remember that it took about twenty minutes.</div>',
  },
  {
    daysAgo: 9,
    mood: 3,
    title: 'For Thursday’s session',
    body: '<div>Things to bring up:</div><ul><li>Sunday evenings are still the hardest</li><li>Asking for a later start at work</li></ul>',
  },
  {
    daysAgo: 38,
    mood: 2,
    title: 'Small steps',
    body: '<div>Showered, ate lunch, answered one message. It doesn’t look like much, and it was a lot.</div>',
  },
];

const SAFETY_PLAN: Omit<RowFields<'safetyPlanItems'>, 'order'>[] = [
  { step: 'warningSigns', text: 'I stop answering messages', contact: null },
  { step: 'warningSigns', text: 'Two bad nights in a row', contact: null },
  { step: 'copingStrategies', text: 'Walk around the block with music on', contact: null },
  { step: 'distractions', text: 'The café by the library', contact: null },
  { step: 'supporters', text: 'My sister', contact: '(202) 555-0142' },
  { step: 'professionals', text: 'My therapist’s coaching line', contact: '(202) 555-0178' },
  { step: 'environment', text: 'Stay at my sister’s for the night', contact: null },
];

const PHQ9_RESPONSES = [
  { daysAgo: 70, answers: [2, 3, 2, 2, 2, 2, 2, 1, 1] },
  { daysAgo: 42, answers: [2, 2, 2, 2, 1, 2, 2, 1, 0] },
  { daysAgo: 14, answers: [1, 2, 1, 2, 1, 2, 1, 0, 0] },
];

/** Journal entries, crisis content, assessments and a reminder, as a long-time user would have. */
export function buildSampleWritingRows(context: SeedContext): SeedRow[] {
  const { today, now } = context;
  return [
    ...JOURNAL_ENTRIES.map(({ daysAgo, ...entry }) =>
      buildSeedRow(context, 'journalEntries', `journal-${daysAgo}`, {
        ...entry,
        kind: 'freeText',
        date: addDays(today, -daysAgo),
      }),
    ),
    ...SAFETY_PLAN.map((item, order) =>
      buildSeedRow(context, 'safetyPlanItems', `plan-${order}`, { ...item, order }),
    ),
    ...PHQ9_RESPONSES.map(({ daysAgo, answers }) =>
      buildSeedRow(context, 'assessmentResponses', `response-${daysAgo}`, {
        date: addDays(today, -daysAgo),
        assessmentId: 'phq-9',
        answers,
        total: answers.reduce((sum, answer) => sum + answer),
        difficulty: 1,
        assignedBy: null,
        assignmentId: null,
        completedAt: now - daysAgo * DAY_MS,
      }),
    ),
    buildSeedRow(context, 'crisisItems', 'sister', {
      title: 'Talk to my sister',
      steps: 'Ask her to stay on the line',
      contact: '(202) 555-0142',
      builtIn: false,
      order: 0,
    }),
    buildSeedRow(context, 'reminders', 'evening', {
      type: 'diary',
      time: '20:00',
      days: [0, 1, 2, 3, 4, 5, 6],
      message: null,
      enabled: true,
    }),
  ];
}
