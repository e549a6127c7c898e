import {
  buildTombstone,
  CARD_ITEM_COLLECTIONS,
  EDITABLE_COLLECTIONS,
  getRowKey,
  isConfigurationCollection,
  isEqualValue,
  mergeOperations,
  needsCardReconciliation,
  reconcileCardRow,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type CollectionName,
  type MergedRow,
  type ServerRow,
  type StampedOperation,
} from '@midpath/core';
import {
  BackendError,
  type Backend,
  type ChangeCursor,
  type HistoryCursor,
  type Page,
} from '@/services/backend/Backend';
import type { SeedRow } from '../sampleData/seedRow';
import { ObservableValue } from './fakeDevice';

interface StoredRow {
  row: ServerRow;
  syncedAt: number;
}

type CallableHandlers = {
  [Name in CallableName]?: (request: CallableRequest<Name>) => Promise<CallableResponse<Name>>;
};

function compareKeys(
  left: readonly [number | string, string],
  right: readonly [number | string, string],
): number {
  if (left[0] !== right[0]) return left[0] < right[0] ? -1 : 1;
  return Number(left[1] > right[1]) - Number(left[1] < right[1]);
}

function getChangeCursor({ syncedAt, row }: StoredRow): ChangeCursor {
  return { seconds: Math.floor(syncedAt / 1000), nanoseconds: (syncedAt % 1000) * 1e6, id: row.id };
}

/** The backend in memory, for component tests and simulations. It runs the real merge, but no rules. */
export class FakeServer {
  readonly callables: CallableHandlers = { getServerTime: async () => ({ now: this.getNow() }) };
  /** Stands in for the rules. */
  shouldRefuse: (mergedRow: MergedRow) => boolean = () => false;
  pageSize = 500;
  private readonly collections = new Map<string, Map<string, StoredRow>>();

  constructor(private readonly getNow: () => number = Date.now) {}

  async seedRows(rows: readonly SeedRow[], { isHistory = false } = {}): Promise<void> {
    for (const { collection, row } of rows)
      this.writeRow(collection, row, isHistory ? row.updatedAt : this.getNow());
  }

  async listRows(uid: string, collection: CollectionName): Promise<ServerRow[]> {
    return this.listStoredRows(uid, collection).map(({ row }) => row);
  }

  readRow(uid: string, collection: CollectionName, id: string): ServerRow | undefined {
    return this.getCollection(uid, collection).get(id)?.row;
  }

  writeRow(collection: CollectionName, row: ServerRow, syncedAt = this.getNow()): void {
    const rows = this.getCollection(row.userId, collection);
    // Phones compare the user row's timestamps, so two of its versions never share a timestamp.
    const previousSyncedAt = collection === 'users' ? (rows.get(row.id)?.syncedAt ?? 0) : 0;
    rows.set(row.id, { row, syncedAt: Math.max(syncedAt, previousSyncedAt + 1) });
    const user = this.getCollection(row.userId, 'users').get(row.userId);
    if (user && isConfigurationCollection(collection)) user.syncedAt += 1;
  }

  /** Does what the scheduled purge does once every deletion is 30 days old. */
  purgeDeletedRows(uid: string): void {
    for (const collection of EDITABLE_COLLECTIONS) {
      for (const { row } of this.listStoredRows(uid, collection)) {
        if (row.deletedAt) this.writeRow(collection, buildTombstone(row));
      }
    }
  }

  /** Returns one phone's connection. Its custom token is the JSON that `createEmulatorToken` builds. */
  createBackend(): Backend {
    const currentUid = new ObservableValue<string | null>(null);
    return {
      functionsUrl: 'https://functions.invalid',
      auth: {
        observeUid(listener) {
          listener(currentUid.value);
          return currentUid.addListener(listener);
        },
        signInWithToken: async (token) => currentUid.setValue(JSON.parse(token).uid),
        signOut: async () => currentUid.setValue(null),
        deleteUser: async () => currentUid.setValue(null),
      },
      callFunction: async (name, request) => {
        const handler = this.callables[name];
        if (!handler) throw new BackendError('unreachable');
        return handler(request);
      },
      createRemoteRows: (uid) => ({
        commitOperations: async (operations) => this.commitOperations(uid, operations),
        fetchChanges: async (collection, cursor) => this.listChanges(uid, collection, cursor),
        fetchHistory: async (collection, cursor) => this.listHistory(uid, collection, cursor),
      }),
    };
  }

  private commitOperations(uid: string, operations: readonly StampedOperation[]): MergedRow[] {
    const serverRows = new Map<string, ServerRow>();
    for (const { collection, row } of operations.flatMap(({ writes }) => writes)) {
      const serverRow = this.readRow(uid, collection, row.id);
      if (serverRow) serverRows.set(getRowKey(collection, row.id), serverRow);
    }
    const mergedRows = mergeOperations(operations, serverRows);
    const changedRows = mergedRows.filter(({ isChanged }) => isChanged);
    if (changedRows.some(this.shouldRefuse)) throw new BackendError('refused');
    changedRows.forEach(({ collection, row }) => this.writeRow(collection, row));
    changedRows
      .filter(({ collection }) => collection === 'diaryEntries')
      .forEach(({ row }) =>
        this.runCardTrigger(serverRows.get(getRowKey('diaryEntries', row.id)), row),
      );
    return mergedRows;
  }

  private runCardTrigger(previousEntry: ServerRow | undefined, entry: ServerRow): void {
    if (!previousEntry || !needsCardReconciliation(previousEntry, entry)) return;
    for (const collection of CARD_ITEM_COLLECTIONS) {
      for (const { row } of this.listStoredRows(entry.userId, collection)) {
        const reconciledRow =
          row.date === entry.date ? reconcileCardRow(collection, row, entry) : row;
        if (!isEqualValue(row, reconciledRow)) this.writeRow(collection, reconciledRow);
      }
    }
  }

  private listChanges(
    uid: string,
    collection: CollectionName,
    cursor: ChangeCursor | null,
  ): Page<ChangeCursor> {
    const cursorMs = cursor ? cursor.seconds * 1000 + cursor.nanoseconds / 1e6 : -1;
    const page = this.listStoredRows(uid, collection)
      .filter(
        ({ syncedAt, row }) => compareKeys([syncedAt, row.id], [cursorMs, cursor?.id ?? '']) > 0,
      )
      .sort((left, right) =>
        compareKeys([left.syncedAt, left.row.id], [right.syncedAt, right.row.id]),
      )
      .slice(0, this.pageSize);
    return this.buildPage(page, getChangeCursor);
  }

  private listHistory(
    uid: string,
    collection: CollectionName,
    cursor: HistoryCursor | null,
  ): Page<HistoryCursor> {
    const getKey = ({ row }: StoredRow): [string, string] => [String(row.date), row.id];
    const page = this.listStoredRows(uid, collection)
      .filter(
        (storedRow) => !cursor || compareKeys(getKey(storedRow), [cursor.date, cursor.id]) < 0,
      )
      .sort((left, right) => compareKeys(getKey(right), getKey(left)))
      .slice(0, this.pageSize);
    return this.buildPage(page, ({ row }) => ({ date: String(row.date), id: row.id }));
  }

  private buildPage<Cursor>(
    storedRows: StoredRow[],
    getCursor: (storedRow: StoredRow) => Cursor,
  ): Page<Cursor> {
    const lastRow = storedRows[this.pageSize - 1];
    const latestRow = [...storedRows].sort((left, right) => left.syncedAt - right.syncedAt).pop();
    return {
      rows: storedRows.map(({ row }) => row),
      nextCursor: lastRow ? getCursor(lastRow) : null,
      latestChange: latestRow ? getChangeCursor(latestRow) : null,
    };
  }

  private listStoredRows(uid: string, collection: CollectionName): StoredRow[] {
    return [...this.getCollection(uid, collection).values()];
  }

  private getCollection(uid: string, collection: CollectionName): Map<string, StoredRow> {
    const key = `${uid}/${collection}`;
    const rows = this.collections.get(key) ?? new Map<string, StoredRow>();
    this.collections.set(key, rows);
    return rows;
  }
}
