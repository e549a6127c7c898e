import type { SkillStep } from '@midpath/core';
import type { ReactElement } from 'react';
import { HStack, Text, VStack } from '@/components/ui';
import { radii, useTheme, type Tone } from '@/theme';

const MARKER_STYLE = { width: 30, height: 30, borderRadius: radii.pill };

export function StepMarker({ text, tone = 'info' }: { text: string; tone?: Tone }): ReactElement {
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <VStack align="center" justify="center" style={[MARKER_STYLE, { backgroundColor }]}>
      <Text variant="label" font="bold" tone={tone} maxScale={1.2}>
        {text}
      </Text>
    </VStack>
  );
}

export function StepList({ steps }: { steps: readonly Omit<SkillStep, 'cue'>[] }): ReactElement[] {
  return steps.map(({ marker, title, text }) => (
    <HStack key={title} accessible align="flex-start" gap="md">
      <StepMarker text={marker} />
      <VStack fill>
        <Text font="semibold">{title}</Text>
        <Text variant="label" font="regular" tone="secondary">
          {text}
        </Text>
      </VStack>
    </HStack>
  ));
}
