import type { Assessment, AssessmentAssignment } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, Card, EmptyState, Notice, Separator, Text, VStack } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { ASSESSMENT_APPEARANCE } from '../assessmentAppearance';
import type { AssessmentDraft } from '../useAssessmentDraft';

interface IntroductionProps {
  assessment: Assessment;
  assignment: AssessmentAssignment | undefined;
  draft: AssessmentDraft | undefined;
  onStart: () => void;
  onRestart: () => void;
}

export function Introduction({
  assessment,
  assignment,
  draft,
  onStart,
  onRestart,
}: IntroductionProps): ReactElement {
  const { t } = useTranslation('assessments');
  const today = useToday();
  const { icon, palette } = ASSESSMENT_APPEARANCE[assessment.id];
  return (
    <StackScreen
      footer={
        <VStack gap="xs">
          <Button label={draft ? t('intro.resume') : t('intro.start')} onPress={onStart} />
          {draft && (
            <Button isCompact variant="plain" label={t('intro.restart')} onPress={onRestart} />
          )}
        </VStack>
      }
    >
      <EmptyState
        icon={icon}
        palette={palette}
        title={assessment.topic}
        message={assessment.introduction}
      />
      {draft && (
        <Notice
          icon="bookmark-outline"
          message={t('intro.startedOn', { date: formatDateWithContext(draft.startDate, today) })}
        />
      )}
      {assignment && (
        <Notice
          icon="person-outline"
          message={t('assignedBy', { name: assignment.providerName })}
        />
      )}
      <SharedWithNotice scope="assessments" date={today} />
      <Card>
        <VStack gap="xs">
          <Text variant="overline" tone="secondary">
            {assessment.code}
          </Text>
          <Text variant="heading">{assessment.name}</Text>
          <Text tone="secondary">{t('notDiagnosis')}</Text>
        </VStack>
        <Separator />
        <Text variant="caption" tone="secondary">
          {assessment.credit}
        </Text>
      </Card>
    </StackScreen>
  );
}
