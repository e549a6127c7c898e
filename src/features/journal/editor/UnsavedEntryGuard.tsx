import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type ButtonProps } from '@/components/ui';
import { useLeaveGuard } from '@/hooks';
import type { EntryForm } from './useEntryForm';

interface UnsavedEntryGuardProps {
  form: EntryForm;
  canKeepDraft: boolean;
  onOpen: () => void;
}

/** Asks whether to save, keep or discard unsaved changes before the screen closes. */
export function UnsavedEntryGuard({
  form,
  canKeepDraft,
  onOpen,
}: UnsavedEntryGuardProps): ReactElement | null {
  const { t } = useTranslation(['journal', 'common']);
  const blocked = useLeaveGuard(form.hasUnsavedChanges, onOpen);
  if (!blocked) return null;

  const saveAction: ButtonProps = {
    label: t('editor.saveEntry'),
    onPress: () => {
      blocked.cancelNavigation();
      void form.saveEntry();
    },
  };
  const keepAction: ButtonProps = {
    label: t('editor.keepDraft'),
    variant: 'tinted',
    onPress: blocked.resumeNavigation,
  };
  const discardAction: ButtonProps = {
    label: form.isUnchangedDraft ? t('editor.deleteDraft') : t('common:discardChanges.discard'),
    variant: 'tinted',
    tone: 'danger',
    onPress: form.isUnchangedDraft ? form.deleteDraft : form.discardChanges,
  };

  return (
    <Dialog
      title={t('editor.leaveTitle')}
      message={canKeepDraft ? t('editor.leaveMessage') : t('editor.draftNotStored')}
      actions={canKeepDraft ? [saveAction, keepAction, discardAction] : [saveAction, discardAction]}
      closeLabel={t('common:discardChanges.keepEditing')}
      onClose={blocked.cancelNavigation}
    />
  );
}
