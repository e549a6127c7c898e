import { useServices } from '@/services';
import { useAccount, useAppStore, useSessionManager } from '@/store';
import type { Account } from '@/sync';
import { ImportJob } from './ImportJob';

const jobsByAccount = new WeakMap<Account, ImportJob>();

/** Returns the open account's job, which outlives the import screen. */
export function useImportJob(): ImportJob {
  const account = useAccount();
  const sessionManager = useSessionManager();
  const store = useAppStore();
  const services = useServices();
  const job =
    jobsByAccount.get(account) ??
    new ImportJob(
      account,
      () => (sessionManager.account === account ? store.getState().account : undefined),
      services,
    );
  jobsByAccount.set(account, job);
  return job;
}
