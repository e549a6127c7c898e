import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { createStyleHook, sizes, spacing } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { VStack } from './Stack';
import { Touchable } from './Touchable';

const DRAG_DELAY_MS = 150;

interface ReorderableRowsProps<Item> {
  items: Item[];
  getItemLabel: (item: Item) => string;
  /** The content beside the drag handle, usually a `ListRow`. */
  renderItem: (item: Item) => ReactElement;
  onReorder: (orderedItems: Item[]) => void;
  header?: ReactElement;
  footer?: ReactElement;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** A scrolling list of cards that reorder by a drag handle, or by a screen reader's move actions. */
export function ReorderableRows<Item extends { id: string }>({
  items,
  getItemLabel,
  renderItem,
  onReorder,
  header,
  footer,
  contentContainerStyle,
}: ReorderableRowsProps<Item>): ReactElement {
  const styles = useStyles();
  // The library's default pan also takes horizontal movement, and with it the back swipe.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-spacing.sm, spacing.sm]), []);

  function moveItem(fromIndex: number, toIndex: number): void {
    if (toIndex >= 0 && toIndex < items.length) onReorder(reorderItems(items, fromIndex, toIndex));
  }

  return (
    <ReorderableList
      data={items}
      panGesture={panGesture}
      keyExtractor={(item) => item.id}
      onReorder={({ from, to }) => moveItem(from, to)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentContainerStyle}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <Card style={styles.card}>
          <DragHandle
            label={getItemLabel(item)}
            onMove={(offset) => moveItem(index, index + offset)}
          />
          <VStack fill>{renderItem(item)}</VStack>
        </Card>
      )}
    />
  );
}

function DragHandle({
  label,
  onMove,
}: {
  label: string;
  onMove: (offset: -1 | 1) => void;
}): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      aria-label={t('reorder', { label })}
      accessibilityActions={[
        { name: 'moveUp', label: t('moveUp') },
        { name: 'moveDown', label: t('moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" tone="secondary" size={22} />
    </Touchable>
  );
}

const useStyles = createStyleHook(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
  },
  handle: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
