import type { ReactElement, ReactNode } from 'react';
import { HStack, Text, VStack } from '@/components/ui';
import { createStyleHook, radii, sizes } from '@/theme';

export function NumberedRow({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}): ReactElement {
  return (
    <HStack gap="md">
      <VStack align="center" justify="center" style={useStyles().badge}>
        <Text variant="heading" tone="info" maxScale={1.4}>
          {number}
        </Text>
      </VStack>
      <VStack fill>{children}</VStack>
    </HStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.pill,
    backgroundColor: colors.info.tint,
  },
}));
