import { getEntryPreview, journalFormSchema, sortJournalEntries } from '../entries';

const VALUES = { date: '2030-01-01', title: '', body: '', mood: null };

it.each([
  ['a title of 80 characters', { title: 'a'.repeat(80) }],
  ['a body of 100,000 characters', { body: 'a'.repeat(100_000) }],
])('accepts %s', (_name, changes) => {
  expect(journalFormSchema.isValidSync({ ...VALUES, ...changes })).toBe(true);
});

it('refuses an entry that has markup but no text', () => {
  const values = { ...VALUES, title: ' ', body: '<div>&nbsp;<br></div>' };

  expect(() => journalFormSchema.validateSync(values)).toThrow('title or body must contain text');
});

it('sorts by date, then by creation time, latest first', () => {
  const entries = [
    { id: 'backdated', date: '2030-01-01', createdAt: 3 },
    { id: 'morning', date: '2030-01-02', createdAt: 1 },
    { id: 'evening', date: '2030-01-02', createdAt: 2 },
  ];

  expect(sortJournalEntries(entries).map(({ id }) => id)).toEqual([
    'evening',
    'morning',
    'backdated',
  ]);
});

it.each([
  ['a rating', '<h3>Strength</h3><div>4/5</div>'],
  ['an answer that repeats the title', '<h3>What I did</h3><div>Spending</div>'],
])('leaves %s out of a worksheet’s preview', (_name, answerHtml) => {
  const body = `${answerHtml}<h3>What set it off</h3><div>A bill</div>`;

  expect(getEntryPreview({ worksheetId: 'any', title: 'Spending', body })).toBe('A bill');
});
