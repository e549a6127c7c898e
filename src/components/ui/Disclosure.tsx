import { useState, type ReactElement, type ReactNode } from 'react';
import { spacing } from '@/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { VStack } from './Stack';

/** A row of a `RowGroup` that expands to show its children. */
export function Disclosure({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <VStack>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="secondary" size={18} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <VStack gap="md" style={{ paddingBottom: spacing.lg }}>
          {children}
        </VStack>
      )}
    </VStack>
  );
}
