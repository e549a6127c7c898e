import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { spacing } from '@/theme';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      tone="secondary"
      align="center"
      style={{ paddingHorizontal: spacing.sm }}
    >
      {children}
    </Text>
  );
}
