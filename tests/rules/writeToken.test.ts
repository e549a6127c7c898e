import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getRowPath } from '@midpath/core';
import { Timestamp } from 'firebase/firestore';
import { getDatabase, seedDocument, writeRow } from '@tests/support/rulesEnvironment';
import { buildValidRow, OWNER_UID, ROW_DATE, ROW_TIME } from '@tests/support/validRows';

function writeEntry(overrides) {
  return writeRow(getDatabase(OWNER_UID), 'diaryEntries', buildValidRow('diaryEntries', overrides));
}

beforeEach(() =>
  seedDocument(getRowPath(OWNER_UID, 'diaryEntries', ROW_DATE), {
    ...buildValidRow('diaryEntries'),
    syncedAt: Timestamp.fromMillis(ROW_TIME),
    writeToken: '0:first',
  }),
);

it('accepts a token that names the current version', async () => {
  await assertSucceeds(writeEntry({ writeToken: `${ROW_TIME}:second` }));
});

it.each([0, ROW_TIME - 1])('denies a token that names the outdated version %i', async (version) => {
  await assertFails(writeEntry({ writeToken: `${version}:second` }));
});

it('accepts the unchanged token that release 1.0 passes on', async () => {
  await assertSucceeds(writeEntry({ writeToken: '0:first' }));
});
