import { hasDraftChanges } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Text, TextButton, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { spacing } from '@/theme';
import { QuestionsSheet } from './QuestionsSheet';
import type { WorksheetFormState } from './useWorksheetForm';

interface FormFootnoteProps {
  title: string;
  form: WorksheetFormState;
  isFirstStep: boolean;
}

/** The ways to leave a step other than Back and Continue. */
export function FormFootnote({ title, form, isFirstStep }: FormFootnoteProps): ReactElement {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <VStack
      align="center"
      gap="md"
      style={{ marginTop: 'auto', paddingHorizontal: spacing.xl, paddingVertical: spacing.md }}
    >
      {isFirstStep && form.draft.isNewEntry && (
        <Text variant="caption" tone="secondary" align="center">
          {t('form.draftNote')}
        </Text>
      )}
      <HStack wrap justify="center" gap="xl">
        <TextButton
          isFootnote
          label={t('form.allQuestions')}
          onPress={() => setIsSheetOpen(true)}
        />
        <TextButton
          isFootnote
          label={hasDraftChanges(form.draft) ? t('form.finishLater') : t('form.leave')}
          onPress={() => navigation.goBack()}
        />
      </HStack>
      {isSheetOpen && (
        <QuestionsSheet title={title} form={form} onClose={() => setIsSheetOpen(false)} />
      )}
    </VStack>
  );
}
