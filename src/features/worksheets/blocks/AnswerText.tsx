import type { AnswerItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, HStack, Text, VStack, type TextTone } from '@/components/ui';
import { spacing } from '@/theme';

interface AnswerTextProps {
  item: AnswerItem;
  hasQuotationMarks?: boolean;
  labelTone?: TextTone;
}

/** An answer under its label. Words to say or think are set in the serif. */
export function AnswerText({
  item: { label, texts, isQuote, skillNote },
  hasQuotationMarks = false,
  labelTone = 'secondary',
}: AnswerTextProps): ReactElement {
  const { t } = useTranslation('worksheets');

  function renderTexts(): ReactElement | ReactElement[] {
    const [text] = texts;
    if (text === undefined) return <Text tone="secondary">{t('result.skipped')}</Text>;
    if (isQuote) {
      return (
        <Text variant="subtitle" font="serif">
          {hasQuotationMarks ? `“${text}”` : text}
        </Text>
      );
    }
    if (texts.length === 1) return <Text>{text}</Text>;
    return texts.map((line, index) => (
      <HStack key={index} align="flex-start" gap="sm">
        <Text aria-hidden tone="secondary" style={{ flexShrink: 0 }}>
          •
        </Text>
        <Text>{line}</Text>
      </HStack>
    ));
  }

  return (
    <VStack style={{ gap: spacing.xs / 2 }}>
      <Text variant="overline" tone={labelTone}>
        {label}
      </Text>
      {renderTexts()}
      {skillNote && (
        <HStack style={{ paddingTop: spacing.xs }}>
          <VStack style={{ flexShrink: 1 }}>
            <Badge tone="success" icon="git-branch-outline" label={skillNote} />
          </VStack>
        </HStack>
      )}
    </VStack>
  );
}
