import type { CrisisItem, JournalEntry, SafetyPlanItem } from '@midpath/core';
import type { Services } from '@/services';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

/** Both lists are in display order. */
export interface CrisisRows {
  items: CrisisItem[];
  planItems: SafetyPlanItem[];
}

export interface PersonalContent extends CrisisRows {
  pinnedEntries: JournalEntry[];
}

/** Outside every account's scope, so that the copy outlives a sign-in. A key starts with the owner's uid. */
function getCopyStorage({ encryptedStorage }: Services): EncryptedStorage {
  return encryptedStorage.createScope('crisisCopy');
}

/** Pinned entries have their own value, so that they can neither delay nor break the safety plan's. */
function getPinnedEntriesKey(uid: string): string {
  return `${uid}/pinnedEntries`;
}

function getOwnerUid(key: string): string {
  return key.replace(/\/.*/, '');
}

/** Reads the copy that belongs to `uid` or, when `uid` is null, to the last signed-in account. */
export async function readCrisisCopy(
  services: Services,
  uid: string | null,
): Promise<PersonalContent | undefined> {
  const storage = getCopyStorage(services);
  const ownerUid = uid ?? (await storage.listKeys()).map(getOwnerUid)[0];
  if (ownerUid === undefined) return undefined;
  const rows = await storage.readValue<CrisisRows>(ownerUid);
  const pinnedEntries = await storage
    .readValue<JournalEntry[]>(getPinnedEntriesKey(ownerUid))
    .catch(services.crashReporter.reportError);
  return rows && { ...rows, pinnedEntries: pinnedEntries ?? [] };
}

export function writeCrisisCopy(services: Services, uid: string, rows: CrisisRows): Promise<void> {
  return getCopyStorage(services).writeValue(uid, rows);
}

export function writePinnedEntriesCopy(
  services: Services,
  uid: string,
  entries: JournalEntry[],
): Promise<void> {
  return getCopyStorage(services).writeValue(getPinnedEntriesKey(uid), entries);
}

export async function removeOtherCrisisCopies(services: Services, uid: string): Promise<void> {
  const storage = getCopyStorage(services);
  await storage.removeValues((await storage.listKeys()).filter((key) => getOwnerUid(key) !== uid));
}

/** Leaves queued writes and server rows as they are. */
export function removeCrisisCopy(services: Services): Promise<void> {
  return getCopyStorage(services).removeAllValues();
}
