import {
  buildSkillCreateEdits,
  MAX_PRACTICE_IDEA_COUNT,
  MAX_PRACTICE_IDEA_LENGTH,
  MAX_SKILL_EXPLANATION_LENGTH,
  parsePracticeIdeas,
  SKILL_MODULES,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, ChipGroup, FieldLabel, FormTextField } from '@/components/ui';
import { LabelField } from '@/features/cardItems';
import { usePaidFeature, useRowEditor, useSkillsById, useToast, type ScreenProps } from '@/hooks';
import { useAccount, useRows } from '@/store';
import { defineSkillForm, type SkillFormValues } from './defineSkillForm';

export function SkillEditorScreen({ route }: ScreenProps<'SkillEditor'>): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const { uid } = useAccount();
  const showToast = useToast();
  const { requireUnlocked } = usePaidFeature('customSkills');
  const { skillId } = route.params;
  const cardSkills = useRows('cardSkills');
  const otherNames = [...useSkillsById().values()]
    .filter(({ id, archived }) => id !== skillId && !archived)
    .map(({ name }) => name);

  const { control, ...editor } = useRowEditor({
    collection: 'skills',
    rowId: skillId,
    schema: defineSkillForm(otherNames),
    getInitialValues: (skill): SkillFormValues => ({
      name: skill?.name ?? '',
      module: skill?.module ?? route.params.module ?? 'distressTolerance',
      explanation: skill?.explanation ?? '',
      practiceText: skill?.practiceIdeas.join('\n') ?? '',
    }),
    convertToFields: ({ practiceText, ...values }) => ({
      ...values,
      practiceIdeas: parsePracticeIdeas(practiceText),
    }),
    buildCreateEdits: (id, fields) =>
      buildSkillCreateEdits({ ...fields, id, ownerId: uid }, cardSkills),
    // The subscription can expire while the form is open.
    canSave: (_fields, skill) => skill !== undefined || requireUnlocked(),
    onSaved: () => showToast({ message: t('editor.saved') }),
  });
  const moduleField = useController({ control, name: 'module' }).field;

  return (
    <StackScreen
      title={editor.isNewRow ? t('editor.newTitle') : t('editor.editTitle')}
      footer={
        <Button label={t('editor.save')} isLoading={editor.isSaving} onPress={editor.saveRow} />
      }
    >
      <Card>
        <LabelField control={control} name="name" />
        <FieldLabel>{t('editor.module')}</FieldLabel>
        <ChipGroup
          label={t('editor.module')}
          options={SKILL_MODULES.map((value) => ({ value, label: t(`common:modules.${value}`) }))}
          value={moduleField.value}
          onChange={moduleField.onChange}
        />
      </Card>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="explanation"
          label={t('editor.explanation')}
          placeholder={t('editor.explanationPlaceholder')}
          lengthLimit={MAX_SKILL_EXPLANATION_LENGTH}
        />
        <FormTextField
          multiline
          control={control}
          name="practiceText"
          label={t('editor.practiceIdeas')}
          hint={t('editor.practiceIdeasHint')}
          errorMessages={{
            ideaCount: t('editor.tooManyIdeas', { limit: MAX_PRACTICE_IDEA_COUNT }),
            ideaLength: t('editor.ideaTooLong', { limit: MAX_PRACTICE_IDEA_LENGTH }),
          }}
        />
      </Card>
      <DiscardChangesGuard hasChanges={editor.hasChanges} />
    </StackScreen>
  );
}
