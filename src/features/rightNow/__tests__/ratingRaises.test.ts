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

function rateOnOtherPhone(rating) {
  return otherPhone.saveAnswer(today, { type: 'target', target, changes: { rating } });
}

/** Saves `ratings` in turn on the other phone a minute ago, and then raises this phone's to 3. */
async function raiseAfterUnseenRatings(ratings) {
  otherPhone.services.clock.offsetMs = -MINUTE_MS;
  for (const rating of ratings) await rateOnOtherPhone(rating);
  otherPhone.services.clock.offsetMs = 0;
  await phone.account.saveEdits(buildRaiseEdits(raise, undefined));
}

function readServerRating() {
  return server.readRow(uid, 'entryTargets', getEntryItemId(today, target.id)).rating;
}

describe.each([
  ['before', () => [otherPhone, phone]],
  ['after', () => [phone, otherPhone]],
])('earlier ratings that sync %s a raise to 3', (_order, listPhones) => {
  it.each([
    [[5], 5],
    [[1], 3],
    [[5, 1], 3],
    [[5, null], 3],
  ])('%j give %i', async (ratings, expectedRating) => {
    await raiseAfterUnseenRatings(ratings);

    await syncPhones(...listPhones());

    expect(readServerRating()).toBe(expectedRating);
  });

  it.each([5, 3, 1])('keep a %i when the raise is undone', async (rating) => {
    await raiseAfterUnseenRatings([rating]);
    await phone.account.saveEdits(buildRaiseUndoEdits(raise, undefined));

    await syncPhones(...listPhones());

    expect(readServerRating()).toBe(rating);
  });
});

it('lets a later rating lower a raise', async () => {
  await raiseAfterUnseenRatings([]);
  await syncPhones(phone, otherPhone);
  await rateOnOtherPhone(1);

  await syncPhones(otherPhone);

  expect(readServerRating()).toBe(1);
});
