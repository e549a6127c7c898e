import { MINUTE_MS } from '@midpath/core';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import type { Clock, LifecycleState } from '@/services/device/DeviceServices';
import { selectLockDelayMs, updateSession, useAppStore } from '@/store';

/** Android does not report that the user went from a prompt to another app, so its exemption is limited. */
const SYSTEM_PROMPT_LOCK_DELAY_MS = 2 * MINUTE_MS;
/** Allows for the system's own small corrections of the time. */
const CLOCK_TOLERANCE_MS = 2000;

interface BackgroundPeriod {
  startTime: number;
  monotonicStartTime: number;
  lockDelayMs: number;
}

/** The monotonic clock stops while the phone sleeps and the wall clock can be set, so either one can lock. */
function shouldLock(period: BackgroundPeriod, clock: Clock): boolean {
  const durationMs = clock.getNow() - period.startTime;
  const monotonicDurationMs = clock.getMonotonicTime() - period.monotonicStartTime;
  const wasClockSetBack = durationMs < monotonicDurationMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(durationMs, monotonicDurationMs) >= period.lockDelayMs;
}

/** Locks the app once it has been in the background for the account's delay. No timer runs there, so it checks on return. */
export function useAutoLock(): void {
  const store = useAppStore();
  const { clock, lifecycle } = useServices();
  const previousState = useRef<LifecycleState>(lifecycle.getState());
  const period = useRef<BackgroundPeriod | null>(null);

  function startBackgroundPeriod(lockDelayMs: number): BackgroundPeriod {
    // iOS reports `inactive` under a prompt, and `background` after it only if the user has left.
    const isUnderPrompt =
      store.getState().session.systemPromptCount > 0 && previousState.current === 'active';
    return {
      startTime: clock.getNow(),
      monotonicStartTime: clock.getMonotonicTime(),
      lockDelayMs: isUnderPrompt ? Math.max(lockDelayMs, SYSTEM_PROMPT_LOCK_DELAY_MS) : lockDelayMs,
    };
  }

  useLifecycle((state) => {
    const lockDelayMs = selectLockDelayMs(store.getState());
    const { isLocked } = store.getState().session;
    if (state === 'background' && lockDelayMs !== null && !isLocked) {
      Keyboard.dismiss();
      period.current ??= startBackgroundPeriod(lockDelayMs);
    }
    if (period.current && shouldLock(period.current, clock)) {
      period.current = null;
      store.dispatch(updateSession({ isLocked: lockDelayMs !== null }));
    }
    if (state === 'active') period.current = null;
    previousState.current = state;
  });
}
