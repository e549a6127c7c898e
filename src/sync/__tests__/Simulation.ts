import { addDays, CARD_COLLECTIONS, createSeededRandom, DAY_MS, MINUTE_MS } from '@midpath/core';
import { FakeServer } from '@dev/fakes/FakeServer';
import { seedAccount } from '@tests/support/seedAccount';
import { checkInByVoice, editCard, editJournalEntry, reorderSkills } from './simulatedEdits';
import { SimulatedPhone } from './SimulatedPhone';

const START_TIME = Date.parse('2026-03-09T12:00:00Z');
const CLOCK_SKEWS_MS = [0, 0, 7 * MINUTE_MS, 365 * DAY_MS, -365 * DAY_MS];

/** Lets every pending promise callback run. */
function flushPromises() {
  return new Promise(setImmediate);
}

/** Two phones and a voice assistant on one account, under a schedule that `seed` determines. */
export class Simulation {
  now = START_TIME;
  server = new FakeServer(() => this.now);
  /** Every attempted edit of a value, oldest first: `{ collection, id, field, value, isSaved, lastSeenCheckInAt }`. */
  edits = [];
  checkIns = [];
  /** Each line of text that a phone stored durably. Every line is unique. */
  savedLines = new Set();
  /** Each line that a user removed, deleted or discarded while it was shown. */
  removedLines = new Set();
  /** The dates whose ratings a replacement or a purge may have discarded. */
  discardedDates = new Set();
  devices = [];
  hasFaults = false;
  heldResponses = [];

  constructor(seed) {
    this.random = createSeededRandom(`schedule-${seed}`);
  }

  pickItem(items) {
    return items[Math.floor(this.random() * items.length)];
  }

  async start() {
    const { uid, today } = await seedAccount(this.server, {}, { now: this.now });
    Object.assign(this, { uid, dates: [today, addDays(today, -60)] });
    this.server.pageSize = this.pickItem([1, 3, 500]);
    for (const skewMs of [this.pickItem(CLOCK_SKEWS_MS), this.pickItem(CLOCK_SKEWS_MS)]) {
      const device = new SimulatedPhone(this, skewMs);
      this.devices.push(device);
      await device.launchProcess();
      await device.phone.signIn(uid);
    }
    await flushPromises();
    this.hasFaults = true;
  }

  releaseResponses() {
    this.heldResponses.splice(0).forEach((release) => release());
  }

  async purgeDeletedRows() {
    for (const collection of CARD_COLLECTIONS) {
      for (const row of await this.server.listRows(this.uid, collection)) {
        if (row.deletedAt) this.discardedDates.add(row.date);
      }
    }
    this.server.purgeDeletedRows(this.uid);
  }

  async runStep() {
    this.now += this.pickItem([1000, 5000, 10 * MINUTE_MS]);
    const device = this.pickItem(this.devices);
    const date = this.pickItem(this.dates);
    if (device.process.writesUntilKill === 0) await device.launchProcess();
    const { phone } = device;
    const weightedActions = [
      [10, () => editCard(this, phone, date)],
      [3, () => editJournalEntry(this, phone)],
      [1, () => reorderSkills(this, phone)],
      [5, () => void phone.account.syncNow()],
      [2, () => checkInByVoice(this, date)],
      [2, () => phone.services.network.setOnline(!phone.services.network.isOnline)],
      [2, () => (device.process.writesUntilKill = this.pickItem([0, 1, 2, 3, 4, 5, 6, 8, 11]))],
      [1, () => (device.isStorageFull = !device.isStorageFull)],
      [1, () => this.purgeDeletedRows()],
      [2, () => this.releaseResponses()],
    ];
    await this.pickItem(
      weightedActions.flatMap(([weight, action]) => Array(weight).fill(action)),
    )();
    await flushPromises();
  }

  /** Ends every fault, restarts both processes, and syncs until both phones have everything. */
  async syncUntilConverged() {
    this.hasFaults = false;
    this.releaseResponses();
    await flushPromises();
    for (const device of this.devices) {
      this.now += 1000;
      device.isStorageFull = false;
      await device.launchProcess();
      device.phone.services.network.setOnline(true);
      // Advancing `now` during a clock measurement would act as latency, which the expected order ignores.
      await flushPromises();
    }
    for (const { phone } of [...this.devices, ...this.devices]) await phone.account.syncNow();
  }

  stop() {
    this.devices.forEach(({ phone }) => phone.sessionManager.stop());
  }
}
