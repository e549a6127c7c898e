import type { ReactElement, ReactNode } from 'react';
import { HStack, VStack } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

/** Puts `actions` beside `children`. With large text they go below, so that no word has to break. */
export function RowWithActions({
  actions,
  children,
}: {
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  if (useIsLargeText()) {
    return (
      <VStack gap="xs" style={{ paddingBottom: spacing.sm }}>
        <VStack>{children}</VStack>
        <HStack gap="sm">{actions}</HStack>
      </VStack>
    );
  }
  return (
    <HStack gap="sm">
      <VStack fill>{children}</VStack>
      {actions}
    </HStack>
  );
}
