import type { AnswerItem, AnswersBlock } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { Card, HStack, RowGroup, Separated, Text, VStack } from '@/components/ui';
import { sizes, spacing } from '@/theme';
import { AnswerText } from './AnswerText';
import { EditableAnswer, type EditProps } from './EditableAnswer';
import { TimelineRow } from './TimelineRow';

/** Draws every layout of answers that takes one card, which is all but `boxes`. */
export function AnswersCard({
  block: { layout, title, items },
  onEditStep,
}: EditProps & { block: AnswersBlock }): ReactElement {
  function renderItem(item: AnswerItem, index: number): ReactNode {
    if (layout === 'answers') return <AnswerText item={item} hasQuotationMarks />;
    if (layout === 'checklist') return <ChecklistRow item={item} />;
    if (layout === 'statement') return <Statement item={item} />;
    return (
      <TimelineRow item={item} isLast={layout === 'rows' || index === items.length - 1}>
        <AnswerText item={item} />
      </TimelineRow>
    );
  }

  const rows = items.map((item, index) => (
    <EditableAnswer key={index} item={item} onEditStep={onEditStep}>
      {renderItem(item, index)}
    </EditableAnswer>
  ));
  if (layout === 'checklist') return <RowGroup>{rows}</RowGroup>;
  if (layout === 'rows') {
    return (
      <Card title={title}>
        <Separated>{rows}</Separated>
      </Card>
    );
  }
  return <Card title={title}>{layout === 'timeline' ? <VStack>{rows}</VStack> : rows}</Card>;
}

function Statement({ item }: { item: AnswerItem }): ReactElement {
  return (
    <VStack gap="sm" style={{ padding: spacing.sm }}>
      <Text variant="overline" tone="success" align="center">
        {item.label}
      </Text>
      <Text variant="quote" align="center">
        {item.texts.join('\n')}
      </Text>
    </VStack>
  );
}

function ChecklistRow({ item }: { item: AnswerItem }): ReactElement {
  return (
    <HStack
      justify="space-between"
      gap="md"
      style={{ minHeight: sizes.touchTarget, paddingVertical: spacing.sm }}
    >
      <Text>{item.label}</Text>
      <Text font="semibold" style={{ flexShrink: 0 }}>
        {item.texts.join(', ')}
      </Text>
    </HStack>
  );
}
