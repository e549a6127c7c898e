import type { BaseRow, CollectionName, RowFields, ServerRow } from '@midpath/core';

export interface SeedRow {
  collection: CollectionName;
  row: ServerRow;
}

export interface SeedContext {
  uid: string;
  today: string;
  now: number;
}

/** Builds a row as the server stores it. Its fields count as last edited at `updatedAt`, a second ago by default. */
export function buildSeedRow<Name extends CollectionName>(
  { uid, now }: Pick<SeedContext, 'uid' | 'now'>,
  collection: Name,
  id: string,
  fields: RowFields<Name> & Partial<BaseRow>,
): SeedRow {
  const { createdAt, updatedAt = now - 1000, deletedAt = null, ...ownFields } = fields;
  const fieldUpdatedAt = Object.fromEntries(
    [...Object.keys(ownFields), 'deletedAt'].map((field) => [field, updatedAt]),
  );
  return {
    collection,
    row: {
      ...ownFields,
      id,
      userId: uid,
      createdAt: createdAt ?? updatedAt,
      updatedAt,
      deletedAt,
      fieldUpdatedAt,
    },
  };
}
