import { listMissingStandardItems, type ItemSectionState } from '@midpath/core';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import { spacing } from '@/theme';
import { ItemChips } from './ItemChips';
import { toggleId } from './itemSelection';

interface StandardCardChecklistProps {
  states: readonly ItemSectionState[];
  omittedIds: readonly string[];
  onChange: (omittedIds: string[]) => void;
}

/** The standard items that the card lacks. Each is selected until the user omits it. */
export function StandardCardChecklist({
  states,
  omittedIds,
  onChange,
}: StandardCardChecklistProps): ReactElement {
  return (
    <Card style={{ gap: spacing.lg }}>
      <ItemChips
        hasGroupTitles
        items={states.flatMap((state) => listMissingStandardItems(state))}
        isSelected={(id) => !omittedIds.includes(id)}
        onPress={(id) => onChange(toggleId(omittedIds, id))}
      />
    </Card>
  );
}
