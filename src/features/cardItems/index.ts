export { ActivityFormSheet } from './ActivityFormSheet';
export { defineUniqueLabel } from './defineUniqueLabel';
export type { ItemFormProps } from './ItemFormProps';
export { LabelField } from './LabelField';
export { StarterItemSheet } from './StarterItemSheet';
export {
  describeActivity,
  describeTarget,
  StarterActivityPicker,
  StarterTargetPicker,
} from './starterPickers';
export { TargetFormSheet } from './TargetFormSheet';
