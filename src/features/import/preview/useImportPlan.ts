import { planImport, type ImportContent, type ImportPlan } from '@midpath/core';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest, useSubscription, useToday, type Request } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useAppStore } from '@/store';
import { BUILT_IN_ITEMS, createAccountReader } from '../job/accountContext';
import { useImportJob } from '../job/useImportJob';

/** Returns what the file would add, which is null for the first frame, and the request that starts the import. */
export function useImportPlan(
  fileName: string,
  buildContent: () => ImportContent,
): { plan: ImportPlan | null; startRequest: Request<[]> } {
  const { t } = useTranslation('dataImport');
  const { createId } = useServices();
  const account = useAccount();
  const store = useAppStore();
  const job = useImportJob();
  const today = useToday();
  const subscriptionStatus = useSubscription().status;
  const [content, setContent] = useState<ImportContent | null>(null);

  // A large file takes a moment to convert, so the skeleton is drawn first.
  const convertFile = useEffectEvent(() => setContent(() => buildContent()));
  useEffect(() => {
    const timer = setTimeout(() => convertFile());
    return () => clearTimeout(timer);
  }, []);

  const buildPlan = useCallback(
    () =>
      content &&
      planImport(content, {
        account: createAccountReader(account, store.getState().account),
        builtInItems: BUILT_IN_ITEMS,
        subscriptionStatus,
        today,
        noteEntryTitle: t('noteEntryTitle'),
      }),
    [content, account, store, subscriptionStatus, today, t],
  );

  const startRequest = useRequest(async () => {
    // Planned again, so that an undo cannot remove an answer that arrived during the preview.
    const items = buildPlan()?.items ?? [];
    await job.storeImport(createId(), fileName, items).finally(() => void job.resumeWork());
  });
  return { plan: useMemo(buildPlan, [buildPlan]), startRequest };
}
