import { getBreathingPhase, type BreathingPhase } from '@midpath/core';
import { useEffect, useState } from 'react';
import { useServices } from '@/services';

const TICK_INTERVAL_MS = 1000;

/** Advances once a second while `isRunning`, with a haptic at the start of each phase. */
export function useBreathingPhase(isRunning: boolean): BreathingPhase {
  const { haptics } = useServices();
  const [elapsedSec, setElapsedSec] = useState(0);
  const phase = getBreathingPhase(elapsedSec);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedSec((previous) => previous + 1), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  useEffect(() => {
    if (isRunning) haptics.playFeedback('soft');
  }, [haptics, isRunning, phase.isInhaling]);

  return phase;
}
