import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks';
import { Dialog } from '../ui';

export function DiscardChangesDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Dialog
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      actions={[{ label: t('discardChanges.discard'), tone: 'danger', onPress: onDiscard }]}
      closeLabel={t('discardChanges.keepEditing')}
      onClose={onClose}
    />
  );
}

/** Asks before the back button, the back gesture or Android's back key leaves a screen with unsaved input. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardChangesDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
