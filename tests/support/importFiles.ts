import { randomUUID } from 'node:crypto';
import {
  ALL_DATES,
  buildAccountExport,
  COLLECTIONS,
  DATED_COLLECTIONS,
  readImportText,
} from '@midpath/core';
import { listLoadedRows } from '@/sync';
import { convertWithSuggestions } from '@dev/imports/convertWithSuggestions';
import { createImportJob, planTextImport } from '@dev/imports/headlessImport';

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
  const rows = COLLECTIONS.map((collection) => [collection, listLoadedRows(phone.state, collection)]);
  const drafts = Array.from(phone.account.drafts.getState(), ([key, { value }]) => [key, value]);
  return buildAccountExport(Object.fromEntries(rows), Date.now(), Object.fromEntries(drafts));
}
