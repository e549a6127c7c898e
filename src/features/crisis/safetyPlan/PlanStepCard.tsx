import { SAFETY_PLAN_STEPS, type SafetyPlanStep } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Separated, Text } from '@/components/ui';
import { NumberedRow } from '../NumberedRow';

export function PlanStepCard({
  step,
  children,
}: {
  step: SafetyPlanStep;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('crisis');
  return (
    <Card>
      <Separated>
        <NumberedRow number={SAFETY_PLAN_STEPS.indexOf(step) + 1}>
          <Text variant="heading" role="heading">
            {t(`plan.steps.${step}.title`)}
          </Text>
        </NumberedRow>
        {children}
      </Separated>
    </Card>
  );
}
