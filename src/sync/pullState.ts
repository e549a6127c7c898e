import {
  addDays,
  ALL_DATES,
  DATED_COLLECTIONS,
  getMonthRange,
  isDatedCollection,
  type CollectionName,
} from '@midpath/core';
import type { ChangeCursor, HistoryCursor } from '@/services/backend/Backend';
import type { AccountStatus } from './accountSlice';

export const PULL_STATE_KEY = 'pullState';

/** A write can commit after a later `syncedAt` is already visible, by at most this much. */
const PULL_OVERLAP_SEC = 30;

export interface CollectionProgress {
  /** Null until the collection has had a row. */
  changeCursor: ChangeCursor | null;
  /** Where the newest-first download of a dated collection continues. Null once it is complete. */
  historyCursor: HistoryCursor | null;
  /** The time of the last pull, on the server's clock as the phone estimated it. */
  pulledAt?: number;
}

export type PullState = Partial<Record<CollectionName, CollectionProgress>> & {
  /** True until each of `FIRST_SYNC_COLLECTIONS` has been pulled. A collection added later never sets it again. */
  isFirstSyncPending?: boolean;
};

export const INITIAL_PULL_STATE: PullState = { isFirstSyncPending: true };

/** What a new phone needs before it can show the card, Crisis and a true sharing status. */
export const FIRST_SYNC_COLLECTIONS: CollectionName[] = [
  'users',
  'targets',
  'activities',
  'skills',
  'cardSkills',
  'crisisItems',
  'safetyPlanItems',
  'entitlements',
  'shareGrants',
];

/**
 * Returns where the next pull starts, after one that began at `pulledAt` and saw `latestChange`. It is
 * never past a row that the server has sent, so a wrong clock cannot make it skip later ones.
 */
export function getNextChangeCursor(latestChange: ChangeCursor, pulledAt: number): ChangeCursor {
  const settledSeconds = Math.floor(pulledAt / 1000) - PULL_OVERLAP_SEC;
  if (latestChange.seconds < settledSeconds) return latestChange;
  return {
    seconds: Math.max(settledSeconds, latestChange.seconds - PULL_OVERLAP_SEC),
    nanoseconds: 0,
    id: null,
  };
}

export function getRestoredFromDates(state: PullState): AccountStatus['restoredFromDates'] {
  const dates: AccountStatus['restoredFromDates'] = {};
  for (const collection of DATED_COLLECTIONS) {
    const progress = state[collection];
    // A page can end partway through its last date.
    if (progress)
      dates[collection] = progress.historyCursor
        ? addDays(progress.historyCursor.date, 1)
        : ALL_DATES.startDate;
  }
  return dates;
}

/** Returns the state from which `partition` of `collection` is downloaded again. */
export function rewindPullState(
  state: PullState,
  collection: CollectionName,
  partition: string,
): PullState {
  const { [collection]: progress, ...otherProgress } = state;
  if (!progress || !isDatedCollection(collection)) {
    const isFirstSyncPending =
      state.isFirstSyncPending || FIRST_SYNC_COLLECTIONS.includes(collection);
    return { ...otherProgress, isFirstSyncPending };
  }
  const { endDate } = getMonthRange(`${partition}-01`);
  if (progress.historyCursor && progress.historyCursor.date > endDate) return state;
  // Every id sorts before a tilde.
  return { ...state, [collection]: { ...progress, historyCursor: { date: endDate, id: '~' } } };
}
