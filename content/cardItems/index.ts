import { matchesBuiltInItem, type BuiltInActivity, type BuiltInTarget } from '@midpath/core';
import activities from './activities.json';
import targets from './targets.json';

// A test validates the files against the schemas, so the app does not at launch.
export const BUILT_IN_TARGETS = targets as BuiltInTarget[];
export const BUILT_IN_ACTIVITIES = activities as BuiltInActivity[];

/** Returns the built-in target that `item` counts as. */
export function findBuiltInTarget(item: { id: string; label: string }): BuiltInTarget | undefined {
  return BUILT_IN_TARGETS.find((target) => matchesBuiltInItem(item, target));
}

/** Returns the built-in activity that `item` counts as. */
export function findBuiltInActivity(item: {
  id: string;
  label: string;
}): BuiltInActivity | undefined {
  return BUILT_IN_ACTIVITIES.find((activity) => matchesBuiltInItem(item, activity));
}
