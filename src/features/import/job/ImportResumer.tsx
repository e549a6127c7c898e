import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks';
import { isRecordActive } from './ImportStorage';
import { useImportJob } from './useImportJob';

/** Continues an import or undo that was interrupted, and says if one stops while its screen is closed. */
export function ImportResumer(): null {
  const { t } = useTranslation('dataImport');
  const job = useImportJob();
  const showToast = useToast();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const isPaused = useSyncExternalStore(job.subscribe, () => {
    const { hasFailed, records = [] } = job.getState();
    return hasFailed && records.some(isRecordActive);
  });

  useEffect(() => void job.resumeWork(), [job]);
  useEffect(() => {
    if (isPaused && navigationContainer?.getCurrentRoute()?.name !== 'Import')
      showToast({ message: t('progress.pausedToast') });
  }, [isPaused, navigationContainer, showToast, t]);
  return null;
}
