import { addDays, buildCreateEdit, buildItemAddEdits } from '@midpath/core';
import { selectRow, selectUser } from '@/store/rowSelectors';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';

const server = new EmulatorServer();
const NEW_TARGET = { kind: 'urge', label: 'Paid target', isSafetyRelated: false };

let uid;
let today;

beforeEach(async () => {
  ({ uid, today } = await seedAccount(server));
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

describe('a refused write', () => {
  async function queueRefusedTargetAndMood() {
    const phone = await startOfflinePhone(server, uid);
    await phone.account.saveEdits([
      buildCreateEdit('targets', 'paid', { ...NEW_TARGET, active: true, order: 9 }),
    ]);
    await phone.saveAnswer(today, { type: 'mood', mood: 3 });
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

it('refuses a card dated next year, and keeps it queued', async () => {
  const phone = await startPhone(server, uid);

  await phone.saveAnswer(addDays(today, 365), { type: 'mood', mood: 3 });
  await syncPhones(phone);

  expect(phone.state.refusedOperations).toHaveLength(1);
});
