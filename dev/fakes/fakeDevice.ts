import type { Clock, Lifecycle, LifecycleState, Network } from '@/services/device/DeviceServices';
import type { DeviceLock } from '@/services/deviceLock/DeviceLock';

/** A value with listeners. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(public value: Value) {}

  setValue(value: Value): void {
    this.value = value;
    [...this.listeners].forEach((listener) => listener(value));
  }

  addListener(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}

/** A running clock that can be set. */
export class FakeClock implements Clock {
  offsetMs = 0;
  timeZone = 'UTC';

  getNow(): number {
    return Date.now() + this.offsetMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setNow(isoInstant: string): void {
    this.offsetMs = Date.parse(isoInstant) - Date.now();
  }
}

export class FakeNetwork implements Network {
  private readonly state = new ObservableValue(true);

  get isOnline(): boolean {
    return this.state.value;
  }

  setOnline(isOnline: boolean): void {
    this.state.setValue(isOnline);
  }

  observeOnline(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.state.addListener(listener);
  }
}

export class FakeLifecycle implements Lifecycle {
  private readonly state = new ObservableValue<LifecycleState>('active');

  getState(): LifecycleState {
    return this.state.value;
  }

  setState(state: LifecycleState): void {
    this.state.setValue(state);
  }

  observeState(listener: (state: LifecycleState) => void): () => void {
    return this.state.addListener(listener);
  }
}

export class FakeDeviceLock implements DeviceLock {
  result: Awaited<ReturnType<DeviceLock['authenticateUser']>> = 'authenticated';
  isAppSwitcherProtected = false;
  bootClockOffsetMs = 0;

  async authenticateUser(): ReturnType<DeviceLock['authenticateUser']> {
    return this.result;
  }

  async setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
  }

  getTimeSinceBootMs(): number {
    return performance.now() + this.bootClockOffsetMs;
  }
}
