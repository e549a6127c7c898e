/**
 * Runs `task` on every item, `workerCount` at a time, and returns the errors. An item that is slow
 * or fails holds up no other.
 */
export async function runConcurrently<Item>(
  items: readonly Item[],
  workerCount: number,
  task: (item: Item) => Promise<void>,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const sharedIterator = items.values();

  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) await task(item).catch((error) => errors.push(error));
  }

  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return errors;
}

/** Fails a scheduled job at its end, so that monitoring reports it, if any of its items failed. */
export function throwJobErrors(jobName: string, errors: unknown[]): void {
  if (errors.length > 0) {
    throw new AggregateError(errors, `${jobName} ended with errorCount=${errors.length}`);
  }
}
