import { BUILT_IN_ITEMS } from '@/features/import/job/accountContext';
import { EMPTY_ACCOUNT, readFileAnswers } from '@tests/support/importFiles';
import { listKnownItems } from '../knownItems';
import { readImportText } from '../readImportFile';
import { getMatchItem, listItemMatches, replaceColumnMatch } from '../spreadsheet/editMatches';
import { listScaleQuestions } from '../spreadsheet/scales';
import { suggestColumnMatches } from '../spreadsheet/suggestMatches';

const KNOWN_ITEMS = listKnownItems(EMPTY_ACCOUNT, BUILT_IN_ITEMS);

/** Each of `lines` is one day's cells, from 2026-01-11. */
function buildCsv(headings, ...lines) {
  return [`Date,${headings}`, ...lines.map((line, index) => `2026-01-${11 + index},${line}`)].join(
    '\n',
  );
}

function suggestMatches(text, knownItems = KNOWN_ITEMS) {
  return suggestColumnMatches(readImportText(text).sheet, knownItems);
}

function readCard(headings, line) {
  return readFileAnswers(buildCsv(headings, line)).cards['2026-01-11'];
}

describe('suggested matches', () => {
  it.each([
    ['Overall mood', '3', 'mood', undefined],
    ['Urge to self harm (0-5)', '3', 'target', 'Self-harm'],
    ['SelfHarmUrge', '3', 'target', 'Self-harm'],
    ['SI', '3', 'target', 'Suicide'],
    ['Self-harm', 'no', 'acted', 'Self-harm'],
    ['Self-harm (acted)', '1', 'acted', 'Self-harm'],
    ['Bingeing count', '2', 'count', 'Bingeing'],
    ['Gambling urge', '3', 'target', 'Gambling'],
    ['Irritability (0–5)', '3', 'target', 'Irritability'],
    ['opposite_action', '5', 'skill', 'Opposite Action'],
    ['Urge surfing', '5', 'skill', 'Urge Surfing'],
    ['Pros & Cons', '5', 'skill', 'Pros and Cons'],
    ['Hours of sleep', '7', 'activity', 'Sleep'],
    ['Meds (Y/N)', 'y', 'activity', 'Medication as prescribed'],
    ['Comments', 'Fine', 'note', undefined],
    ['Client ID', '4', 'ignored', undefined],
  ])('for %p with the value %p is %s %p', (heading, value, expectedRole, expectedLabel) => {
    const { match } = suggestMatches(buildCsv(heading, value))[1];

    expect([match.role, getMatchItem(match)?.label]).toEqual([expectedRole, expectedLabel]);
  });

  it('prefers the account’s own target to the built-in one', () => {
    const ownTarget = { id: 'own', label: 'Suicidal thoughts', kind: 'thought', deletedAt: null };
    const account = {
      ...EMPTY_ACCOUNT,
      listRows: (name) => (name === 'targets' ? [ownTarget] : []),
    };

    const [, { match }] = suggestMatches(
      buildCsv('Suicide', '2'),
      listKnownItems(account, BUILT_IN_ITEMS),
    );

    expect(match.target.id).toBe('own');
  });

  it('prefers a Date column to a form’s timestamp', () => {
    const { cards } = readFileAnswers('Timestamp,Date,Mood\n2026-01-12 00:30,2026-01-11,3');

    expect(cards).toEqual({ '2026-01-11': { mood: 3 } });
  });

  it('completes repeated headings from the merged cells above them', () => {
    const text = 'Date,Self-harm,,Suicide,\n,Urge,Acted,Urge,Acted\n2026-01-11,4,y,1,n';

    expect(readFileAnswers(text).cards['2026-01-11']).toEqual({
      'Self-harm': { rating: 4, acted: true },
      Suicide: { rating: 1, acted: false },
    });
  });

  it('gives a new target’s rating and acted columns one behaviour', () => {
    const [, rating, acted] = suggestMatches(buildCsv('Gambling urge,Gambling acted', '3,no'));

    expect(rating.match.target).toEqual({ ...acted.match.target, kind: 'behaviour' });
  });
});

describe('editing matches', () => {
  it('moves the date to the column that the user chooses', () => {
    const columns = suggestMatches(buildCsv('Filled in', '2026-01-12'));

    const editedColumns = replaceColumnMatch(columns, columns[1].column, { role: 'date' });

    expect(editedColumns.map(({ match }) => match.role)).toEqual(['ignored', 'date']);
  });

  it('offers a new item first, then the known ones', () => {
    const columns = suggestMatches(buildCsv('SI', '2'));

    expect([...listItemMatches(columns[1], columns, KNOWN_ITEMS).keys()].slice(0, 2)).toEqual([
      'SI',
      'Suicide',
    ]);
  });
});

describe('scales', () => {
  it.each([
    ['Mood (0-5),Shame (0-5)', '5,0', []],
    ['Shame,Fear', '5,0', ['unstated']],
    ['Shame (0-10)', '2', ['stated']],
    ['Mood 1 to 5', '2', ['stated']],
    ['Shame out of 10', '2', ['stated']],
    ['Shame,Fear', '8,9', ['observed']],
    ['Shame,Suicide', '8,4', ['observed', 'uncertain']],
    ['Wise Mind', 'x', ['skill']],
    ['Wise Mind', '1', ['skill']],
    ['Wise Mind', '5', ['unstatedSkill']],
    ['Wise Mind (0-7)', '1', []],
  ])('for %p with %p asks %j', (headings, line, expectedCauses) => {
    const questions = listScaleQuestions(suggestMatches(buildCsv(headings, line)));

    expect(questions.map(({ cause }) => cause)).toEqual(expectedCauses);
  });

  it.each([
    ['0', 0],
    ['1', 1],
    ['6', 3],
    ['7', 4],
    ['10', 5],
  ])('converts %s of 10 to %i', (value, rating) => {
    expect(readCard('Shame (0-10)', value)).toEqual({ Shame: { rating } });
  });

  it('does not take a row of totals for another scale', () => {
    const questions = listScaleQuestions(suggestMatches(`${buildCsv('Shame', '4', '5')}\nTotal,9`));

    expect(questions).toMatchObject([{ cause: 'unstated' }]);
  });

  it('reads scales and units from a row below the header', () => {
    expect(readFileAnswers('Date,Suicide,Walk\n,0-10,hours\n2026-01-11,4,1')).toEqual({
      cards: { '2026-01-11': { Suicide: { rating: 2 }, Walk: 60 } },
      skippedItems: [],
    });
  });

  it('leaves a skill that is not ticked unanswered', () => {
    expect(readCard('Wise Mind,STOP', 'x,no')).toEqual({ 'Wise Mind': 4 });
  });
});

describe('cells', () => {
  it.each([
    ['Sleep', '6:30', 390],
    ['Sleep', '7h 15m', 435],
    ['Sleep', '420', 420],
    ['Walk', '20 min', 20],
    ['Walk (hours)', '.5', 30],
  ])('reads %s of %p as %i minutes', (heading, value, expectedMinutes) => {
    expect(Object.values(readCard(heading, value))).toEqual([expectedMinutes]);
  });

  it('reads a number of times as acted', () => {
    expect(readCard('Bingeing acted', '3')).toEqual({ Bingeing: { acted: true, count: 3 } });
  });

  it.each([
    ['Shame (0-5)', '6'],
    ['Shame', '#N/A'],
    ['Sleep (hours)', '25'],
    ['Sleep (hours)', 'about 7'],
    ['Walk (minutes)', '1.200'],
    ['Bingeing acted', 'maybe'],
  ])('reports %s of %p, and keeps the rest of the row', (heading, value) => {
    expect(readFileAnswers(buildCsv(`${heading},Mood`, `${value},3`))).toEqual({
      cards: { '2026-01-11': { mood: 3 } },
      skippedItems: [{ reason: 'invalidValue', lineNumber: 2, excerpt: `${heading}: ${value}` }],
    });
  });

  it('joins several note columns under their headings', () => {
    expect(readCard('Notes,What happened', 'Tired,A row').note).toBe(
      'Notes: Tired\n\nWhat happened: A row',
    );
  });
});

it('keeps the first answer and both notes of a repeated day, and reports the second answer', () => {
  expect(readFileAnswers('Date,Mood,Notes\n2026-01-11,3,One\n2026-01-11,1,Two')).toEqual({
    cards: { '2026-01-11': { mood: 3, note: 'One\n\nTwo' } },
    skippedItems: [{ reason: 'repeatedAnswer', lineNumber: 3, excerpt: 'Mood: 1' }],
  });
});
