import { MAX_JOURNAL_TITLE_LENGTH, type JournalFormValues } from '@midpath/core';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, Separator, VStack } from '@/components/ui';
import { createStyleHook, getTextStyle, sizes, spacing, typography } from '@/theme';

export function TitleField({ control }: { control: Control<JournalFormValues> }): ReactElement {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  return (
    <VStack gap="sm" style={styles.container}>
      <FormTextField
        multiline
        isLabelHidden
        submitBehavior="blurAndSubmit"
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.title')}
        lengthLimit={MAX_JOURNAL_TITLE_LENGTH}
        maxFontSizeMultiplier={typography.subtitle.maxScale}
        style={styles.input}
      />
      <Separator />
    </VStack>
  );
}

const useStyles = createStyleHook((theme) => ({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  input: {
    ...getTextStyle(theme, 'subtitle'),
    lineHeight: undefined,
    minHeight: sizes.touchTarget,
    maxHeight: 2 * sizes.button,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderWidth: 0,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
}));
