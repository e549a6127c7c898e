import {
  ALL_DATES,
  buildCardDeleteEdits,
  convertHtmlToText,
  MAX_JOURNAL_BODY_LENGTH,
  MAX_NOTE_LENGTH,
} from '@midpath/core';
import { BUILT_IN_TARGETS } from '@content/cardItems';
import { planTextImport } from '@dev/imports/headlessImport';
import { buildDaylioCsv } from '@dev/imports/sampleFiles';
import { exportAccount, importText, startAccountPhone } from '@tests/support/importFiles';
import { startPhone, syncPhones } from '@tests/support/startPhone';

const DATE = '2026-01-11';
const CSV = `Date,Mood,Self-harm urge,Self-harm acted,Notes\n${DATE},3,4,no,From the file`;
const SELF_HARM = BUILT_IN_TARGETS.find(({ id }) => id === 'self-harm');

function rateSelfHarm(phone, rating, target = SELF_HARM) {
  return phone.saveAnswer(DATE, { type: 'target', target, changes: { rating } });
}

async function listJournalTexts(phone) {
  const { journalEntries } = (await exportAccount(phone)).collections;
  return journalEntries.map(({ body }) => convertHtmlToText(body));
}

describe('an import', () => {
  it('keeps an existing answer, and fills in the rest of its card', async () => {
    const { phone } = await startAccountPhone();
    await rateSelfHarm(phone, 0);

    await importText(phone, CSV);

    expect(await phone.loadCard(DATE)).toMatchObject({
      entry: { mood: 3, isImported: false },
      targets: [{ rating: 0, acted: false }],
    });
  });

  it('marks a card that it creates as imported', async () => {
    const { phone } = await startAccountPhone();

    await importText(phone, CSV);
    await syncPhones(phone);

    expect((await phone.loadCard(DATE)).entry.isImported).toBe(true);
  });

  it('keeps an existing note, and puts the file’s note in the journal', async () => {
    const { phone } = await startAccountPhone();
    await phone.saveAnswer(DATE, { type: 'note', note: 'Mine' });

    await importText(phone, CSV);

    expect((await phone.loadCard(DATE)).entry.note).toBe('Mine');
    expect(await listJournalTexts(phone)).toEqual(['From the file']);
  });

  it.each([MAX_NOTE_LENGTH + 1, MAX_JOURNAL_BODY_LENGTH * 2])(
    'puts all of a note of %i characters in the journal',
    async (length) => {
      const { phone } = await startAccountPhone();

      await importText(phone, `Date,Notes\n${DATE},${'a'.repeat(length)}`);

      expect((await listJournalTexts(phone)).join('')).toHaveLength(length);
    },
  );

  it('keeps another phone’s answers that this phone has not seen', async () => {
    const { phone, server, uid } = await startAccountPhone();
    phone.services.network.setOnline(false);
    const otherPhone = await startPhone(server, uid);
    await otherPhone.saveAnswer(DATE, { type: 'mood', mood: 0 });
    await otherPhone.saveAnswer(DATE, { type: 'note', note: 'Mine' });
    await syncPhones(otherPhone);

    await importText(phone, CSV);
    await syncPhones(phone);

    expect(await phone.loadCard(DATE)).toMatchObject({
      entry: { mood: 0, note: 'Mine\n\nFrom the file' },
      targets: [{ rating: 4 }],
    });
  });

  it('adds nothing the second time', async () => {
    const { phone } = await startAccountPhone();
    await phone.saveAnswer(DATE, { type: 'note', note: 'Mine' });
    const text = buildDaylioCsv(DATE, 5);
    await importText(phone, text);

    expect((await planTextImport(phone, text)).items).toEqual([]);
  });

  it('leaves a deleted card deleted', async () => {
    const { phone } = await startAccountPhone();
    await rateSelfHarm(phone, 2);
    await phone.account.saveEdits(buildCardDeleteEdits(await phone.loadCard(DATE)));

    expect(await planTextImport(phone, CSV)).toMatchObject({
      items: [],
      skippedItems: [{ reason: 'deleted', date: DATE }],
    });
  });

  it('reports a future day, unless it is a blank row of a template', async () => {
    const { phone } = await startAccountPhone();

    expect(await planTextImport(phone, 'Date,Mood\n2999-01-01,3\n2999-01-02,')).toMatchObject({
      items: [],
      skippedItems: [{ reason: 'futureDate', date: '2999-01-01' }],
    });
  });

  it('reports the activities past the limit of a card', async () => {
    const { phone } = await startAccountPhone();
    const names = Array.from({ length: 76 }, (_, index) => `Activity ${index + 1}`);

    const plan = await planTextImport(
      phone,
      `full_date,mood,activities\n${DATE},,${names.join('|')}`,
    );

    expect(plan.skippedItems).toEqual([
      { reason: 'limitReached', date: DATE, excerpt: 'Activity 76' },
    ]);
  });
});

describe('an undo', () => {
  it('returns the account to its earlier export, on every phone', async () => {
    const { phone, server, uid, today } = await startAccountPhone({ historyDayCount: 3 });
    const earlierCards = await phone.loadCards(ALL_DATES);
    const { undoImport } = await importText(phone, buildDaylioCsv(today, 8));
    await syncPhones(phone);

    await undoImport();
    await syncPhones(phone);
    const otherPhone = await startPhone(server, uid);
    await syncPhones(otherPhone);

    expect(await otherPhone.loadCards(ALL_DATES)).toMatchObject(
      earlierCards.map(({ entry: { mood, note } }) => ({ entry: { mood, note }, activities: [] })),
    );
    expect(await listJournalTexts(otherPhone)).toEqual([]);
  });

  it('keeps an earlier answer that equals the file’s', async () => {
    const { phone } = await startAccountPhone();
    await phone.saveAnswer(DATE, { type: 'mood', mood: 3 });
    const { undoImport } = await importText(phone, CSV);

    await undoImport();

    expect(await phone.loadCard(DATE)).toMatchObject({
      entry: { mood: 3, note: null },
      targets: [],
    });
  });

  it('keeps what was edited after the import', async () => {
    const { phone } = await startAccountPhone();
    const { undoImport } = await importText(phone, CSV);
    await phone.saveAnswer(DATE, { type: 'note', note: 'From the file, and more' });
    await rateSelfHarm(phone, 5);

    await undoImport();

    expect(await phone.loadCard(DATE)).toMatchObject({
      entry: { mood: null, note: 'From the file, and more' },
      targets: [{ rating: 5, acted: null }],
    });
  });

  it('keeps another phone’s edit that this phone has not seen', async () => {
    const { phone, server, uid } = await startAccountPhone();
    const { undoImport } = await importText(phone, CSV);
    await syncPhones(phone);
    const otherPhone = await startPhone(server, uid);
    await syncPhones(otherPhone);
    await otherPhone.saveAnswer(DATE, { type: 'note', note: 'From the file, and more' });
    await rateSelfHarm(otherPhone, 5);
    await syncPhones(otherPhone);

    await undoImport();
    await syncPhones(phone);

    expect(await phone.loadCard(DATE)).toMatchObject({
      entry: { mood: null, note: 'From the file, and more' },
      targets: [{ rating: 5 }],
    });
  });

  it('lets the file be imported again', async () => {
    const { phone } = await startAccountPhone();
    await phone.saveAnswer(DATE, { type: 'note', note: 'Mine' });
    await (await importText(phone, CSV)).undoImport();
    await syncPhones(phone);

    await importText(phone, CSV);
    await syncPhones(phone);

    expect((await phone.loadCard(DATE)).entry.mood).toBe(3);
    expect(await listJournalTexts(phone)).toEqual(['From the file']);
  });
});
