import type { Assessment, AssessmentAssignment, AssessmentDraft } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  Notice,
  Separator,
  Text,
  VStack,
} from '@/components/ui';
import { AssessmentSharingNotice } from '@/features/sharing';
import { useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { ASSESSMENT_APPEARANCE } from '../assessmentAppearance';

interface IntroductionProps {
  assessment: Assessment;
  assignment: AssessmentAssignment | undefined;
  draft: AssessmentDraft | undefined;
  expiredStartDate: string | null;
  onResume: () => void;
  /** Discards any draft. */
  onStart: () => void;
}

export function Introduction({
  assessment,
  assignment,
  draft,
  expiredStartDate,
  onResume,
  onStart,
}: IntroductionProps): ReactElement {
  const { t } = useTranslation('assessments');
  const today = useToday();
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const { icon, palette } = ASSESSMENT_APPEARANCE[assessment.id];
  return (
    <StackScreen
      footer={
        <Button
          label={draft ? t('intro.resume') : t('intro.start')}
          onPress={draft ? onResume : onStart}
        />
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
          actions={[{ label: t('intro.restart'), onPress: () => setIsConfirmingRestart(true) }]}
        />
      )}
      {expiredStartDate !== null && (
        <Notice
          icon="refresh-outline"
          message={t('intro.expired', { date: formatDateWithContext(expiredStartDate, today) })}
        />
      )}
      {assignment && (
        <Notice
          icon="person-outline"
          message={t('assignedBy', { name: assignment.providerName })}
        />
      )}
      <AssessmentSharingNotice assessmentId={assessment.id} />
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
      {isConfirmingRestart && (
        <ConfirmDialog
          title={t('intro.restartTitle')}
          message={t('intro.restartMessage')}
          confirmLabel={t('intro.confirmRestart')}
          onConfirm={onStart}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </StackScreen>
  );
}
