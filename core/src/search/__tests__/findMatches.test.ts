import { findMatches } from '../findMatches';
import { buildSearchText } from '../searchText';

function searchTexts(texts, query) {
  const entries = texts.map((text) => ({
    text,
    searchFields: text.split('|').map(buildSearchText),
  }));
  return findMatches(entries, query, 'skills').map(({ text }) => text);
}

it.each([
  ['checking', 'Check'],
  ['check', 'Checking'],
  ['loved', 'Loving'],
  ['stories', 'A story'],
  ['story', 'Old stories'],
  ['sitting', 'Sit down'],
])('matches the query %j to the word form in %j', (query, text) => {
  expect(searchTexts([text], query)).toEqual([text]);
});

it('matches the start of a word that is still being typed', () => {
  expect(searchTexts(['Validation', 'Invalid'], 'vali')).toEqual(['Validation']);
});

it('does not match another word that starts with the stem', () => {
  expect(searchTexts(['Urgent', 'Urgent urge'], 'urges')).toEqual(['Urgent urge']);
});

it('ignores stop words', () => {
  expect(searchTexts(['So much', 'Rain'], 'I am in so much rain')).toEqual(['Rain']);
});

it('keeps stop words when the query has no others', () => {
  expect(searchTexts(['Therapy', 'Rain'], 'the')).toEqual(['Therapy']);
});

it('ranks the typed word above a synonym', () => {
  expect(searchTexts(['Anger', 'Furious'], 'furious')).toEqual(['Furious', 'Anger']);
});

it('lists each match of a synonym once, in order', () => {
  const texts = ['Anger, anger', '', 'Danger', 'Old anger'];

  expect(searchTexts(texts, 'furious')).toEqual(['Anger, anger', 'Old anger']);
});

it('ranks an earlier field above a later one', () => {
  expect(searchTexts(['Sun|Rain', 'Rain|Sun'], 'rain')).toEqual(['Rain|Sun', 'Sun|Rain']);
});

it('expands a phrase as one term', () => {
  expect(searchTexts(['Going out', 'Panic'], 'freaked out')).toEqual(['Panic']);
});

it('returns only the entries that match every term, if there are any', () => {
  expect(searchTexts(['Rain', 'Rain and sun'], 'sun rain')).toEqual(['Rain and sun']);
});

it('falls back to the terms that have synonyms', () => {
  expect(searchTexts(['Work', 'Anger'], 'furious about work')).toEqual(['Anger']);
});

it('falls back to the entries that match the most terms', () => {
  expect(searchTexts(['Sun', 'Fog', 'Sun and rain'], 'sun rain snow')).toEqual([
    'Sun and rain',
    'Sun',
  ]);
});

it('ignores the words of a query after the 40th', () => {
  expect(searchTexts(['Rain'], `${'xylophone '.repeat(40)}rain`)).toEqual([]);
});

describe('a misspelled word', () => {
  it.each([
    ['a missing letter', 'wather'],
    ['an extra letter', 'weaather'],
    ['a wrong letter', 'weathur'],
    ['two swapped letters', 'waether'],
    ['two edits in seven letters', 'wheathur'],
  ])('matches with %s', (_name, query) => {
    expect(searchTexts(['Weather', 'Rain'], query)).toEqual(['Weather']);
  });

  it.each([
    ['under five letters', 'rian'],
    ['two edits in six letters', 'wethur'],
    ['another first letter', 'feather'],
  ])('does not match with %s', (_name, query) => {
    expect(searchTexts(['Weather', 'Rain'], query)).toEqual([]);
  });

  it('is not corrected if an entry has it', () => {
    expect(searchTexts(['Whether', 'Weather'], 'whether')).toEqual(['Whether']);
  });

  it('matches the synonyms of its correction', () => {
    expect(searchTexts(['Work', 'Anger'], 'furoius about work')[0]).toBe('Anger');
  });
});
