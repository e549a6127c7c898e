import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, TextButton } from '@/components/ui';
import { useToast } from '@/hooks';
import type { ImportRecord } from '../job/ImportStorage';
import { useImportJob } from '../job/useImportJob';

interface UndoImportButtonProps {
  record: ImportRecord;
  /** A text button, for the end of a row. */
  isInline?: boolean;
}

export function UndoImportButton({ record, isInline }: UndoImportButtonProps): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const job = useImportJob();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, fileName } = record;

  async function undoImport(): Promise<void> {
    await job.storeUndo(id);
    void job.resumeWork().then(() => {
      if (!job.getState().hasFailed) showToast({ message: t('undo.done') });
    });
  }

  return (
    <>
      {isInline ? (
        <TextButton
          label={t('common:undo')}
          aria-label={t('undo.named', { fileName })}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button variant="plain" label={t('undo.action')} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('undo.title')}
          message={t('undo.message', { fileName })}
          confirmLabel={t('undo.confirm')}
          closeLabel={t('undo.keep')}
          describeError={() => ({ message: t('storageFailed') })}
          onConfirm={undoImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
