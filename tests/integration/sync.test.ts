import { setTimeout as sleep } from 'node:timers/promises';
import {
  addDays,
  ALL_DATES,
  buildCardDeleteEdits,
  buildCardReplaceEdits,
  buildCardRestoreEdits,
  buildCreateEdit,
  buildItemAddEdits,
  buildRaiseEdits,
  DAY_MS,
  MINUTE_MS,
} from '@midpath/core';
import { BackendError } from '@/services/backend/Backend';
import { selectRow, selectUser } from '@/store/rowSelectors';
import { areRowsRestored } from '@/sync';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';
import { createDeferred, waitUntil } from '@tests/support/waitUntil';

const server = new EmulatorServer();
const [selfHarm, shame] = SAMPLE_CARD_ITEMS.targets;
const NEW_TARGET = { kind: 'urge', label: 'Paid target', isSafetyRelated: false };
/** Two phones' clock offsets are each accurate only to a response's latency. */
const EDIT_GAP_MS = 2000;

let uid;
let today;

beforeEach(async () => {
  ({ uid, today } = await seedAccount(server));
});

function saveMood(phone, mood) {
  return phone.saveAnswer(today, { type: 'mood', mood });
}

function rateTarget(phone, target, rating) {
  return phone.saveAnswer(today, { type: 'target', target, changes: { rating } });
}

/** Holds the response of each `requestName` request until `release` is called. */
function holdResponses(phone, requestName) {
  const arrival = createDeferred();
  const release = createDeferred();
  phone.services.requests.intercept = async (name, sendRequest) => {
    const response = await sendRequest();
    if (name === requestName) {
      arrival.resolve();
      await release.promise;
    }
    return response;
  };
  return { arrival: arrival.promise, release: release.resolve };
}

describe('one phone', () => {
  it('keeps a rating that changes while its previous value is in flight', async () => {
    const phone = await startPhone(server, uid);
    const commit = holdResponses(phone, 'commitOperations');
    await rateTarget(phone, shame, 2);
    await commit.arrival;

    await rateTarget(phone, shame, 5);
    commit.release();
    await syncPhones(phone);

    expect((await phone.loadCard(today)).targets).toMatchObject([{ rating: 5 }]);
    expect(await server.listRows(uid, 'entryTargets')).toMatchObject([{ rating: 5 }]);
  });

  it('syncs a free account’s starter targets', async () => {
    const phone = await startPhone(server, uid);
    const user = selectUser(phone.store.getState());
    const state = {
      section: 'targets',
      builtInItems: [],
      rows: [],
      user,
      subscriptionStatus: 'free',
    };

    await phone.account.saveEdits(buildItemAddEdits(state, [{ ...NEW_TARGET, id: 'starter' }]));
    await syncPhones(phone);

    expect(await server.listRows(uid, 'targets')).toContainEqual(
      expect.objectContaining({ id: 'starter' }),
    );
  });

  it('restores a history of several pages completely', async () => {
    const account = await seedAccount(server, { historyDayCount: 120 });

    const phone = await startPhone(server, account.uid);
    await phone.waitForState((state) => areRowsRestored(state.account, ['entrySkills'], ALL_DATES));

    const { entrySkills } = await phone.loadCardRows(ALL_DATES);
    expect(entrySkills).toHaveLength((await server.listRows(account.uid, 'entrySkills')).length);
  });
});

describe('two phones', () => {
  it('keeps the rows that another phone added when a stale phone syncs', async () => {
    const [stalePhone, otherPhone] = [
      await startOfflinePhone(server, uid),
      await startPhone(server, uid),
    ];
    await rateTarget(otherPhone, shame, 4);
    await rateTarget(stalePhone, selfHarm, 1);

    await syncPhones(otherPhone, stalePhone);

    expect((await stalePhone.loadCard(today)).targets.map(({ rating }) => rating).sort()).toEqual([
      1, 4,
    ]);
  });

  it('keeps a note when a stale phone later taps a mood', async () => {
    const [stalePhone, otherPhone] = [
      await startOfflinePhone(server, uid),
      await startPhone(server, uid),
    ];
    await otherPhone.saveAnswer(today, { type: 'note', note: 'Keep me' });
    await saveMood(stalePhone, 2);

    await syncPhones(otherPhone, stalePhone);

    expect(await server.listRows(uid, 'diaryEntries')).toMatchObject([
      { mood: 2, note: 'Keep me' },
    ]);
  });

  it('keeps the later mood when the earlier one syncs last', async () => {
    const [offlinePhone, otherPhone] = [
      await startOfflinePhone(server, uid),
      await startPhone(server, uid),
    ];
    await saveMood(offlinePhone, 1);
    await sleep(EDIT_GAP_MS);
    await saveMood(otherPhone, 4);

    await syncPhones(otherPhone, offlinePhone);

    expect((await offlinePhone.loadCard(today)).entry.mood).toBe(4);
  });

  it('keeps a raise when an earlier, lower rating syncs last', async () => {
    const [offlinePhone, otherPhone] = [
      await startOfflinePhone(server, uid),
      await startPhone(server, uid),
    ];
    await rateTarget(offlinePhone, shame, 1);
    await sleep(EDIT_GAP_MS);
    const raise = { date: today, target: shame, previousRating: null, rating: 4 };
    await otherPhone.account.saveEdits(buildRaiseEdits(raise, undefined));

    await syncPhones(otherPhone, offlinePhone);

    expect((await offlinePhone.loadCard(today)).targets).toMatchObject([{ rating: 4 }]);
  });

  it('does not replay an edit over a later one after a lost acknowledgement', async () => {
    const [phone, otherPhone] = [await startPhone(server, uid), await startPhone(server, uid)];
    phone.services.requests.intercept = async (name, sendRequest) => {
      const response = await sendRequest();
      if (name !== 'commitOperations') return response;
      phone.services.network.setOnline(false);
      throw new BackendError('timeout');
    };
    await saveMood(phone, 1);
    await phone.account.syncNow();
    await syncPhones(otherPhone);
    await saveMood(otherPhone, 4);

    phone.services.requests.intercept = (_name, sendRequest) => sendRequest();
    await syncPhones(otherPhone, phone);

    expect(await server.listRows(uid, 'diaryEntries')).toMatchObject([{ mood: 4 }]);
  });
});

describe('a deleted card', () => {
  /** Deletes the card on a phone that has never seen its target row. */
  async function deleteCardWithUnseenRow() {
    const [phone, otherPhone] = [
      await startOfflinePhone(server, uid),
      await startPhone(server, uid),
    ];
    await rateTarget(otherPhone, shame, 4);
    await syncPhones(otherPhone);
    await sleep(EDIT_GAP_MS);
    await saveMood(phone, 3);
    const card = await phone.loadCard(today);
    await phone.account.saveEdits(buildCardDeleteEdits(card));
    return { phone, card };
  }

  function waitForTargetRow(expectedRow) {
    return waitUntil(
      async () => expect(await server.listRows(uid, 'entryTargets')).toMatchObject([expectedRow]),
      90_000,
    );
  }

  it('deletes and restores rows that the phone never saw', async () => {
    const { phone, card } = await deleteCardWithUnseenRow();

    await syncPhones(phone);
    await waitForTargetRow({ deletedAt: expect.any(Number) });

    await phone.account.saveEdits(buildCardRestoreEdits(card));
    await waitForTargetRow({ deletedAt: null, rating: 4 });
  });

  it('keeps its unseen answers when a new card replaces it', async () => {
    const { phone, card } = await deleteCardWithUnseenRow();

    await phone.account.saveEdits(buildCardReplaceEdits(card, Date.now()));
    await syncPhones(phone);

    await waitForTargetRow({ rating: 4, deletedAt: null });
  });
});

describe('switching accounts', () => {
  it('shows the next account none of the previous account’s rows', async () => {
    const otherAccount = await seedAccount(server);
    const phone = await startPhone(server, uid);
    await saveMood(phone, 2);
    await syncPhones(phone);

    await phone.signIn(otherAccount.uid);

    expect(await phone.loadCards(ALL_DATES)).toEqual([]);
  });

  it('drops a response that arrives for the previous account', async () => {
    const otherAccount = await seedAccount(server);
    const phone = await startPhone(server, uid);
    const commit = holdResponses(phone, 'commitOperations');
    await saveMood(phone, 2);
    await commit.arrival;
    await phone.signIn(otherAccount.uid);

    commit.release();
    await syncPhones(phone);

    expect(await phone.loadCards(ALL_DATES)).toEqual([]);
  });

  it('sends unsynced edits to their own account when it returns, and to no other', async () => {
    const otherAccount = await seedAccount(server);
    const phone = await startOfflinePhone(server, uid);
    await saveMood(phone, 2);
    await phone.sessionManager.signOut();
    phone.services.network.setOnline(true);
    await phone.signIn(otherAccount.uid);
    await syncPhones(phone);

    await phone.signIn(uid);
    await syncPhones(phone);

    expect(await server.listRows(otherAccount.uid, 'diaryEntries')).toEqual([]);
    expect(await server.listRows(uid, 'diaryEntries')).toMatchObject([{ mood: 2 }]);
  });
});

describe('a refused write', () => {
  async function queueRefusedTargetAndMood() {
    const phone = await startOfflinePhone(server, uid);
    await phone.account.saveEdits([
      buildCreateEdit('targets', 'paid', { ...NEW_TARGET, active: true, order: 9 }),
    ]);
    await saveMood(phone, 3);
    await syncPhones(phone);
    return phone;
  }

  it('stays queued while other rows sync', async () => {
    const phone = await queueRefusedTargetAndMood();

    expect(phone.state.refusedOperations).toMatchObject([{ writes: [{ collection: 'targets' }] }]);
    expect(phone.state.pendingOperationCount).toBe(1);
    expect(await server.listRows(uid, 'diaryEntries')).toMatchObject([{ mood: 3 }]);
  });

  it('leaves the phone when it is discarded', async () => {
    const phone = await queueRefusedTargetAndMood();

    await phone.account.discardOperations(() => true);

    expect(selectRow(phone.store.getState(), 'targets', 'paid')).toBeUndefined();
    expect(phone.state.refusedOperations).toEqual([]);
  });
});

describe.each([
  ['fast', 365 * DAY_MS],
  ['slow', -365 * DAY_MS],
])('a phone whose clock is a year %s', (_direction, offsetMs) => {
  async function editWithWrongClock() {
    const [phone, otherPhone] = [
      await startOfflinePhone(server, uid),
      await startPhone(server, uid),
    ];
    await saveMood(otherPhone, 1);
    await syncPhones(otherPhone);
    await sleep(EDIT_GAP_MS);
    phone.services.clock.offsetMs = offsetMs;
    await saveMood(phone, 2);
    await syncPhones(phone);
    return { phone, otherPhone };
  }

  it('has its edit stored with the true time', async () => {
    await editWithWrongClock();

    const [entry] = await server.listRows(uid, 'diaryEntries');
    expect(entry.mood).toBe(2);
    expect(Math.abs(entry.updatedAt - Date.now())).toBeLessThan(5 * MINUTE_MS);
  });

  it('loses to a later edit from another phone', async () => {
    const { phone, otherPhone } = await editWithWrongClock();
    await sleep(EDIT_GAP_MS);

    await saveMood(otherPhone, 5);
    await syncPhones(otherPhone, phone);

    expect((await phone.loadCard(today)).entry.mood).toBe(5);
  });
});

it('refuses a card dated next year, and keeps it queued', async () => {
  const phone = await startPhone(server, uid);

  await phone.saveAnswer(addDays(today, 365), { type: 'mood', mood: 3 });
  await syncPhones(phone);

  expect(phone.state.refusedOperations).toHaveLength(1);
});
