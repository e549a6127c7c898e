import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Text, Touchable } from '@/components/ui';
import { createStyleHook, radii, sizes, spacing } from '@/theme';
import type { JournalFilter } from './useJournalEntries';

const FILTERS: JournalFilter[] = ['all', 'entry', 'worksheet', 'chain'];

interface FilterTabsProps {
  filter: JournalFilter;
  onChange: (filter: JournalFilter) => void;
}

export const FilterTabs = memo(function FilterTabs({
  filter,
  onChange,
}: FilterTabsProps): ReactElement {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  return (
    <HStack wrap role="radiogroup" aria-label={t('filters.label')} style={styles.track}>
      {FILTERS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === filter}
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          style={[styles.segment, value === filter && styles.selectedSegment]}
          onPress={() => onChange(value)}
        >
          <Text
            variant="label"
            font={value === filter ? 'semibold' : 'medium'}
            tone={value === filter ? 'neutral' : 'secondary'}
            maxScale={1.3}
          >
            {t(`filters.${value}`)}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
});

const useStyles = createStyleHook(({ colors, scheme }) => ({
  track: { padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.track },
  segment: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: scheme === 'dark' ? colors.separator : colors.sheet },
}));
