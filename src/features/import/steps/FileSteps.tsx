import { convertExportFile, listKnownItems } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { isJournalDraft } from '@/features/journal';
import { useAccount, useAppStore } from '@/store';
import { ASSESSMENTS } from '@content/assessmentCatalogue';
import { BUILT_IN_ITEMS, createAccountReader } from '../job/accountContext';
import type { ImportFile } from '../start/usePickFile';
import { DaylioSteps } from './DaylioSteps';
import { SpreadsheetSteps } from './SpreadsheetSteps';
import { StepSequence } from './StepSequence';

/** Asks what the format of `file` needs, then shows the preview. The account's rows must be loaded. */
export function FileSteps({
  file: { name, source },
  onCancel,
}: {
  file: ImportFile;
  onCancel: () => void;
}): ReactElement {
  const account = useAccount();
  const store = useAppStore();
  const [knownItems] = useState(() =>
    listKnownItems(createAccountReader(account, store.getState().account), BUILT_IN_ITEMS),
  );
  const fileProps = { fileName: name, onCancel };

  if (source.format === 'daylio')
    return <DaylioSteps table={source.table} knownItems={knownItems} {...fileProps} />;
  if (source.format === 'spreadsheet')
    return <SpreadsheetSteps sheet={source.sheet} knownItems={knownItems} {...fileProps} />;
  return (
    <StepSequence
      steps={[]}
      hasChanges={false}
      buildContent={() =>
        convertExportFile(source.file, {
          uid: account.uid,
          assessments: ASSESSMENTS,
          isJournalDraft,
          knownItems,
        })
      }
      {...fileProps}
    />
  );
}
