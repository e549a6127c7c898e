import { ALL_DATES, CARD_COLLECTIONS } from '@midpath/core';
import { Simulation } from './Simulation';

/** Set SYNC_SCHEDULE_COUNT for a longer run. A failure names its seed. */
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SCHEDULES_PER_TEST = 100;
const MAX_STEP_COUNT = 60;

function indexRows(rows) {
  return Object.fromEntries(rows.map(({ fieldUpdatedAt, ...row }) => [row.id, row]));
}

async function expectReplicasToMatch({ server, uid, devices }) {
  for (const { phone } of devices) {
    const phoneRows = await phone.loadCardRows(ALL_DATES);
    expect(phone.state.pendingOperationCount).toBe(0);
    for (const collection of CARD_COLLECTIONS) {
      expect(indexRows(phoneRows[collection])).toEqual(
        indexRows(await server.listRows(uid, collection)),
      );
    }
  }
}

/** The edit's value, raised by the voice ratings that its phone had not seen. */
function computeExpectedValue(edit, checkIns) {
  const unseenRatings = checkIns
    .filter(({ id }) => id === edit.id)
    .slice(edit.seenCheckInCount)
    .map(({ rating }) => rating);
  return unseenRatings.length === 0 ? edit.value : Math.max(edit.value ?? 0, ...unseenRatings);
}

function expectSavedEditsToSurvive({ server, uid, edits, checkIns }) {
  edits.forEach((edit, index) => {
    if (!edit.isSaved) return;
    const { collection, id, field } = edit;
    const laterEdits = edits
      .slice(index + 1)
      .filter((other) => other.id === id && other.field === field);
    if (laterEdits.some(({ isSaved }) => isSaved)) return;

    const row = server.readRow(uid, collection, id);
    const storedValue = field === 'isDeleted' ? row.deletedAt !== null : row[field];
    // A later edit that was interrupted before it showed as saved may or may not have become durable.
    const allowedResults = [edit, ...laterEdits].map((candidate) => ({
      id,
      field,
      value: computeExpectedValue(candidate, checkIns),
    }));
    expect(allowedResults).toContainEqual({ id, field, value: storedValue });
  });
}

async function runSchedule(seed) {
  const simulation = new Simulation(seed);
  try {
    await simulation.start();
    for (let stepIndex = 0; stepIndex <= seed % MAX_STEP_COUNT; stepIndex += 1)
      await simulation.runStep();
    await simulation.settle();
    await expectReplicasToMatch(simulation);
    expectSavedEditsToSurvive(simulation);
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
  'converges and loses no saved edit in the schedules from seed %i',
  async (firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + SCHEDULES_PER_TEST; seed += 1)
      await runSchedule(seed);
  },
);
