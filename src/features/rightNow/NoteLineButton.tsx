import { buildNoteEdits, MAX_NOTE_LENGTH, WRITING_DRAFT_SCOPES } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button, TextField } from '@/components/ui';
import { useSaveEdits, useToast } from '@/hooks';
import { useServices } from '@/services';
import { selectNote, selectRow, useAppStore, useDraft } from '@/store';
import { formatCurrentTime } from './formatCurrentTime';

const DRAFT_KEY = `${WRITING_DRAFT_SCOPES.noteLine}/noteLine`;

interface NoteLineProps {
  date: string;
  /** Goes between the time and the user's words, such as "Anger 4". */
  context: string;
}

function NoteLineSheet({
  date,
  context,
  onClose,
}: NoteLineProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['rightNow', 'common']);
  const services = useServices();
  const store = useAppStore();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const { value: draft = '', setValue: setDraft } = useDraft<string>(DRAFT_KEY);
  const [error, setError] = useState<string>();
  // Fixed, so that saving again after a storage failure replaces the line instead of adding another.
  const [baseNote] = useState(() => selectNote(store.getState(), date));
  const text = draft.trim();

  function closeSheet(): void {
    void setDraft(undefined);
    onClose();
  }

  async function saveLine(): Promise<void> {
    if (text === '') return setError(t('common:validation.required'));
    const line = `${formatCurrentTime(services)} · ${context}: ${text}`;
    const note = [baseNote.trimEnd(), line].filter(Boolean).join('\n');
    if (note.length > MAX_NOTE_LENGTH)
      return setError(t('note.tooLong', { length: note.length, limit: MAX_NOTE_LENGTH }));
    const entry = selectRow(store.getState(), 'diaryEntries', date);
    if (!(await saveEdits(buildNoteEdits(date, entry, { text: note, baseNote })))) return;
    closeSheet();
    showToast({ message: t('note.saved') });
  }

  return (
    <FormSheet
      overline={context}
      title={t('note.title')}
      hasChanges={text !== ''}
      onClose={closeSheet}
      footer={<Button label={t('note.save')} onPress={saveLine} />}
    >
      <TextField
        autoFocus
        multiline
        label={t('note.label')}
        hint={t('note.hint')}
        error={error}
        value={draft}
        onChangeText={(value) => {
          setError(undefined);
          void setDraft(value);
        }}
      />
    </FormSheet>
  );
}

/** Appends an optional line, with the time, to the note of `date`. */
export function NoteLineButton(props: NoteLineProps): ReactElement {
  const { t } = useTranslation('rightNow');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="plain"
        tone="info"
        icon="create-outline"
        label={t('note.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NoteLineSheet key={props.date} {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
