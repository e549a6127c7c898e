import { addDays, ALL_DATES, CARD_COLLECTIONS, getMonth, getRangeEndingOn } from '@midpath/core';
import { FakeServer } from '@dev/fakes/FakeServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, syncPhones } from '@tests/support/startPhone';
import { areRowsRestored } from '../loadedRows';

let phone, today, cardCount;

beforeEach(async () => {
  const server = new FakeServer();
  const context = await seedAccount(server, { historyDayCount: 100 });
  today = context.today;
  cardCount = (await server.listRows(context.uid, 'diaryEntries')).length;
  phone = await startOfflinePhone(server, context.uid);
});

async function relaunchWithValue(keySuffix, value) {
  const { values } = phone.services.plainStorage;
  values.set(
    [...values.keys()].find((key) => key.endsWith(keySuffix)),
    value,
  );
  await phone.restart();
}

function corruptOldestShard(value) {
  return relaunchWithValue(`diaryEntries/${getMonth(addDays(today, -100))}`, value);
}

describe.each([
  ['corrupt', '1:corrupt'],
  ['empty', ''],
  ['all NULs', '\0\0\0\0'],
  ['listed but null', null],
])('a shard that is %s', (_damage, value) => {
  it('fails the read, instead of shortening the history', async () => {
    await corruptOldestShard(value);

    await expect(phone.loadCards(ALL_DATES)).rejects.toMatchObject({ name: 'DecryptionError' });
  });

  it('is downloaded again after a repair', async () => {
    await corruptOldestShard(value);

    await repairStorage();
    await syncPhones(phone);

    expect(await phone.loadCards(ALL_DATES)).toHaveLength(cardCount);
  });
});

async function repairStorage() {
  await phone.sessionManager.repairStorage();
  await phone.waitForState(({ account }) => account.loadStatus === 'ready');
}

describe('a repair while offline', () => {
  it('keeps the intact months', async () => {
    const range = getRangeEndingOn(today, 30);
    const cards = await phone.loadCards(range);
    await corruptOldestShard('');

    await repairStorage();

    expect(await phone.loadCards(range)).toEqual(cards);
  });

  it('reports the history as incomplete', async () => {
    await corruptOldestShard('');

    await repairStorage();

    expect(areRowsRestored(phone.state, CARD_COLLECTIONS, ALL_DATES)).toBe(false);
  });

  it('keeps queued edits', async () => {
    await phone.saveAnswer(today, { type: 'mood', mood: 2 });
    await corruptOldestShard('');

    await repairStorage();

    expect((await phone.loadCard(today)).entry.mood).toBe(2);
  });

  it('opens the account after its cursors were lost', async () => {
    await relaunchWithValue('pullState', '');

    await repairStorage();

    expect(phone.state.hasConfiguration).toBe(true);
  });
});

it('never removes a value of a later format', async () => {
  await relaunchWithValue('pullState', '3:later');

  await expect(phone.sessionManager.repairStorage()).rejects.toThrow('format version=3');
});
