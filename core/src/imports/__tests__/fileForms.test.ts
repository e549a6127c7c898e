import Papa from 'papaparse';
import { readFileAnswers } from '@tests/support/importFiles';
import { readImportFile } from '../readImportFile';

const FILES = {
  'a Daylio file': {
    rows: [
      ['full_date', 'date', 'weekday', 'time', 'mood', 'activities', 'note_title', 'note'],
      [
        '2026-02-14',
        'February 14',
        'Saturday',
        '9:10 pm',
        'good',
        'tea | art',
        '',
        'Late; tired, "ok"',
      ],
      ['2026-02-03', 'February 3', 'Tuesday', '8:05 am', 'awful', '', 'Café', 'One\nTwo'],
    ],
    expectedCards: {
      '2026-02-14': { mood: 4, note: '9:10 pm\nLate; tired, "ok"', Tea: 1, Art: 1 },
      '2026-02-03': { mood: 0, note: '8:05 am · Café\nOne\nTwo' },
    },
  },
  'a spreadsheet': {
    rows: [
      ['Date', 'Self-harm urge', 'Self-harm acted', 'Sleep (hours)', 'Medication', 'Mood', 'Notes'],
      ['2026-02-14', '4', 'yes', '6.5', 'no', '3', 'Late; tired, "ok"'],
      ['2026-02-03', '0', 'no', '7.25', 'yes', '', 'One\nTwo'],
    ],
    expectedCards: {
      '2026-02-14': {
        mood: 3,
        'Self-harm': { rating: 4, acted: true },
        Sleep: 390,
        'Medication as prescribed': 0,
        note: 'Late; tired, "ok"',
      },
      '2026-02-03': {
        'Self-harm': { rating: 0, acted: false },
        Sleep: 435,
        'Medication as prescribed': 1,
        note: 'One\nTwo',
      },
    },
  },
};

function writeCsv(rows, options) {
  return Papa.unparse(rows, { newline: '\n', ...options });
}

function mapCells(rows, changeCell) {
  return rows.map((cells) => cells.map(changeCell));
}

function replaceDates(firstDate, secondDate) {
  return ([header, first, second]) =>
    writeCsv([header, [firstDate, ...first.slice(1)], [secondDate, ...second.slice(1)]]);
}

function replaceYes(mark) {
  return (rows) => writeCsv(mapCells(rows, (cell) => (cell === 'yes' ? mark : cell)));
}

const FORMS = {
  'no variation': writeCsv,
  'a byte order mark': (rows) => `\uFEFF${writeCsv(rows, { quotes: true })}`,
  CRLF: (rows) => writeCsv(rows).replace(/\n/g, '\r\n'),
  'mixed line ends': (rows) => writeCsv(rows).replace('\n', '\r\n'),
  semicolons: (rows) => writeCsv(rows, { delimiter: ';' }),
  tabs: (rows) => writeCsv(rows, { delimiter: '\t' }),
  'a title above the header': (rows) => `My diary, spring\n\n${writeCsv(rows, { delimiter: ';' })}`,
  'a padded title row': (rows) =>
    writeCsv([rows[0].map((_, index) => (index ? '' : 'Diary')), ...rows]),
  'a sep= line': (rows) => `sep=;\n${writeCsv(rows, { delimiter: ';' })}`,
  'empty rows': ([header, ...rows]) =>
    `\n${writeCsv([header])}\n,,,\n  \n${writeCsv(rows)}\n,,\n\n`,
  'a repeated header': ([header, first, second]) => writeCsv([header, first, header, second]),
  'upper-case headings': ([header, ...rows]) =>
    writeCsv([header.map((cell) => cell.toUpperCase()), ...rows]),
  'upper-case values': (rows) =>
    writeCsv(mapCells(rows, (cell, index) => (index < 5 ? cell.toUpperCase() : cell))),
  'spaces inside cells': (rows) => writeCsv(mapCells(rows, (cell) => ` ${cell} `)),
  'a space after each delimiter': (rows) => writeCsv(rows, { delimiter: ', ', quotes: true }),
  'decimal commas': (rows) =>
    writeCsv(
      mapCells(rows, (cell) => cell.replace(/^(\d)\./, '$1,')),
      { delimiter: ';' },
    ),
  'an empty last column': (rows) => writeCsv(rows.map((cells) => [...cells, ''])),
  'reversed columns': (rows) => writeCsv(rows.map((cells) => [...cells].reverse())),
  'decomposed accents': (rows) => writeCsv(rows).normalize('NFD'),
  'y for yes': replaceYes('Y'),
  'x for yes': replaceYes('x'),
  '1 for yes': replaceYes('1'),
  'day-first dates': replaceDates('14/02/2026', '03/02/2026'),
  'month-first dates': replaceDates('2/14/2026', '2/3/2026'),
  'month names': replaceDates('14 Feb 2026', 'February 3, 2026'),
};

describe.each(Object.entries(FILES))('%s', (_fileName, { rows, expectedCards }) => {
  it.each(Object.entries(FORMS))('is read the same with %s', (_formName, writeFile) => {
    expect(readFileAnswers(writeFile(rows))).toEqual({ cards: expectedCards, skippedItems: [] });
  });

  const text = `${writeCsv(rows)}\n2026-02-01,,,,,,Zoë`;

  it.each([
    ['notUtf8', 'diary.csv', Buffer.from(text, 'latin1')],
    ['notUtf8', 'diary.txt', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['workbook', 'Diary.XLSX', Buffer.from('PK\x03\x04')],
    ['workbook', 'renamed.csv', Buffer.from('PK\x03\x04')],
    ['daylioBackup', 'backup_2026_03_09.daylio', Buffer.from('PK\x03\x04')],
    ['tooLarge', 'diary.csv', null],
    ['tooManyCells', 'diary.csv', Buffer.from(text + '\n,'.repeat(100_000))],
    ['empty', 'diary.csv', Buffer.from(' \n')],
    ['empty', 'header.csv', Buffer.from(writeCsv([rows[0]]))],
    ['noHeader', 'diary.csv', Buffer.from(writeCsv(rows.slice(1)))],
  ])('is refused as %s when saved as %s', (reason, name, bytes) => {
    expect(() => readImportFile(name, bytes)).toThrow(`reason=${reason}`);
  });

  it('is refused with the line of an unclosed quote', () => {
    const bytes = Buffer.from(`${writeCsv(rows)}\n2026-02-02,"open\n2026-02-01,next`);

    expect(() => readImportFile('diary.csv', bytes)).toThrow(
      expect.objectContaining({ reason: 'unclosedQuote', lineNumber: 5 }),
    );
  });

  it('reports a row that an unquoted comma has split', () => {
    const { skippedItems } = readFileAnswers(
      `${writeCsv(rows)}\n2026-02-01,1,2,3,4,5,6,Tired, but fine`,
    );

    expect(skippedItems).toEqual([{ reason: 'extraCells', lineNumber: 5 }]);
  });
});

it.each([
  ['noDates', 'Day,Mood\nMonday,3'],
  ['noDates', 'Date,Mood\n9 March,3'],
  ['unknownJson', '{"dayEntries": []}'],
  ['damagedJson', '{"format": "midpath-export", "collections": {"diaryEn'],
  ['textBeforeJson', '```json\n{\n  "format": "midpath-export",\n  "collections": {}\n}\n```'],
  ['textBeforeJson', '// My backup\r\n{"format":"midpath-export","collections":{}}'],
  ['textBeforeJson', '# Moods\n\n[{"date": "2026-02-14"}]'],
])('refuses as %s the file %j', (reason, text) => {
  expect(() => readImportFile('file', Buffer.from(text))).toThrow(`reason=${reason}`);
});

it('reads a CSV file that has JSON in a note', () => {
  const note = 'Pasted:\n{"mood": 3}';
  const text = writeCsv([
    ['Date', 'Notes'],
    ['2026-02-14', note],
  ]);

  expect(readFileAnswers(text).cards).toEqual({ '2026-02-14': { note } });
});
