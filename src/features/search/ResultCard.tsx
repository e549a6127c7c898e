import {
  buildSearchExcerpt,
  getEntryCategory,
  type SavedDocument,
  type TextSegment,
} from '@midpath/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, HStack, Text } from '@/components/ui';
import { CATEGORY_APPEARANCES, useOpenJournalEntry } from '@/features/journal';
import { useAppNavigation } from '@/hooks';
import { formatDate } from '@/i18n';
import { spacing, useTheme, type TextVariant } from '@/theme';
import type { DraftDocument } from './useDraftDocuments';

export type ResultDocument = SavedDocument | DraftDocument;

const APPEARANCES = {
  ...CATEGORY_APPEARANCES,
  note: { icon: 'today-outline', tone: 'info' },
  draft: { icon: 'pencil-outline', tone: 'neutral' },
} as const;

function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map(({ text }) => text).join('');
}

export const ResultCard = memo(function ResultCard({
  document,
  query,
}: {
  document: ResultDocument;
  query: string;
}): ReactElement {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const openJournalEntry = useOpenJournalEntry();
  const { title, body } = buildSearchExcerpt(document, query);
  const kind = document.type === 'journalEntry' ? getEntryCategory(document.source) : document.type;
  const kindLabel = t(`kinds.${kind}`);
  const dateText = formatDate(document.date, 'monthDayYear');

  function openSource(): void {
    if (document.type === 'draft') document.openDraft();
    else if (document.type === 'note') navigation.navigate('Card', { date: document.date });
    else openJournalEntry(document.source);
  }

  function renderSegments(segments: readonly TextSegment[], variant: TextVariant): ReactNode {
    const style = { backgroundColor: colors.info.tint };
    return segments.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text key={index} variant={variant} font="bold" tone="info" style={style}>
          {text}
        </Text>
      ) : (
        text
      ),
    );
  }

  return (
    <Card
      aria-label={[kindLabel, dateText, joinSegments(title), joinSegments(body)]
        .filter(Boolean)
        .join('. ')}
      style={{ gap: spacing.sm }}
      onPress={openSource}
    >
      <HStack wrap gap="sm">
        <Text variant="overline" tone="secondary" style={{ flexGrow: 1 }}>
          {dateText}
        </Text>
        <Badge {...APPEARANCES[kind]} label={kindLabel} />
      </HStack>
      {title.length > 0 && <Text variant="heading">{renderSegments(title, 'heading')}</Text>}
      {body.length > 0 && (
        <Text tone="secondary" numberOfLines={4}>
          {renderSegments(body, 'body')}
        </Text>
      )}
    </Card>
  );
});
