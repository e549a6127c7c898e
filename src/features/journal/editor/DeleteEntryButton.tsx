import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '@/components/ui';

export function DeleteEntryButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage')}
          actions={[{ label: t('common:delete'), tone: 'danger', onPress: confirmDeletion }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
