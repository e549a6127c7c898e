import {
  addDays,
  buildCardDeleteEdits,
  buildCardRestoreEdits,
  createSeededRandom,
  DAY_MS,
  getEntryItemId,
  mergeVoiceCheckIn,
  MINUTE_MS,
} from '@midpath/core';
import { BackendError } from '@/services/backend/Backend';
import { createHeadlessServices } from '@dev/fakes/createHeadlessServices';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { FakeServer } from '@dev/fakes/FakeServer';
import { HeadlessPhone } from '@dev/fakes/HeadlessPhone';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { seedAccount } from '@tests/support/seedAccount';

const START_TIME = Date.parse('2026-03-09T12:00:00Z');
const CLOCK_SKEWS_MS = [0, 0, 7 * MINUTE_MS, 365 * DAY_MS, -365 * DAY_MS];
const [target] = SAMPLE_CARD_ITEMS.targets;
const [skill] = SAMPLE_CARD_ITEMS.skills;

/** Lets every pending promise callback run. */
function flushPromises() {
  return new Promise(setImmediate);
}

/** Two phones and a voice assistant on one account, under a schedule that `seed` determines. */
export class Simulation {
  now = START_TIME;
  server = new FakeServer(() => this.now);
  /** Every attempted field edit, oldest first: `{ collection, id, field, value, isSaved, seenCheckInCount }`. */
  edits = [];
  checkIns = [];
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
      const device = { skewMs, backend: this.server.createBackend(), storedValues: new Map() };
      this.devices.push(device);
      await this.launchProcess(device);
      await device.phone.signIn(uid);
    }
    await flushPromises();
    this.hasFaults = true;
  }

  /** Kills the device's process, if it has one, and starts another on the same stored values. */
  async launchProcess(device) {
    if (device.process) device.process.writesUntilKill = 0;
    device.phone?.sessionManager.stop();
    const process = { writesUntilKill: Infinity };
    const storage = new FakeKeyValueStorage(device.storedValues);
    const services = createHeadlessServices(device.backend, undefined, storage);
    storage.beforeWrite = () => {
      if (process.writesUntilKill === 0) throw new Error('the process is killed');
      process.writesUntilKill -= 1;
    };
    services.clock.getNow = () => this.now + device.skewMs;
    services.network.setOnline(device.phone?.services.network.isOnline ?? true);
    services.requests.intercept = (name, sendRequest) =>
      this.sendUnreliably(process, name, sendRequest);
    Object.assign(device, { process, phone: new HeadlessPhone(services) });
    await device.phone.launch();
  }

  async sendUnreliably(process, name, sendRequest) {
    const faultRate = name === 'commitOperations' ? 0.12 : 0.005;
    const isFault = () => this.hasFaults && this.random() < faultRate;
    if (process.writesUntilKill === 0 || isFault()) throw new BackendError('unreachable');
    const response = await sendRequest();
    if (isFault()) throw new BackendError('timeout');
    if (name !== 'getServerTime' && isFault())
      await new Promise((resolve) => this.heldResponses.push(resolve));
    return response;
  }

  releaseResponses() {
    this.heldResponses.splice(0).forEach((release) => release());
  }

  async runStep() {
    this.now += this.pickItem([1000, 5000, 10 * MINUTE_MS]);
    const device = this.pickItem(this.devices);
    const date = this.pickItem(this.dates);
    if (device.process.writesUntilKill === 0) await this.launchProcess(device);
    const { phone } = device;
    const editCard = () => this.editCard(phone, date);
    const startSync = () => void phone.account.syncNow();
    const actions = [
      editCard,
      editCard,
      editCard,
      editCard,
      startSync,
      startSync,
      () => this.checkInByVoice(date),
      () => phone.services.network.setOnline(!phone.services.network.isOnline),
      () => (device.process.writesUntilKill = this.pickItem([0, 1, 2, 3, 4, 5, 6, 8, 11])),
      () => this.releaseResponses(),
    ];
    await this.pickItem(actions)();
    await flushPromises();
  }

  /** Does what the card screen allows: restores a deleted card, and otherwise answers or deletes. */
  async editCard(phone, date) {
    const card = await phone.loadCard(date);
    const { entrySkills } = await phone.loadCardRows({ startDate: date, endDate: date });
    const liveEdit = { collection: 'diaryEntries', id: date, field: 'isDeleted', value: false };
    const value = this.pickItem([null, 0, 1, 2, 3, 4, 5]);

    const recordEdits = async (save, edits) => {
      const records = edits.map((edit) => ({
        ...edit,
        seenCheckInCount: entrySkills[0]?.voiceCheckIns.length ?? 0,
      }));
      this.edits.push(...records);
      const isSaved = await save;
      records.forEach((record) => Object.assign(record, { isSaved }));
    };

    if (card?.entry.deletedAt)
      return recordEdits(phone.account.saveEdits(buildCardRestoreEdits(card)), [liveEdit]);
    if (card && this.random() < 0.15)
      return recordEdits(phone.account.saveEdits(buildCardDeleteEdits(card)), [
        { ...liveEdit, value: true },
      ]);

    const note = `note at ${this.now}`;
    const {
      answer,
      shownValue = null,
      ...edit
    } = this.pickItem([
      {
        answer: { type: 'mood', mood: value },
        collection: 'diaryEntries',
        id: date,
        field: 'mood',
        value,
        shownValue: card?.entry.mood,
      },
      {
        answer: { type: 'note', note },
        collection: 'diaryEntries',
        id: date,
        field: 'note',
        value: note,
      },
      {
        answer: { type: 'target', target, changes: { rating: value } },
        collection: 'entryTargets',
        id: getEntryItemId(date, target.id),
        field: 'rating',
        value,
        shownValue: card?.targets[0]?.rating,
      },
      {
        answer: { type: 'skill', skill, rating: value },
        collection: 'entrySkills',
        id: getEntryItemId(date, skill.id),
        field: 'rating',
        value,
        shownValue: card?.skills[0]?.rating,
      },
    ]);
    // A tap always changes the value that is shown.
    if (shownValue !== edit.value)
      await recordEdits(phone.saveAnswer(date, answer), [edit, liveEdit]);
  }

  checkInByVoice(date) {
    const rating = this.pickItem([1, 3, 6]);
    const { server, uid, now } = this;
    const id = getEntryItemId(date, skill.id);
    const storedEntry = server.readRow(uid, 'diaryEntries', date);
    const storedRow = server.readRow(uid, 'entrySkills', id);
    const result = mergeVoiceCheckIn({
      uid,
      date,
      now,
      storedEntry,
      ratings: [{ skill, rating, storedRow }],
    });
    if (result.status === 'cardDeleted') return;

    const [row] = result.skillRows;
    server.writeRow('diaryEntries', result.entry);
    server.writeRow('entrySkills', row);
    const isRetry = row.voiceCheckIns.length === storedRow?.voiceCheckIns.length;
    if (!isRetry) this.checkIns.push({ id, rating });
  }

  /** Ends every fault, restarts killed processes, and syncs until both phones have everything. */
  async settle() {
    this.hasFaults = false;
    this.releaseResponses();
    await flushPromises();
    for (const device of this.devices) {
      if (device.process.writesUntilKill !== Infinity) await this.launchProcess(device);
      device.phone.services.network.setOnline(true);
    }
    for (const { phone } of [...this.devices, ...this.devices]) await phone.account.syncNow();
  }

  stop() {
    this.devices.forEach(({ phone }) => phone.sessionManager.stop());
  }
}
