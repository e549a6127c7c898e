import { getTargetGroup, type ItemDetails, type TargetGroup } from '@midpath/core';
import { i18n } from '@/i18n';

export type ItemGroup = TargetGroup | 'activities';

export function getItemGroup(item: ItemDetails): ItemGroup {
  return 'kind' in item ? getTargetGroup(item) : 'activities';
}

/** Returns a target's kind and rank, or an activity's unit. */
export function describeItem(item: ItemDetails): string {
  if (!('kind' in item))
    return i18n.t(
      `activityUnits.${item.unit === 'minutes' ? (item.displayUnit ?? 'minutes') : 'toggle'}`,
    );
  const kind = i18n.t(`targetKinds.${item.kind}`);
  if (item.isSafetyRelated) return i18n.t('cardItems:safetyRelatedKind', { kind });
  return item.isTherapyInterfering ? i18n.t('cardItems:therapyInterferingKind', { kind }) : kind;
}
