import { buildEmptyEntryFields, buildEmptySkillFields } from '../../card';
import { HOUR_MS } from '../../dates';
import { buildTombstone } from '../../rows';
import { MAX_VOICE_CHECK_IN_COUNT, mergeVoiceCheckIn } from '../mergeVoiceCheckIn';

const DATE = '2026-03-04';
const NOW = Date.parse('2026-03-04T12:00Z');
const SKILL = { id: 'wise-mind', name: 'Wise Mind', module: 'mindfulness' };
const BASE_ROW = { userId: 'user', createdAt: 50, updatedAt: 100, deletedAt: null };
const APP_ENTRY = {
  ...BASE_ROW,
  ...buildEmptyEntryFields(DATE),
  id: DATE,
  mood: 2,
  fieldUpdatedAt: { mood: 100 },
};

function buildSkillRow(rating) {
  const fields = buildEmptySkillFields(DATE, SKILL);
  return {
    ...BASE_ROW,
    ...fields,
    id: `${DATE}_wise-mind`,
    rating,
    fieldUpdatedAt: { rating: 100 },
  };
}

function mergeRating(rating, { storedEntry, storedRow, now = NOW } = {}) {
  const ratings = [{ skill: SKILL, rating, storedRow }];
  const result = mergeVoiceCheckIn({ uid: 'user', date: DATE, now, storedEntry, ratings });
  return { ...result, row: result.skillRows?.[0] };
}

it('creates a voice card whose rows have no edit times', () => {
  const { entry, row } = mergeRating(6);

  expect(entry).toMatchObject({ id: DATE, source: 'voice', mood: null, updatedAt: 0 });
  expect(row).toMatchObject({ label: 'Wise Mind', rating: 6, updatedAt: 0 });
  expect([entry.fieldUpdatedAt, row.fieldUpdatedAt]).toEqual([{}, {}]);
});

it('changes only the source of an app entry', () => {
  expect(mergeRating(6, { storedEntry: APP_ENTRY }).entry).toEqual({
    ...APP_ENTRY,
    source: 'merged',
  });
});

it.each([
  [3, 6, 6],
  [6, 3, 6],
  [null, 0, 0],
])('merges a stored %s and a spoken %s into %s', (previousRating, rating, expectedRating) => {
  const storedRow = buildSkillRow(previousRating);

  expect(mergeRating(rating, { storedEntry: APP_ENTRY, storedRow }).row).toEqual({
    ...storedRow,
    rating: expectedRating,
    voiceCheckIns: [{ rating, previousRating, checkedInAt: NOW }],
  });
});

it('adds nothing for an immediate repeat', () => {
  const { entry, row } = mergeRating(6);

  expect(mergeRating(6, { storedEntry: entry, storedRow: row, now: NOW + 5000 })).toMatchObject({
    entry,
    row,
  });
});

it('keeps checkedInAt increasing when the clock goes back', () => {
  const { row } = mergeRating(5, { storedRow: mergeRating(4).row, now: NOW - 1000 });

  expect(row.voiceCheckIns.map(({ checkedInAt }) => checkedInAt)).toEqual([NOW, NOW + 1]);
});

it('keeps the highest check-in when it bounds the list', () => {
  let { row } = mergeRating(7);
  for (let index = 0; index < 2 * MAX_VOICE_CHECK_IN_COUNT; index += 1) {
    row = mergeRating(index % 3, { storedRow: row }).row;
  }

  expect(row.voiceCheckIns).toHaveLength(MAX_VOICE_CHECK_IN_COUNT);
  expect(row.voiceCheckIns[0].rating).toBe(7);
});

it('refuses a deleted card', () => {
  expect(mergeRating(6, { storedEntry: { ...APP_ENTRY, deletedAt: 200 } }).status).toBe(
    'cardDeleted',
  );
});

it('treats a purged card as no card', () => {
  const { entry, row } = mergeRating(2, {
    storedEntry: buildTombstone(APP_ENTRY),
    storedRow: buildTombstone(buildSkillRow(7)),
  });

  expect([entry, row]).toMatchObject([
    { source: 'voice', deletedAt: null },
    { rating: 2, deletedAt: null },
  ]);
});

it('makes a cleared row readable again', () => {
  const storedRow = { ...buildSkillRow(null), deletedAt: NOW - HOUR_MS };

  expect(mergeRating(2, { storedEntry: APP_ENTRY, storedRow }).row.deletedAt).toBeNull();
});
