import type { SkillStep } from '@midpath/core';
import type { ReactElement } from 'react';
import { HStack, Text, TextBadge, VStack } from '@/components/ui';

export function StepList({ steps }: { steps: readonly Omit<SkillStep, 'cue'>[] }): ReactElement[] {
  return steps.map(({ marker, title, text }) => (
    <HStack key={title} accessible align="flex-start" gap="md">
      <TextBadge text={marker} />
      <VStack fill>
        <Text font="semibold">{title}</Text>
        <Text variant="label" font="regular" tone="secondary">
          {text}
        </Text>
      </VStack>
    </HStack>
  ));
}
