import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildJournalEdit,
  isBlankJournalEntry,
  journalFormSchema,
  MAX_JOURNAL_BODY_LENGTH,
  pickChangedFields,
  sanitizeJournalHtml,
  type JournalEntry,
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
  /** The entry as it was when the editor opened. Undefined for a new one. */
  savedEntry: JournalEntry | undefined;
  hasUnsavedChanges: boolean;
  /** True if the editor opened on a kept draft, and nothing has changed since. */
  isUnchangedDraft: boolean;
  /** Each of these closes the screen when it succeeds. */
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
  deleteDraft: () => Promise<void>;
  /** Undoes what changed since the editor opened, so a kept draft stays. */
  discardChanges: () => Promise<void>;
}

/** Returns the values that the form's changes replace. A field that `draft` changed keeps the draft's base. */
function getShownFields(
  entry: JournalEntry | undefined,
  draft: EntryDraft | undefined,
  defaultDate: string,
): JournalFormValues {
  const { date = defaultDate, title = '', body = '', mood = null } = entry ?? {};
  return {
    date,
    mood,
    // An unknown base counts as empty, so that the merge keeps the saved text too.
    title: draft?.changes.title === undefined ? title : '',
    body: draft?.changes.body === undefined ? body : '',
    ...draft?.shownFields,
  };
}

function sanitizeBody(values: JournalFormValues): JournalFormValues {
  return { ...values, body: sanitizeJournalHtml(values.body) };
}

/** Holds the typed values and stores each change as a draft. A pull never replaces them. */
export function useEntryForm({ entryId, date, storedDraft }: EntryFormOptions): EntryForm {
  const { t } = useTranslation('journal');
  const { isClosing, closeScreen } = useCloseScreen();
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const showToast = useToast();
  const entry = useRow('journalEntries', entryId);
  const [savedEntry] = useState(entry);
  const [keptDraft] = useState(storedDraft.value);
  const shownFields = getShownFields(savedEntry, keptDraft, date);
  const [baseValues] = useState(() => sanitizeBody(shownFields));
  const [defaultValues] = useState(() =>
    keptDraft ? sanitizeBody({ ...baseValues, ...keptDraft.changes }) : baseValues,
  );
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty },
  } = useForm<JournalFormValues>({
    mode: 'onChange',
    resolver: yupResolver(journalFormSchema),
    defaultValues,
  });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const changes = pickChangedFields(values, baseValues);
  const hasChanges = savedEntry ? Object.keys(changes).length > 0 : !isBlankJournalEntry(values);

  const updateDraft = useEffectEvent(() =>
    storedDraft.setValue(
      hasChanges
        ? {
            kind: 'freeText',
            entryId,
            date,
            name: getEntryName(values),
            changes,
            shownFields: pickChangedFields(shownFields, { ...shownFields, ...changes }),
          }
        : undefined,
    ),
  );
  useEffect(() => void updateDraft(), [values.date, values.title, values.body, values.mood]);

  async function closeEditor(finalDraft: EntryDraft | undefined): Promise<void> {
    await storedDraft.setValue(finalDraft);
    closeScreen();
  }

  async function saveValues(validValues: JournalFormValues): Promise<void> {
    if (!hasChanges) return closeEditor(undefined);
    // Sanitizing is too slow for the schema, which runs on every keystroke.
    const finalValues = sanitizeBody(validValues);
    // Escaping can take the body past its limit, which the form then reports.
    if (finalValues.body.length > MAX_JOURNAL_BODY_LENGTH)
      return setValue('body', finalValues.body);
    const fields = { ...shownFields, ...pickChangedFields(finalValues, baseValues) };
    if (!(await saveEdits([buildJournalEdit(entryId, fields, shownFields)]))) return;
    showToast({ message: t('editor.saved') });
    await closeEditor(undefined);
  }

  async function deleteEntry(): Promise<void> {
    if (entry && (await deleteRow('journalEntries', entry, t('editor.deleted'))))
      await closeEditor(undefined);
  }

  return {
    control,
    savedEntry,
    hasUnsavedChanges: (hasChanges || keptDraft !== undefined) && !isClosing,
    isUnchangedDraft: keptDraft !== undefined && !isDirty,
    saveEntry: handleSubmit(saveValues),
    deleteEntry,
    deleteDraft: () => closeEditor(undefined),
    discardChanges: () => closeEditor(keptDraft),
  };
}
