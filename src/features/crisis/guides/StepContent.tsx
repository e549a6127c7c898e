import type { GuidedStep } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, Title, VStack } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { spacing, typography, useIsLargeText } from '@/theme';

/** Two lines of each style, so that the artwork stays still from step to step. */
const TEXT_MIN_HEIGHT = 2 * (typography.title.lineHeight + typography.lead.lineHeight) + spacing.md;

/** Returns an artwork size that leaves room for the instruction without scrolling. */
export function useStepArtworkSize(): number {
  const heightFraction = useIsLargeText() ? 0.24 : 0.36;
  return Math.round(useWindowDimensions().height * heightFraction);
}

/** One instruction, centred under `children`. A screen reader announces each new one. */
export function StepContent({
  step: { instruction, detail },
  children,
}: {
  step: GuidedStep;
  children: ReactNode;
}): ReactElement {
  useAnnouncement(`${instruction}. ${detail}`);

  return (
    <VStack
      align="center"
      justify="center"
      gap="xl"
      style={{ flexGrow: 1, paddingHorizontal: spacing.lg }}
    >
      {children}
      <VStack gap="sm" style={{ minHeight: TEXT_MIN_HEIGHT }}>
        <Title align="center">{instruction}</Title>
        <Text variant="lead" tone="secondary" align="center">
          {detail}
        </Text>
      </VStack>
    </VStack>
  );
}
