import type { SafetyPlanItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';

export function PlanItemText({ item }: { item: SafetyPlanItem }): ReactElement {
  return (
    <>
      <Text variant="lead">{item.text}</Text>
      {item.contact !== null && (
        <Text variant="caption" tone="secondary">
          {item.contact}
        </Text>
      )}
    </>
  );
}
