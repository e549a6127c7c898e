import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildJournalEdit,
  isBlankJournalEntry,
  journalFormSchema,
  MAX_JOURNAL_BODY_LENGTH,
  pickChangedFields,
  sanitizeJournalHtml,
  type JournalFormValues,
} from '@midpath/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseScreen, useDeleteRow, useSaveEdits, useToast } from '@/hooks';
import { useRow, type Draft } from '@/store';
import type { EntryDraft } from '../drafts';
import { getEntryName } from '../getEntryName';

export interface EntryFormOptions {
  entryId: string;
  date: string;
  /** Its status must be `ready`. */
  storedDraft: Draft<EntryDraft>;
}

export interface EntryForm {
  control: Control<JournalFormValues>;
  isNewEntry: boolean;
  hasUnsavedChanges: boolean;
  /** Each of these closes the screen when it succeeds. */
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
  closeWithoutDraft: () => Promise<void>;
}

/** Holds the typed values and stores each change as a draft. A pull never replaces them. */
export function useEntryForm({ entryId, date, storedDraft }: EntryFormOptions): EntryForm {
  const { t } = useTranslation('journal');
  const { isClosing, closeScreen } = useCloseScreen();
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const showToast = useToast();
  const entry = useRow('journalEntries', entryId);
  const [isNewEntry] = useState(entry === undefined);
  const [initialValues] = useState<JournalFormValues>(() => ({
    date: entry?.date ?? date,
    title: entry?.title ?? '',
    body: sanitizeJournalHtml(entry?.body ?? ''),
    mood: entry?.mood ?? null,
  }));
  const { control, handleSubmit, setValue } = useForm<JournalFormValues>({
    mode: 'onChange',
    resolver: yupResolver(journalFormSchema),
    defaultValues: { ...initialValues, ...storedDraft.value?.changes },
  });
  const values = { ...initialValues, ...useWatch({ control }) };
  const changes = pickChangedFields(values, initialValues);
  const hasChanges = isNewEntry ? !isBlankJournalEntry(values) : Object.keys(changes).length > 0;

  const updateDraft = useEffectEvent(() =>
    storedDraft.setValue(
      hasChanges
        ? { kind: 'freeText', entryId, date, name: getEntryName(values), changes }
        : undefined,
    ),
  );
  useEffect(() => void updateDraft(), [values.date, values.title, values.body, values.mood]);

  async function closeWithoutDraft(): Promise<void> {
    await storedDraft.setValue(undefined);
    closeScreen();
  }

  async function saveValues(validValues: JournalFormValues): Promise<void> {
    if (!hasChanges) return closeWithoutDraft();
    // Sanitising is too slow for the schema, which runs on every keystroke.
    const body = sanitizeJournalHtml(validValues.body);
    // Escaping can take the body past its limit, which the form then reports.
    if (body.length > MAX_JOURNAL_BODY_LENGTH) return setValue('body', body);
    const edit = buildJournalEdit(entryId, { ...validValues, body }, initialValues);
    if (!(await saveEdits([edit]))) return;
    showToast({ message: t('editor.saved') });
    await closeWithoutDraft();
  }

  async function deleteEntry(): Promise<void> {
    if (entry && (await deleteRow('journalEntries', entry, t('editor.deleted'))))
      await closeWithoutDraft();
  }

  return {
    control,
    isNewEntry,
    hasUnsavedChanges: hasChanges && !isClosing,
    saveEntry: handleSubmit(saveValues),
    deleteEntry,
    closeWithoutDraft,
  };
}
