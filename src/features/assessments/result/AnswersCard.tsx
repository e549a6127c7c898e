import { listAssessmentQuestions, type Assessment, type AssessmentResponse } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Separated, Text, VStack } from '@/components/ui';

interface AnswersCardProps {
  assessment: Assessment;
  response: AssessmentResponse;
}

export function AnswersCard({ assessment, response }: AnswersCardProps): ReactElement {
  const { t } = useTranslation('assessments');
  const answers = [...response.answers, response.difficulty];
  const rows = listAssessmentQuestions(assessment, response.answers).flatMap(
    ({ prompt, options, values }, index) => {
      const option = options[values.findIndex((value) => value === answers[index])];
      return option === undefined ? [] : [{ prompt, option }];
    },
  );

  return (
    <Card title={t('result.answers')}>
      <Separated>
        {rows.map(({ prompt, option }) => (
          <VStack key={prompt} accessible gap="xs">
            <Text variant="caption" tone="secondary">
              {prompt}
            </Text>
            <Text font="medium">{option}</Text>
          </VStack>
        ))}
        <Text variant="caption" tone="secondary">
          {assessment.credit}
        </Text>
      </Separated>
    </Card>
  );
}
