import { buildUpdateEdit, type DiaryCard } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { useSaveEdits, useToast } from '@/hooks';
import { useServices } from '@/services';
import { selectCard, useAccount, useAppStore } from '@/store';
import { useInvalidFields } from '../fields/InvalidFields';
import { CardSummarySheet } from './CardSummarySheet';

interface SaveCardButtonProps {
  date: string;
  commitNote: () => Promise<boolean>;
  onOpenDate: (date: string) => void;
}

/** Each answer is saved when it is given. This marks the card as finished, and shows the summary. */
export function SaveCardButton({
  date,
  commitNote,
  onOpenDate,
}: SaveCardButtonProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const store = useAppStore();
  const account = useAccount();
  const { haptics } = useServices();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const [invalidField] = useInvalidFields();
  const [savedCard, setSavedCard] = useState<DiaryCard>();

  async function saveCard(): Promise<void> {
    if (!(await commitNote())) return;
    if (!(await account.retrySave())) return showToast({ message: t('common:saveFailed') });
    if (invalidField) {
      invalidField.inputRef.current?.focus();
      return showToast({ message: t('invalidField', { label: invalidField.label }) });
    }
    const card = selectCard(store.getState(), date);
    if (!card) return showToast({ message: t('nothingToSave') });
    const finishEdit = buildUpdateEdit('diaryEntries', card.entry, { isFinished: true });
    if (!card.entry.isFinished && !(await saveEdits([finishEdit]))) return;
    Keyboard.dismiss();
    haptics.playFeedback('success');
    setSavedCard(card);
  }

  return (
    <>
      <SharedWithNotice scope="card" date={date} />
      <Button label={t('saveCard')} onPress={saveCard} />
      {savedCard && (
        <CardSummarySheet
          card={savedCard}
          onOpenDate={onOpenDate}
          onClose={() => setSavedCard(undefined)}
        />
      )}
    </>
  );
}
