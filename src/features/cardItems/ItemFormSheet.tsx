import type { ActivityDetails, ItemDetails, ItemSection, TargetDetails } from '@midpath/core';
import type { ReactElement } from 'react';
import { ActivityFormSheet } from './ActivityFormSheet';
import type { ItemFormProps } from './ItemFormProps';
import { TargetFormSheet } from './TargetFormSheet';

/** The form of `section`. `item` must belong to that section. */
export function ItemFormSheet({
  section,
  item,
  ...props
}: ItemFormProps<ItemDetails> & { section: ItemSection }): ReactElement {
  return section === 'targets' ? (
    <TargetFormSheet {...props} item={item as TargetDetails | undefined} />
  ) : (
    <ActivityFormSheet {...props} item={item as ActivityDetails | undefined} />
  );
}
