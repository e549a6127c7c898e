import { MAX_MOOD } from '@midpath/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMoodLabel } from '@/i18n';
import { listRatingShades, spacing, useTheme } from '@/theme';
import { HStack, Text } from '../ui';

const SWATCH_STYLE = { width: spacing.md, height: spacing.md, borderRadius: spacing.xs };

export function MoodShadeLegend(): ReactElement {
  const shades = listRatingShades(useTheme().colors, 'info');
  return (
    <HStack aria-hidden gap="xs" justify="center">
      <Text variant="micro" tone="secondary">
        {getMoodLabel(0)}
      </Text>
      {shades.map(({ backgroundColor }) => (
        <View key={backgroundColor} style={[SWATCH_STYLE, { backgroundColor }]} />
      ))}
      <Text variant="micro" tone="secondary">
        {getMoodLabel(MAX_MOOD)}
      </Text>
    </HStack>
  );
}
