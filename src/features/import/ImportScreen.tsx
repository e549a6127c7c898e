import { ALL_DATES, COLLECTIONS, DATED_COLLECTIONS } from '@midpath/core';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { useRefresh } from '@/hooks';
import { useRangeLoad } from '@/store';
import { isRecordActive } from './job/ImportStorage';
import { useImportJob } from './job/useImportJob';
import { ProgressView } from './progress/ProgressView';
import { ResultView } from './progress/ResultView';
import { StartView } from './start/StartView';
import type { ImportFile } from './start/usePickFile';
import { FileSteps } from './steps/FileSteps';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('dataImport');
  const job = useImportJob();
  const { records, hasFailed } = useSyncExternalStore(job.subscribe, job.getState);
  const [file, setFile] = useState<ImportFile | null>(null);
  const finishedRecords = records?.filter(({ phase }) => phase === 'imported');
  // The imports that finished before this visit have no result to show.
  const [earlierRecords, setEarlierRecords] = useState(finishedRecords);
  if (finishedRecords && !earlierRecords) setEarlierRecords(finishedRecords);
  // An import is compared with the whole account, so that it overwrites and duplicates nothing.
  const load = useRangeLoad(DATED_COLLECTIONS, ALL_DATES);
  useRefresh(COLLECTIONS);

  const activeRecord = records?.find(isRecordActive);
  const newRecord = finishedRecords?.find((record) => !earlierRecords?.includes(record));
  if (file && (activeRecord || newRecord)) setFile(null);

  if (activeRecord) return <ProgressView record={activeRecord} hasFailed={hasFailed} />;
  if (newRecord) return <ResultView record={newRecord} />;
  if (!file) return <StartView records={finishedRecords} hasFailed={hasFailed} onPick={setFile} />;
  if (load.status === 'ready') return <FileSteps file={file} onCancel={() => setFile(null)} />;
  return (
    <StackScreen title={t('start.title')} overline={file.name} onBack={() => setFile(null)}>
      <LoadState load={load} restoringMessage={t('start.restoring')} />
    </StackScreen>
  );
}
