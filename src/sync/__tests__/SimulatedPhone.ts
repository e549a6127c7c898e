import { BackendError } from '@/services/backend/Backend';
import { commitStoredNoteDrafts } from '@/store/noteDrafts';
import { createHeadlessServices } from '@dev/fakes/createHeadlessServices';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { HeadlessPhone } from '@dev/fakes/HeadlessPhone';

/** One device of a `Simulation`, whose process can be killed and whose storage can fill up. */
export class SimulatedPhone {
  storedValues = new Map();
  isStorageFull = false;

  constructor(simulation, skewMs) {
    Object.assign(this, { simulation, skewMs, backend: simulation.server.createBackend() });
  }

  /** Kills the process, if there is one, and starts another on the same stored values. */
  async launchProcess() {
    if (this.process) this.process.writesUntilKill = 0;
    this.phone?.sessionManager.stop();
    const process = { writesUntilKill: Infinity };
    const services = createHeadlessServices(this.backend, undefined, this.createStorage(process));
    services.clock.getNow = () => this.simulation.now + this.skewMs;
    services.network.setOnline(this.phone?.services.network.isOnline ?? true);
    services.requests.intercept = (name, sendRequest) =>
      this.sendWithInjectedFaults(process, name, sendRequest);
    Object.assign(this, { process, phone: new HeadlessPhone(services) });
    await this.phone.launch();
    if (this.phone.sessionManager.account) await commitStoredNoteDrafts(this.phone);
  }

  createStorage(process) {
    const storage = new FakeKeyValueStorage(this.storedValues);
    const setItem = storage.setItem.bind(storage);
    storage.beforeWrite = (key) => {
      if (!key.startsWith('midpath/')) return;
      if (process.writesUntilKill === 0) throw new Error('the process is killed');
      process.writesUntilKill -= 1;
    };
    storage.setItem = async (key, value) => {
      const isGrowing =
        key.startsWith('midpath/') && value.length > (this.storedValues.get(key)?.length ?? 0);
      if (this.isStorageFull && isGrowing) throw new Error('storage is full');
      return setItem(key, value);
    };
    return storage;
  }

  async sendWithInjectedFaults(process, name, sendRequest) {
    const { simulation } = this;
    const faultRate = name === 'commitOperations' ? 0.12 : 0.01;
    const isFault = () => simulation.hasFaults && simulation.random() < faultRate;
    if (process.writesUntilKill === 0 || isFault()) throw new BackendError('unreachable');
    const response = await sendRequest();
    if (isFault()) throw new BackendError('timeout');
    if (name !== 'getServerTime' && isFault())
      await new Promise((resolve) => simulation.heldResponses.push(resolve));
    return response;
  }
}
