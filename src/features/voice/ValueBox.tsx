import type { ReactElement, ReactNode } from 'react';
import { VStack } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';

/** Sets apart a value that the user takes to another app. */
export function ValueBox({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.track;
  return (
    <VStack gap="xs" style={{ padding: spacing.md, borderRadius: radii.control, backgroundColor }}>
      {children}
    </VStack>
  );
}
