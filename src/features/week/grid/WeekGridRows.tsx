import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HStack, Text, Touchable, useIsRowStacked, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { listRatingShades, radii, spacing, useTheme, type RatingShade, type Tone } from '@/theme';
import type { GridCell, GridRow } from './gridSections';

const LABEL_WIDTH = 92;
/** A longer label would take more than two lines of the label column, so it goes above its cells. */
const MAX_INLINE_LABEL_LENGTH = 26;
const CELL_HEIGHT = 28;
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

function CellContent({ cell, shades }: { cell: GridCell; shades: RatingShade[] }): ReactElement {
  const { colors } = useTheme();
  const { text, isActed } = cell;
  const shade = cell.shade > 0 ? shades[cell.shade] : undefined;
  return (
    <View
      style={[
        styles.cellContent,
        { backgroundColor: shade?.backgroundColor },
        isActed && [styles.actedRing, { outlineColor: colors.text }],
      ]}
    >
      <Text
        variant={text.length > 3 ? 'micro' : 'caption'}
        font="semibold"
        tone={text === '0' ? 'secondary' : 'neutral'}
        color={shade?.color}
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
  const shades = listRatingShades(useTheme().colors, tone);
  const unansweredLabel = t('cell.unanswered');

  if (row.cells.every((cell) => cell === null)) {
    return (
      <RowLayout label={row.label}>
        <Text variant="caption" tone="secondary" style={styles.blankRow}>
          {t('blankRow')}
        </Text>
      </RowLayout>
    );
  }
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
            {cell ? (
              <CellContent cell={cell} shades={shades} />
            ) : (
              <Text
                variant="caption"
                tone="secondary"
                align="center"
                maxScale={MAX_CELL_TEXT_SCALE}
              >
                –
              </Text>
            )}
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
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 3,
  },
  actedRing: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1 },
  cellContent: {
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
});
