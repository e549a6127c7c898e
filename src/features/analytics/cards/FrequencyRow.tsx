import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HStack, ProportionBar, Text, Touchable, VStack } from '@/components/ui';
import { spacing } from '@/theme';

interface FrequencyRowProps {
  label: string;
  /** The figures that the bar shows, in words. */
  detail: string;
  /** From 0 to 1. */
  proportion: number;
  tone: 'info' | 'success';
  onPress?: () => void;
}

export function FrequencyRow({
  label,
  detail,
  proportion,
  tone,
  onPress,
}: FrequencyRowProps): ReactElement {
  const accessibleName = `${label}, ${detail}`;
  const content = (
    <VStack gap="xs">
      <HStack justify="space-between" align="baseline" wrap style={{ columnGap: spacing.md }}>
        <Text>{label}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </HStack>
      <View aria-hidden>
        <ProportionBar label={label} proportion={proportion} tone={tone} />
      </View>
    </VStack>
  );
  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibleName}>
      {content}
    </View>
  );
}
