import { createWorksheetDraft } from '@midpath/core';
import { getWorksheet } from '@content/worksheets';
import { buildExampleAnswers } from '@dev/sampleData/sampleWorksheets';
import { isJournalDraft } from '../isJournalDraft';

const IDENTITY = { entryId: 'entry', date: '2024-03-14' };
const ENTRY_DRAFT = { ...IDENTITY, kind: 'freeText', name: 'A walk', changes: { body: 'A walk' } };
const TEXT_CHAIN_DRAFT = {
  ...IDENTITY,
  kind: 'chainAnalysis',
  step: 'links',
  answers: { links: 'Tired' },
};
const WORKSHEET_DRAFT = createWorksheetDraft(getWorksheet('dear-man'), {
  ...IDENTITY,
  answers: buildExampleAnswers('dear-man'),
});

it.each([ENTRY_DRAFT, TEXT_CHAIN_DRAFT, WORKSHEET_DRAFT])('accepts a $kind draft', (draft) => {
  expect(isJournalDraft(JSON.parse(JSON.stringify(draft)))).toBe(true);
});

it.each([
  ['null', null],
  ['a string', 'text'],
  ['an unknown kind', { ...ENTRY_DRAFT, kind: 'drawing' }],
  ['a body that is not text', { ...ENTRY_DRAFT, changes: { body: 5 } }],
  ['a chain without answers', { ...TEXT_CHAIN_DRAFT, answers: undefined }],
  ['an unknown worksheet', { ...WORKSHEET_DRAFT, worksheetId: 'later' }],
  ['answers that do not fit', { ...WORKSHEET_DRAFT, answers: { describe: 'text' } }],
])('rejects %s', (_name, value) => {
  expect(isJournalDraft(value)).toBe(false);
});
