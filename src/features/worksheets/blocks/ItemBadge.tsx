import type { ItemAppearance } from '@midpath/core';
import type { ReactElement } from 'react';
import { IconBadge, TextBadge, type IconName } from '@/components/ui';

const ITEM_BADGE_SIZE = 32;

/** An item's letter or icon on a tinted circle. */
export function ItemBadge({
  item: { letter, icon = 'link-outline', tone = 'info' },
}: {
  item: ItemAppearance;
}): ReactElement {
  if (!letter) return <IconBadge name={icon as IconName} tone={tone} size={ITEM_BADGE_SIZE} />;
  return <TextBadge text={letter} tone={tone} size={ITEM_BADGE_SIZE} />;
}
