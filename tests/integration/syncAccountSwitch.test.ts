import { ALL_DATES } from '@midpath/core';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { holdResponses } from '@tests/support/holdResponses';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';

const server = new EmulatorServer();

let uid, today, otherAccount;

beforeEach(async () => {
  ({ uid, today } = await seedAccount(server));
  otherAccount = await seedAccount(server);
});

it('shows the next account none of the previous account’s rows', async () => {
  const phone = await startPhone(server, uid);
  await phone.saveAnswer(today, { type: 'mood', mood: 2 });
  await syncPhones(phone);

  await phone.signIn(otherAccount.uid);

  expect(await phone.loadCards(ALL_DATES)).toEqual([]);
});

it('drops a response that arrives for the previous account', async () => {
  const phone = await startPhone(server, uid);
  const commit = holdResponses(phone, 'commitOperations');
  await phone.saveAnswer(today, { type: 'mood', mood: 2 });
  await commit.arrival;
  await phone.signIn(otherAccount.uid);

  commit.release();
  await syncPhones(phone);

  expect(await phone.loadCards(ALL_DATES)).toEqual([]);
});

it('sends unsynced edits to their own account when it returns, and to no other', async () => {
  const phone = await startOfflinePhone(server, uid);
  await phone.saveAnswer(today, { type: 'mood', mood: 2 });
  await phone.sessionManager.signOut();
  phone.services.network.setOnline(true);
  await phone.signIn(otherAccount.uid);
  await syncPhones(phone);

  await phone.signIn(uid);
  await syncPhones(phone);

  expect(await server.listRows(otherAccount.uid, 'diaryEntries')).toEqual([]);
  expect(await server.listRows(uid, 'diaryEntries')).toMatchObject([{ mood: 2 }]);
});
