import type { AccountReader, BuiltInItems, CollectionName, Row } from '@midpath/core';
import { findLoadedRow, listLoadedRows, type Account, type AccountState } from '@/sync';
import { BUILT_IN_ACTIVITIES, BUILT_IN_TARGETS } from '@content/cardItems';
import { BUILT_IN_SKILLS } from '@content/skills';

export const BUILT_IN_ITEMS: BuiltInItems = {
  targets: BUILT_IN_TARGETS,
  skills: BUILT_IN_SKILLS,
  activities: BUILT_IN_ACTIVITIES,
};

/** Reads the rows of `state`. Load every date first. */
export function createAccountReader(account: Account, state: AccountState): AccountReader {
  return {
    uid: account.uid,
    findRow: (collection, id) => findLoadedRow(state, collection, id),
    listRows: <Name extends CollectionName>(collection: Name) =>
      listLoadedRows(state, collection) as unknown as Row<Name>[],
    findDraft: (key) => account.drafts.getDraft(key),
  };
}
