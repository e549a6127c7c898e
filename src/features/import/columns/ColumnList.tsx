import {
  findMatchProblem,
  replaceColumnMatch,
  type KnownItems,
  type MatchedColumn,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconBadge, Notice, RowGroup, Text, Touchable, VStack } from '@/components/ui';
import { createStyleHook, sizes, spacing, useIsLargeText } from '@/theme';
import { usePagedItems } from '../usePagedItems';
import { ColumnSheet } from './ColumnSheet';
import { describeMatch, formatSampleValues, getColumnTitle } from './describeColumn';

interface ColumnListProps {
  matchedColumns: readonly MatchedColumn[];
  knownItems: KnownItems;
  onChange: (matchedColumns: MatchedColumn[]) => void;
}

const PAGE_SIZE = 80;

export function ColumnList({
  matchedColumns,
  knownItems,
  onChange,
}: ColumnListProps): ReactElement {
  const { t } = useTranslation('dataImport');
  const { visibleItems, moreButton } = usePagedItems(matchedColumns, PAGE_SIZE);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedColumn = matchedColumns.find(({ column }) => column.index === editedIndex);
  const problem = findMatchProblem(matchedColumns);

  return (
    <>
      {problem && <Notice message={t(`columns.problems.${problem}`)} />}
      <RowGroup>
        {visibleItems.map(({ column, match }) => (
          <ColumnRow
            key={column.index}
            column={column}
            match={match}
            onPress={() => setEditedIndex(column.index)}
          />
        ))}
      </RowGroup>
      {moreButton}
      {editedColumn && (
        <ColumnSheet
          {...editedColumn}
          knownItems={knownItems}
          matchedColumns={matchedColumns}
          onChange={(match) =>
            onChange(replaceColumnMatch(matchedColumns, editedColumn.column, match))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

function ColumnRow({
  column,
  match,
  onPress,
}: MatchedColumn & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const title = getColumnTitle(column);
  const { text, icon, tone } = describeMatch(match);
  return (
    <Touchable aria-label={`${title}, ${text}`} style={styles.row} onPress={onPress}>
      {!isLargeText && <IconBadge name={icon} tone={tone} size={sizes.chip} />}
      <VStack fill>
        <Text variant="label" font="semibold">
          {title}
        </Text>
        <Text variant="caption" font="medium" tone={match.role === 'ignored' ? 'secondary' : tone}>
          {text}
        </Text>
      </VStack>
      {!isLargeText && (
        <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.samples}>
          {formatSampleValues(column)}
        </Text>
      )}
      <Icon name="chevron-forward" tone="secondary" size={18} />
    </Touchable>
  );
}

const useStyles = createStyleHook(() => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - 2,
    paddingVertical: spacing.sm,
  },
  samples: { maxWidth: '28%' },
}));
