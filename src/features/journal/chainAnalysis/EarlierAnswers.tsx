import type { ChainAnalysisAnswers, ChainAnalysisStep } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionHeader, Separated, Text, VStack } from '@/components/ui';

interface EarlierAnswersProps {
  steps: readonly ChainAnalysisStep[];
  answers: ChainAnalysisAnswers;
}

export function EarlierAnswers({ steps, answers }: EarlierAnswersProps): ReactElement | null {
  const { t } = useTranslation('journal');
  const answeredSteps = steps.filter((step) => answers[step]?.trim());
  if (answeredSteps.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('chain.earlierAnswers')} />
      <Card>
        <Separated>
          {answeredSteps.map((step) => (
            <VStack key={step}>
              <Text variant="caption" tone="secondary">
                {t(`chain.steps.${step}.heading`)}
              </Text>
              <Text>{answers[step]?.trim()}</Text>
            </VStack>
          ))}
        </Separated>
      </Card>
    </>
  );
}
