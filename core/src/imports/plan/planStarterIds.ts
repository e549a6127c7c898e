import type { User } from '../../account/schemas';
import { STARTER_LIST_FIELDS } from '../../account/starterItems';
import { getItemAllowance } from '../../card/itemEdits';
import type { EditableCollection } from '../../rows/collections';
import { isLiveRow } from '../../rows/row';
import type { SubscriptionStatus } from '../../subscription/entitlement';
import type { AccountReader, ImportedRow } from '../content';

export interface StarterContext {
  account: AccountReader;
  subscriptionStatus: SubscriptionStatus;
  /** The fields of the exporting account's user row. */
  profileFields: Record<string, unknown>;
}

/** Returns the ids of the active `rows` that were starter items, as far as the account's allowance covers them. */
export function planStarterIds(
  section: EditableCollection,
  rows: readonly ImportedRow[],
  { account, subscriptionStatus, profileFields }: StarterContext,
): string[] {
  if (section !== 'targets' && section !== 'activities') return [];
  const field = STARTER_LIST_FIELDS[section];
  const exportedIds = (profileFields as Partial<User>)[field] ?? [];
  const [user] = account.listRows('users');
  if (!user) return [];
  const liveRows = account.listRows(section).filter(isLiveRow);
  const allowance = getItemAllowance({ section, rows: liveRows, user, subscriptionStatus });
  if (allowance === Infinity) return [];
  return rows
    .filter(({ id, fields }) => exportedIds.includes(id) && fields.active)
    .map(({ id }) => id)
    .filter((id) => !account.findRow(section, id))
    .slice(0, allowance);
}
