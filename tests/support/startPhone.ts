import { createHeadlessServices } from '@dev/fakes/createHeadlessServices';
import { HeadlessPhone } from '@dev/fakes/HeadlessPhone';
import { createNodeCipher } from './createNodeCipher';

const phones = [];

afterEach(() => phones.splice(0).forEach((phone) => phone.sessionManager.stop()));

/** Starts a `HeadlessPhone` that is signed in as `uid`. It stops when the test ends. */
export async function startPhone(server, uid, configure) {
  const phone = new HeadlessPhone(
    createHeadlessServices(server.createBackend(), createNodeCipher()),
  );
  phones.push(phone);
  configure?.(phone.services);
  await phone.launch();
  await phone.signIn(uid);
  return phone;
}

/** Brings each phone online and syncs it, in order. */
export async function syncPhones(...phonesToSync) {
  for (const phone of phonesToSync) {
    phone.services.network.setOnline(true);
    expect(await phone.account.syncNow()).toBe(true);
  }
}
