import { addDays, SHARE_SCOPES } from '@midpath/core';
import { changeShareSetting } from '../changeShareSetting';
import { listUnsentScopes } from '../listUnsentScopes';
import { revokeGrant } from '../revokeGrant';
import { deleteWithdrawnCopies } from '../sentCopies';
import { ALL_SCOPES, createFixture, listDates, START_DATE, YESTERDAY } from './sharedDataFixture';
import { expectRefusal, GRANT_REQUEST, PROVIDER, TODAY, UID } from './sharingFixture';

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

describe('listUnsentScopes', () => {
  it('lists the scopes that have entries before the first send', async () => {
    const { server } = await createFixture();

    expect(await listUnsentScopes(server, UID, GRANT_REQUEST)).toEqual([
      'card',
      'journal',
      'analytics',
    ]);
  });

  it('lists nothing after sending an edit made a moment earlier', async () => {
    const { server, sendNow, updateRow } = await createFixture();
    await updateRow('diaryEntries', YESTERDAY, { note: 'Just written' });

    await sendNow();

    expect(await listUnsentScopes(server, UID, GRANT_REQUEST)).toEqual([]);
  });

  it('lists only the scope of an entry that was edited after the send', async () => {
    const { server, sendNow, updateRow } = await createFixture();
    await sendNow();

    await updateRow('journalEntries', 'journal-1', { title: 'Edited after sending' });

    expect(await listUnsentScopes(server, UID, GRANT_REQUEST)).toEqual(['journal']);
  });
});
