import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, Text, Touchable, useIsRowStacked, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { i18n } from '@/i18n';
import { createStyleCache, listRatingShades, radii, spacing, useTheme, type Tone } from '@/theme';
import type { GridCell, GridRow } from './gridSections';

const LABEL_WIDTH = 92;
/** A longer label would take more than two lines of the label column, so it goes above its cells. */
const MAX_INLINE_LABEL_LENGTH = 26;
const CELL_HEIGHT = 28;
const CELL_MARGINS = { top: 3, bottom: 3, left: 2, right: 2 };
const MAX_CELL_TEXT_SCALE = 1.4;

export interface GridDay {
  date: string;
  weekdayName: string;
  weekdayInitial: string;
  dayOfMonth: string;
  isFuture: boolean;
}

function RowLayout({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const hasLabelColumn = !useIsRowStacked();
  const isLabelInline = hasLabelColumn && (label?.length ?? 0) <= MAX_INLINE_LABEL_LENGTH;
  const labelText = label !== undefined && (
    <Text variant="caption" font="medium">
      {label}
    </Text>
  );
  return (
    <View>
      {labelText && !isLabelInline && <View style={styles.stackedLabel}>{labelText}</View>}
      <HStack>
        {hasLabelColumn && <View style={styles.label}>{isLabelInline && labelText}</View>}
        {children}
      </HStack>
    </View>
  );
}

/** Hidden from screen readers, since each cell names its day. */
export function DayHeaderRow({ days }: { days: GridDay[] }): ReactElement {
  return (
    <RowLayout>
      {days.map((day) => (
        <VStack key={day.date} aria-hidden fill align="center">
          <Text
            variant="caption"
            font="medium"
            tone={day.isFuture ? 'secondary' : 'neutral'}
            maxScale={MAX_CELL_TEXT_SCALE}
          >
            {day.weekdayInitial}
          </Text>
          <Text variant="micro" tone="secondary">
            {day.dayOfMonth}
          </Text>
        </VStack>
      ))}
    </RowLayout>
  );
}

const getCellStyle = createStyleCache(
  (backgroundColor: string | undefined, outlineColor: string | undefined) => ({
    flex: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: CELL_MARGINS.left,
    marginVertical: CELL_MARGINS.top,
    borderRadius: radii.cell,
    backgroundColor,
    ...(outlineColor && { outlineColor, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1 }),
  }),
);

export function AnswerRow({
  row,
  days,
  tone,
}: {
  row: GridRow;
  days: GridDay[];
  tone: Tone;
}): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const shades = listRatingShades(colors, tone);
  const unansweredCell: GridCell = {
    text: '–',
    description: i18n.t('week:cell.unanswered'),
    shade: 0,
  };

  if (row.cells.every((cell) => cell === null)) {
    return (
      <RowLayout label={row.label}>
        <Text variant="caption" tone="secondary" style={styles.blankRow}>
          {i18n.t('week:blankRow')}
        </Text>
      </RowLayout>
    );
  }
  return (
    <RowLayout label={row.label}>
      {days.map(({ date, weekdayName, isFuture }, dayIndex) => {
        if (isFuture) return <View key={date} style={getCellStyle(undefined, undefined)} />;
        const cell = row.cells[dayIndex] ?? unansweredCell;
        const shade = cell.shade > 0 ? shades[cell.shade] : undefined;
        return (
          <Touchable
            key={date}
            aria-label={`${row.label}, ${weekdayName}, ${cell.description}`}
            hitSlop={CELL_MARGINS}
            style={getCellStyle(shade?.backgroundColor, cell.isActed ? colors.text : undefined)}
            onPress={() => navigation.navigate('Card', { date })}
          >
            <Text
              variant={cell.text.length > 3 ? 'micro' : 'caption'}
              font={cell === unansweredCell ? 'regular' : 'semibold'}
              tone={cell === unansweredCell || cell.text === '0' ? 'secondary' : 'neutral'}
              color={shade?.color}
              maxScale={MAX_CELL_TEXT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {cell.text}
            </Text>
          </Touchable>
        );
      })}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  label: { width: LABEL_WIDTH, paddingRight: spacing.xs, paddingVertical: spacing.xs / 2 },
  stackedLabel: { paddingTop: spacing.xs },
  blankRow: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
