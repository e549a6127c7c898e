import type { ItemAppearance } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { HStack, VStack } from '@/components/ui';
import { spacing, useTheme } from '@/theme';
import { ItemBadge } from './ItemBadge';

interface TimelineRowProps {
  item: ItemAppearance;
  isLast: boolean;
  children: ReactNode;
}

/** A badge beside its content, joined by a line to the row below. */
export function TimelineRow({ item, isLast, children }: TimelineRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <HStack align="stretch" gap="md">
      <VStack aria-hidden align="center">
        <ItemBadge item={item} />
        {!isLast && <VStack fill style={{ width: 2, backgroundColor: colors.separator }} />}
      </VStack>
      <VStack fill style={!isLast && { paddingBottom: spacing.md }}>
        {children}
      </VStack>
    </HStack>
  );
}
