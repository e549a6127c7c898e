import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HStack, Text } from '@/components/ui';
import { createStyleHook, spacing } from '@/theme';

/** The diamond that a chart draws for "acted", beside `text`. */
export function ActedMarkLegend({ text }: { text: string }): ReactElement {
  return (
    <HStack gap="sm">
      <View style={useStyles().mark} />
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
    </HStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    width: spacing.sm,
    height: spacing.sm,
    marginLeft: spacing.xs,
    backgroundColor: colors.accent.fill,
    transform: [{ rotate: '45deg' }],
  },
}));
