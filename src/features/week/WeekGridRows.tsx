import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HStack, Text, Touchable, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { radii, spacing, useIsLargeText, useTheme, type Tone } from '@/theme';
import type { GridCell, GridRow } from './gridSections';

const LABEL_WIDTH = 96;
const MIN_WIDTH_FOR_LABEL_COLUMN = 360;
/** A longer label would take more than two lines of the label column, so it goes above its cells. */
const MAX_INLINE_LABEL_LENGTH = 22;
const CELL_HEIGHT = 30;
const MAX_CELL_TEXT_SCALE = 1.4;

export interface GridDay {
  date: string;
  weekdayName: string;
  weekdayInitial: string;
  dayOfMonth: string;
  isFuture: boolean;
}

function RowLayout({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LABEL_COLUMN;
  const hasLabelColumn = !useIsLargeText() && !isNarrow;
  const isLabelInline = hasLabelColumn && (label?.length ?? 0) <= MAX_INLINE_LABEL_LENGTH;
  const labelText = label !== undefined && (
    <Text variant="caption" font="medium">
      {label}
    </Text>
  );
  return (
    <View>
      {!isLabelInline && <View style={styles.stackedLabel}>{labelText}</View>}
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

function CellContent({ cell, tone }: { cell: GridCell | null; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { text, emphasis } = cell ?? { text: '–', emphasis: 'unanswered' as const };
  const { color, backgroundColor } = {
    unanswered: { color: colors.secondaryText, backgroundColor: undefined },
    none: { color: colors.text, backgroundColor: undefined },
    tinted: { color: colors[tone].text, backgroundColor: colors[tone].tint },
    filled: { color: colors[tone].onFill, backgroundColor: colors[tone].fill },
  }[emphasis];
  return (
    <View style={[styles.cellContent, { backgroundColor }]}>
      <Text
        variant={text.length > 3 ? 'micro' : 'caption'}
        font={cell ? 'semibold' : 'regular'}
        color={color}
        maxScale={MAX_CELL_TEXT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
    </View>
  );
}

export function AnswerRow({
  row,
  days,
  tone,
}: {
  row: GridRow;
  days: GridDay[];
  tone: Tone;
}): ReactElement {
  const { t } = useTranslation('week');
  const navigation = useAppNavigation();
  const unansweredLabel = t('cell.unanswered');
  return (
    <RowLayout label={row.label}>
      {days.map(({ date, weekdayName, isFuture }, dayIndex) => {
        if (isFuture) return <View key={date} style={styles.cell} />;
        const cell = row.cells[dayIndex] ?? null;
        return (
          <Touchable
            key={date}
            aria-label={`${row.label}, ${weekdayName}, ${cell?.description ?? unansweredLabel}`}
            style={styles.cell}
            onPress={() => navigation.navigate('Card', { date })}
          >
            <CellContent cell={cell} tone={tone} />
          </Touchable>
        );
      })}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  label: { width: LABEL_WIDTH, paddingRight: spacing.xs, paddingVertical: spacing.xs / 2 },
  stackedLabel: { paddingTop: spacing.xs },
  cell: { flex: 1, paddingHorizontal: 1.5, paddingVertical: spacing.xs },
  cellContent: {
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
});
