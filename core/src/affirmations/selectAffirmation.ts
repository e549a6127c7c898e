import { countDaysBetween } from '../dates';
import { createSeededRandom } from '../random';
import { MAX_AFFIRMATIONS_PER_DAY, type Affirmation } from './schemas';

/** A prime that exceeds a theme's size: the theme changes daily, and every item precedes a repeat. */
const DAILY_STRIDE = 37;

/**
 * Returns the affirmation of `uid` for `date`. Slot 0 is the one that the app shows all day, and
 * slots 1 to `MAX_AFFIRMATIONS_PER_DAY` are the day's notifications.
 */
export function selectAffirmation(
  affirmations: readonly Affirmation[],
  { uid, date, slot = 0 }: { uid: string; date: string; slot?: number },
): Affirmation {
  const { length } = affirmations;
  const userOffset = Math.floor(createSeededRandom(uid)() * length);
  const slotOffset = slot * Math.floor(length / (MAX_AFFIRMATIONS_PER_DAY + 1));
  const position = Math.abs(countDaysBetween('1970-01-01', date)) + userOffset + slotOffset;
  const affirmation = affirmations[(position * DAILY_STRIDE) % length];
  if (!affirmation) throw new RangeError('affirmations must not be empty');
  return affirmation;
}
