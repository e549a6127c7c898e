import type { Lifecycle } from '@/services/device/DeviceServices';

export const STALL_TIMEOUT_MS = 30_000;

interface StallTimer {
  restartTimer: () => void;
  stopTimer: () => void;
}

/**
 * Calls `onStall` after `STALL_TIMEOUT_MS` without `restartTimer`. Only time in the foreground counts,
 * because iOS continues a download in the background without reporting its progress.
 */
export function createStallTimer(lifecycle: Lifecycle, onStall: () => void): StallTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    if (lifecycle.getState() === 'active') timer = setTimeout(onStall, STALL_TIMEOUT_MS);
  }

  const unsubscribe = lifecycle.observeState(restartTimer);
  restartTimer();
  return {
    restartTimer,
    stopTimer() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
