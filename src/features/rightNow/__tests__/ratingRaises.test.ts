import { buildRaiseEdits, buildRaiseUndoEdits, getEntryItemId, MINUTE_MS } from '@midpath/core';
import { FakeServer } from '@dev/fakes/FakeServer';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, syncPhones } from '@tests/support/startPhone';

const [target] = SAMPLE_CARD_ITEMS.targets;

let server, uid, today, phone, otherPhone, raise;

beforeEach(async () => {
  server = new FakeServer();
  ({ uid, today } = await seedAccount(server));
  phone = await startOfflinePhone(server, uid);
  otherPhone = await startOfflinePhone(server, uid);
  raise = { date: today, target, previousRating: null, rating: 3 };
});

/** Saves `rating` on the other phone a minute ago, and then raises this phone's to 3. */
async function raiseAfterUnseenRating(rating) {
  otherPhone.services.clock.offsetMs = -MINUTE_MS;
  await otherPhone.saveAnswer(today, { type: 'target', target, changes: { rating } });
  otherPhone.services.clock.offsetMs = 0;
  await phone.account.saveEdits(buildRaiseEdits(raise, undefined));
}

function readServerRating() {
  return server.readRow(uid, 'entryTargets', getEntryItemId(today, target.id)).rating;
}

it('keeps a higher rating that reaches the server first', async () => {
  await raiseAfterUnseenRating(5);

  await syncPhones(otherPhone, phone);

  expect(readServerRating()).toBe(5);
});

it('keeps a higher rating that reaches the server last', async () => {
  await raiseAfterUnseenRating(5);

  await syncPhones(phone, otherPhone);

  expect(readServerRating()).toBe(5);
});

it('raises a lower rating on the server', async () => {
  await raiseAfterUnseenRating(1);

  await syncPhones(otherPhone, phone);

  expect(readServerRating()).toBe(3);
});

it('keeps a higher rating when the raise is undone', async () => {
  await raiseAfterUnseenRating(5);
  await phone.account.saveEdits(buildRaiseUndoEdits(raise, undefined));

  await syncPhones(otherPhone, phone);

  expect(readServerRating()).toBe(5);
});
