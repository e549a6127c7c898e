import type { ReactElement, ReactNode } from 'react';
import { HStack, Text, useIsRowStacked, VStack } from '@/components/ui';
import { sizes, spacing } from '@/theme';

interface AnswerRowProps {
  label: string;
  /** Shown below the label. */
  caption?: ReactNode;
  children: ReactNode;
}

/** A label beside its control. The control moves below a label that needs the width. */
export function AnswerRow({ label, caption, children }: AnswerRowProps): ReactElement {
  const isStacked = useIsRowStacked();
  return (
    <HStack
      gap="sm"
      justify="space-between"
      wrap={isStacked}
      style={{ minHeight: sizes.touchTarget, paddingVertical: isStacked ? spacing.xs : 0 }}
    >
      <VStack align="flex-start" style={{ flexShrink: 1 }}>
        <Text variant="label" font="regular">
          {label}
        </Text>
        {caption}
      </VStack>
      {children}
    </HStack>
  );
}
