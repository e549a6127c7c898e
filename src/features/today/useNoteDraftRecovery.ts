import { useEffect } from 'react';
import { useServices } from '@/services';
import { commitStoredNoteDrafts, useAccount, useAppStore } from '@/store';

/** At launch, puts each note that a killed app left as a draft on its card. */
export function useNoteDraftRecovery(): void {
  const account = useAccount();
  const store = useAppStore();
  const { crashReporter } = useServices();
  useEffect(() => {
    commitStoredNoteDrafts({ account, store }).catch(crashReporter.reportError);
  }, [account, crashReporter, store]);
}
