import { pairItems, type AnswerItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { Card, HStack, Icon, type IconName } from '@/components/ui';
import { radii, spacing, useIsLargeText, useTheme } from '@/theme';
import { AnswerText } from './AnswerText';
import { EditableAnswer, type EditProps } from './EditableAnswer';

/** Tinted boxes, two to a row. With large text they take a row each. */
export function BoxesGrid({
  items,
  onEditStep,
}: EditProps & { items: AnswerItem[] }): ReactElement {
  const { colors } = useTheme();
  const rows = useIsLargeText() ? items.map((item) => [item]) : pairItems(items);

  function renderBox(item: AnswerItem): ReactElement {
    const { stepId, icon, tone = 'info' } = item;
    return (
      <EditableAnswer
        key={stepId}
        item={item}
        style={{
          flex: 1,
          gap: spacing.xs,
          padding: spacing.md,
          borderRadius: radii.control,
          backgroundColor: colors[tone].tint,
        }}
        onEditStep={onEditStep}
      >
        {icon && <Icon name={icon as IconName} tone={tone} />}
        <AnswerText item={item} labelTone={tone} />
      </EditableAnswer>
    );
  }

  return (
    <Card style={{ gap: spacing.sm, padding: spacing.sm }}>
      {rows.map((rowItems, index) => (
        <HStack key={index} align="stretch" gap="sm">
          {rowItems.map(renderBox)}
        </HStack>
      ))}
    </Card>
  );
}
