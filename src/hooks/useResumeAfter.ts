import { useRef } from 'react';
import { useServices } from '@/services';
import { useLifecycle } from './useLifecycle';

/** Calls `listener` when the app returns to the foreground after at least `minBackgroundDurationMs`. */
export function useResumeAfter(minBackgroundDurationMs: number, listener: () => void): void {
  const { clock } = useServices();
  const leftForegroundAt = useRef<number>(null);

  useLifecycle((state) => {
    const now = clock.getNow();
    if (state !== 'active') {
      leftForegroundAt.current ??= now;
      return;
    }
    const backgroundDurationMs = Math.abs(now - (leftForegroundAt.current ?? 0));
    leftForegroundAt.current = null;
    if (backgroundDurationMs >= minBackgroundDurationMs) listener();
  });
}
