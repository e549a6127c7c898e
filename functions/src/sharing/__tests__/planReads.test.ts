import { addDays, getRangeEndingOn, listDates } from '@midpath/core';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { planReads, TARGET_ROWS_PER_READ } from '../planReads';
import { createSharingFixture, TODAY, UID } from './sharingFixture';

function buildJournalRows(context, entryDates) {
  const fields = { kind: 'freeText', title: '', body: '', mood: null };
  return entryDates.map((date, index) =>
    buildSeedRow(context, 'journalEntries', `entry-${index}`, { ...fields, date }),
  );
}

describe('with 120 days of small cards', () => {
  const dates = listDates(getRangeEndingOn(TODAY, 120));
  let database;

  beforeAll(async () => {
    ({ database } = (await createSharingFixture({ historyDayCount: 120 })).server);
  });

  it('plans one read for every date', async () => {
    expect(await planReads(database, UID, 'card', dates)).toEqual([dates]);
  });

  it('skips the rows between two distant dates', async () => {
    expect(await planReads(database, UID, 'card', [dates[0], TODAY])).toEqual([
      [dates[0]],
      [TODAY],
    ]);
  });
});

describe('with a journal whose last 60 days have most of its entries', () => {
  const dates = listDates(getRangeEndingOn(TODAY, 240));
  const entryDates = dates.flatMap((date) => Array(date > addDays(TODAY, -60) ? 5 : 1).fill(date));
  let reads;

  beforeAll(async () => {
    const { server } = await createSharingFixture({
      buildExtraRows: (context) => buildJournalRows(context, entryDates),
    });
    reads = await planReads(server.database, UID, 'journal', dates);
  });

  it('plans each date once, in order', () => {
    expect(reads.flat()).toEqual(dates);
  });

  it('keeps every read within the target row count', () => {
    const rowCounts = reads.map((read) => entryDates.filter((date) => read.includes(date)).length);

    expect(Math.max(...rowCounts)).toBeLessThanOrEqual(TARGET_ROWS_PER_READ.journal);
  });
});
