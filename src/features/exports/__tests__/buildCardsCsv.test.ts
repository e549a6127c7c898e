import { buildCardTable } from '@midpath/core';
import Papa from 'papaparse';
import { buildCards } from '@tests/support/cardRows';
import { buildCardsCsv } from '../buildCardsCsv';

function buildCsv(days) {
  const cards = buildCards('2026-03-10', days);
  const dates = cards.map(({ date }) => date);
  return buildCardsCsv(buildCardTable(cards, dates));
}

function exportNote(note) {
  return Papa.parse(buildCsv([{ note }]), { header: true }).data[0].Note;
}

it('writes a row per card and a column per item, with unanswered cells empty', () => {
  const csv = buildCsv([
    { mood: 0, targets: { 'self-harm': { rating: 4, acted: false } }, note: 'Tired, "flat"' },
    null,
    { skills: { stop: { rating: 5 } }, activities: { walk: { value: 30 } } },
  ]);

  expect(csv.slice(1).split('\r\n')).toEqual([
    'Date,Mood (0-5),Target: Self-harm (0-5),Acted: Self-harm (1 = yes),Skill: STOP (0-7),Activity: Walk (minutes),Note',
    '2026-03-08,0,4,0,,,"Tired, ""flat"""',
    '2026-03-10,,,,5,30,',
  ]);
});

it.each([
  [{ activities: { medication: { value: 0 } } }, 'Activity: Took medication (1 = yes)', '0'],
  [{ activities: { sleep: { value: 380 } } }, 'Activity: Sleep (hours)', '6.33'],
  [{ targets: { 'self-harm': { acted: true, count: 2 } } }, 'Count: Self-harm', '2'],
])('writes %j under "%s" as %s', (answers, heading, expected) => {
  expect(Papa.parse(buildCsv([answers]), { header: true }).data[0][heading]).toBe(expected);
});

it('keeps an act under the label that it was recorded with', () => {
  const csv = buildCsv([
    { targets: { 'self-harm': { acted: true } } },
    { targets: { 'self-harm': { acted: false, label: 'Overspending' } } },
  ]);

  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    'Acted: Self-harm (1 = yes)': '1',
    'Acted: Overspending (1 = yes)': '',
  });
});

it('writes a byte order mark and the headings even without cards', () => {
  expect(buildCsv([])).toBe('\uFEFFDate,Mood (0-5),Note');
});

it('keeps commas, quotes, line breaks, markup and emoji in a note', () => {
  const note = 'One, "two"\n<b>three</b> 🌧️';

  expect(exportNote(note)).toBe(note);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '  =1+1', '\n=1+1', "'=1+1"])(
  'keeps the note %j from being read as a formula',
  (note) => {
    expect(exportNote(note)).toBe(`'${note}`);
  },
);

it.each(['=1+1, "x"', '{{label}} $t(mood) $&'])(
  'keeps the label %j as text in its heading',
  (label) => {
    const [headings] = Papa.parse(buildCsv([{ skills: { custom: { label, rating: 5 } } }])).data;

    expect(headings).toContain(`Skill: ${label} (0-7)`);
  },
);
