import { ALL_DATES, DATED_COLLECTIONS } from '@midpath/core';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { useRangeLoad } from '@/store';
import { isRecordActive } from './job/ImportStorage';
import { useImportJob } from './job/useImportJob';
import { ProgressView } from './progress/ProgressView';
import { ResultView } from './progress/ResultView';
import { StartView } from './start/StartView';
import type { ImportFile } from './start/usePickFile';
import { FileSteps } from './steps/FileSteps';

/** Loads the whole account first. The file is compared with it, so that nothing is overwritten or duplicated. */
function FileView({ file, onCancel }: { file: ImportFile; onCancel: () => void }): ReactElement {
  const { t } = useTranslation('dataImport');
  const load = useRangeLoad(DATED_COLLECTIONS, ALL_DATES);
  if (load.status === 'ready') return <FileSteps file={file} onCancel={onCancel} />;
  return (
    <StackScreen title={t('start.title')} overline={file.name} onBack={onCancel}>
      <LoadState load={load} restoringMessage={t('start.restoring')} />
    </StackScreen>
  );
}

export function ImportScreen(): ReactElement {
  const job = useImportJob();
  const { records, hasFailed } = useSyncExternalStore(job.subscribe, job.getState);
  const [file, setFile] = useState<ImportFile | null>(null);
  const finishedRecords = records?.filter(({ phase }) => phase === 'imported');
  // The imports that finished before this visit have no result to show.
  const [earlierRecords, setEarlierRecords] = useState(finishedRecords);
  if (finishedRecords && !earlierRecords) setEarlierRecords(finishedRecords);

  const activeRecord = records?.find(isRecordActive);
  const newRecord = finishedRecords?.find((record) => !earlierRecords?.includes(record));
  if (file && (activeRecord || newRecord)) setFile(null);

  if (activeRecord) return <ProgressView record={activeRecord} hasFailed={hasFailed} />;
  if (newRecord) return <ResultView record={newRecord} />;
  if (!file) return <StartView records={finishedRecords} hasFailed={hasFailed} onPick={setFile} />;
  return <FileView file={file} onCancel={() => setFile(null)} />;
}
