import { ALL_DATES } from '@midpath/core';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { createHeadlessServices } from '@dev/fakes/createHeadlessServices';
import { FakeServer } from '@dev/fakes/FakeServer';
import { HeadlessPhone } from '@dev/fakes/HeadlessPhone';
import { findLoadedRow } from '../loadedRows';
// The decrypted values of a phone on a released format. Never edit it: a new format gets a new file.
import format1Values from './storageFormat1.json';

async function launchOfflineOnFormat1() {
  const services = createHeadlessServices(new FakeServer().createBackend());
  for (const [key, value] of Object.entries(format1Values))
    services.plainStorage.values.set(key, `1:${JSON.stringify(value)}`);
  services.network.setOnline(false);
  await services.backend.auth.signInWithToken(createEmulatorToken('user'));
  const phone = new HeadlessPhone(services);
  await phone.launch();
  return phone;
}

it('opens the synced and the queued cards of format 1', async () => {
  const phone = await launchOfflineOnFormat1();

  expect(await phone.loadCards(ALL_DATES)).toMatchObject([
    { entry: { note: 'A synced note' }, skills: [{ label: 'STOP', rating: 5 }] },
    { entry: { note: 'A queued note' } },
  ]);
});

it('opens the journal of format 1', async () => {
  const phone = await launchOfflineOnFormat1();

  await phone.account.loadRowsInRange(['journalEntries'], ALL_DATES);

  expect(findLoadedRow(phone.state, 'journalEntries', 'entry').body).toBe('<div>A body</div>');
});
