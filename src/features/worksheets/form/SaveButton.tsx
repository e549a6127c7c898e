import { listAbandonedSteps, type Worksheet } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/components/ui';
import type { WorksheetFormState } from './useWorksheetForm';

/** Saves the form. It asks first if that would leave out text on a branch that the user has left. */
export function SaveButton({
  worksheet,
  form,
}: {
  worksheet: Worksheet;
  form: WorksheetFormState;
}): ReactElement {
  const { t } = useTranslation(['worksheets', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const abandonedSteps = listAbandonedSteps(worksheet, form.draft.answers);
  return (
    <>
      <Button
        label={form.draft.isNewEntry ? t('form.finish') : t('common:save')}
        isLoading={form.isSaving}
        style={{ flex: 1 }}
        onPress={abandonedSteps.length > 0 ? () => setIsConfirming(true) : form.saveEntry}
      />
      {isConfirming && (
        <ConfirmDialog
          tone="neutral"
          title={t('form.abandoned.title')}
          message={t('form.abandoned.message', {
            labels: abandonedSteps.map(({ label }) => `“${label}”`).join(', '),
          })}
          confirmLabel={t('form.abandoned.confirm')}
          closeLabel={t('common:discardChanges.keepEditing')}
          onConfirm={form.saveEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
