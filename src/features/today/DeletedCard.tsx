import {
  buildCardReplaceEdits,
  buildCardRestoreEdits,
  countRestoreDaysLeft,
  type DiaryCard,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, EmptyState } from '@/components/ui';
import { useSaveEdits, useToast } from '@/hooks';
import { getNoteDraftKey, useAccount } from '@/store';

export function DeletedCard({ card }: { card: DiaryCard }): ReactElement {
  const { t } = useTranslation('today');
  const account = useAccount();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function restoreCard(): Promise<void> {
    if (await saveEdits(buildCardRestoreEdits(card))) showToast({ message: t('deleted.restored') });
  }

  async function replaceCard(): Promise<void> {
    await account.drafts.setDraft(getNoteDraftKey(card.date), undefined);
    await saveEdits(buildCardReplaceEdits(card, account.getServerNow()));
  }

  return (
    <>
      <EmptyState
        icon="time-outline"
        palette="sky"
        title={t('deleted.title')}
        message={t('deleted.message', {
          count: countRestoreDaysLeft(card.entry, account.getServerNow()),
        })}
      />
      <Button label={t('deleted.restore')} onPress={restoreCard} />
      <Button variant="card" label={t('deleted.startNew')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('deleted.confirmTitle')}
          message={t('deleted.confirmMessage')}
          confirmLabel={t('deleted.confirm')}
          onConfirm={replaceCard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
