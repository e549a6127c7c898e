import {
  buildHomeworkEdit,
  getDefaultDueDate,
  homeworkFormSchema,
  type HomeworkFormValues,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button } from '@/components/ui';
import { useRowEditor, useSkillsById, useToast, useToday } from '@/hooks';
import { useUser } from '@/store';
import { ContentFields, getContentTitle, type DefaultContentIds } from './ContentFields';
import { DueDateFields } from './DueDateFields';

interface NewHomeworkSheetProps {
  defaultContentIds?: DefaultContentIds;
  onClose: () => void;
}

export function NewHomeworkSheet({
  defaultContentIds = {},
  onClose,
}: NewHomeworkSheetProps): ReactElement {
  const { t } = useTranslation('homework');
  const showToast = useToast();
  const today = useToday();
  const skillsById = useSkillsById();
  const defaultDueDate = getDefaultDueDate(today, useUser().groupDay);

  const { control, hasChanges, isSaving, saveRow } = useRowEditor({
    collection: 'homeworkItems',
    rowId: undefined,
    schema: homeworkFormSchema,
    getInitialValues: (): HomeworkFormValues => {
      const kind =
        defaultContentIds.lesson && !defaultContentIds.worksheet ? 'lesson' : 'worksheet';
      return { kind, contentId: defaultContentIds[kind] ?? null, customTitle: '', dueDate: null };
    },
    convertToFields: (values) => ({
      kind: values.kind,
      contentId: values.contentId,
      title: getContentTitle(values, skillsById) ?? values.customTitle,
      dueDate: values.dueDate ?? defaultDueDate,
    }),
    buildCreateEdits: (id, fields) => [buildHomeworkEdit(id, fields, today)],
    onSaved: () => showToast({ message: t('form.saved') }),
    onClose,
  });

  return (
    <FormSheet
      title={t('form.title')}
      hasChanges={hasChanges}
      footer={<Button label={t('form.save')} isLoading={isSaving} onPress={saveRow} />}
      onClose={onClose}
    >
      <ContentFields control={control} defaultContentIds={defaultContentIds} />
      <DueDateFields control={control} defaultDueDate={defaultDueDate} />
    </FormSheet>
  );
}
