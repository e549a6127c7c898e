import type { ReactElement } from 'react';
import { HStack, Text, VStack } from '@/components/ui';

export function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <VStack gap="sm">
      {items.map((item, index) => (
        <HStack key={index} align="flex-start" gap="md">
          <Text aria-hidden font="bold" tone="info" style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text>{item}</Text>
        </HStack>
      ))}
    </VStack>
  );
}
