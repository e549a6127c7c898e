import { ALL_DATES } from '@midpath/core';
import { createHeadlessServices } from '@dev/fakes/createHeadlessServices';
import { FakeServer } from '@dev/fakes/FakeServer';
import { HeadlessPhone } from '@dev/fakes/HeadlessPhone';
import { installStoredValues } from '@tests/support/storedFormats';
import { findLoadedRow } from '../loadedRows';
import format1Values from './storageFormat1.json';
import format1OfflineValues from './storageFormat1Offline.json';
import format2OfflineValues from './storageFormat2Offline.json';

async function launchOffline(version, values) {
  const services = createHeadlessServices(new FakeServer().createBackend());
  await installStoredValues(services, { version, values });
  services.network.setOnline(false);
  const phone = new HeadlessPhone(services);
  await phone.launch();
  return phone;
}

it('opens the synced and the queued cards of format 1', async () => {
  const phone = await launchOffline(1, format1Values);

  expect(await phone.loadCards(ALL_DATES)).toMatchObject([
    { entry: { note: 'A synced note' }, skills: [{ label: 'STOP', rating: 5 }] },
    { entry: { note: 'A queued note' } },
  ]);
});

it('opens the journal of format 1', async () => {
  const phone = await launchOffline(1, format1Values);

  await phone.account.loadRowsInRange(['journalEntries'], ALL_DATES);

  expect(findLoadedRow(phone.state, 'journalEntries', 'entry').body).toBe('<div>A body</div>');
});

describe.each([
  [1, format1OfflineValues],
  [2, format2OfflineValues],
])('an offline phone on format %i', (version, values) => {
  const QUEUED_CARD = {
    entry: { note: 'A queued note' },
    targets: [{ rating: 2, acted: false, count: null }],
    skills: [{ rating: 5 }],
    activities: [{ value: 20 }],
  };

  it('needs no first sync', async () => {
    expect((await launchOffline(version, values)).state.hasConfiguration).toBe(true);
  });

  it('opens its queued answers', async () => {
    const phone = await launchOffline(version, values);

    expect(await phone.loadCard('2026-03-10')).toMatchObject(QUEUED_CARD);
  });

  it('keeps them through another edit and a relaunch', async () => {
    const phone = await launchOffline(version, values);
    await phone.saveAnswer('2026-03-10', { type: 'mood', mood: 2 });

    await phone.restart();

    expect(await phone.loadCard('2026-03-10')).toMatchObject(QUEUED_CARD);
  });

  it('opens its drafts', async () => {
    const { account } = await launchOffline(version, values);

    expect([...account.drafts.getState().keys()].sort()).toEqual([
      'journalDrafts/entries/draft',
      'noteDrafts/2026-03-09',
    ]);
  });
});
