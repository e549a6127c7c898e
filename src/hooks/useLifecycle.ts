import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services';
import type { LifecycleState } from '@/services/device/DeviceServices';

/** Calls `listener` when the app enters or leaves the foreground. */
export function useLifecycle(listener: (state: LifecycleState) => void): void {
  const { lifecycle } = useServices();
  const handleState = useEffectEvent(listener);
  useEffect(() => lifecycle.observeState((state) => handleState(state)), [lifecycle]);
}
