import { MINUTE_MS } from '@midpath/core';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import type { LifecycleState } from '@/services/device/DeviceServices';
import { selectLockDelayMs, updateSession, useAppStore } from '@/store';

/** Android does not report that the user went from a prompt to another app, so its exemption is limited. */
const SYSTEM_PROMPT_LOCK_DELAY_MS = 2 * MINUTE_MS;

/** Locks the app once it has been in the background for the account's delay. No timer runs there, so it checks on return. */
export function useAutoLock(): void {
  const store = useAppStore();
  const { deviceLock, lifecycle } = useServices();
  const previousState = useRef<LifecycleState>(lifecycle.getState());
  /** The time since boot at which the app locks. Null in the foreground. */
  const deadlineMs = useRef<number | null>(null);

  function getEffectiveDelayMs(lockDelayMs: number): number {
    // iOS reports `inactive` under a prompt, and `background` after it only if the user has left.
    const isUnderPrompt =
      store.getState().session.systemPromptCount > 0 && previousState.current === 'active';
    return isUnderPrompt ? Math.max(lockDelayMs, SYSTEM_PROMPT_LOCK_DELAY_MS) : lockDelayMs;
  }

  useLifecycle((state) => {
    const lockDelayMs = selectLockDelayMs(store.getState());
    const { isLocked } = store.getState().session;
    if (state === 'background' && lockDelayMs !== null && !isLocked) {
      Keyboard.dismiss();
      deadlineMs.current ??= deviceLock.getTimeSinceBootMs() + getEffectiveDelayMs(lockDelayMs);
    }
    if (deadlineMs.current !== null && deviceLock.getTimeSinceBootMs() >= deadlineMs.current) {
      deadlineMs.current = null;
      store.dispatch(updateSession({ isLocked: lockDelayMs !== null }));
    }
    if (state === 'active') deadlineMs.current = null;
    previousState.current = state;
  });
}
