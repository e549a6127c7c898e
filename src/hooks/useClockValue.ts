import { MINUTE_MS } from '@midpath/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/services';
import { getToday } from '@/services/device/getToday';

/** Returns a primitive that depends on the time. It is read again every `intervalMs` and on return to the foreground. */
export function useClockValue<Value extends string | number | boolean>(
  readValue: () => Value,
  intervalMs = MINUTE_MS,
): Value {
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, intervalMs);
      const unsubscribe = lifecycle.observeState(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [intervalMs, lifecycle],
  );
  return useSyncExternalStore(subscribe, readValue);
}

/** Returns the phone's local date. */
export function useToday(): string {
  const { clock } = useServices();
  return useClockValue(() => getToday(clock));
}
