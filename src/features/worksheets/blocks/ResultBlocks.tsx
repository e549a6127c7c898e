import {
  buildResultBlocks,
  convertHtmlToText,
  type JournalEntry,
  type ResultBlock,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BeforeAfterRow, Card, SegmentedBar, Text, VStack } from '@/components/ui';
import { readResult } from '../result/readResult';
import { AdviceCard } from './AdviceCard';
import { AnswersCard } from './AnswersCard';
import { BoxesGrid } from './BoxesGrid';
import { describeScore } from './describeScore';
import type { EditProps } from './EditableAnswer';

/** A finished worksheet in its layout or, if this release cannot read its answers, its body as text. */
export function ResultBlocks({
  entry,
  onEditStep,
}: EditProps & { entry: JournalEntry }): ReactElement {
  const result = readResult(entry);
  if (!result) {
    return (
      <Card>
        <Text selectable>{convertHtmlToText(entry.body)}</Text>
      </Card>
    );
  }

  const { worksheet, answers } = result;
  return (
    <>
      {buildResultBlocks(worksheet, answers).map((block, index) => (
        <Block key={index} block={block} onEditStep={onEditStep} />
      ))}
    </>
  );
}

function Block({ block, onEditStep }: EditProps & { block: ResultBlock }): ReactElement {
  const { t } = useTranslation('worksheets');
  switch (block.layout) {
    case 'advice':
      return <AdviceCard block={block} />;
    case 'boxes':
      return <BoxesGrid items={block.items} onEditStep={onEditStep} />;
    case 'change':
      return (
        <Card>
          <BeforeAfterRow
            isLarge
            tone="emotion"
            title={block.title}
            subtitle={t('result.change')}
            before={String(block.before)}
            after={String(block.after)}
          />
        </Card>
      );
    case 'score': {
      const { count, title, text } = describeScore(block);
      return (
        <Card>
          <VStack>
            <Text variant="overline" tone="secondary">
              {count}
            </Text>
            <Text variant="subtitle" role="heading">
              {title}
            </Text>
          </VStack>
          <SegmentedBar
            label={count}
            segmentCount={block.questionCount}
            filledCount={block.yesCount}
          />
          <Text tone="secondary">{text}</Text>
        </Card>
      );
    }
    default:
      return <AnswersCard block={block} onEditStep={onEditStep} />;
  }
}
