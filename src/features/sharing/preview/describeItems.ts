import { getTargetGroup, TARGET_GROUPS, type TargetDetails } from '@midpath/core';
import { i18n } from '@/i18n';
import { TARGET_GROUP_TONES } from '@/theme';
import { BUILT_IN_ACTIVITIES, BUILT_IN_TARGETS } from '@content/cardItems';
import { joinDetails } from '../grantText';
import type { LabeledValue, PreviewSection } from './EntryPreview';

/** A built-in item keeps its id when it is renamed, and the id names it. */
function describeOriginalLabel(
  builtInItems: readonly { id: string; label: string }[],
  id: string,
  label: string,
): string {
  const originalLabel = builtInItems.find((item) => item.id === id)?.label ?? label;
  return originalLabel === label ? '' : i18n.t('sharingPreview:originalLabel', { originalLabel });
}

export function describeTargetItem(target: TargetDetails & { targetId: string }): string {
  return joinDetails([
    describeOriginalLabel(BUILT_IN_TARGETS, target.targetId, target.label),
    target.isSafetyRelated && i18n.t('sharingPreview:safetyRelated'),
    target.isTherapyInterfering && i18n.t('sharingPreview:therapyInterfering'),
  ]);
}

export function describeActivityItem(activity: { activityId: string; label: string }): string {
  return describeOriginalLabel(BUILT_IN_ACTIVITIES, activity.activityId, activity.label);
}

/** The user's own targets come after the built-in ones. */
function getCatalogIndex({ targetId }: { targetId: string }): number {
  const index = BUILT_IN_TARGETS.findIndex(({ id }) => id === targetId);
  return index === -1 ? BUILT_IN_TARGETS.length : index;
}

/** Returns one section per group, each with its safety-related targets first. */
export function groupTargets<Target extends TargetDetails & { targetId: string }>(
  targets: readonly Target[],
  describeTarget: (target: Target) => LabeledValue,
): PreviewSection[] {
  return TARGET_GROUPS.map((group) => ({
    title: i18n.t(`sharingPreview:targetGroups.${group}`),
    tone: TARGET_GROUP_TONES[group],
    values: targets
      .filter((target) => getTargetGroup(target) === group)
      .sort(
        (left, right) =>
          Number(right.isSafetyRelated) - Number(left.isSafetyRelated) ||
          getCatalogIndex(left) - getCatalogIndex(right),
      )
      .map(describeTarget),
  }));
}
