import type { AnyObjectSchema, InferType } from 'yup';
import { DAY_MS } from '../dates';

/** Fields that every synced row has. Instants are milliseconds since the Unix epoch. */
export interface BaseRow {
  id: string;
  userId: string;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

export type RowOf<Schema extends AnyObjectSchema> = BaseRow & InferType<Schema>;

/** A row of any collection, as the collection-independent sync code sees it. */
export type UntypedRow = BaseRow & Record<string, unknown>;

/** The time of the last edit to each field. A field that was never edited is absent. */
export interface FieldVersions {
  fieldUpdatedAt: Record<string, number>;
}

/** A Firestore document, less its `syncedAt` server timestamp. */
export type ServerRow = UntypedRow & FieldVersions;

/** The id of the only row in a one-row collection, such as `entitlements`. */
export const SINGLETON_ROW_ID = 'current';

export const DELETED_ROW_RETENTION_MS = 30 * DAY_MS;

/** The `deletedAt` of a purged row. The purge query skips it with `deletedAt > 0`. */
export const TOMBSTONE_DELETED_AT = 0;

export function isTombstone(row: BaseRow): boolean {
  return row.deletedAt === TOMBSTONE_DELETED_AT;
}

/** Returns what remains of a deleted row after its content is purged. `date` locates it on a phone. */
export function buildTombstone(row: UntypedRow): ServerRow {
  return {
    ...(row.date !== undefined && { date: row.date }),
    id: row.id,
    userId: row.userId,
    createdAt: row.createdAt,
    updatedAt: Math.max(row.updatedAt, row.deletedAt ?? 0),
    deletedAt: TOMBSTONE_DELETED_AT,
    fieldUpdatedAt: {},
  };
}

export function isLiveRow(row: BaseRow): boolean {
  return row.deletedAt === null;
}

/** Returns what the user called a row of any collection, if it has a name. */
export function getRowName({ label, name, title }: UntypedRow): string | undefined {
  return (label ?? name ?? (title || undefined)) as string | undefined;
}

export function sortByOrder<Item extends { order: number; id: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (left, right) => left.order - right.order || (left.id < right.id ? -1 : 1),
  );
}

/** Returns the `order` that puts a new item after all of `items`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return Math.max(-1, ...items.map((item) => item.order)) + 1;
}

/** Compares two JSON values by content. */
export function isEqualValue(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}
