import type { ReactElement, ReactNode } from 'react';
import { spacing } from '@/theme';
import { HStack } from './Stack';
import { Text } from './Text';

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <HStack
      justify="space-between"
      gap="md"
      wrap
      style={{ marginTop: spacing.sm, paddingHorizontal: spacing.xs }}
    >
      <Text variant="overline" tone="secondary" role="heading">
        {title}
      </Text>
      {action}
    </HStack>
  );
}
