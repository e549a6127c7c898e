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

/** Returns one section per group, each with its safety-related targets first. */
export function groupTargets<Target extends TargetDetails>(
  targets: readonly Target[],
  describeTarget: (target: Target) => LabeledValue,
): PreviewSection[] {
  return TARGET_GROUPS.map((group) => ({
    title: i18n.t(`sharingPreview:targetGroups.${group}`),
    tone: TARGET_GROUP_TONES[group],
    values: targets
      .filter((target) => getTargetGroup(target) === group)
      .sort((left, right) => Number(right.isSafetyRelated) - Number(left.isSafetyRelated))
      .map(describeTarget),
  }));
}
