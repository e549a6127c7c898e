import { normalizeTitle } from '../normalizeTitle';

it.each([
  ['2020-01-02 Sample Teacher: Guided Meditation: Soft Belly', 'Soft Belly'],
  ['04 meditation: soft belly.', 'Soft belly'],
  ['Day Two - Guided Meditation on Warmth (Retreat at the Centre)', 'Warmth'],
  ['Soft Belly - Guided Meditation', 'Soft Belly'],
  ['Guided Meditation: (2 of 4) Soft Belly', 'Soft Belly'],
  ['Guided meditation on "soft belly"', 'Soft belly'],
  ['Meditation: Soft Belly | Sample Teacher', 'Soft Belly'],
  ['Soft Belly -- Warm Hands (12:30 min)', 'Soft Belly – Warm Hands'],
  ['Week 3, Meditation', 'Guided Meditation'],
  ['10 Minute Body Scan', '10 Minute Body Scan'],
  ['5-4-3-2-1 Grounding', '5-4-3-2-1 Grounding'],
  ['Guided Meditation Online', 'Guided Meditation Online'],
])('normalizes %j to %j', (listedTitle, expectedTitle) => {
  expect(normalizeTitle(listedTitle, 'Sample Teacher')).toBe(expectedTitle);
});
