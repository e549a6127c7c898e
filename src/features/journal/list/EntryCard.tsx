import { getJournalPreview, type JournalEntry } from '@midpath/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Icon, MoodFace, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate, getMoodLabel } from '@/i18n';
import { createStyleHook, radii, spacing, useTheme } from '@/theme';

export const EntryCard = memo(function EntryCard({
  entry,
  query,
}: {
  entry: JournalEntry;
  query: string;
}): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const { id: entryId, date, title, mood, kind } = entry;
  const preview = getJournalPreview(entry, query);
  const moodLabel = mood !== null && t('editor.moodValue', { label: getMoodLabel(mood) });

  return (
    <Card
      aria-label={[title, formatDate(date, 'long'), moodLabel, preview].filter(Boolean).join('. ')}
      style={{ gap: spacing.sm }}
      onPress={() => navigation.navigate('JournalEditor', { entryId, date })}
    >
      <HStack wrap justify="space-between" gap="sm">
        <Text variant="overline" tone="secondary">
          {formatDate(date, 'short')}
        </Text>
        {mood !== null && <MoodBadge mood={mood} />}
      </HStack>
      {title !== '' && (
        <HStack gap="sm">
          {kind === 'chainAnalysis' && <Icon name="git-commit-outline" tone="accent" />}
          <Text variant="heading">{title}</Text>
        </HStack>
      )}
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
