import { randomUUID } from 'node:crypto';
import {
  ALL_DATES,
  buildAccountExport,
  COLLECTIONS,
  DATED_COLLECTIONS,
  EDITABLE_COLLECTIONS,
  readImportText,
} from '@midpath/core';
import { areRowsRestored, listLoadedRows } from '@/sync';
import { FakeServer } from '@dev/fakes/FakeServer';
import { convertWithSuggestions } from '@dev/imports/convertWithSuggestions';
import { createImportJob, planTextImport } from '@dev/imports/headlessImport';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { seedAccount } from './seedAccount';
import { startPhone } from './startPhone';
import { buildValidRow } from './validRows';

export const EMPTY_ACCOUNT = {
  uid: 'client',
  findRow: () => undefined,
  listRows: () => [],
  findDraft: () => undefined,
};

function describeAnswer(answer) {
  if (answer.type === 'target') return [answer.target.label, answer.changes];
  if (answer.type === 'skill') return [answer.skill.name, answer.rating];
  if (answer.type === 'activity') return [answer.activity.label, answer.value];
  return [answer.type, answer[answer.type]];
}

/** Reads `text` with every suggestion accepted. Returns `{ cards: { [date]: { [label]: value } }, skippedItems }`. */
export function readFileAnswers(text) {
  const { items, skippedItems } = convertWithSuggestions(readImportText(text), EMPTY_ACCOUNT);
  const cards = items
    .filter(({ type }) => type === 'card')
    .map(({ date, answers }) => [date, Object.fromEntries(answers.map(describeAnswer))]);
  return { cards: Object.fromEntries(cards), skippedItems };
}

/** Imports `text` on a `HeadlessPhone`. Returns its plan, and a function that undoes it. */
export async function importText(phone, text) {
  const plan = await planTextImport(phone, text);
  const id = randomUUID();

  async function runJob(storeWork) {
    const job = createImportJob(phone);
    await storeWork(job);
    await job.resumeWork();
    expect(phone.services.crashReporter.errors).toEqual([]);
  }

  await runJob((job) => job.storeImport(id, 'history.csv', plan.items));
  return { plan, undoImport: () => runJob((job) => job.storeUndo(id)) };
}

/** Returns the JSON export of a `HeadlessPhone`, as an object. */
export async function exportAccount(phone) {
  await phone.account.loadRowsInRange(DATED_COLLECTIONS, ALL_DATES);
  const rows = COLLECTIONS.map((collection) => [
    collection,
    listLoadedRows(phone.state, collection),
  ]);
  const drafts = Array.from(phone.account.drafts.getState(), ([key, { value }]) => [key, value]);
  return buildAccountExport(Object.fromEntries(rows), Date.now(), Object.fromEntries(drafts));
}

/** Starts a `HeadlessPhone` that has every row of a new account. Its card is empty by default. */
export async function startAccountPhone(accountOptions, server = new FakeServer()) {
  const context = await seedAccount(server, { cardItems: NO_CARD_ITEMS, ...accountOptions });
  const phone = await startPhone(server, context.uid);
  await phone.waitForState(({ account }) => areRowsRestored(account, DATED_COLLECTIONS, ALL_DATES));
  return { phone, server, ...context };
}

/** Returns the collections of a free account's export, with a starter target for each of `ids`. */
export function buildStarterCollections(ids) {
  return {
    users: [buildValidRow('users', { starterTargetIds: ids })],
    targets: ids.map((id) => buildValidRow('targets', { id, label: id })),
  };
}

/** Returns a JSON export. By default it has one row of every editable collection. */
export function buildExportText(collections, fileFields) {
  const validRows = EDITABLE_COLLECTIONS.map((name) => [name, [buildValidRow(name)]]);
  return JSON.stringify({
    format: 'midpath-export',
    version: 1,
    collections: collections ?? Object.fromEntries(validRows),
    ...fileFields,
  });
}
