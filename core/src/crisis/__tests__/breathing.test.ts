import { getBreathingPhase } from '../breathing';

it.each([
  [0, { isInhaling: true, remainingSec: 4, completedBreathCount: 0 }],
  [3, { isInhaling: true, remainingSec: 1, completedBreathCount: 0 }],
  [4, { isInhaling: false, remainingSec: 6, completedBreathCount: 0 }],
  [9, { isInhaling: false, remainingSec: 1, completedBreathCount: 0 }],
  [10, { isInhaling: true, remainingSec: 4, completedBreathCount: 1 }],
])('after %i s the phase is %j', (elapsedSec, expectedPhase) => {
  expect(getBreathingPhase(elapsedSec)).toEqual(expectedPhase);
});
