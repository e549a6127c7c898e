export { AddItemsSheet } from './AddItemsSheet';
export { defineUniqueLabel } from './defineUniqueLabel';
export { describeItem } from './describeItem';
export { ItemFormSheet } from './ItemFormSheet';
export { ItemPicker } from './ItemPicker';
export {
  addOwnItem,
  EMPTY_SELECTION,
  listSelectedItems,
  toggleId,
  type ItemSelection,
} from './itemSelection';
export { LabelField } from './LabelField';
export { StandardCardChecklist } from './StandardCardChecklist';
export { StandardCardRow, StandardCardSheet } from './StandardCardSheet';
export { useItemSection } from './useItemSection';
