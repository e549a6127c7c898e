import { addDays, DAY_MS } from '@midpath/core';
import { deleteWithdrawnCopies } from '../sentCopies';
import { ALL_SCOPES, createFixture, listDates, YESTERDAY } from './sharedDataFixture';
import { expectRefusal, PROVIDER, TODAY, UID } from './sharingFixture';

/** The sample history leaves one of its eight days empty. */
function createSevenCardFixture(grant) {
  return createFixture({ startDate: addDays(TODAY, -8), ...grant }, 8);
}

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

  it('returns no period while the grant covers six cards', async () => {
    const { readPeriods } = await createSevenCardFixture({
      live: true,
      startDate: addDays(TODAY, -7),
    });

    expect(await readPeriods()).toEqual([]);
  });

  it('withholds a period that has a single card', async () => {
    const { readPeriods, clock } = await createSevenCardFixture({ live: true });

    clock.now += 5 * DAY_MS;

    expect(await readPeriods()).toMatchObject([{ maxDayCount: 30 }, { maxDayCount: 90 }]);
  });

  it('contains no note', async () => {
    const { readPeriods, updateRow } = await createSevenCardFixture({ live: true });
    await updateRow('diaryEntries', YESTERDAY, { note: 'A private note' });

    const periods = await readPeriods();

    expect(periods).toHaveLength(3);
    expect(JSON.stringify(periods)).not.toContain('A private note');
  });

  it('returns no period before the first send', async () => {
    const { readPeriods } = await createSevenCardFixture();

    expect(await readPeriods()).toEqual([]);
  });

  it('keeps the aggregates of the last send when the grant is not live', async () => {
    const { sendNow, readPeriods, updateRow, clock } = await createSevenCardFixture();
    await sendNow();
    const sentPeriods = await readPeriods();

    clock.now += 10 * DAY_MS;
    await updateRow('diaryEntries', YESTERDAY, { mood: null });

    expect(sentPeriods[1].analytics.mood.answeredDayCount).toBe(7);
    expect(await readPeriods()).toEqual(sentPeriods);
  });

  it('removes a deleted card from the sent aggregates', async () => {
    const { server, sendNow, readPeriods, updateRow, clock } = await createFixture(
      { startDate: addDays(TODAY, -9) },
      9,
    );
    await sendNow();
    await updateRow('diaryEntries', YESTERDAY, { deletedAt: clock.now });

    await deleteWithdrawnCopies(server, UID, 'diaryEntries', YESTERDAY);

    expect((await readPeriods())[1].analytics.filledDayCount).toBe(7);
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

  it('adds the optional fields to a copy that an earlier release sent', async () => {
    const { server, readPreview, clock } = await createFixture({ sentAt: { card: 1 } });
    const copy = {
      date: TODAY,
      entry: { id: TODAY, updatedAt: clock.now },
      targets: [{ acted: true }],
      skills: [],
      activities: [],
    };
    await server.database.doc(`users/${UID}/sentCopies/${PROVIDER.id}/card/${TODAY}`).set(copy);

    const { items } = await readPreview('card');

    expect(items).toMatchObject([{ targets: [{ acted: true, count: null }] }]);
  });

  it('returns the sent copy and not a later edit when the grant is not live', async () => {
    const { sendNow, readPreview, updateRow } = await createFixture();
    await sendNow();
    await updateRow('journalEntries', 'journal-1', { title: 'Edited after sending' });

    const { items } = await readPreview('journal');

    expect(items).toMatchObject([{ entry: { title: 'I went anyway' } }]);
  });
});
