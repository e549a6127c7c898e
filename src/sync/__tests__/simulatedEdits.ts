import {
  ALL_DATES,
  buildCardDeleteEdits,
  buildCardReplaceEdits,
  buildCardRestoreEdits,
  buildDeleteEdit,
  buildJournalEdit,
  buildReorderEdits,
  buildRestoreEdit,
  getEntryItemId,
  mergeVoiceCheckIn,
  sortByOrder,
} from '@midpath/core';
import { commitNoteDraft, getNoteDraftKey, setNoteDraft } from '@/store/noteDrafts';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { findLoadedRow, listUndatedRows } from '../loadedRows';

const [target] = SAMPLE_CARD_ITEMS.targets;
const [skill] = SAMPLE_CARD_ITEMS.skills;

export function listLines(text) {
  return text?.match(/line-\d+/g) ?? [];
}

function recordRemoval(simulation, text) {
  listLines(text).forEach((line) => simulation.removedLines.add(line));
}

/** Inserts a line into `shownText`, sometimes in place of another, and passes the lines to `saveLines`. */
async function typeLine(simulation, shownText, saveLines) {
  const lines = listLines(shownText);
  const line = `line-${simulation.now}`;
  const index = Math.floor(simulation.random() * (lines.length + 1));
  recordRemoval(simulation, lines.splice(index, simulation.pickItem([0, 0, 1]), line).join());
  if (await saveLines(lines)) simulation.savedLines.add(line);
}

async function recordEdits(simulation, save, edits) {
  simulation.edits.push(...edits);
  const isSaved = await save;
  edits.forEach((edit) => Object.assign(edit, { isSaved }));
}

async function answerCard(simulation, phone, date) {
  const value = simulation.pickItem([null, 0, 1, 2, 3, 4, 5]);
  const [collection, id, field, answer] = simulation.pickItem([
    ['diaryEntries', date, 'mood', { type: 'mood', mood: value }],
    [
      'entryTargets',
      getEntryItemId(date, target.id),
      'rating',
      { type: 'target', target, changes: { rating: value } },
    ],
    [
      'entrySkills',
      getEntryItemId(date, skill.id),
      'rating',
      { type: 'skill', skill, rating: value },
    ],
  ]);
  const shownRow = findLoadedRow(phone.state, collection, id);
  // A tap always changes the value that is shown.
  if ((shownRow?.[field] ?? null) === value) return;
  const lastSeenCheckInAt = shownRow?.voiceCheckIns?.at(-1)?.checkedInAt ?? 0;
  await recordEdits(simulation, phone.saveAnswer(date, answer), [
    { collection, id, date, field, value, lastSeenCheckInAt },
  ]);
}

async function typeNote(simulation, phone, date, card) {
  const shownText = phone.account.drafts.getDraft(getNoteDraftKey(date))?.text ?? card?.entry.note;
  await typeLine(simulation, shownText, (lines) => setNoteDraft(phone, date, lines.join('\n')));
  if (simulation.random() < 0.7) await commitNoteDraft(phone, date);
}

async function deleteCard(simulation, phone, date) {
  await commitNoteDraft(phone, date);
  const card = await phone.loadCard(date);
  if (!card) return;
  recordRemoval(simulation, card.entry.note);
  await phone.account.saveEdits(buildCardDeleteEdits(card));
}

function replaceCard(simulation, phone, card) {
  simulation.discardedDates.add(card.date);
  return phone.account.saveEdits(buildCardReplaceEdits(card, phone.account.getServerNow()));
}

/** Does what the card screen allows: restores or replaces a deleted card, and otherwise answers, types or deletes. */
export async function editCard(simulation, phone, date) {
  const card = await phone.loadCard(date);
  const draw = simulation.random();
  if (card?.entry.deletedAt)
    return draw < 0.6
      ? phone.account.saveEdits(buildCardRestoreEdits(card))
      : replaceCard(simulation, phone, card);
  if (draw < 0.12) return deleteCard(simulation, phone, date);
  return draw < 0.5 ? typeNote(simulation, phone, date, card) : answerCard(simulation, phone, date);
}

export async function editJournalEntry(simulation, phone) {
  await phone.account.loadRowsInRange(['journalEntries'], ALL_DATES);
  const entry = findLoadedRow(phone.state, 'journalEntries', 'entry');
  if (entry?.deletedAt) return phone.account.saveEdits([buildRestoreEdit('journalEntries', entry)]);
  if (entry && simulation.random() < 0.15) {
    recordRemoval(simulation, entry.body);
    return phone.account.saveEdits([buildDeleteEdit('journalEntries', entry)]);
  }
  const values = { date: simulation.dates[1], title: '', body: entry?.body ?? '', mood: null };
  await typeLine(simulation, values.body, (lines) => {
    const body = lines.map((line) => `<div>${line}</div>`).join('');
    return phone.account.saveEdits([buildJournalEdit('entry', { ...values, body }, values)]);
  });
}

export function reorderSkills(simulation, phone) {
  const [firstRow, ...otherRows] = sortByOrder(listUndatedRows(phone.state, 'cardSkills'));
  const edits = buildReorderEdits('cardSkills', [...otherRows, firstRow]);
  const records = edits.map(({ collection, id, changes }) => ({
    collection,
    id,
    field: 'order',
    value: changes.order,
  }));
  return recordEdits(simulation, phone.account.saveEdits(edits), records);
}

export function checkInByVoice(simulation, date) {
  const { server, uid, now } = simulation;
  const rating = simulation.pickItem([1, 3, 6]);
  const id = getEntryItemId(date, skill.id);
  const storedEntry = server.readRow(uid, 'diaryEntries', date);
  const storedRow = server.readRow(uid, 'entrySkills', id);
  const result = mergeVoiceCheckIn({
    uid,
    date,
    now,
    storedEntry,
    ratings: [{ skill, rating, storedRow }],
  });
  if (result.status === 'cardDeleted') return;

  const [row] = result.skillRows;
  server.writeRow('diaryEntries', result.entry);
  server.writeRow('entrySkills', row);
  const isRetry = row.voiceCheckIns.at(-1).checkedInAt < now;
  if (!isRetry) simulation.checkIns.push({ id, rating, checkedInAt: now });
}
