import type { Assessment, AssessmentAssignment } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { ASSESSMENT_APPEARANCE } from '../assessmentAppearance';
import { useAssessmentDraft } from '../useAssessmentDraft';

interface QuestionnaireRowProps {
  assessment: Assessment;
  assignment?: AssessmentAssignment;
}

export function QuestionnaireRow({ assessment, assignment }: QuestionnaireRowProps): ReactElement {
  const { t } = useTranslation('assessments');
  const navigation = useAppNavigation();
  const { id: assessmentId, code, topic, items } = assessment;
  const { icon, tone } = ASSESSMENT_APPEARANCE[assessmentId];
  const draft = useAssessmentDraft(assessmentId).value;

  const progress = draft
    ? t('inProgress', {
        code,
        answered: Math.min(draft.answers.length, items.length),
        total: items.length,
      })
    : t('questionCount', { code, count: items.length });

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={topic}
      subtitle={
        assignment ? `${progress}\n${t('assignedBy', { name: assignment.providerName })}` : progress
      }
      onPress={() =>
        navigation.navigate('Questionnaire', { assessmentId, assignmentId: assignment?.id })
      }
    />
  );
}
