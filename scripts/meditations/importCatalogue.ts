import { isDeepStrictEqual } from 'node:util';
import type { RecordingDocument } from '@midpath/core';
import type { Firestore } from 'firebase-admin/firestore';
import { isEmulatorProject } from '../support/connectToProject';
import { CommandError } from '../support/runCommand';
import { readCatalogueDocuments, writeCatalogueDocuments } from './catalogueDocuments';
import { listPublishersWithoutPermission, type PublisherPermission } from './permissions';
import { readSource } from './readSource';
import { selectRecordings, type Selection } from './selectRecordings';
import type { SourceItem } from './SourceItem';

interface ImportOptions {
  database: Firestore;
  projectId: string;
  /** URLs or file paths of feeds and manifests. */
  locations: readonly string[];
  permissions: readonly PublisherPermission[];
  isDryRun: boolean;
  /** Also removes the stored recordings of the imported publishers that no source lists. */
  shouldPrune: boolean;
  writeLine: (line: string) => void;
}

type CatalogueChanges = Record<'added' | 'updated' | 'removed', RecordingDocument[]>;

/** Reads one source at a time, to keep the load on a publisher low. */
async function readSources({
  locations,
  writeLine,
}: ImportOptions): Promise<{ items: SourceItem[]; failures: string[] }> {
  const itemsBySource: SourceItem[][] = [];
  const failures: string[] = [];
  for (const [index, location] of locations.entries()) {
    const progress = `[${index + 1}/${locations.length}] ${location}`;
    try {
      const items = await readSource(location);
      itemsBySource.push(items);
      writeLine(`${progress}: ${items.length} items`);
    } catch (error) {
      const { message, cause } = error as Error;
      failures.push(`Could not read ${location}: ${message}${cause ? ` (${cause})` : ''}`);
      writeLine(`${progress}: failed`);
    }
  }
  return { items: itemsBySource.flat(), failures };
}

function computeChanges(
  storedDocuments: readonly RecordingDocument[],
  { recordings, sensitiveIds }: Selection,
  shouldPrune: boolean,
): CatalogueChanges {
  const liveDocuments = storedDocuments.filter(({ isRemoved }) => !isRemoved);
  const liveDocumentsById = new Map(liveDocuments.map((document) => [document.id, document]));
  const selectedIds = new Set(recordings.map(({ id }) => id));
  const prunedPublishers = new Set(shouldPrune ? recordings.map(({ publisher }) => publisher) : []);
  const changedDocuments = recordings
    .map((recording) => ({ ...recording, isRemoved: false }))
    .filter((document) => !isDeepStrictEqual(document, liveDocumentsById.get(document.id)));
  return {
    added: changedDocuments.filter(({ id }) => !liveDocumentsById.has(id)),
    updated: changedDocuments.filter(({ id }) => liveDocumentsById.has(id)),
    removed: liveDocuments
      .filter(
        ({ id, publisher }) =>
          sensitiveIds.has(id) || (prunedPublishers.has(publisher) && !selectedIds.has(id)),
      )
      .map((document) => ({ ...document, isRemoved: true })),
  };
}

/** Imports the readable sources, then rejects with `CommandError` if any source was unreadable. */
export async function importCatalogue(options: ImportOptions): Promise<void> {
  const { database, projectId, permissions, isDryRun, shouldPrune, writeLine } = options;
  const storedDocuments = await readCatalogueDocuments(database);
  const { items, failures } = await readSources(options);
  const selection = selectRecordings(items, storedDocuments);
  const { recordings, skippedItems } = selection;
  for (const { item, reason } of skippedItems)
    writeLine(`Skipped "${item.title || item.id}": ${reason}`);

  // The recordings of an unreadable source would look unlisted.
  const { added, updated, removed } = computeChanges(
    storedDocuments,
    selection,
    shouldPrune && failures.length === 0,
  );
  if (recordings.length === 0 && removed.length === 0)
    throw new CommandError(
      [...failures, 'No meditation to import. Nothing was changed.'].join('\n'),
    );

  const publishers = listPublishersWithoutPermission(recordings, permissions);
  if (publishers.length > 0 && !isEmulatorProject(projectId)) {
    throw new CommandError(
      `Importing into ${projectId} needs written permission from: ${publishers.join(', ')}. Record it in scripts/meditations/permissions.ts. Nothing was changed.`,
    );
  }

  const documents = [...added, ...updated, ...removed];
  if (isDryRun)
    documents.forEach((document) => writeLine(`Would write ${JSON.stringify(document)}`));
  else await writeCatalogueDocuments(database, documents);

  writeLine(
    `${isDryRun ? 'Dry run for' : 'Imported into'} ${projectId}: ${recordings.length} of ${items.length} items kept; ${added.length} added, ${updated.length} updated, ${removed.length} removed.`,
  );
  if (failures.length > 0) throw new CommandError(failures.join('\n'));
}
