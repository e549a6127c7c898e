import { CARD_COLLECTIONS, DAY_MS, HOUR_MS, type CollectionName } from '@midpath/core';

/** These change from day to day, or on the server. A change to the user row stands for the configuration. */
const FOREGROUND_COLLECTIONS: CollectionName[] = [
  'users',
  'entitlements',
  'shareGrants',
  ...CARD_COLLECTIONS,
];
/** Only their own screens and the export use these, and each pulls them first. */
const ON_DEMAND_COLLECTIONS: CollectionName[] = ['quizAttempts', 'meditationSessions'];
/** Release 1.0 writes none of these, so every change to one touches the user row, which makes it due. */
const SIGNALED_COLLECTIONS: CollectionName[] = [
  'pinnedWorksheets',
  'hiddenMeditations',
  'sessionTopics',
  'unmergedTexts',
];
/** Under a day, so that a daily user's other collections are pulled once a day. */
const MAX_PULL_AGE_MS = 20 * HOUR_MS;
/** A first sync reads the user row beside the others, so it can miss the signal of a concurrent change. */
const MAX_SIGNALED_PULL_AGE_MS = 7 * DAY_MS;

function getMaxPullAgeMs(collection: CollectionName): number {
  if (ON_DEMAND_COLLECTIONS.includes(collection)) return Infinity;
  return SIGNALED_COLLECTIONS.includes(collection) ? MAX_SIGNALED_PULL_AGE_MS : MAX_PULL_AGE_MS;
}

/** True if a launch, a return to the foreground or a reconnect at `now` must pull `collection`. */
export function isPullDue(
  collection: CollectionName,
  pulledAt: number | undefined,
  now: number,
): boolean {
  if (pulledAt === undefined || FOREGROUND_COLLECTIONS.includes(collection)) return true;
  return Math.abs(now - pulledAt) > getMaxPullAgeMs(collection);
}
