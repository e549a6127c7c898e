import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  CollectionName,
  DatedCollection,
  MergedRow,
  ServerRow,
  StampedOperation,
} from '@midpath/core';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * A failed request. `reason` is `timeout`, `unreachable`, `refused` (by the rules), or the reason
 * that a callable gave in its error details.
 */
export class BackendError extends Error {
  override name = 'BackendError';
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly reason: string,
    options: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(`backend request failed with reason=${reason}`, { cause: options.cause });
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function getErrorReason(error: unknown): string {
  return error instanceof BackendError ? error.reason : 'unexpected';
}

/** True if the server may have carried out the request, because no response arrived. */
export function isOutcomeUnknown(error: unknown): boolean {
  return ['timeout', 'unreachable'].includes(getErrorReason(error));
}

export interface AuthService {
  /** Calls `listener` with the current uid once it is known, and after each change. */
  observeUid(listener: (uid: string | null) => void): () => void;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  deleteUser(): Promise<void>;
}

/** A position in a collection ordered by `(syncedAt, id)`. */
export interface ChangeCursor {
  seconds: number;
  nanoseconds: number;
  id: string | null;
}

/** A position in a collection ordered by `(date, id)`, descending. */
export interface HistoryCursor {
  date: string;
  id: string;
}

export interface Page<Cursor> {
  rows: ServerRow[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
  /** The position of the page's most recently synced row. Null on an empty page. */
  latestChange: ChangeCursor | null;
}

/** One account's rows on the server. Every method rejects with `BackendError`. */
export interface RemoteRows {
  /** Merges `operations` atomically and returns the server's resulting rows. */
  commitOperations(operations: readonly StampedOperation[]): Promise<MergedRow[]>;
  fetchChanges(
    collection: CollectionName,
    cursor: ChangeCursor | null,
  ): Promise<Page<ChangeCursor>>;
  fetchHistory(
    collection: DatedCollection,
    cursor: HistoryCursor | null,
  ): Promise<Page<HistoryCursor>>;
}

export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  options?: { timeoutMs?: number },
) => Promise<CallableResponse<Name>>;

export interface Backend {
  auth: AuthService;
  /** Rejects with `BackendError`. */
  callFunction: CallFunction;
  /** The base URL of the HTTPS functions, without a trailing slash. */
  functionsUrl: string;
  createRemoteRows(uid: string): RemoteRows;
}
