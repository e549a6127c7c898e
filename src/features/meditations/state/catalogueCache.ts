import type { Recording } from '@midpath/core';
import type { ChangeCursor } from '@/services/backend/Backend';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** Ends with the format version. */
const KEY_PREFIX = 'meditationCatalogue/1/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
/** About 200 kB, and 1.2 MB at the importer's limits. Android cannot read a value above 2 MB. */
const CHUNK_SIZE = 500;

export interface CatalogueSnapshot {
  recordings: Recording[];
  cursor: ChangeCursor | null;
  /** False until a download has reached the catalogue's last page. */
  isComplete: boolean;
}

type Manifest = Omit<CatalogueSnapshot, 'recordings'> & { chunkKeys: string[] };

/** Returns null if nothing is cached. Rejects if a part of the cache is missing or corrupt. */
export async function readCatalogueCache(
  storage: KeyValueStorage,
): Promise<CatalogueSnapshot | null> {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  if (manifestText === null) return null;
  const { chunkKeys, ...progress }: Manifest = JSON.parse(manifestText);
  const recordings = (await storage.multiGet(chunkKeys)).flatMap(([key, text]): Recording[] => {
    if (text === null) throw new Error(`catalogue chunk ${key} is missing`);
    return JSON.parse(text);
  });
  return { ...progress, recordings };
}

/** Writes the chunks under a new `revisionId`, then the manifest, so an interruption leaves the previous cache whole. */
export async function writeCatalogueCache(
  storage: KeyValueStorage,
  { recordings, ...progress }: CatalogueSnapshot,
  revisionId: string,
): Promise<void> {
  const manifest: Manifest = { ...progress, chunkKeys: [] };
  for (let startIndex = 0; startIndex < recordings.length; startIndex += CHUNK_SIZE) {
    const key = `${KEY_PREFIX}${revisionId}/${startIndex}`;
    await storage.setItem(
      key,
      JSON.stringify(recordings.slice(startIndex, startIndex + CHUNK_SIZE)),
    );
    manifest.chunkKeys.push(key);
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));

  const currentKeys = [MANIFEST_KEY, ...manifest.chunkKeys];
  const staleKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !currentKeys.includes(key),
  );
  if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
}
