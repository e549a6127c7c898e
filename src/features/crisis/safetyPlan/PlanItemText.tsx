import type { SafetyPlanItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';

export function PlanItemText({ item }: { item: SafetyPlanItem }): ReactElement {
  const details = [item.contact, item.coachingHours].filter(Boolean).join(' · ');
  return (
    <>
      <Text variant="lead">{item.text}</Text>
      {details !== '' && (
        <Text variant="caption" tone="secondary">
          {details}
        </Text>
      )}
    </>
  );
}
