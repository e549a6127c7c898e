import { countSharedDays } from '../plan/summary';

const ITEMS = [
  { type: 'card', date: '2026-01-09' },
  { type: 'card', date: '2026-01-10' },
  { type: 'row', collection: 'journalEntries', fields: { date: '2026-01-10' } },
  { type: 'row', collection: 'journalEntries', fields: { date: '2026-01-11' } },
  { type: 'row', collection: 'assessmentResponses', fields: { date: '2026-01-12' } },
  { type: 'row', collection: 'homeworkItems', fields: { date: '2026-01-13' } },
];

it.each([
  ['active', { card: true }, 1],
  ['active', { analytics: true }, 1],
  ['active', { card: true, journal: true, assessments: true }, 3],
  ['active', {}, 0],
  ['pending', { card: true }, 1],
  ['revoked', { card: true }, 0],
])(
  'counts the imported days that a grant with status %s and %j covers',
  (status, scopes, expectedCount) => {
    expect(countSharedDays(ITEMS, { status, scopes, startDate: '2026-01-10' })).toBe(expectedCount);
  },
);
