import { COLLECTIONS, EDITABLE_COLLECTIONS, PULL_ONLY_COLLECTIONS } from '@midpath/core';
import { planTextImport } from '@dev/imports/headlessImport';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import {
  buildExportText,
  exportAccount,
  importText,
  startAccountPhone,
} from '@tests/support/importFiles';
import { buildValidRow } from '@tests/support/validRows';

const DRAFT_KEY = 'journalDrafts/entries/draft-1';
const DRAFT = {
  kind: 'freeText',
  entryId: 'draft-1',
  date: '2026-03-09',
  name: 'Half',
  changes: {},
};

async function importExport(collections, accountOptions, fileFields) {
  const { phone } = await startAccountPhone(accountOptions);
  const { plan, undoImport } = await importText(phone, buildExportText(collections, fileFields));
  return { phone, plan, undoImport, ...(await exportAccount(phone)) };
}

function listFilledCollections({ collections }) {
  return COLLECTIONS.filter((collection) => collections[collection].length > 0);
}

it('restores every collection that the user writes, from rows without optional fields', async () => {
  const result = await importExport(undefined, { subscription: 'active' });

  expect(listFilledCollections(result)).toEqual([...EDITABLE_COLLECTIONS, 'entitlements']);
});

it('adds nothing the second time', async () => {
  const { phone } = await importExport(undefined, { subscription: 'active' });

  expect((await planTextImport(phone, buildExportText())).items).toEqual([]);
});

it('undoes every collection and draft', async () => {
  const drafts = { [DRAFT_KEY]: DRAFT };
  const { phone, undoImport } = await importExport(
    undefined,
    { subscription: 'active' },
    { drafts },
  );

  await undoImport();

  const accountExport = await exportAccount(phone);
  expect(listFilledCollections(accountExport)).toEqual(['users', 'entitlements']);
  expect(accountExport.drafts).toEqual({});
});

it.each(PULL_ONLY_COLLECTIONS)('never restores %s', async (collection) => {
  const { plan } = await importExport({ [collection]: [{ id: 'current', active: true }] });

  expect(plan).toMatchObject({ items: [], skippedItems: [] });
});

it('removes the assignment from an assessment', async () => {
  const response = buildValidRow('assessmentResponses', { assignedBy: 'dr', assignmentId: 'one' });

  const { collections } = await importExport({ assessmentResponses: [response] });

  expect(collections.assessmentResponses).toMatchObject([{ assignedBy: null, assignmentId: null }]);
});

it('gives a free account its history, and no paid item', async () => {
  const result = await importExport();

  expect(
    EDITABLE_COLLECTIONS.filter((name) => !listFilledCollections(result).includes(name)),
  ).toEqual(['skills', 'targets', 'activities', 'crisisItems', 'affirmationSchedules']);
});

it('uses the card’s target of the same name instead of adding a second', async () => {
  const { collections } = await importExport(
    {
      targets: [buildValidRow('targets', { id: 'old', label: 'shame' })],
      diaryEntries: [buildValidRow('diaryEntries')],
      entryTargets: [buildValidRow('entryTargets', { targetId: 'old' })],
    },
    { subscription: 'active', cardItems: STANDARD_CARD_ITEMS },
  );

  expect(collections.targets).toHaveLength(STANDARD_CARD_ITEMS.targets.length);
  expect(collections.entryTargets).toMatchObject([{ targetId: 'shame' }]);
});

it('does not add a reminder that the account has under another id', async () => {
  const { phone } = await importExport({ reminders: [buildValidRow('reminders')] });
  const text = buildExportText({ reminders: [buildValidRow('reminders', { id: 'other' })] });

  expect((await planTextImport(phone, text)).items).toEqual([]);
});

it('sanitizes a journal body', async () => {
  const entry = buildValidRow('journalEntries', { body: '<img src=x onerror=run()>' });

  const { collections } = await importExport({ journalEntries: [entry] });

  expect(collections.journalEntries[0].body).not.toContain('<img');
});

it.each([
  ['invalidRow', 'diaryEntries', { mood: 9 }],
  ['invalidRow', 'journalEntries', { id: '../other' }],
  ['invalidRow', 'assessmentResponses', { total: 0 }],
  ['invalidRow', 'cardSkills', { id: 'other' }],
  ['needsUpdate', 'reminders', { type: 'laterType' }],
  ['needsUpdate', 'laterCollection', {}],
  ['futureDate', 'journalEntries', { date: '2999-01-01' }],
])('reports as %s a row of %s with %j', async (reason, collection, overrides) => {
  const { plan } = await importExport({ [collection]: [buildValidRow(collection, overrides)] });

  expect(plan).toMatchObject({ items: [], skippedItems: [{ reason }] });
});

it('reads what it knows of a later version', async () => {
  const entry = buildValidRow('journalEntries', { laterField: 1 });

  const { collections } = await importExport({ journalEntries: [entry] }, {}, { version: 2 });

  expect(collections.journalEntries).toEqual([expect.not.objectContaining({ laterField: 1 })]);
});

it('restores a draft, but not a malformed one', async () => {
  const fileDrafts = { [DRAFT_KEY]: DRAFT, 'journalDrafts/entries/broken': { kind: 'freeText' } };

  const { drafts } = await importExport({}, {}, { drafts: fileDrafts });

  expect(drafts).toEqual({ [DRAFT_KEY]: DRAFT });
});
