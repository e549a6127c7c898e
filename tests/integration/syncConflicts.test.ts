import { setTimeout as sleep } from 'node:timers/promises';
import { buildRaiseEdits, DAY_MS, MINUTE_MS } from '@midpath/core';
import { BackendError } from '@/services/backend/Backend';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { EDIT_GAP_MS, EmulatorServer } from '@tests/support/EmulatorServer';
import { holdResponses } from '@tests/support/holdResponses';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';

const server = new EmulatorServer();
const [selfHarm, shame] = SAMPLE_CARD_ITEMS.targets;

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
