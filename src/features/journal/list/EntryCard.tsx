import { getEntryCategory, getEntryPreview, type JournalEntry } from '@midpath/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, HStack, MoodFace, Text } from '@/components/ui';
import { formatDate, getMoodLabel } from '@/i18n';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';
import { CATEGORY_APPEARANCES } from '../categoryAppearances';
import { useOpenJournalEntry } from '../useOpenJournalEntry';

export const EntryCard = memo(function EntryCard({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation('journal');
  const openEntry = useOpenJournalEntry();
  const { date, title, mood } = entry;
  const category = getEntryCategory(entry);
  const categoryLabel = category !== 'entry' && t(`categories.${category}`);
  const preview = getEntryPreview(entry);
  const moodLabel = mood !== null && t('editor.moodValue', { label: getMoodLabel(mood) });

  return (
    <Card
      aria-label={[title, categoryLabel, formatDate(date, 'long'), moodLabel, preview]
        .filter(Boolean)
        .join('. ')}
      style={{ gap: spacing.sm }}
      onPress={() => openEntry(entry)}
    >
      <HStack wrap gap="sm">
        <Text variant="overline" tone="secondary" style={{ flexGrow: 1 }}>
          {formatDate(date, 'short')}
        </Text>
        {categoryLabel && <Badge {...CATEGORY_APPEARANCES[category]} label={categoryLabel} />}
        {mood !== null && <MoodBadge mood={mood} />}
      </HStack>
      {title !== '' && <Text variant="heading">{title}</Text>}
      {preview !== '' && (
        <Text tone="secondary" numberOfLines={4}>
          {preview}
        </Text>
      )}
    </Card>
  );
});

function MoodBadge({ mood }: { mood: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <HStack gap="xs" style={useStyles().moodBadge}>
      <MoodFace mood={mood} color={colors.info.text} size={16} />
      <Text variant="caption" font="semibold" tone="info" maxScale={1.5}>
        {getMoodLabel(mood)}
      </Text>
    </HStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  moodBadge: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.pill,
    backgroundColor: colors.info.tint,
  },
}));
