import { computeUpdatedAt, MINUTE_MS, type Operation, type StampedOperation } from '@midpath/core';
import type { CallFunction } from '@/services/backend/Backend';
import type { Clock } from '@/services/device/DeviceServices';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

const STORAGE_KEY = 'clock';
const MEASUREMENT_INTERVAL_MS = 2 * MINUTE_MS;
const MEASUREMENT_TIMEOUT_MS = 5000;
/** The rules refuse an edit time that is further ahead than this. */
const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  /** The latest stamp that is stored with its operation. */
  lastUpdatedAt: number;
}

/** The phone's estimate of the server's time, from which edits get their `updatedAt`. */
export class ServerClock {
  private state: ClockState = { offsetMs: 0, lastUpdatedAt: 0 };
  private lastStamp = 0;
  private measurement = { deviceTime: -Infinity, completion: Promise.resolve() };

  constructor(
    private readonly clock: Clock,
    private readonly callFunction: CallFunction,
    private readonly storage: EncryptedStorage,
  ) {}

  async loadState(): Promise<void> {
    this.state = (await this.storage.readValue<ClockState>(STORAGE_KEY)) ?? this.state;
    this.lastStamp = this.state.lastUpdatedAt;
  }

  getNow(): number {
    return this.clock.getNow() + this.state.offsetMs;
  }

  /** The present on the phone's clock and on the server's. */
  getEditTimes(): { deviceTime: number; now: number } {
    return { deviceTime: this.clock.getNow(), now: this.getNow() };
  }

  /**
   * Measures the offset unless that was tried recently. A change of the phone's clock also prompts it.
   * Never rejects: while Functions are unreachable, the stored offset stays in use.
   */
  refreshOffset(): Promise<void> {
    const deviceTime = this.clock.getNow();
    if (Math.abs(deviceTime - this.measurement.deviceTime) >= MEASUREMENT_INTERVAL_MS)
      this.measurement = { deviceTime, completion: this.measureOffset().catch(() => undefined) };
    return this.measurement.completion;
  }

  /** Gives `operation` its `updatedAt`, unless it has one that the server can have accepted. */
  stampOperation(operation: Operation): StampedOperation {
    const serverNow = this.getNow();
    const maxUpdatedAt = serverNow + MAX_CLOCK_ERROR_MS;
    if (this.lastStamp > maxUpdatedAt) this.lastStamp = 0;
    const context = {
      clockOffsetMs: this.state.offsetMs,
      serverNow,
      previousUpdatedAt: this.lastStamp,
    };
    const updatedAt =
      operation.updatedAt !== null && operation.updatedAt <= maxUpdatedAt
        ? operation.updatedAt
        : computeUpdatedAt(operation, context);
    this.lastStamp = Math.max(this.lastStamp, updatedAt);
    return updatedAt === operation.updatedAt
      ? (operation as StampedOperation)
      : { ...operation, updatedAt };
  }

  /** Call it once the stamped operations are stored. Never rejects: the state only refines later edit times. */
  async persistStamps(): Promise<void> {
    if (this.state.lastUpdatedAt === this.lastStamp) return;
    this.state.lastUpdatedAt = this.lastStamp;
    await this.storage.writeValue(STORAGE_KEY, this.state).catch(() => undefined);
  }

  private async measureOffset(): Promise<void> {
    const sentAt = this.clock.getNow();
    const { now } = await this.callFunction('getServerTime', null, {
      timeoutMs: MEASUREMENT_TIMEOUT_MS,
    });
    // A response that waited while the app was suspended would turn the suspension into an offset.
    if (this.clock.getNow() - sentAt > MEASUREMENT_TIMEOUT_MS) return;
    // A cold start delays the request, not the response, so the arrival time is the closer match.
    this.state.offsetMs = now - this.clock.getNow();
    await this.storage.writeValue(STORAGE_KEY, this.state);
  }
}
