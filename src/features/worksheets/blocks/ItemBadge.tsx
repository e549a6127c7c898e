import type { ItemAppearance } from '@midpath/core';
import type { ReactElement } from 'react';
import { IconBadge, Text, VStack, type IconName } from '@/components/ui';
import { radii, useTheme } from '@/theme';

const ITEM_BADGE_SIZE = 32;

/** An item's letter or icon on a tinted circle. */
export function ItemBadge({
  item: { letter, icon = 'link-outline', tone = 'info' },
}: {
  item: ItemAppearance;
}): ReactElement {
  const backgroundColor = useTheme().colors[tone].tint;
  if (!letter) return <IconBadge name={icon as IconName} tone={tone} size={ITEM_BADGE_SIZE} />;
  return (
    <VStack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: ITEM_BADGE_SIZE,
        height: ITEM_BADGE_SIZE,
        borderRadius: radii.pill,
        backgroundColor,
      }}
    >
      <Text variant="label" font="bold" tone={tone} maxScale={1.2}>
        {letter}
      </Text>
    </VStack>
  );
}
