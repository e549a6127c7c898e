import { TEXT_FIELDS } from '../textFields';

const { title, body, worksheetAnswers } = TEXT_FIELDS.journalEntries;
const { note } = TEXT_FIELDS.diaryEntries;

it.each([
  ['two new notes', null, 'A', 'B', 'A\n\nB'],
  ['edits to different lines', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
  ['edits to adjacent lines', 'a\nb', 'a\nB', 'A\nb', 'A\nB'],
  ['two rewordings of one line', 'a', 'A', 'B', 'A\n\nB'],
  ['a removal and an addition', 'a', null, 'a\nb', 'b'],
  ['the same addition', 'a', 'a\nb', 'a\nb\nc', 'a\nb\nc'],
])('merges %s', (_case, base, earlier, later, expectedNote) => {
  expect(note.mergeVersions({ base, earlier, later })).toBe(expectedNote);
});

it('keeps two titles on one line', () => {
  expect(title.mergeVersions({ base: '', earlier: 'A', later: 'B' })).toBe('A / B');
});

it('keeps each version of a list whole', () => {
  const [base, earlier, later] = ['', '<li>b</li>', '<li>c</li>'].map(
    (item) => `<div><ul><li>a</li>${item}</ul></div>`,
  );

  expect(body.mergeVersions({ base, earlier, later })).toBe(earlier + later);
});

it('puts two unwrapped first lines in blocks of their own', () => {
  expect(body.mergeVersions({ base: '', earlier: '<b>A</b>', later: 'B' })).toBe(
    '<div><b>A</b></div><div>B</div>',
  );
});

describe('worksheet answers', () => {
  const buildText = (text) => ({ type: 'text', text });
  const buildLinks = (...links) => ({
    type: 'links',
    links: links.map(([id, text]) => ({ id, text, kind: 'thought', skill: null })),
  });

  function mergeAnswers(...versions) {
    const [base, earlier, later] = versions.map((answers) => JSON.stringify(answers));
    return JSON.parse(worksheetAnswers.mergeVersions({ base, earlier, later }));
  }

  it('keep changes to different steps', () => {
    const base = { event: buildText('a'), story: buildText('b') };

    expect(
      mergeAnswers(base, { ...base, event: buildText('A') }, { ...base, story: buildText('B') }),
    ).toEqual({ event: buildText('A'), story: buildText('B') });
  });

  it.each([
    ['both texts', buildText('a'), buildText('A'), buildText('B'), buildText('A\n\nB')],
    [
      'a text that the other phone skipped',
      buildText('a'),
      buildText('A'),
      undefined,
      buildText('A'),
    ],
    [
      'the later rating',
      undefined,
      { type: 'rating', rating: 1 },
      { type: 'rating', rating: 2 },
      { type: 'rating', rating: 2 },
    ],
    [
      'both lists’ items',
      undefined,
      { type: 'list', items: ['A'] },
      { type: 'list', items: ['B'] },
      { type: 'list', items: ['A', 'B'] },
    ],
    [
      'a reworded link that the other phone removed',
      buildLinks(['1', 'a']),
      buildLinks(['1', 'A']),
      buildLinks(['2', 'B']),
      buildLinks(['2', 'B'], ['1', 'A']),
    ],
  ])('keep %s of one step', (_case, base, earlier, later, expectedAnswer) => {
    expect(mergeAnswers({ step: base }, { step: earlier }, { step: later }).step).toEqual(
      expectedAnswer,
    );
  });
});
