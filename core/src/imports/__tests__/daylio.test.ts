import { readFileAnswers } from '@tests/support/importFiles';
import { listDaylioNames } from '../daylio/names';
import { parseDaylioCsv } from '../daylio/parseDaylioCsv';

function buildCsv(...lines) {
  return ['full_date,date,weekday,time,mood,activities,scales,note_title,note', ...lines].join(
    '\n',
  );
}

function readCard(...lines) {
  return readFileAnswers(buildCsv(...lines.map((line) => `2026-01-05,,,${line}`))).cards[
    '2026-01-05'
  ];
}

describe('parseDaylioCsv', () => {
  it('trims the names of an entry', () => {
    const { entries } = parseDaylioCsv(
      buildCsv('2026-01-05,5 janvier,lundi,21:10,tense ,"tea | films / tv ",,,'),
    );

    expect(entries).toMatchObject([
      { date: '2026-01-05', moodName: 'tense', activities: ['tea', 'films / tv'], note: '' },
    ]);
  });

  it.each([
    ['One<br><br>Two', 'One\n\nTwo'],
    ['<b>bold</b> and <strike>gone</strike>', 'bold and gone'],
    ['<ul><li>Tea</li><li>Toast</li></ul>', '• Tea\n• Toast'],
    ['=1 < 2 & 3 > 2 😞', '=1 < 2 & 3 > 2 😞'],
  ])('converts the note %p to text', (note, expectedNote) => {
    expect(parseDaylioCsv(buildCsv(`2026-01-05,,,,,,,,${note}`)).entries[0].note).toBe(
      expectedNote,
    );
  });

  it('reads an older export without note_title', () => {
    const text = 'full_date,date,weekday,time,mood,activities,note\n2019-01-05,,,9:10,meh,,Fine';

    expect(parseDaylioCsv(text).entries).toMatchObject([{ title: '', note: 'Fine' }]);
  });

  it('reports the line of a skipped row after a note of several lines', () => {
    const text = buildCsv('2026-01-05,,,,meh,,,,"One\nTwo"', '2026-02-30,,,,meh,,,,');

    expect(parseDaylioCsv(text).skippedRows).toMatchObject([
      { lineNumber: 4, reason: 'invalidDate' },
    ]);
  });

  it('skips a date that could be either way round', () => {
    expect(parseDaylioCsv(buildCsv('05/01/2026,,,,meh,,,,'))).toMatchObject({
      entries: [],
      skippedRows: [{ lineNumber: 2, reason: 'ambiguousDate' }],
    });
  });
});

it('counts the spellings of one name together', () => {
  const { entries } = parseDaylioCsv(buildCsv('2026-01-05,,,,calm,,,,', '2026-01-04,,,,CALM ,,,,'));

  expect(listDaylioNames(entries).moods).toEqual([{ key: 'calm', label: 'Calm', entryCount: 2 }]);
});

describe('a day with several entries', () => {
  it('has their rounded mean mood', () => {
    expect(readCard(',rad,,,,', ',good,,,,', ',bad,,,,').mood).toBe(3);
  });

  it('has every note in order of time', () => {
    const card = readCard(
      '1:15 pm,meh,,Stress: 2/5,Lunch,Soup',
      '9:00 am,meh,,,,',
      '12:05 am,meh,,,,Awake',
    );

    expect(card.note).toBe('12:05 am\nAwake\n\n1:15 pm · Lunch\nSoup\nStress: 2/5');
  });

  it('has each activity once', () => {
    expect(readCard(',,tea | art,,,', ',,TEA,,,')).toEqual({ Tea: 1, Art: 1 });
  });
});

it('keeps the rest of an entry whose mood has no number, and reports the mood', () => {
  expect(readFileAnswers(buildCsv('2026-01-05,,,,constructor,tea,,,'))).toEqual({
    cards: { '2026-01-05': { Tea: 1 } },
    skippedItems: [{ reason: 'unmappedMood', lineNumber: 2, excerpt: 'constructor' }],
  });
});
