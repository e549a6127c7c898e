import { addDays, HOUR_MS } from '@midpath/core';
import { changeShareSetting } from '../changeShareSetting';
import { revokeGrant } from '../revokeGrant';
import { sendCopies } from '../sendCopies';
import { createFixture, listDates, YESTERDAY } from './sharedDataFixture';
import { expectRefusal, GRANT_REQUEST, PROVIDER, TODAY, UID } from './sharingFixture';

/** These sample cards take two reads. */
const DAY_COUNT = 600;
const FIRST_DATE = addDays(TODAY, -DAY_COUNT);
const COPIES_PATH = `users/${UID}/sentCopies/${PROVIDER.id}`;

function createLongFixture() {
  const scopes = { card: true, journal: false, assessments: false, analytics: false };
  return createFixture({ scopes, startDate: FIRST_DATE }, DAY_COUNT);
}

/** Sends, and runs `interrupt` as soon as the first checkpoint is stored. */
function sendWithInterruption({ server }, interrupt) {
  const { database } = server;
  const runTransaction = database.runTransaction.bind(database);
  const spy = jest.spyOn(database, 'runTransaction').mockImplementation(async (...parameters) => {
    if ((await database.doc(`${COPIES_PATH}/progress/card`).get()).get('checkpoint')) {
      spy.mockRestore();
      await interrupt();
    }
    return runTransaction(...parameters);
  });
  return sendCopies(server, UID, GRANT_REQUEST);
}

async function createInterruptedFixture() {
  const fixture = await createLongFixture();
  const send = sendWithInterruption(fixture, () => Promise.reject(new Error('instance stopped')));
  await expect(send).rejects.toThrow('instance stopped');
  fixture.clock.now += HOUR_MS;
  return fixture;
}

async function toggleCardScope({ server }) {
  for (const isOn of [false, true])
    await changeShareSetting(server, UID, { ...GRANT_REQUEST, name: 'card', isOn });
}

async function expectEveryCardCopied({ listCopies, listDocuments }) {
  expect(listDates(await listCopies('card'))).toEqual(
    listDates(await listDocuments('diaryEntries')),
  );
}

it('shows the provider nothing of an unfinished first send', async () => {
  const { readPreview } = await createInterruptedFixture();

  expect((await readPreview('card')).items).toEqual([]);
});

it('copies the remaining cards at the next send', async () => {
  const fixture = await createInterruptedFixture();

  await fixture.sendNow();

  await expectEveryCardCopied(fixture);
});

it('does not write a finished copy again', async () => {
  const { server, sendNow } = await createInterruptedFixture();
  const reference = server.database.doc(`${COPIES_PATH}/card/${FIRST_DATE}`);
  await reference.update({ isFromFirstSend: true });

  await sendNow();

  expect((await reference.get()).get('isFromFirstSend')).toBe(true);
});

it('updates a finished copy whose card changed after the interruption', async () => {
  const { sendNow, listCopies, updateRow } = await createInterruptedFixture();
  await updateRow('diaryEntries', FIRST_DATE, { note: 'Edited in between' });

  await sendNow();

  expect((await listCopies('card'))[0].entry.note).toBe('Edited in between');
});

it('starts again if the copies were withdrawn after the interruption', async () => {
  const fixture = await createInterruptedFixture();
  await toggleCardScope(fixture);

  await fixture.sendNow();

  await expectEveryCardCopied(fixture);
});

it('stops a send whose copies are withdrawn while it runs', async () => {
  const fixture = await createLongFixture();

  const send = sendWithInterruption(fixture, () => toggleCardScope(fixture));

  await expectRefusal(send, 'grantChanged');
});

it('leaves no copy behind when the grant is revoked while it runs', async () => {
  const fixture = await createLongFixture();

  const send = sendWithInterruption(fixture, () => revokeGrant(fixture.server, UID, GRANT_REQUEST));

  await expectRefusal(send, 'grantChanged');
  expect(await fixture.listCopies('card')).toEqual([]);
});

it('does not copy a card that is deleted after the send has read it', async () => {
  const fixture = await createLongFixture();

  await sendWithInterruption(fixture, () =>
    fixture.updateRow('diaryEntries', YESTERDAY, { deletedAt: fixture.clock.now }),
  );

  expect(listDates(await fixture.listCopies('card')).at(-1)).toBe(addDays(YESTERDAY, -1));
});
