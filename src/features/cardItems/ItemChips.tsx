import { TARGET_GROUPS, type CardItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, HStack, Text, VStack } from '@/components/ui';
import { TARGET_GROUP_TONES } from '@/theme';
import { describeItem, getItemGroup, type ItemGroup } from './describeItem';

const ITEM_GROUPS: ItemGroup[] = [...TARGET_GROUPS, 'activities'];

interface ItemChipsProps {
  items: readonly CardItem[];
  hasGroupTitles: boolean;
  isSelected: (id: string) => boolean;
  isLocked?: (id: string) => boolean;
  onPress: (id: string) => void;
}

/** One checkbox per item, in the groups and colors of Today. */
export function ItemChips({
  items,
  hasGroupTitles,
  isSelected,
  isLocked,
  onPress,
}: ItemChipsProps): ReactElement[] {
  const { t } = useTranslation('cardItems');

  function renderChip(item: CardItem): ReactElement {
    const group = getItemGroup(item);
    const needsSubscription = isLocked?.(item.id) ?? false;
    const unselectedIcon = needsSubscription ? 'lock-closed-outline' : 'add';
    return (
      <Chip
        key={item.id}
        role="checkbox"
        label={item.label}
        aria-label={`${item.label}, ${describeItem(item)}`}
        accessibilityHint={needsSubscription ? t('lockedHint') : undefined}
        icon={isSelected(item.id) ? 'checkmark' : unselectedIcon}
        tone={group === 'activities' ? 'info' : TARGET_GROUP_TONES[group]}
        isSelected={isSelected(item.id)}
        onPress={() => onPress(item.id)}
      />
    );
  }

  return ITEM_GROUPS.flatMap((group) => {
    const groupItems = items.filter((item) => getItemGroup(item) === group);
    if (groupItems.length === 0) return [];
    return (
      <VStack key={group} gap="sm">
        {hasGroupTitles && (
          <Text variant="overline" tone="secondary" role="heading">
            {t(`groups.${group}`)}
          </Text>
        )}
        <HStack gap="sm" wrap>
          {groupItems.map(renderChip)}
        </HStack>
      </VStack>
    );
  });
}
