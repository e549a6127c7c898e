import { computeUpdatedAt, MINUTE_MS, type Operation, type StampedOperation } from '@midpath/core';
import { BackendError, REQUEST_TIMEOUT_MS, type CallFunction } from '@/services/backend/Backend';
import type { Clock } from '@/services/device/DeviceServices';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

const STORAGE_KEY = 'clock';
const MEASUREMENT_LIFETIME_MS = 2 * MINUTE_MS;

interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  lastUpdatedAt: number;
}

/** The phone's estimate of the server's time, from which edits get their `updatedAt`. */
export class ServerClock {
  private state: ClockState = { offsetMs: 0, lastUpdatedAt: 0 };
  private measuredAtDeviceTime = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly callFunction: CallFunction,
    private readonly storage: EncryptedStorage,
  ) {}

  async loadState(): Promise<void> {
    this.state = (await this.storage.readValue<ClockState>(STORAGE_KEY)) ?? this.state;
  }

  /** Never rejects: the state only refines later edit times, and full storage must not stop an upload. */
  persistState(): Promise<void> {
    return this.storage.writeValue(STORAGE_KEY, this.state).catch(() => undefined);
  }

  getNow(): number {
    return this.clock.getNow() + this.state.offsetMs;
  }

  /** Measures the offset unless a recent measurement holds. A change of the phone's clock also expires it. */
  async refreshOffset(): Promise<void> {
    if (Math.abs(this.clock.getNow() - this.measuredAtDeviceTime) < MEASUREMENT_LIFETIME_MS) return;
    const sentAt = this.clock.getNow();
    const { now } = await this.callFunction('getServerTime', null);
    // A response that waited while the app was suspended would turn the suspension into an offset.
    if (this.clock.getNow() - sentAt > REQUEST_TIMEOUT_MS) throw new BackendError('timeout');
    // A cold start delays the request, not the response, so the arrival time is the closer match.
    this.measuredAtDeviceTime = this.clock.getNow();
    this.state.offsetMs = now - this.measuredAtDeviceTime;
    await this.persistState();
  }

  /** Gives `operation` its `updatedAt` unless it has one. Call `persistState` before sending it. */
  stampOperation(operation: Operation): StampedOperation {
    const context = {
      clockOffsetMs: this.state.offsetMs,
      serverNow: this.getNow(),
      previousUpdatedAt: this.state.lastUpdatedAt,
    };
    const updatedAt = operation.updatedAt ?? computeUpdatedAt(operation, context);
    this.state.lastUpdatedAt = Math.max(this.state.lastUpdatedAt, updatedAt);
    return { ...operation, updatedAt };
  }
}
