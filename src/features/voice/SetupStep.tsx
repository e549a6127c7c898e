import type { ReactElement, ReactNode } from 'react';
import { HStack, Text, TextBadge, VStack } from '@/components/ui';

interface SetupStepProps {
  stepNumber: number;
  title: string;
  instruction: string;
  children?: ReactNode;
}

export function SetupStep({
  stepNumber,
  title,
  instruction,
  children,
}: SetupStepProps): ReactElement {
  return (
    <VStack gap="sm">
      <HStack gap="sm">
        <TextBadge text={stepNumber} />
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </HStack>
      <Text variant="label" font="regular" tone="secondary">
        {instruction}
      </Text>
      {children}
    </VStack>
  );
}
