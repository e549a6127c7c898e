const STATUSES_BY_PRIORITY = ['failed', 'loading', 'restoring', 'ready'] as const;

/** The state of something that a screen reads. `LoadState` draws it. */
export interface Load {
  /** Only `ready` means complete. With `restoring`, this phone is still downloading part of it. */
  status: (typeof STATUSES_BY_PRIORITY)[number];
  retry: () => void;
}

/** Returns the least complete state of `loads`. Its `retry` repeats the failed ones. */
export function combineLoads(...loads: Load[]): Load {
  return {
    status:
      STATUSES_BY_PRIORITY.find((status) => loads.some((load) => load.status === status)) ??
      'ready',
    retry: () => loads.filter(({ status }) => status === 'failed').forEach((load) => load.retry()),
  };
}
