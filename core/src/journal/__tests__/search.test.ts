import { getJournalPreview, searchJournalEntries } from '../search';

const ENTRIES = [
  { id: 'cafe', title: 'At the café', body: '<div>I didn’t <b>can</b>cel.</div>' },
  { id: 'work', title: 'Work', body: '<div>Q&amp;A went well 🌱</div><div>שלום</div>' },
];

describe('searchJournalEntries', () => {
  it.each([
    ['  ', ['cafe', 'work']],
    ['CAFE', ['cafe']],
    ["didn't", ['cafe']],
    ['cancel', ['cafe']],
    [' well   work ', ['work']],
    ['q&a', ['work']],
    ['🌱', ['work']],
    ['שלום', ['work']],
    ['cafe work', []],
    ['div', []],
    ['.*', []],
  ])('for %p returns %j', (query, expectedIds) => {
    expect(searchJournalEntries(ENTRIES, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('getJournalPreview', () => {
  const entry = {
    title: 'Walk',
    body: `<div>First</div><div><br></div><div>${'word '.repeat(200)}Heron.</div>`,
  };

  it('starts at the beginning, without blank lines', () => {
    expect(getJournalPreview(entry, '')).toMatch(/^First\nword /);
  });

  it('moves to a match that is far into the body', () => {
    expect(getJournalPreview(entry, 'walk heron')).toBe(`… ${'word '.repeat(8)}Heron.`);
  });
});
