import { ALL_DATES, DATED_COLLECTIONS } from '@midpath/core';
import { areRowsRestored } from '@/sync';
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
  await configure?.(phone.services);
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

/** Starts a phone that has restored the whole account and gone offline. */
export async function startOfflinePhone(server, uid, configure) {
  const phone = await startPhone(server, uid, configure);
  await phone.waitForState(({ account }) => areRowsRestored(account, DATED_COLLECTIONS, ALL_DATES));
  await syncPhones(phone);
  phone.services.network.setOnline(false);
  return phone;
}
