import {
  buildCardDeleteEdits,
  buildCardRestoreEdits,
  CARD_COLLECTIONS,
  MAX_NOTE_LENGTH,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MergedTextNotice } from '@/components/states';
import { Button, Card, ListRow, RowGroup, TextField } from '@/components/ui';
import { BringToSessionButton } from '@/features/topics';
import { useAppNavigation, useSaveEdits, useToast } from '@/hooks';
import { selectCard, useAppStore, useRowSelector } from '@/store';
import { SaveCardButton } from './SaveCardButton';
import { useNoteDraft } from './useNoteDraft';

/** The note, with the actions that have to commit it first. */
export function NoteAndActions({
  date,
  isRestoring,
  onOpenDate,
}: {
  date: string;
  isRestoring: boolean;
  onOpenDate: (date: string) => void;
}): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const note = useNoteDraft(date);
  return (
    <>
      <Card title={t('note.title')}>
        <TextField
          isLabelHidden
          multiline
          scrollEnabled={false}
          label={t('note.title')}
          placeholder={t('note.placeholder')}
          value={note.text}
          // Typing before the day is restored would replace a note that is still on the server.
          readOnly={isRestoring}
          onChangeText={note.setText}
          onBlur={note.commitText}
          error={
            note.isTooLong
              ? t('note.tooLong', { length: note.text.length, limit: MAX_NOTE_LENGTH })
              : undefined
          }
        />
        <MergedTextNotice collection="diaryEntries" id={date} />
        <BringToSessionButton text={note.text} sourceDate={date} />
      </Card>
      <SaveCardButton date={date} commitNote={note.commitText} onOpenDate={onOpenDate} />
      <RowGroup>
        <ListRow
          icon="options-outline"
          title={t('customize')}
          onPress={() => navigation.navigate('CustomizeCard')}
        />
        <ListRow
          icon="time-outline"
          tone="neutral"
          title={t('recentlyDeleted.title')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
      <DeleteCardButton date={date} commitNote={note.commitText} />
    </>
  );
}

interface CardActionProps {
  date: string;
  commitNote: () => Promise<boolean>;
}

function DeleteCardButton({ date, commitNote }: CardActionProps): ReactElement | null {
  const { t } = useTranslation(['today', 'common']);
  const store = useAppStore();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const hasCard = useRowSelector(
    CARD_COLLECTIONS,
    (state) => selectCard(state, date) !== undefined,
  );

  async function deleteCard(): Promise<void> {
    await commitNote();
    const card = selectCard(store.getState(), date);
    if (!card || !(await saveEdits(buildCardDeleteEdits(card)))) return;
    showToast({
      message: t('deleted.toast'),
      action: { label: t('common:undo'), onPress: () => saveEdits(buildCardRestoreEdits(card)) },
    });
  }

  return hasCard ? (
    <Button isCompact variant="plain" tone="danger" label={t('deleteCard')} onPress={deleteCard} />
  ) : null;
}
