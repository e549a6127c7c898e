import type { CrisisItem, SafetyPlanItem } from '@midpath/core';
import type { Services } from '@/services';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

/** Both lists are in display order. */
export interface PersonalContent {
  items: CrisisItem[];
  planItems: SafetyPlanItem[];
}

/** Outside every account's scope, so that the copy outlives a sign-in. A key is the owner's uid. */
function getCopyStorage({ encryptedStorage }: Services): EncryptedStorage {
  return encryptedStorage.createScope('crisisCopy');
}

/** Reads the copy that belongs to `uid` or, when `uid` is null, to the last signed-in account. */
export async function readCrisisCopy(
  services: Services,
  uid: string | null,
): Promise<PersonalContent | undefined> {
  const storage = getCopyStorage(services);
  const key = uid ?? (await storage.listKeys())[0];
  return key === undefined ? undefined : storage.readValue(key);
}

export function writeCrisisCopy(
  services: Services,
  uid: string,
  content: PersonalContent,
): Promise<void> {
  return getCopyStorage(services).writeValue(uid, content);
}

export async function removeOtherCrisisCopies(services: Services, uid: string): Promise<void> {
  const storage = getCopyStorage(services);
  await storage.removeValues((await storage.listKeys()).filter((key) => key !== uid));
}

/** Leaves queued writes and server rows as they are. */
export function removeCrisisCopy(services: Services): Promise<void> {
  return getCopyStorage(services).removeAllValues();
}
