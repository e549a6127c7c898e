import type { ReactElement, ReactNode } from 'react';
import { HStack, Text, VStack } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';

interface EntryHeadingProps {
  date: string;
  title: string;
  badge: ReactNode;
}

export function EntryHeading({ date, title, badge }: EntryHeadingProps): ReactElement {
  const today = useToday();
  return (
    <VStack gap="xs">
      <HStack justify="space-between" gap="sm" wrap>
        <Text variant="overline" tone="secondary">
          {formatDateWithContext(date, today)}
        </Text>
        {badge}
      </HStack>
      <Text variant="heading" role="heading">
        {title}
      </Text>
    </VStack>
  );
}
