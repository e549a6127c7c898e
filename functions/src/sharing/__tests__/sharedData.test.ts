import { addDays, DAY_MS, SHARE_SCOPES } from '@midpath/core';
import { getClientAnalytics } from '../analytics';
import { changeShareSetting } from '../changeShareSetting';
import { previewSharedData } from '../previewSharedData';
import { revokeGrant } from '../revokeGrant';
import { sendCopies } from '../sendCopies';
import { deleteWithdrawnCopies } from '../sentCopies';
import {
  createSharingFixture,
  expectRefusal,
  GRANT_REQUEST,
  PROVIDER,
  TODAY,
  UID,
} from './sharingFixture';

const ALL_SCOPES = { card: true, journal: true, assessments: true, analytics: true };
const START_DATE = addDays(TODAY, -2);
const YESTERDAY = addDays(TODAY, -1);

/** The grant covers the cards of `START_DATE` and `YESTERDAY`, and one journal entry. */
async function createFixture(grant = {}, historyDayCount = 3) {
  const fixture = await createSharingFixture({
    historyDayCount,
    hasWriting: true,
    grant: { live: false, scopes: ALL_SCOPES, startDate: START_DATE, ...grant },
  });
  const { server, listDocuments } = fixture;
  return {
    ...fixture,
    sendNow: () => sendCopies(server, UID, GRANT_REQUEST),
    listCopies: (scope) => listDocuments(`sentCopies/${PROVIDER.id}/${scope}`),
    readPreview: (scope, cursor = null) =>
      previewSharedData(server, UID, { ...GRANT_REQUEST, scope, cursor }),
    readPeriods: async () =>
      (await getClientAnalytics(server, PROVIDER, { clientId: UID })).periods,
  };
}

function listDates(items) {
  return items.map(({ date }) => date);
}

describe('sendCopies', () => {
  it('copies the cards from the start date onward', async () => {
    const { sendNow, listCopies } = await createFixture();

    await sendNow();

    expect(listDates(await listCopies('card'))).toEqual([START_DATE, YESTERDAY]);
  });

  it('copies every card of a history that spans two calendar years', async () => {
    const { sendNow, listCopies, listDocuments } = await createFixture(
      { startDate: '2025-12-01' },
      70,
    );

    await sendNow();

    expect(listDates(await listCopies('card'))).toEqual(
      listDates(await listDocuments('diaryEntries')),
    );
  });

  it('copies nothing of a scope that is off', async () => {
    const { sendNow, listCopies } = await createFixture({
      scopes: { ...ALL_SCOPES, journal: false },
    });

    await sendNow();

    expect(await listCopies('journal')).toEqual([]);
  });

  it('does not copy a deleted entry', async () => {
    const { sendNow, listCopies, updateRow, clock } = await createFixture();
    await updateRow('diaryEntries', YESTERDAY, { deletedAt: clock.now });

    await sendNow();

    expect(listDates(await listCopies('card'))).toEqual([START_DATE]);
  });

  it('updates a card on which only an item row changed', async () => {
    const { sendNow, listCopies, updateRow } = await createFixture();
    await sendNow();
    await updateRow('entryTargets', `${START_DATE}_shame`, { rating: null });

    await sendNow();

    const [card] = await listCopies('card');
    expect(card.targets).toContainEqual(expect.objectContaining({ label: 'Shame', rating: null }));
  });

  it('does not copy an edit to a card before the start date', async () => {
    const { sendNow, listCopies, updateRow } = await createFixture();
    await sendNow();
    await updateRow('diaryEntries', addDays(START_DATE, -1), { mood: 0 });

    await sendNow();

    expect(listDates(await listCopies('card'))).toEqual([START_DATE, YESTERDAY]);
  });

  it('discards copies that an interrupted request left behind', async () => {
    const { server, sendNow, listCopies } = await createFixture();
    const path = `users/${UID}/sentCopies/${PROVIDER.id}/assessments/stale`;
    await server.database.doc(path).set({ date: TODAY });

    await sendNow();

    expect(await listCopies('assessments')).toEqual([]);
  });

  it('refuses a live grant', async () => {
    const { sendNow } = await createFixture({ live: true });

    await expectRefusal(sendNow(), 'grantChanged');
  });
});

describe('sent copies', () => {
  it.each([
    ['the scope is turned off', { name: 'journal', isOn: false }],
    ['the live link is turned on', { name: 'live', isOn: true }],
  ])('are deleted when %s', async (_description, change) => {
    const { server, sendNow, listCopies, readGrant } = await createFixture();
    await sendNow();

    await changeShareSetting(server, UID, { ...GRANT_REQUEST, ...change });

    expect(await listCopies('journal')).toEqual([]);
    expect((await readGrant()).sentAt.journal).toBeUndefined();
  });

  it('are deleted by a revoke', async () => {
    const { server, sendNow, listCopies } = await createFixture();
    await sendNow();

    await revokeGrant(server, UID, GRANT_REQUEST);

    expect((await Promise.all(SHARE_SCOPES.map(listCopies))).flat()).toEqual([]);
  });

  it('are deleted for a card that a new card replaced', async () => {
    const { server, sendNow, listCopies, updateRow, clock } = await createFixture();
    await sendNow();
    await updateRow('diaryEntries', YESTERDAY, { clearedAt: clock.now });

    await deleteWithdrawnCopies(server, UID, 'diaryEntries', YESTERDAY);

    expect(listDates(await listCopies('card'))).toEqual([START_DATE]);
  });

  it('survive a late trigger for an entry that was restored', async () => {
    const { server, sendNow, listCopies } = await createFixture();
    await sendNow();

    await deleteWithdrawnCopies(server, UID, 'diaryEntries', YESTERDAY);

    expect(listDates(await listCopies('card'))).toEqual([START_DATE, YESTERDAY]);
  });
});

describe('getClientAnalytics', () => {
  it('limits the 7, 30 and 90-day periods to the start date', async () => {
    const startDate = addDays(TODAY, -10);
    const { readPeriods } = await createFixture({ live: true, startDate }, 14);

    expect(await readPeriods()).toMatchObject([
      { range: { startDate: addDays(TODAY, -6) }, analytics: { filledDayCount: 5 } },
      { range: { startDate }, analytics: { filledDayCount: 9 } },
      { range: { startDate }, analytics: { filledDayCount: 9 } },
    ]);
  });

  it('contains no note', async () => {
    const { readPeriods, updateRow } = await createFixture({ live: true });
    await updateRow('diaryEntries', YESTERDAY, { note: 'A private note' });

    expect(JSON.stringify(await readPeriods())).not.toContain('A private note');
  });

  it('returns no period before the first send', async () => {
    const { readPeriods } = await createFixture();

    expect(await readPeriods()).toEqual([]);
  });

  it('keeps the aggregates of the last send when the grant is not live', async () => {
    const { sendNow, readPeriods, updateRow, clock } = await createFixture();
    await sendNow();
    const sentPeriods = await readPeriods();

    clock.now += 10 * DAY_MS;
    await updateRow('diaryEntries', YESTERDAY, { mood: null });

    expect(sentPeriods[0].analytics.mood.answeredDayCount).toBe(2);
    expect(await readPeriods()).toEqual(sentPeriods);
  });

  it('removes a deleted card from the sent aggregates', async () => {
    const { server, sendNow, readPeriods, updateRow, clock } = await createFixture();
    await sendNow();
    await updateRow('diaryEntries', YESTERDAY, { deletedAt: clock.now });

    await deleteWithdrawnCopies(server, UID, 'diaryEntries', YESTERDAY);

    expect((await readPeriods())[0].analytics.filledDayCount).toBe(1);
  });

  it('refuses a grant without the analytics scope', async () => {
    const { readPeriods } = await createFixture({ scopes: { ...ALL_SCOPES, analytics: false } });

    await expectRefusal(readPeriods(), 'notShared');
  });
});

describe('previewSharedData', () => {
  it('returns every card once across pages, newest first', async () => {
    const { readPreview, listDocuments } = await createFixture(
      { live: true, startDate: addDays(TODAY, -20) },
      20,
    );

    const firstPage = await readPreview('card');
    const lastPage = await readPreview('card', firstPage.nextCursor);

    expect(listDates([...firstPage.items, ...lastPage.items])).toEqual(
      listDates(await listDocuments('diaryEntries')).reverse(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('returns the sent copy and not a later edit when the grant is not live', async () => {
    const { sendNow, readPreview, updateRow } = await createFixture();
    await sendNow();
    await updateRow('journalEntries', 'journal-1', { title: 'Edited after sending' });

    const { items } = await readPreview('journal');

    expect(items).toMatchObject([{ entry: { title: 'I went anyway' } }]);
  });
});
