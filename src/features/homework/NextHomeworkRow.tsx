import { findNextHomework, type HomeworkItem } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '@/components/ui';
import { useAppNavigation, useRecentHomework, useToday } from '@/hooks';
import { createStyleHook, radii, sizes, spacing, useIsLargeText } from '@/theme';
import { formatDueDate, HOMEWORK_ICONS } from './homeworkAppearance';
import { HomeworkSheet } from './HomeworkSheet';

/** A pill with the homework that is due next, or `fallback` if there is none, for a wrapping row on Today. */
export function NextHomeworkRow({ fallback }: { fallback: ReactElement }): ReactElement {
  const today = useToday();
  const item = findNextHomework(useRecentHomework().items, today);
  return item ? <HomeworkPill key={item.id} item={item} today={today} /> : fallback;
}

function HomeworkPill({ item, today }: { item: HomeworkItem; today: string }): ReactElement {
  const { t } = useTranslation('homework');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, contentId, title, dueDate } = item;

  function openHomework(): void {
    if (kind === 'worksheet' && contentId && dueDate >= today)
      navigation.navigate('Worksheet', { worksheetId: contentId });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('next', { title, due: formatDueDate(item, today) })}
        style={[styles.pill, isLargeText && styles.fullWidth]}
        onPress={openHomework}
      >
        <Icon name={HOMEWORK_ICONS[kind]} size={18} />
        <Text variant="label" numberOfLines={1} maxScale={1.6}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" maxScale={1.6} style={styles.dueDate}>
          {formatDueDate(item, today, 'short')}
        </Text>
      </Touchable>
      {isSheetOpen && <HomeworkSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    minHeight: sizes.touchTarget,
    minWidth: 0,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  fullWidth: { flexBasis: '100%' },
  dueDate: { flexShrink: 0 },
}));
