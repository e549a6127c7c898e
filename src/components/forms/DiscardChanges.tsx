import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/hooks';
import { ConfirmDialog } from '../ui';

export function DiscardChangesDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('common');
  return (
    <ConfirmDialog
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.discard')}
      closeLabel={t('discardChanges.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before any navigation removes a screen with unsaved input. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const blocked = useLeaveGuard(hasChanges);
  return (
    blocked && (
      <DiscardChangesDialog
        onDiscard={blocked.resumeNavigation}
        onClose={blocked.cancelNavigation}
      />
    )
  );
}
