const INHALE_DURATION_SEC = 4;
const EXHALE_DURATION_SEC = 6;
const BREATH_DURATION_SEC = INHALE_DURATION_SEC + EXHALE_DURATION_SEC;

export interface BreathingPhase {
  isInhaling: boolean;
  /** Counts down to 1. */
  remainingSec: number;
  completedBreathCount: number;
}

/** Returns the phase of paced breathing after `elapsedSec` whole seconds. */
export function getBreathingPhase(elapsedSec: number): BreathingPhase {
  const offsetSec = elapsedSec % BREATH_DURATION_SEC;
  const isInhaling = offsetSec < INHALE_DURATION_SEC;
  return {
    isInhaling,
    remainingSec: (isInhaling ? INHALE_DURATION_SEC : BREATH_DURATION_SEC) - offsetSec,
    completedBreathCount: Math.floor(elapsedSec / BREATH_DURATION_SEC),
  };
}
