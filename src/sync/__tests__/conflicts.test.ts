import {
  addDays,
  buildAnswerEdits,
  buildCardDeleteEdits,
  buildCardReplaceEdits,
  buildDeleteEdit,
  buildJournalEdit,
  isLiveRow,
} from '@midpath/core';
import { BackendError } from '@/services/backend/Backend';
import { selectRow } from '@/store/rowSelectors';
import { FakeServer } from '@dev/fakes/FakeServer';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, syncPhones } from '@tests/support/startPhone';

const [selfHarm, shame] = SAMPLE_CARD_ITEMS.targets;

let server, uid, today, phone, otherPhone, now;

beforeEach(async () => {
  now = Date.now();
  server = new FakeServer(() => now);
  ({ uid, today } = await seedAccount(server));
  const stopClock = ({ clock }) => (clock.getNow = () => now);
  phone = await startOfflinePhone(server, uid, stopClock);
  otherPhone = await startOfflinePhone(server, uid, stopClock);
  // Both measured offsets are 0, and from here each edit is later than the one before.
  for (const { services } of [phone, otherPhone]) services.clock.getNow = () => (now += 10);
});

function saveNote(writer, note) {
  return writer.saveAnswer(today, { type: 'note', note });
}

function rateTarget(writer, target, rating) {
  return writer.saveAnswer(today, { type: 'target', target, changes: { rating } });
}

function saveBody(writer, body, shownBody) {
  const values = { date: today, title: '', body: shownBody, mood: null };
  return writer.account.saveEdits([buildJournalEdit('entry', { ...values, body }, values)]);
}

async function syncAndDisconnect(...phones) {
  await syncPhones(...phones);
  phones.forEach(({ services }) => services.network.setOnline(false));
}

async function deleteCard(writer) {
  await writer.account.saveEdits(buildCardDeleteEdits(await writer.loadCard(today)));
}

async function deleteAndReplaceCard(writer) {
  await deleteCard(writer);
  await writer.account.saveEdits(buildCardReplaceEdits(await writer.loadCard(today), now));
}

describe('a note written on two phones', () => {
  it('keeps both texts, and is marked as merged', async () => {
    await saveNote(phone, 'Morning');
    await saveNote(otherPhone, 'Evening');

    await syncPhones(otherPhone, phone, otherPhone);

    expect((await otherPhone.loadCard(today)).entry).toMatchObject({
      note: 'Morning\n\nEvening',
      hasMergedText: true,
    });
  });

  it('is unchanged by a replay after a lost acknowledgement', async () => {
    phone.services.requests.intercept = async (name, sendRequest) => {
      const response = await sendRequest();
      if (name === 'commitOperations') throw new BackendError('timeout');
      return response;
    };
    await saveNote(phone, 'Frist');
    phone.services.network.setOnline(true);
    await phone.account.syncNow();
    await syncPhones(otherPhone);
    await saveNote(otherPhone, 'First');

    phone.services.requests.intercept = (_name, sendRequest) => sendRequest();
    await syncPhones(otherPhone, phone);

    expect(server.readRow(uid, 'diaryEntries', today).note).toBe('First');
  });

  it('keeps the version that does not fit as an unmerged text', async () => {
    await saveNote(phone, 'a'.repeat(3000));
    await saveNote(otherPhone, 'b'.repeat(3000));

    await syncPhones(phone, otherPhone);

    expect(server.readRow(uid, 'diaryEntries', today).note).toBe('b'.repeat(3000));
    expect(await server.listRows(uid, 'unmergedTexts')).toMatchObject([
      { text: 'a'.repeat(3000), sourceDate: today },
    ]);
  });
});

describe('a journal entry', () => {
  const FIRST = '<div>First</div>';

  beforeEach(async () => {
    await saveBody(phone, FIRST, '');
    await syncAndDisconnect(phone, otherPhone);
  });

  it('keeps a paragraph from each phone', async () => {
    await saveBody(phone, `${FIRST}<div>A</div>`, FIRST);
    await saveBody(otherPhone, `${FIRST}<div>B</div>`, FIRST);

    await syncPhones(phone, otherPhone);

    expect(server.readRow(uid, 'journalEntries', 'entry').body).toBe(
      `${FIRST}<div>A</div><div>B</div>`,
    );
  });

  it('shows both at once when an old draft is saved over a newer body', async () => {
    await saveBody(otherPhone, `${FIRST}<div>B</div>`, FIRST);
    await syncAndDisconnect(otherPhone, phone);

    await saveBody(phone, '<div>First, reworded</div>', FIRST);

    expect(selectRow(phone.store.getState(), 'journalEntries', 'entry').body).toBe(
      '<div>First, reworded</div><div>B</div>',
    );
  });

  it.each([
    ['before', () => [otherPhone, phone]],
    ['after', () => [phone, otherPhone]],
  ])('survives a deletion that had not seen the text synced %s it', async (_order, listPhones) => {
    await saveBody(otherPhone, `${FIRST}<div>B</div>`, FIRST);
    const entry = selectRow(phone.store.getState(), 'journalEntries', 'entry');
    await phone.account.saveEdits([buildDeleteEdit('journalEntries', entry)]);

    await syncPhones(...listPhones());

    expect(server.readRow(uid, 'journalEntries', 'entry').deletedAt).toBeNull();
  });

  it('is shown again when it is deleted during a pull that brings unseen text', async () => {
    await saveBody(otherPhone, `${FIRST}<div>B</div>`, FIRST);
    await syncPhones(otherPhone);
    const entry = selectRow(phone.store.getState(), 'journalEntries', 'entry');
    let deletion;
    phone.services.requests.intercept = async (name, sendRequest) => {
      if (name === 'commitOperations') throw new BackendError('timeout');
      if (name === 'fetchChanges')
        await (deletion ??= phone.account.saveEdits([buildDeleteEdit('journalEntries', entry)]));
      return sendRequest();
    };

    phone.services.network.setOnline(true);
    await phone.account.syncNow(['journalEntries']);

    expect(selectRow(phone.store.getState(), 'journalEntries', 'entry')).toMatchObject({
      body: `${FIRST}<div>B</div>`,
      deletedAt: null,
    });
  });
});

describe('starting a new card', () => {
  beforeEach(async () => {
    await saveNote(phone, 'Shown');
    await rateTarget(phone, selfHarm, 1);
    await syncAndDisconnect(phone, otherPhone);
  });

  it.each([
    ['before', () => [otherPhone, phone]],
    ['after', () => [phone, otherPhone, phone]],
  ])('keeps the answers that another phone synced %s it', async (_order, listPhones) => {
    await saveNote(otherPhone, 'Shown\nUnseen');
    await rateTarget(otherPhone, shame, 4);
    await otherPhone.saveAnswer(today, { type: 'mood', mood: 3 });
    await deleteAndReplaceCard(phone);

    await syncPhones(...listPhones());

    expect(await phone.loadCard(today)).toMatchObject({
      entry: { note: 'Unseen', mood: 3, deletedAt: null },
      targets: [{ targetId: shame.id, rating: 4 }],
    });
  });

  it('leaves no discarded answer row readable', async () => {
    await deleteAndReplaceCard(phone);

    await syncPhones(phone);

    expect((await server.listRows(uid, 'entryTargets')).filter(isLiveRow)).toEqual([]);
  });
});

describe('a card that was deleted and purged', () => {
  beforeEach(async () => {
    await rateTarget(phone, selfHarm, 1);
    await rateTarget(phone, shame, 2);
    await syncAndDisconnect(phone, otherPhone);
  });

  async function deleteAndPurgeCard() {
    await deleteCard(otherPhone);
    await syncPhones(otherPhone);
    server.purgeDeletedRows(uid);
  }

  it('comes back whole with a later offline rating', async () => {
    await deleteAndPurgeCard();
    await phone.saveAnswer(today, { type: 'mood', mood: 3 });

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.loadCard(today)).toMatchObject({
      entry: { mood: 3 },
      targets: [{ rating: 1 }, { rating: 2 }],
    });
  });

  it('comes back whole with an earlier unsynced note', async () => {
    await saveNote(phone, 'Unsynced');
    await deleteAndPurgeCard();

    await syncPhones(phone, otherPhone);

    expect(await otherPhone.loadCard(today)).toMatchObject({
      entry: { note: 'Unsynced' },
      targets: [{ rating: 1 }, { rating: 2 }],
    });
  });
});

describe('bulk edits', () => {
  function importMoods(dates) {
    return phone.account.saveBulkEdits(
      dates.map((date) => buildAnswerEdits(date, undefined, [{ type: 'mood', mood: 1 }])),
    );
  }

  it.each([
    ['before', () => [otherPhone, phone]],
    ['after', () => [phone, otherPhone]],
  ])('lose to an earlier answer that synced %s them', async (_order, listPhones) => {
    await otherPhone.saveAnswer(today, { type: 'mood', mood: 4 });
    await importMoods([today]);

    await syncPhones(...listPhones());

    expect(server.readRow(uid, 'diaryEntries', today).mood).toBe(4);
  });

  it('upload after a later ordinary edit', async () => {
    const committedIds = [];
    phone.services.requests.intercept = async (name, sendRequest) => {
      const response = await sendRequest();
      if (name === 'commitOperations') committedIds.push(...response.map(({ row }) => row.id));
      return response;
    };
    await importMoods([addDays(today, -9)]);
    await saveNote(phone, 'Today');

    await syncPhones(phone);

    expect(committedIds).toEqual([today, addDays(today, -9)]);
  });
});
