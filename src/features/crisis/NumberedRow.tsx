import type { ReactElement, ReactNode } from 'react';
import { HStack, TextBadge, VStack } from '@/components/ui';
import { sizes } from '@/theme';

export function NumberedRow({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}): ReactElement {
  return (
    <HStack gap="md">
      <TextBadge text={number} size={sizes.chip} />
      <VStack fill>{children}</VStack>
    </HStack>
  );
}
