import type { ComponentProps, ReactElement } from 'react';
import { ChipGroup, FieldLabel, VStack } from '@/components/ui';

/** A `ChipGroup` under its label. */
export function ChipField<Value>(props: ComponentProps<typeof ChipGroup<Value>>): ReactElement {
  return (
    <VStack gap="sm">
      <FieldLabel>{props.label}</FieldLabel>
      <ChipGroup {...props} />
    </VStack>
  );
}
