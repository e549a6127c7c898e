import {
  ALL_DATES,
  applyFieldDefaults,
  CARD_COLLECTIONS,
  DATED_COLLECTIONS,
  isLiveRow,
  isTombstone,
} from '@midpath/core';
import { listLoadedRows } from '../loadedRows';
import { listLines } from './simulatedEdits';
import { Simulation } from './Simulation';

/** Set SYNC_SCHEDULE_COUNT for a longer run. A failure names its seed. */
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SCHEDULES_PER_TEST = 100;
const MAX_STEP_COUNT = 100;

const EDITED_COLLECTIONS = [...CARD_COLLECTIONS, 'journalEntries', 'cardSkills'];

function indexRows(collection, rows) {
  return Object.fromEntries(
    rows
      .filter((row) => !isTombstone(row))
      .map(({ fieldUpdatedAt, textEditIds, ...row }) => [
        row.id,
        applyFieldDefaults(collection, row),
      ]),
  );
}

async function expectReplicasToMatch({ server, uid, devices }) {
  for (const { phone } of devices) {
    await phone.account.loadRowsInRange(DATED_COLLECTIONS, ALL_DATES);
    expect(phone.state.pendingOperationCount).toBe(0);
    for (const collection of EDITED_COLLECTIONS) {
      expect(indexRows(collection, listLoadedRows(phone.state, collection))).toEqual(
        indexRows(collection, await server.listRows(uid, collection)),
      );
    }
  }
}

/** The edit's value, raised by the voice ratings that neither its phone nor a correction had seen. */
function listAllowedValues(edit, { edits, checkIns }) {
  return edits
    .filter(({ id }) => id === edit.id)
    .map((other) => {
      const lastSeenAt = Math.max(edit.lastSeenCheckInAt, other.lastSeenCheckInAt);
      const unseenRatings = checkIns
        .filter(({ id, checkedInAt }) => id === edit.id && checkedInAt > lastSeenAt)
        .map(({ rating }) => rating);
      return unseenRatings.length === 0 ? edit.value : Math.max(edit.value ?? 0, ...unseenRatings);
    });
}

function expectSavedValuesToSurvive(simulation) {
  const { server, uid, edits, discardedDates } = simulation;
  edits.forEach((edit, index) => {
    const { collection, id, field } = edit;
    const laterEdits = edits
      .slice(index + 1)
      .filter((other) => other.id === id && other.field === field);
    if (!edit.isSaved || discardedDates.has(edit.date) || laterEdits.some(({ isSaved }) => isSaved))
      return;

    // A later edit that was interrupted before it showed as saved may or may not have become durable.
    const allowedValues = [edit, ...laterEdits].flatMap((candidate) =>
      listAllowedValues(candidate, simulation),
    );
    expect(allowedValues.map((value) => ({ id, field, value }))).toContainEqual({
      id,
      field,
      value: server.readRow(uid, collection, id)[field] ?? null,
    });
  });
}

async function listLiveLines({ server, uid }) {
  const rows = [
    ...(await server.listRows(uid, 'diaryEntries')),
    ...(await server.listRows(uid, 'journalEntries')),
  ];
  return rows.filter(isLiveRow).flatMap((row) => listLines(row.note ?? row.body));
}

function expectSavedTextToSurvive(liveLines, { savedLines, removedLines }) {
  const lostLines = [...savedLines].filter(
    (line) => !removedLines.has(line) && !liveLines.includes(line),
  );
  expect(lostLines).toEqual([]);
}

function expectNoRepeatedLine(liveLines) {
  expect(liveLines).toEqual([...new Set(liveLines)]);
}

async function runSchedule(seed) {
  const simulation = new Simulation(seed);
  try {
    await simulation.start();
    for (let stepIndex = 0; stepIndex <= seed % MAX_STEP_COUNT; stepIndex += 1)
      await simulation.runStep();
    await simulation.syncUntilConverged();
    await expectReplicasToMatch(simulation);
    expectSavedValuesToSurvive(simulation);
    const liveLines = await listLiveLines(simulation);
    expectSavedTextToSurvive(liveLines, simulation);
    expectNoRepeatedLine(liveLines);
  } catch (error) {
    throw new Error(`schedule with seed=${seed} failed: ${error.stack}`, { cause: error });
  } finally {
    simulation.stop();
  }
}

// Only the schedule starts a sync, so that a seed always gives the same run.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterAll(() => jest.useRealTimers());

const firstSeeds = Array.from(
  { length: Math.ceil(SCHEDULE_COUNT / SCHEDULES_PER_TEST) },
  (_, index) => index * SCHEDULES_PER_TEST,
);

it.each(firstSeeds)(
  'converges and loses no saved value or text in the schedules from seed %i',
  async (firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + SCHEDULES_PER_TEST; seed += 1)
      await runSchedule(seed);
  },
);
