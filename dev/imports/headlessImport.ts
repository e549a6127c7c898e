import {
  ALL_DATES,
  DATED_COLLECTIONS,
  getSubscriptionStatus,
  NO_ENTITLEMENT,
  planImport,
  readImportText,
  SINGLETON_ROW_ID,
  type ImportPlan,
} from '@midpath/core';
import { BUILT_IN_ITEMS, createAccountReader } from '@/features/import/job/accountContext';
import { ImportJob } from '@/features/import/job/ImportJob';
import { getToday } from '@/services/device/getToday';
import { selectRow } from '@/store/rowSelectors';
import type { HeadlessPhone } from '../fakes/HeadlessPhone';
import { convertWithSuggestions } from './convertWithSuggestions';

/** Returns the plan that the preview of `text` would show on `phone`. */
export async function planTextImport(phone: HeadlessPhone, text: string): Promise<ImportPlan> {
  await phone.account.loadRowsInRange(DATED_COLLECTIONS, ALL_DATES);
  const account = createAccountReader(phone.account, phone.state);
  const entitlement = selectRow(phone.store.getState(), 'entitlements', SINGLETON_ROW_ID);
  return planImport(convertWithSuggestions(readImportText(text), account), {
    account,
    builtInItems: BUILT_IN_ITEMS,
    subscriptionStatus: getSubscriptionStatus(
      entitlement ?? NO_ENTITLEMENT,
      phone.account.getServerNow(),
    ),
    today: getToday(phone.services.clock),
    noteEntryTitle: 'Imported note',
  });
}

/** Returns a job that stops when `phone` restarts or signs out. */
export function createImportJob(phone: HeadlessPhone): ImportJob {
  const { account } = phone;
  const getAccountState = (): HeadlessPhone['state'] | undefined =>
    phone.sessionManager.account === account ? phone.state : undefined;
  return new ImportJob(account, getAccountState, phone.services);
}
