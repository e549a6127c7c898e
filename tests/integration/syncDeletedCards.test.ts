import { setTimeout as sleep } from 'node:timers/promises';
import { buildCardDeleteEdits, buildCardReplaceEdits, buildCardRestoreEdits } from '@midpath/core';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { EDIT_GAP_MS, EmulatorServer } from '@tests/support/EmulatorServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';
import { waitUntil } from '@tests/support/waitUntil';

const server = new EmulatorServer();
const [target] = SAMPLE_CARD_ITEMS.targets;

let uid;
let today;

beforeEach(async () => {
  ({ uid, today } = await seedAccount(server));
});

/** Deletes the card on a phone that has never seen its target row. */
async function deleteCardWithUnseenRow() {
  const [phone, otherPhone] = [await startOfflinePhone(server, uid), await startPhone(server, uid)];
  await otherPhone.saveAnswer(today, { type: 'target', target, changes: { rating: 4 } });
  await syncPhones(otherPhone);
  await sleep(EDIT_GAP_MS);
  await phone.saveAnswer(today, { type: 'mood', mood: 3 });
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
