import { getLocalDate, getRowPath } from '@midpath/core';
import { doc, getDoc } from 'firebase/firestore/lite';
import { createEmulatorToken } from '../backend/createEmulatorToken';
import { seedRows } from '../backend/seedRows';
import type { DevServices } from '../createDevServices';
import { buildSampleAccountRows } from '../sampleData/sampleAccount';
import { TEST_LOGIN_UIDS, TEST_LOGINS, type TestLoginName } from '../testLogins';

/** Signs in to a test account, and seeds it first if the emulator does not have it. */
export async function signInAsTestLogin(
  { adminFirestore, backend, clock, createId }: DevServices,
  name: TestLoginName,
): Promise<void> {
  async function hasDocument(path: string): Promise<boolean> {
    return (await getDoc(doc(adminFirestore, path))).exists();
  }

  const fixedUid = TEST_LOGIN_UIDS[name];
  // A deleted account's uid stays blocked.
  const uid =
    fixedUid && !(await hasDocument(`accountDeletions/${fixedUid}`)) ? fixedUid : createId();
  if (!(await hasDocument(getRowPath(uid, 'users', uid)))) {
    const now = clock.getNow();
    const timeZone = clock.getTimeZone();
    const context = { uid, now, timeZone, today: getLocalDate(new Date(now), timeZone) };
    await seedRows(adminFirestore, buildSampleAccountRows(context, TEST_LOGINS[name]));
  }
  await backend.auth.signInWithToken(createEmulatorToken(uid));
}
