import { buildJournalEdit } from '@midpath/core';
import { commitNoteDraft, setNoteDraft } from '@/store/noteDrafts';
import { FakeServer } from '@dev/fakes/FakeServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, syncPhones } from '@tests/support/startPhone';

let server, uid, today, phone;

beforeEach(async () => {
  server = new FakeServer();
  ({ uid, today } = await seedAccount(server));
  phone = await startOfflinePhone(server, uid);
});

async function runWithFullStorage(saveChange) {
  const { plainStorage } = phone.services;
  plainStorage.beforeWrite = () => Promise.reject(new Error('storage is full'));
  expect(await saveChange()).toBe(false);
  plainStorage.beforeWrite = undefined;
}

async function saveNote(writer, text) {
  await setNoteDraft(writer, today, text);
  return commitNoteDraft(writer, today);
}

function saveEntry(changes) {
  const initialValues = { date: today, title: '', body: '', mood: null };
  return phone.account.saveEdits([
    buildJournalEdit('entry', { ...initialValues, ...changes }, initialValues),
  ]);
}

describe('a save after one that storage refused', () => {
  it('replaces the earlier wording of a note', async () => {
    await runWithFullStorage(() => saveNote(phone, 'Hard day'));
    await saveNote(phone, 'Hard day, but I coped');

    await syncPhones(phone);

    expect(server.readRow(uid, 'diaryEntries', today).note).toBe('Hard day, but I coped');
  });

  it('keeps another phone’s note', async () => {
    const otherPhone = await startOfflinePhone(server, uid);
    await saveNote(otherPhone, 'Morning');
    await syncPhones(otherPhone);
    await runWithFullStorage(() => saveNote(phone, 'Evning'));
    await saveNote(phone, 'Evening');

    await syncPhones(phone);

    expect(server.readRow(uid, 'diaryEntries', today).note).toBe('Morning\n\nEvening');
  });

  it('replaces the earlier wording of a title', async () => {
    await runWithFullStorage(() => saveEntry({ title: 'Frist' }));
    await saveEntry({ title: 'First' });

    await syncPhones(phone);

    expect(server.readRow(uid, 'journalEntries', 'entry').title).toBe('First');
  });

  it('resets a field that was changed back', async () => {
    await runWithFullStorage(() => saveEntry({ title: 'First', mood: 2 }));
    await saveEntry({ title: 'First' });

    await syncPhones(phone);

    expect(server.readRow(uid, 'journalEntries', 'entry').mood).toBeNull();
  });
});
