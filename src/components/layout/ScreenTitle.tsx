import type { ReactElement, ReactNode } from 'react';
import { spacing } from '@/theme';
import { Text, Title, VStack } from '../ui';

export interface ScreenTitleProps {
  title: string;
  serifWordCount?: number;
  /** Above the title. A string is set in the overline style. */
  overline?: ReactNode;
  subtitle?: string;
}

export function ScreenTitle({
  title,
  serifWordCount,
  overline,
  subtitle,
  isCompact = false,
}: ScreenTitleProps & { isCompact?: boolean }): ReactElement {
  return (
    <VStack style={{ paddingHorizontal: spacing.xs }}>
      {typeof overline === 'string' ? (
        <Text variant="overline" tone="secondary">
          {overline}
        </Text>
      ) : (
        overline
      )}
      <Title variant={isCompact ? 'compactTitle' : 'title'} serifWordCount={serifWordCount}>
        {title}
      </Title>
      {subtitle !== undefined && (
        <Text tone="secondary" style={{ marginVertical: spacing.xs }}>
          {subtitle}
        </Text>
      )}
    </VStack>
  );
}
