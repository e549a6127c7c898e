import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, TextButton } from '@/components/ui';
import { spacing } from '@/theme';

interface ExpandableRowsProps {
  collapsedCount: number;
  expandLabel: string;
  children: ReactElement[];
}

/** Shows the first `collapsedCount` children, and a button that shows the rest. */
export function ExpandableRows({
  collapsedCount,
  expandLabel,
  children,
}: ExpandableRowsProps): ReactElement {
  const { t } = useTranslation('analytics');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {isExpanded ? children : children.slice(0, collapsedCount)}
      {children.length > collapsedCount && (
        <HStack style={{ paddingVertical: spacing.xs }}>
          <TextButton
            label={isExpanded ? t('showFewer') : expandLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </HStack>
      )}
    </>
  );
}
