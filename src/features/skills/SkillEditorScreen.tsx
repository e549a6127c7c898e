import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildSkillCreateEdits,
  buildUpdateEdit,
  MAX_PRACTICE_IDEA_COUNT,
  MAX_PRACTICE_IDEA_LENGTH,
  MAX_SKILL_EXPLANATION_LENGTH,
  parsePracticeIdeas,
  SKILL_MODULES,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { Button, Card, ChipGroup, FieldLabel, FormTextField, useToast } from '@/components/ui';
import { LabelField } from '@/features/cardItems';
import { usePaidFeature } from '@/features/subscription';
import { useCloseScreen, useSaveEdits, type ScreenProps } from '@/hooks';
import { useAccount, useRow, useRows } from '@/store';
import { defineSkillForm, type SkillFormValues } from './defineSkillForm';
import { useSkillsById } from './useSkillsById';

export function SkillEditorScreen({ route }: ScreenProps<'SkillEditor'>): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const { isClosing, closeScreen } = useCloseScreen();
  const { uid } = useAccount();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const { runIfUnlocked } = usePaidFeature('customSkills');
  const { skillId } = route.params;
  const skill = useRow('skills', skillId);
  const cardSkills = useRows('cardSkills');
  const otherNames = [...useSkillsById().values()]
    .filter(({ id, archived }) => id !== skillId && !archived)
    .map(({ name }) => name);

  const { control, handleSubmit, formState } = useForm<SkillFormValues>({
    resolver: yupResolver(defineSkillForm(otherNames)),
    defaultValues: {
      name: skill?.name ?? '',
      module: skill?.module ?? route.params.module ?? 'distressTolerance',
      explanation: skill?.explanation ?? '',
      practiceText: skill?.practiceIdeas.join('\n') ?? '',
    },
  });
  const moduleField = useController({ control, name: 'module' }).field;

  const saveSkill = handleSubmit(async ({ practiceText, ...values }) => {
    const details = { ...values, practiceIdeas: parsePracticeIdeas(practiceText) };
    const edits = skill
      ? [buildUpdateEdit('skills', skill, details)]
      : buildSkillCreateEdits({ ...details, id: skillId, ownerId: uid }, cardSkills);
    if (!(await saveEdits(edits))) return;
    showToast({ message: t('editor.saved') });
    closeScreen();
  });

  return (
    <StackScreen
      title={formState.defaultValues?.name ? t('editor.editTitle') : t('editor.newTitle')}
      footer={
        <Button
          label={t('editor.save')}
          isLoading={formState.isSubmitting}
          // The subscription can expire while the form is open.
          onPress={() => (skill ? saveSkill() : runIfUnlocked(saveSkill))}
        />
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
      <DiscardChangesGuard hasChanges={formState.isDirty && !isClosing} />
    </StackScreen>
  );
}
