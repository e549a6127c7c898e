import {
  buildMeditationIndex,
  countMeditationsByTeacher,
  EMPTY_MEDITATION_FILTER,
  searchMeditations,
} from '../search';

const MEDITATIONS = [
  {
    id: 'metta',
    title: 'Mettā for a Friend',
    teacher: 'Teacher Á',
    theme: 'kindness',
    durationSec: 1810,
  },
  {
    id: 'loving',
    title: 'Loving-Kindness',
    teacher: 'Teacher B',
    theme: 'kindness',
    durationSec: 310,
  },
  {
    id: 'here',
    title: 'What’s Here (Part 2)',
    teacher: 'Teacher B',
    theme: 'calm',
    durationSec: 2400,
  },
  {
    id: 'practice',
    title: 'Wise Mind',
    teacher: 'Midpath',
    theme: 'calm',
    durationSec: 600,
    captions: [],
  },
];
const index = buildMeditationIndex(MEDITATIONS, { kindness: 'Goodwill', calm: 'Calm' });

function searchIds(filter) {
  return searchMeditations(index, { ...EMPTY_MEDITATION_FILTER, ...filter }).map(({ id }) => id);
}

it('lists built-in practices first, then recordings by title', () => {
  expect(searchIds({})).toEqual(['practice', 'loving', 'metta', 'here']);
});

it.each([
  ['METTA', ['metta']],
  ['  friend   mettā ', ['metta']],
  ['loving kindness', ['loving']],
  ['lovingkindness', ['loving']],
  ["what's", ['here']],
  ['whats', ['here']],
  ['(part', ['here']],
  ['midpath calm', ['practice']],
  ['[a-z]*', []],
])('finds the query %j in %j', (query, expectedIds) => {
  expect(searchIds({ query })).toEqual(expectedIds);
});

it.each([
  ['upTo5', 'loving'],
  ['upTo15', 'practice'],
  ['upTo30', 'metta'],
  ['over30', 'here'],
])('filters the length %s by rounded minutes', (length, expectedId) => {
  expect(searchIds({ length })).toEqual([expectedId]);
});

it('requires every filter to match', () => {
  expect(searchIds({ theme: 'kindness', teacher: 'Teacher B' })).toEqual(['loving']);
});

it('orders the matching teachers by their meditation count', () => {
  expect(countMeditationsByTeacher(MEDITATIONS, 'TEACHER')).toEqual([
    { teacher: 'Teacher B', meditationCount: 2 },
    { teacher: 'Teacher Á', meditationCount: 1 },
  ]);
});
