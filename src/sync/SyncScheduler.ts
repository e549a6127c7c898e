import { Mutex } from 'async-mutex';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 20_000;

interface SyncTasks {
  /** Pushes the queue and pulls what was requested. Resolves with true if history remains to restore. */
  runCycle(): Promise<boolean>;
  onSuccess(): void;
  onError(error: unknown): void;
}

/** Runs sync cycles one at a time, and retries a failed one with exponential backoff. */
export class SyncScheduler {
  private readonly mutex = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private waitingCycle: Promise<boolean> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isEnabled = false;

  constructor(private readonly tasks: SyncTasks) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.cancelTimer();
  }

  /** Runs a cycle after `delayMs`, unless one is already scheduled. */
  scheduleCycle(delayMs: number): void {
    if (this.isEnabled) this.timer ??= setTimeout(() => void this.runCycleNow(), delayMs);
  }

  /** Resolves with true once a cycle that started after this call has succeeded. Never rejects. */
  runCycleNow(): Promise<boolean> {
    this.cancelTimer();
    this.waitingCycle ??= this.mutex.runExclusive(() => {
      this.waitingCycle = undefined;
      return this.runCycle();
    });
    return this.waitingCycle;
  }

  private async runCycle(): Promise<boolean> {
    if (!this.isEnabled) return false;
    try {
      const hasMoreWork = await this.tasks.runCycle();
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.tasks.onSuccess();
      if (hasMoreWork) this.scheduleCycle(0);
      return true;
    } catch (error) {
      this.tasks.onError(error);
      this.scheduleCycle(this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return false;
    }
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
