import {
  ImportFileError,
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_ROW_COUNT,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_MEGABYTES,
  readImportFile,
  rejectAfterTimeout,
  type ImportSource,
} from '@midpath/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest, useSystemPrompt } from '@/hooks';
import { formatCount } from '@/i18n';
import { useServices } from '@/services';
import { useAccount } from '@/store';

/** After this the import continues as it does offline: its edits are conditional, so they overwrite nothing. */
const PULL_TIMEOUT_MS = 3000;

export interface ImportFile {
  name: string;
  source: ImportSource;
}

interface FilePick {
  pickFile: () => void;
  isPending: boolean;
  /** Why the last file cannot be imported, and what to do about it. */
  problem: { title: string; message: string } | null;
}

export function usePickFile(onPick: (file: ImportFile) => void): FilePick {
  const { t } = useTranslation('dataImport');
  const { filePicker } = useServices();
  const account = useAccount();
  const runSystemPrompt = useSystemPrompt();
  const [fileError, setFileError] = useState<ImportFileError | null>(null);

  const { run, isPending, error } = useRequest(async () => {
    setFileError(null);
    // The file is compared with the whole account, which is pulled while the picker is open.
    const pull = account.syncNow();
    const file = await runSystemPrompt(() => filePicker.pickFile(MAX_IMPORT_BYTE_COUNT));
    if (!file) return;
    await rejectAfterTimeout(pull, PULL_TIMEOUT_MS).catch(() => false);
    try {
      onPick({ name: file.name, source: readImportFile(file.name, file.bytes) });
    } catch (readError) {
      if (!(readError instanceof ImportFileError)) throw readError;
      setFileError(readError);
    }
  });

  const reason = fileError?.reason ?? (error && 'unreadable');
  return {
    pickFile: () => void run(),
    isPending,
    problem: reason && {
      title: t(`fileErrors.${reason}.title`),
      message: t(`fileErrors.${reason}.message`, {
        lineNumber: fileError?.lineNumber,
        megabytes: MAX_IMPORT_MEGABYTES,
        rowCount: formatCount(MAX_CSV_ROW_COUNT),
        columnCount: formatCount(MAX_CSV_COLUMN_COUNT),
      }),
    },
  };
}
