import type { CollectionName } from '@midpath/core';
import { Mutex } from 'async-mutex';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 20_000;

export interface CycleResult {
  /** False if the queue could not be sent, in which case nothing was pulled. */
  isPushed: boolean;
  failedCollections: CollectionName[];
  hasMoreHistory: boolean;
}

const SKIPPED_CYCLE: CycleResult = {
  isPushed: false,
  failedCollections: [],
  hasMoreHistory: false,
};

/** Runs sync cycles one at a time, and retries a failed one with exponential backoff. */
export class SyncScheduler {
  private readonly mutex = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerDelayMs = Infinity;
  private waitingCycle: Promise<CycleResult> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isEnabled = false;

  /** `syncAccount` must not reject. */
  constructor(private readonly syncAccount: () => Promise<CycleResult>) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.cancelTimer();
  }

  /** Runs a cycle after `delayMs`, unless one is already scheduled with no longer a delay. */
  scheduleCycle(delayMs: number): void {
    if (!this.isEnabled || this.timerDelayMs <= delayMs) return;
    this.cancelTimer();
    this.timerDelayMs = delayMs;
    this.timer = setTimeout(() => void this.runCycleNow(), delayMs);
  }

  /** Resolves with the result of a cycle that started after this call. It uses no timer. */
  runCycleNow(): Promise<CycleResult> {
    this.cancelTimer();
    this.waitingCycle ??= this.mutex.runExclusive(() => {
      this.waitingCycle = undefined;
      return this.runCycle();
    });
    return this.waitingCycle;
  }

  private async runCycle(): Promise<CycleResult> {
    if (!this.isEnabled) return SKIPPED_CYCLE;
    const result = await this.syncAccount();
    if (result.isPushed && result.failedCollections.length === 0) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else {
      this.scheduleCycle(this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    if (result.hasMoreHistory) this.scheduleCycle(0);
    return result;
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.timerDelayMs = Infinity;
  }
}
