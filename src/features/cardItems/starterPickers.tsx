import type { ActivityDetails, TargetDetails } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/i18n';
import { ActivityFormSheet } from './ActivityFormSheet';
import { StarterItemPicker, type StarterPickerProps } from './StarterItemPicker';
import { TargetFormSheet } from './TargetFormSheet';

const TARGET_SUGGESTIONS = [
  { key: 'selfHarm', kind: 'behaviour', isSafetyRelated: true },
  { key: 'suicidalThoughts', kind: 'thought', isSafetyRelated: true },
  { key: 'anxiety', kind: 'feeling', isSafetyRelated: false },
  { key: 'sadness', kind: 'feeling', isSafetyRelated: false },
  { key: 'shame', kind: 'feeling', isSafetyRelated: false },
  { key: 'anger', kind: 'feeling', isSafetyRelated: false },
  { key: 'substances', kind: 'behaviour', isSafetyRelated: false },
  { key: 'lashingOut', kind: 'behaviour', isSafetyRelated: false },
  { key: 'avoiding', kind: 'behaviour', isSafetyRelated: false },
  { key: 'quitTherapy', kind: 'urge', isSafetyRelated: false },
] as const;

const ACTIVITY_SUGGESTIONS = [
  { key: 'medication', unit: 'toggle' },
  { key: 'sleep', unit: 'toggle' },
  { key: 'meals', unit: 'toggle' },
  { key: 'walk', unit: 'minutes' },
  { key: 'exercise', unit: 'minutes' },
  { key: 'people', unit: 'minutes' },
  { key: 'outdoors', unit: 'minutes' },
] as const;

export function describeTarget({ kind, isSafetyRelated }: TargetDetails): string {
  const kindName = i18n.t(`targetKinds.${kind}`);
  return isSafetyRelated ? i18n.t('cardItems:safetyRelatedKind', { kind: kindName }) : kindName;
}

export function describeActivity({ unit }: ActivityDetails): string {
  return i18n.t(`activityUnits.${unit}`);
}

export function StarterTargetPicker(props: StarterPickerProps<TargetDetails>): ReactElement {
  const { t } = useTranslation('cardItems');
  const suggestions = TARGET_SUGGESTIONS.map(({ key, ...details }) => ({
    label: t(`targetSuggestions.${key}`),
    isTherapyInterfering: key === 'quitTherapy',
    ...details,
  }));
  return (
    <StarterItemPicker
      {...props}
      tone="accent"
      suggestions={suggestions}
      describeItem={describeTarget}
      FormComponent={TargetFormSheet}
    />
  );
}

export function StarterActivityPicker(props: StarterPickerProps<ActivityDetails>): ReactElement {
  const { t } = useTranslation('cardItems');
  const suggestions = ACTIVITY_SUGGESTIONS.map(({ key, unit }) => ({
    label: t(`activitySuggestions.${key}`),
    unit,
    displayUnit: null,
  }));
  return (
    <StarterItemPicker
      {...props}
      tone="info"
      suggestions={suggestions}
      describeItem={describeActivity}
      FormComponent={ActivityFormSheet}
    />
  );
}
