export class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Rejects with `TimeoutError` unless `promise` settles within `timeoutMs`. The work is not cancelled. */
export function rejectAfterTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`no result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
