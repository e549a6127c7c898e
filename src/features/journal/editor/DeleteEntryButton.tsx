import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '@/components/ui';

export function DeleteEntryButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
